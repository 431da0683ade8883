import { ROAD_CLASSES } from './road-classes.js';

// How long a drive takes in ordinary daytime traffic. docs/routing.md gives the reasons.

export const GETTING_UNDER_WAY_SECONDS = 45;
export const TURNING_ROUND_SECONDS = 20;
export const ESTIMATED_LEG_KMH = 20;

const SHARE_OF_LIMIT = 0.9;
const LINK_KMH = 50;
const YARD_KMH = 12;
const UNPAVED_KMH = 25;
const SIDEWAYS_ACCELERATION = 1.3;
const SLOWEST_BEND_KMH = 15;
const CITY_SLOWDOWN = 0.3;

const GIVE_WAY_SECONDS = 6;
const EQUAL_ROADS_SECONDS = 3;

export const secondsAt = (kmh, metres) => (metres * 3.6) / kmh;

/** The speed of moving traffic on a stretch (see `describeStretch`), before any waiting. */
export function cruisingKmh({ profile, limitKmh, metres, radiansTurned, builtUp }) {
  const { countryKmh, townKmh } = ROAD_CLASSES[profile.className];
  const bendKmh = 3.6 * Math.sqrt((SIDEWAYS_ACCELERATION * metres) / radiansTurned);
  return Math.min(
    countryKmh + (townKmh - countryKmh) * builtUp,
    radiansTurned > 0 ? Math.max(bendKmh, SLOWEST_BEND_KMH) : Infinity,
    limitKmh === null ? Infinity : limitKmh * SHARE_OF_LIMIT,
    profile.isLink ? LINK_KMH : Infinity,
    profile.isYard ? YARD_KMH : Infinity,
    profile.isUnpaved ? UNPAVED_KMH : Infinity,
  );
}

/** The wait at the junction that ends a stretch. */
export function junctionSeconds({ profile, crossingRank }) {
  if (profile.isMotorRoad || profile.isRoundabout) return 0;
  const { rank } = ROAD_CLASSES[profile.className];
  if (crossingRank > rank) return GIVE_WAY_SECONDS;
  return crossingRank === rank ? EQUAL_ROADS_SECONDS : 0;
}

/** Seconds to drive a stretch and clear the junction at its end. */
export function journeySeconds(stretch) {
  const seconds = secondsAt(cruisingKmh(stretch), stretch.metres) + junctionSeconds(stretch);
  return seconds * (1 + CITY_SLOWDOWN * stretch.cityTraffic);
}
