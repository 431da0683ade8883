import { isAt } from './landmarks.js';
import { findInForce, hasBegun } from './timetable.js';

const SMALLEST_GROUP = 5;
const SMALLEST_LARGE_GROUP = 7;

/** The supplements that the range includes: `[{ code, amount }]`. One that is free is not named. */
export function supplementsOf(tariff, { pickup, destination, passengers }) {
  const supplements = [];
  if (pickup.isAirport || destination.isAirport) {
    supplements.push({ code: 'airport', amount: tariff.airportSupplement });
  }
  if (passengers >= SMALLEST_GROUP) {
    const amount = passengers >= SMALLEST_LARGE_GROUP ? tariff.group7to8 : tariff.group5to6;
    supplements.push({ code: 'group', amount });
  }
  return supplements.filter(({ amount }) => amount > 0);
}

/** What else the meter could add on this very trip: `[{ code, amount, upTo }]`. */
export function meterExtrasOf(zone, trip, moment, supplements) {
  const extras = [];
  for (const editions of zone.extras) {
    const extra = editions.find((edition) => hasBegun(edition, moment.today.date));
    if (!extra || !couldApply(extra, trip, moment)) continue;

    const isNamed = ({ code }) => code === extra.code;
    if (supplements.some(isNamed) || extras.some(isNamed)) continue;
    extras.push({ code: extra.code, amount: extra.amount, upTo: extra.upTo });
  }
  return extras;
}

function couldApply(extra, { pickup, destination, passengers }, moment) {
  if (extra.code === 'group' && passengers < SMALLEST_GROUP) return false;
  if (extra.days.length > 0 && !findInForce([extra], moment)) return false;
  if (extra.end === null) return true;
  return extra.sites.some(
    (site) => isAt(pickup, site) || (extra.end === 'either' && isAt(destination, site)),
  );
}
