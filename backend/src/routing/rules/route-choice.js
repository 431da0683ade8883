import { reverseOf } from '../arcs.js';
import { ACCESS } from './access.js';
import { roadwayKmh, secondsAt } from './journey-time.js';
import { ROAD_CLASSES, kmhIn } from './road-classes.js';

// Routes are chosen by weight: tenths of a second on empty roads, plus penalties that take no real
// time. Drivers keep to the main roads, even at hours when the back streets are as quick.

const weightOf = (seconds) => Math.round(seconds * 10);

// A slip road that runs beside the main line is no short cut.
const LINK_SHARE = 0.85;
const ROUNDABOUT_SHARE = 0.8;
const MOST_ABOVE_CLASS_SPEED = 1.5;
const CROSSROADS_SECONDS = 4.5;
const CITY_JUNCTION_EXTRA = 0.5;
const MEETING_SECONDS = { greater: 6, equal: 2, lesser: 0.5 };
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
  const classKmh = kmhIn(builtUp, ROAD_CLASSES[profile.className].emptyKmh);
  const kmh = limitKmh === null ? classKmh : Math.min(limitKmh, classKmh * MOST_ABOVE_CLASS_SPEED);
  const share = (profile.isLink ? LINK_SHARE : 1) * (profile.isRoundabout ? ROUNDABOUT_SHARE : 1);
  return Math.min(kmh * share, roadwayKmh(profile));
}

const turnSeconds = (radians) =>
  radians > GENTLE_TURN_RADIANS ? SECONDS_PER_RADIAN_TURNED * radians : 0;

function junctionSeconds({ profile, meeting, isCrossroads, turnInRadians, turnOutRadians }) {
  if (profile.isRoundabout) return 0;
  const turning = turnSeconds(turnInRadians) + turnSeconds(turnOutRadians);
  const givingWay = profile.isFastRoad ? 0 : (MEETING_SECONDS[meeting] ?? 0);
  return turning + givingWay + (isCrossroads ? CROSSROADS_SECONDS : 0);
}

/** The weight of driving a stretch (see build/stretches.js) from end to end; never zero. */
export function drivingWeight(stretch) {
  const driving = secondsAt(emptyRoadKmh(stretch), stretch.metres);
  const waiting = junctionSeconds(stretch) * (1 + CITY_JUNCTION_EXTRA * stretch.cityTraffic);
  return Math.max(1, weightOf(driving + waiting));
}
