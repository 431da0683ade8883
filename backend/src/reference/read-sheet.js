import { CsvError, parse } from 'csv-parse/sync';
import { refuseFile } from './refuse-file.js';

const DELIMITERS = [';', ',', '\t', '|'];
const MAX_ROWS = 50_000;
const MAX_ROW_CHARACTERS = 50_000;
const MAX_ROWS_ABOVE_HEADER = 30;
const HEADER_SEARCH_CHARACTERS = 20_000;

const CSV_OPTIONS = {
  bom: true,
  trim: true,
  relax_column_count: true,
  skip_empty_lines: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** Headers match whatever their case and spacing: "Flag fall (€)" is `flagFall`. */
export const simplifyHeader = (header) => header.toLowerCase().replaceAll(/[^a-z0-9]/g, '');

/**
 * Finds the header, the row that has the most of `columnNames`, and gives it with the filled rows
 * below it: `{ delimiter, header: cells, rows: [{ number, cells }] }`. Rows are numbered as a
 * spreadsheet shows them.
 */
export function readSheet(csv, columnNames) {
  const wanted = new Set(columnNames.map(simplifyHeader));
  const countKnown = (cells) => cells.filter((cell) => wanted.has(simplifyHeader(cell))).length;
  const bestCount = (rows) => Math.max(0, ...rows.map(countKnown));

  const [{ delimiter, known }] = DELIMITERS.map((delimiter) => ({
    delimiter,
    known: bestCount(peek(csv, delimiter)),
  })).sort((a, b) => b.known - a.known);
  if (known < 2) {
    throw refuseFile(
      `No header row with the columns ${columnNames.slice(0, 3).join(', ')}… was found. ` +
        'Start from an export, and save it as CSV, not as a workbook.',
    );
  }

  const rows = parseRows(csv, delimiter);
  const headerIndex = rows.findIndex(({ cells }) => countKnown(cells) >= known);
  const header = rows[headerIndex];
  const misplaced = rows.slice(0, headerIndex).find(({ cells }) => countFilled(cells) > known / 2);
  if (misplaced)
    throw refuseFile(`Row ${misplaced.number} looks like a record, but is above the header.`);

  // Files joined end to end repeat their header.
  const isRecord = ({ cells }) => cells.some((cell, index) => cell !== header.cells[index]);
  return { delimiter, header: header.cells, rows: rows.slice(headerIndex + 1).filter(isRecord) };
}

const countFilled = (cells) => cells.filter(Boolean).length;

function peek(csv, delimiter) {
  return parse(csv.slice(0, HEADER_SEARCH_CHARACTERS), {
    ...CSV_OPTIONS,
    delimiter,
    to: MAX_ROWS_ABOVE_HEADER + 1,
    relax_quotes: true,
    skip_records_with_error: true,
  });
}

function parseRows(csv, delimiter) {
  function toRow(cells, { records, empty_lines: emptyLines }) {
    if (records > MAX_ROWS) throw refuseFile(`The file has more than ${MAX_ROWS} rows.`);
    const tidied = cells.map(tidy);
    return countFilled(tidied) > 0 ? { number: records + emptyLines, cells: tidied } : null;
  }

  try {
    return parse(csv, {
      ...CSV_OPTIONS,
      delimiter,
      max_record_size: MAX_ROW_CHARACTERS,
      on_record: toRow,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? `It is over ${MAX_ROW_CHARACTERS} characters long, or a quotation mark is never closed.`
        : 'A quotation mark is stray or never closed.';
    throw refuseFile(`Row ${error.records + error.empty_lines + 1}: ${cause}`);
  }
}

/** Line breaks and no-break spaces become one space, and invisible marks go. */
const tidy = (cell) =>
  cell
    .normalize()
    .replaceAll(/[\u00AD\u200B\u2060\uFEFF\p{Bidi_Control}]/gu, '')
    .replaceAll(/\s+/g, ' ')
    .trim();
