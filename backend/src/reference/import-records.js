import { isDeepStrictEqual } from 'node:util';
import { hasBegun } from '../fares/timetable.js';
import { checkTables, dateEverywhere, describeFinding } from './checks/index.js';
import { editionsOf } from './editions.js';
import { readRecords } from './read-records.js';
import { refuseFile } from './refuse-file.js';
import { changeRecords, readEntries, saveEntries, toTables } from './store.js';
import { keyOf } from './tables.js';

/**
 * Merges CSV text into a table, all or nothing. Records that the file does not name stay as they are.
 * Gives `{ changes: [{ key, before, after }], unchanged, notInFile, warnings }`, where `before` is null for an
 * added record and `after` for a removed one.
 */
export async function importRecords({ db, clock }, table, csv, { dryRun, acceptUnusual } = {}) {
  const { rows, ignoredColumns } = readRecords(table, csv);
  const now = clock.now();

  async function merge(connection) {
    const stored = await readEntries(connection);
    const changes = findChanges(table, stored, rows);
    const entries = changes.map(({ key, after }, index) => ({
      tableName: table.name,
      recordKey: key,
      record: after,
      origin: 'operator',
      position: stored.length + index,
    }));
    const warnings = vetChanges({ table, rows, stored, entries, now, acceptUnusual });
    if (ignoredColumns.length > 0)
      warnings.unshift(`Unknown columns were ignored: ${ignoredColumns.join(', ')}.`);

    if (!dryRun) await saveEntries(connection, entries, now);
    const named = new Set(rows.map(({ key }) => key));
    const notInFile = stored.filter(
      ({ tableName, recordKey, record }) =>
        tableName === table.name && record && !named.has(recordKey),
    ).length;
    return { changes, unchanged: rows.length - changes.length, notInFile, warnings };
  }

  return dryRun ? merge(db) : changeRecords(db, merge);
}

function findChanges(table, stored, rows) {
  const existing = new Map(
    stored
      .filter(({ tableName }) => tableName === table.name)
      .map(({ recordKey, record }) => [recordKey, record]),
  );
  const unknown = rows.filter(({ key, remove }) => remove && !existing.has(key));
  if (unknown.length > 0) {
    throw refuseFile(
      unknown.map(({ number, key }) => `Row ${number}: There is no "${key}" to remove.`),
    );
  }

  return rows
    .map(({ key, record, remove }) => {
      const before = existing.get(key) ?? null;
      return { key, before, after: remove ? null : { notes: before?.notes ?? null, ...record } };
    })
    .filter(({ before, after }) => !isDeepStrictEqual(before, after));
}

/**
 * Refuses entries that bring in an error or something unusual, and gives their warnings. Only new
 * findings count, so that an old one never blocks an unrelated import.
 */
function vetChanges({ table, rows, stored, entries, now, acceptUnusual }) {
  const changed = new Set(entries.map(({ recordKey }) => recordKey));
  const kept = stored.filter(
    ({ tableName, recordKey }) => tableName !== table.name || !changed.has(recordKey),
  );
  const before = toTables(stored);
  const after = toTables([...kept, ...entries]);

  const rowByKey = new Map(rows.map(({ key, number }) => [key, number]));
  function locate(finding) {
    const row = finding.table === table.name && rowByKey.get(finding.key);
    return row ? `Row ${row} (${finding.key}): ${finding.message}` : describeFinding(finding);
  }
  function newFindings(level) {
    const known = new Set(checkTables(before, now, [level]).map(describeFinding));
    return checkTables(after, now, [level]).filter(
      (finding) => !known.has(describeFinding(finding)),
    );
  }

  const errors = newFindings('error').map(locate);
  if (errors.length > 0) throw refuseFile(errors);
  const unusual = acceptUnusual ? [] : newFindings('unusual').map(locate);
  if (unusual.length > 0) {
    throw refuseFile([
      'If the following is as you mean it, import again with --accept-unusual.',
      ...unusual,
    ]);
  }

  const superseded = findSuperseded(table, after[table.name], dateEverywhere(now));
  return [...superseded.filter(({ key }) => changed.has(key)), ...newFindings('warning')].map(
    locate,
  );
}

function findSuperseded(table, records, today) {
  return editionsOf(table.name, records).flatMap((editions) => {
    const [inForce, ...older] = editions.filter((record) => hasBegun(record, today));
    return older.map((record) => ({
      table: table.name,
      key: keyOf(table, record),
      message: `The newer record of ${inForce.validFrom} applies in its place.`,
    }));
  });
}
