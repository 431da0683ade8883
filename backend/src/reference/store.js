// The reference records in the database. An entry is `{ tableName, recordKey, record, origin,
// position }`: `origin` is `shipped` or `operator`, and `record` is null once the operator removed it.
import { TABLES } from './tables.js';

const ENTRIES_PER_STATEMENT = 500;

export const readState = (db) =>
  db.selectFrom('referenceState').selectAll().executeTakeFirstOrThrow();

export async function readEntries(db) {
  const rows = await db
    .selectFrom('referenceRecords')
    .selectAll()
    .orderBy('position')
    .orderBy('recordKey')
    .execute();
  return rows.map(({ fields, ...entry }) => ({ ...entry, record: JSON.parse(fields) }));
}

/** Entries as `{ tableName: records }`. */
export function toTables(entries) {
  const tables = Object.fromEntries(TABLES.map(({ name }) => [name, []]));
  for (const { tableName, record } of entries) {
    if (record) tables[tableName].push(record);
  }
  return tables;
}

export const readTables = async (db) => toTables(await readEntries(db));

/** Runs `change(transaction)`. Raising the revision first also locks every other writer out. */
export function changeRecords(db, change) {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('referenceState')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .execute();
    return change(transaction);
  });
}

export async function saveEntries(transaction, entries, changedAt) {
  const rows = entries.map(({ record, ...entry }) => ({
    ...entry,
    fields: record && JSON.stringify(record),
    changedAt,
  }));
  for (let start = 0; start < rows.length; start += ENTRIES_PER_STATEMENT) {
    await transaction
      .insertInto('referenceRecords')
      .values(rows.slice(start, start + ENTRIES_PER_STATEMENT))
      .onConflict((conflict) =>
        conflict.columns(['tableName', 'recordKey']).doUpdateSet((eb) => ({
          fields: eb.ref('excluded.fields'),
          origin: eb.ref('excluded.origin'),
          changedAt: eb.ref('excluded.changedAt'),
        })),
      )
      .execute();
  }
}

/** Swaps every shipped entry for `entries`, and notes which release they came from. */
export async function replaceShippedEntries(transaction, entries, shippedDigest, changedAt) {
  await transaction.deleteFrom('referenceRecords').where('origin', '=', 'shipped').execute();
  await saveEntries(transaction, entries, changedAt);
  await transaction.updateTable('referenceState').set({ shippedDigest }).execute();
}
