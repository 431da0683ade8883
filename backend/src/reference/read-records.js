import { isDeepStrictEqual } from 'node:util';
import { CellError, optional, yesOrNo } from './cells.js';
import { readSheet, simplifyHeader } from './read-sheet.js';
import { MAX_CAUSES_SHOWN, refuseFile } from './refuse-file.js';
import { keyOf } from './tables.js';

export const REMOVE_COLUMN = 'remove';

// Any other column must be there even when empty, so that a misspelt header cannot drop a price.
const OMISSIBLE_COLUMNS = ['notes', REMOVE_COLUMN];
const MAX_QUOTED_LENGTH = 40;

/**
 * Reads CSV text as records of `table`: `{ rows: [{ number, key, record, remove }], ignoredColumns }`.
 * A row to remove needs only its key. Throws a Refusal that names each bad row and its cause.
 */
export function readRecords(table, csv) {
  const columns = { ...table.columns, [REMOVE_COLUMN]: optional(yesOrNo, false) };
  const sheet = readSheet(csv, Object.keys(columns));
  const positions = locateColumns(table, Object.keys(columns), sheet.header);
  if (sheet.rows.length === 0) throw refuseFile('The file has a header but no records.');

  const rowsByKey = new Map();
  const causes = findAmbiguousDate(sheet);
  for (const { number, cells } of sheet.rows) {
    const { record, remove, faults } = readRow(table, columns, positions, cells);
    if (cells.some((cell, index) => cell && index >= sheet.header.length)) {
      faults.unshift(
        `It has more cells than the header. Is a "${sheet.delimiter}" inside a value not quoted?`,
      );
    }
    if (faults.length === 0) {
      const key = keyOf(table, record);
      const twin = rowsByKey.get(key);
      if (!twin) rowsByKey.set(key, { number, key, record, remove });
      else if (!isDeepStrictEqual(twin.record, record)) {
        faults.push(
          `It differs from row ${twin.number}, which has the same ${table.key.join(', ')}.`,
        );
      }
    }
    causes.push(...faults.map((fault) => `Row ${number}: ${fault}`));
    if (causes.length > MAX_CAUSES_SHOWN) break;
  }
  if (causes.length > 0) throw refuseFile(causes);

  const used = new Set(positions.values());
  const ignoredColumns = sheet.header.filter((header, index) => header && !used.has(index));
  return { rows: [...rowsByKey.values()], ignoredColumns };
}

/** A Map of each column's name to its index in the header. */
function locateColumns(table, names, header) {
  const headers = header.map(simplifyHeader);
  const indexOf = (name) => headers.indexOf(simplifyHeader(name));

  const missing = names.filter((name) => indexOf(name) < 0 && !OMISSIBLE_COLUMNS.includes(name));
  if (missing.length > 0) {
    throw refuseFile(`The header lacks these columns of ${table.name}: ${missing.join(', ')}.`);
  }
  const doubled = names.find((name) => indexOf(name) !== headers.lastIndexOf(simplifyHeader(name)));
  if (doubled) throw refuseFile(`The header has ${doubled} twice.`);

  return new Map(names.filter((name) => indexOf(name) >= 0).map((name) => [name, indexOf(name)]));
}

function readRow(table, columns, positions, cells) {
  const faults = [];

  function read(name) {
    const cell = cells[positions.get(name)] ?? '';
    if (cell === '') {
      if (!('blank' in columns[name])) faults.push(`${name} is empty.`);
      return columns[name].blank;
    }
    try {
      return columns[name].read(cell);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const quoted =
        cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell;
      faults.push(`${name} "${quoted}" ${error.message}.`);
      return undefined;
    }
  }

  const remove = read(REMOVE_COLUMN);
  const names = remove
    ? table.key
    : Object.keys(table.columns).filter((name) => positions.has(name));
  const record = Object.fromEntries(names.map((name) => [name, read(name)]));
  if (!remove && faults.length === 0)
    faults.push(...table.rules.map((rule) => rule(record)).filter(Boolean));
  return { record, remove, faults };
}

/**
 * Dates are read day first, as in Spain. But a file with commas between its cells and points in its
 * numbers may come from an American spreadsheet, so it has to show its order by a day above 12.
 */
function findAmbiguousDate({ delimiter, rows }) {
  if (
    delimiter !== ',' ||
    rows.some(({ cells }) => cells.some((cell) => /^\d+,\d+( ?€)?$/.test(cell)))
  )
    return [];

  const dates = rows.flatMap(({ number, cells }) =>
    cells.flatMap((cell) => {
      const [, first, second] = /^(\d{1,2})[-/](\d{1,2})[-/]\d{2}/.exec(cell) ?? [];
      return first ? [{ number, cell, first: Number(first), second: Number(second) }] : [];
    }),
  );
  const doubtful = dates.find(({ first, second }) => first !== second && second <= 12);
  if (!doubtful || dates.some(({ first }) => first > 12)) return [];
  return [
    `Row ${doubtful.number}: "${doubtful.cell}" could have the day or the month first. Write it as year-month-day.`,
  ];
}
