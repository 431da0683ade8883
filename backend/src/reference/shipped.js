import { readFileSync } from 'node:fs';
import { readRecords } from './read-csv.js';
import { TABLES } from './tables.js';

/** The files in backend/reference, as `{ tableName: records }`. */
export function readShippedTables() {
  return Object.fromEntries(
    TABLES.map((table) => {
      const bytes = readFileSync(new URL(`../../reference/${table.name}.csv`, import.meta.url));
      return [table.name, readRecords(table, bytes).rows.map(({ record }) => record)];
    }),
  );
}
