import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { lookUpHolidays } from './holiday-library.js';

const PRINT_HOLIDAYS = fileURLToPath(new URL('print-holidays.js', import.meta.url));

const known = new Map();
const keyOf = ({ region, year }) => `${region} ${year}`;

/** `lookUpHolidays`, remembered. */
export function publicHolidays(region, year) {
  const key = keyOf({ region, year });
  if (!known.has(key)) known.set(key, lookUpHolidays(region, year));
  return known.get(key);
}

/**
 * Looks up every year that a quote made in `thisYear` can ask about. The library holds the whole
 * world's calendars and time zones, so it runs in a process that ends and gives the memory back.
 */
export async function preloadPublicHolidays(regions, thisYear) {
  const wanted = [...new Set(regions)]
    .flatMap((region) => [-1, 0, 1, 2].map((ahead) => ({ region, year: thisYear + ahead })))
    .filter((calendar) => !known.has(keyOf(calendar)));
  if (wanted.length === 0) return;

  const { stdout } = await promisify(execFile)(process.execPath, [
    PRINT_HOLIDAYS,
    JSON.stringify(wanted),
  ]);
  const found = JSON.parse(stdout);
  wanted.forEach((calendar, index) => known.set(keyOf(calendar), found[index]));
}
