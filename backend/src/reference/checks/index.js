import { findGaps, findLeftBehind, findOverlaps } from './coverage.js';
import { findBrokenLinks, findMisplacedTowns } from './links.js';
import { findFarAirports, findSuddenChanges, findUnusualAmounts } from './plausibility.js';
import { findEndingPrices, findOldPrices, findUnconfirmed } from './upkeep.js';

/**
 * An `error` would leave a trip without one clear price. `unusual` is probably a slip. A
 * `warning` is a price that is, or will be, out of date, and a `reminder` is work still to be done.
 */
const CHECKS = {
  error: [findBrokenLinks, findMisplacedTowns, findGaps, findOverlaps],
  unusual: [findUnusualAmounts, findSuddenChanges, findFarAirports],
  warning: [findLeftBehind, findEndingPrices],
  reminder: [findOldPrices, findUnconfirmed],
};

/** No clock in Spain is behind UTC, so what has begun by this date has begun in every area. */
export const dateEverywhere = (now) => new Date(now).toISOString().slice(0, 10);

/** What is wrong with `{ tableName: records }` at `now`: `[{ level, table, key, message }]`, worst first. */
export function checkTables(tables, now, levels = Object.keys(CHECKS)) {
  const today = dateEverywhere(now);
  return levels.flatMap((level) =>
    CHECKS[level].flatMap((check) =>
      Array.from(check(tables, today), (finding) => ({ level, ...finding })),
    ),
  );
}

export const describeFinding = ({ table, key, message }) => `${table} ${key}: ${message}`;
