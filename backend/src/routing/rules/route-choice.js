import { reverseOf } from '../arcs.js';
import { ACCESS } from './access.js';
import { roadwayKmh, secondsAt } from './journey-time.js';
import { ROAD_CLASSES, kmhIn } from './road-classes.js';

// Routes are chosen by weight: tenths of a second on empty roads, plus penalties that take no real
// time. Drivers keep to the main roads, even at hours when the back streets are as quick.

const weightOf = (seconds) => Math.round(seconds * 10);

// A slip road that runs beside the main line is no short cut.
const LINK_SHARE = 0.85;
const ROUNDABOUT_SHARE = 0.6;
const MOST_ABOVE_CLASS_SPEED = 1.5;

// Road densities, in km per km², between which each effect of a crowded district grows to its full.
const TOWN_SPEED_DENSITIES = [8, 14];
const RELUCTANCE_DENSITIES = [0, 21];
const JUNCTION_DENSITIES = [11, 21];
const RELUCTANCE = { country: 0.85, cityExtra: 0.375 };
const CITY_JUNCTION_EXTRA = 2.5;

// A junction costs its manoeuvre's seconds for each step of yielding.
const MANOEUVRE_SECONDS = { passing: 0.55, crossingOrTurning: 1.5, slipRoadExtra: 1.5 };
const YIELDING_AMONG_EQUALS = 3;
const SIDE_STREET_RANK = ROAD_CLASSES.unclassified.rank;
const SECONDS_PER_RADIAN_TURNED = 3;
const GENTLE_TURN_RADIANS = 0.7;
const APPROACH_KMH = 5;

const ENTRY_SECONDS = {
  [ACCESS.public]: 0,
  [ACCESS.service]: 20,
  [ACCESS.track]: 300,
  [ACCESS.destination]: 600,
  [ACCESS.private]: 1800,
};

export const U_TURN_WEIGHT = weightOf(180);

export const turnWeight = (arrival, departure) =>
  departure === reverseOf(arrival) ? U_TURN_WEIGHT : 0;

/** Paid once on entering roads of an access level, so that they are no short cut. */
export const entryWeight = (access) => weightOf(ENTRY_SECONDS[access]);

/** Between a pin and the road. It outweighs any driving, so that no route cuts across country. */
export const approachWeight = (metres) => weightOf(secondsAt(APPROACH_KMH, metres));

/** From 0 to 1: how far the district of a stretch is from the one density to the other. */
const crowding = ({ roadDensity }, [sparse, dense]) =>
  Math.min(1, Math.max(0, (roadDensity - sparse) / (dense - sparse)));

function emptyRoadKmh(stretch) {
  const { profile, limitKmh } = stretch;
  const { emptyKmh } = ROAD_CLASSES[profile.className];
  const classKmh = kmhIn(crowding(stretch, TOWN_SPEED_DENSITIES), emptyKmh);
  const kmh =
    limitKmh === null
      ? classKmh * (profile.isRoundabout ? ROUNDABOUT_SHARE : 1)
      : Math.min(limitKmh, classKmh * MOST_ABOVE_CLASS_SPEED);
  return Math.min(kmh * (profile.isLink ? LINK_SHARE : 1), roadwayKmh(profile));
}

function turningInSeconds({ profile, turnInRadians }) {
  if (profile.isRoundabout || turnInRadians <= GENTLE_TURN_RADIANS) return 0;
  return SECONDS_PER_RADIAN_TURNED * turnInRadians;
}

/** A step more for each class that the rival road is above ours. Side streets are all alike. */
function yielding(ownRank, rivalRank) {
  const outranked = Math.max(rivalRank, SIDE_STREET_RANK) - Math.max(ownRank, SIDE_STREET_RANK);
  return Math.max(0, YIELDING_AMONG_EQUALS + outranked);
}

function junctionSeconds(stretch) {
  const { profile, ahead } = stretch;
  if (ahead === null || (profile.isRoundabout && ahead.profile.isRoundabout)) return 0;
  const isPassing = !ahead.isCrossing && ahead.radians <= GENTLE_TURN_RADIANS;
  const manoeuvre =
    (isPassing ? MANOEUVRE_SECONDS.passing : MANOEUVRE_SECONDS.crossingOrTurning) +
    (profile.isLink === ahead.profile.isLink ? 0 : MANOEUVRE_SECONDS.slipRoadExtra);
  const steps = yielding(ROAD_CLASSES[profile.className].rank, ahead.rivalRank);
  return manoeuvre * steps * (1 + CITY_JUNCTION_EXTRA * crowding(stretch, JUNCTION_DENSITIES));
}

/** The weight of driving a stretch (see build/stretches.js) from end to end; never zero. */
export function drivingWeight(stretch) {
  const reluctance =
    RELUCTANCE.country + RELUCTANCE.cityExtra * crowding(stretch, RELUCTANCE_DENSITIES);
  const driving = secondsAt(emptyRoadKmh(stretch), stretch.metres) * reluctance;
  return Math.max(1, weightOf(turningInSeconds(stretch) + driving + junctionSeconds(stretch)));
}
