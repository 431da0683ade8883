import { ACCESS } from './access.js';
import { cruisingKmh, junctionSeconds, secondsAt } from './journey-time.js';

// Routes are chosen by weight: whole tenths of a second, with penalties that take no real time.
const weightOf = (seconds) => Math.round(seconds * 10);

const ENTRY_SECONDS = {
  [ACCESS.public]: 0,
  [ACCESS.service]: 20,
  [ACCESS.track]: 300,
  [ACCESS.destination]: 900,
  [ACCESS.private]: 1800,
};

export const U_TURN_WEIGHT = weightOf(240);

/** Paid once on entering roads of an access level, so that they are no short cut. */
export const entryWeight = (access) => weightOf(ENTRY_SECONDS[access]);

/** The weight of driving a stretch from end to end; never zero. */
export function drivingWeight(stretch) {
  const seconds = secondsAt(cruisingKmh(stretch), stretch.metres) + junctionSeconds(stretch);
  return Math.max(1, weightOf(seconds));
}
