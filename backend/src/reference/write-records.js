import { stringify } from 'csv-stringify/sync';
import { REMOVE_COLUMN } from './read-records.js';
import { writeCell } from './tables.js';

/** How Excel expects a CSV file, by the language of the computer. */
export const CSV_STYLES = {
  es: { delimiter: ';', decimalMark: ',' },
  en: { delimiter: ',', decimalMark: '.' },
};

/** Records as CSV text. Its byte-order mark is what makes Excel read the accents right. */
export function writeRecords(table, records, style) {
  const columns = Object.keys(table.columns);
  const rows = records.map((record) => [
    ...columns.map((column) => writeCell(table, record, column, style)),
    '',
  ]);
  return stringify([[...columns, REMOVE_COLUMN], ...rows], {
    bom: true,
    delimiter: style.delimiter,
    record_delimiter: 'windows',
    // Opened with the other style's separator, text could otherwise split into a cell that is a formula.
    quoted_match: /[,;] ?[=+\-@]/,
  });
}
