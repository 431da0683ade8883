import { readFileSync } from 'node:fs';
import { readRecords } from './read-records.js';
import { TABLES } from './tables.js';

/** The files in backend/reference, as `{ tableName: records }`. */
export function readShippedTables() {
  return Object.fromEntries(
    TABLES.map((table) => {
      const csv = readFileSync(
        new URL(`../../reference/${table.name}.csv`, import.meta.url),
        'utf8',
      );
      return [table.name, readRecords(table, csv).rows.map(({ record }) => record)];
    }),
  );
}
