import { reverseOf } from '../arcs.js';
import { ACCESS } from './access.js';
import { roadwayKmh, secondsAt } from './journey-time.js';
import { ROAD_CLASSES, kmhIn } from './road-classes.js';

// Routes are chosen by weight: tenths of a second on empty roads, plus penalties that take no real
// time. Drivers keep to the main roads, even at hours when the back streets are as quick.

const weightOf = (seconds) => Math.round(seconds * 10);

const ROUNDABOUT_SHARE = 0.8;
const MEETING_SECONDS = { greater: 7, equal: 3, lesser: 0.5 };
const SECONDS_PER_RADIAN_TURNED = 1.7;
const GENTLE_TURN_RADIANS = 0.7;
const APPROACH_KMH = 5;

const ENTRY_SECONDS = {
  [ACCESS.public]: 0,
  [ACCESS.service]: 20,
  [ACCESS.track]: 300,
  [ACCESS.destination]: 600,
  [ACCESS.private]: 1800,
};

export const U_TURN_WEIGHT = weightOf(240);

export const turnWeight = (arrival, departure) =>
  departure === reverseOf(arrival) ? U_TURN_WEIGHT : 0;

/** Paid once on entering roads of an access level, so that they are no short cut. */
export const entryWeight = (access) => weightOf(ENTRY_SECONDS[access]);

/** Between a pin and the road. It outweighs any driving, so that no route cuts across country. */
export const approachWeight = (metres) => weightOf(secondsAt(APPROACH_KMH, metres));

function emptyRoadKmh({ profile, limitKmh, builtUp }) {
  const kmh = Math.min(
    kmhIn(builtUp, ROAD_CLASSES[profile.className].emptyKmh),
    limitKmh ?? Infinity,
    roadwayKmh(profile),
  );
  return profile.isRoundabout ? kmh * ROUNDABOUT_SHARE : kmh;
}

const turnSeconds = (radians) =>
  radians > GENTLE_TURN_RADIANS ? SECONDS_PER_RADIAN_TURNED * radians : 0;

function junctionSeconds({ profile, meeting, turnInRadians, turnOutRadians }) {
  if (profile.isFastRoad || profile.isRoundabout) return 0;
  return (MEETING_SECONDS[meeting] ?? 0) + turnSeconds(turnInRadians) + turnSeconds(turnOutRadians);
}

/** The weight of driving a stretch (see build/stretches.js) from end to end; never zero. */
export function drivingWeight(stretch) {
  const seconds = secondsAt(emptyRoadKmh(stretch), stretch.metres) + junctionSeconds(stretch);
  return Math.max(1, weightOf(seconds));
}
