import { createHash } from 'node:crypto';
import { checkTables } from './checks/index.js';
import { changeRecords, readEntries, readState, replaceShippedEntries, toTables } from './store.js';
import { TABLES, keyOf } from './tables.js';

/**
 * Puts this release's `shipped` tables into the database, under whatever the operator has changed.
 * Gives the errors, normally none, for which some of them had to be held back.
 */
export async function seedRecords({ db, clock }, shipped) {
  const digest = createHash('sha256').update(JSON.stringify(shipped)).digest('hex');
  if ((await readState(db)).shippedDigest === digest) return [];

  return changeRecords(db, async (transaction) => {
    const { entries, conflicts } = planUpgrade(
      await readEntries(transaction),
      shipped,
      clock.now(),
    );
    // Without the digest, the next start tries again: the operator may have settled the conflict.
    await replaceShippedEntries(
      transaction,
      entries,
      conflicts.length > 0 ? null : digest,
      clock.now(),
    );
    return conflicts;
  });
}

const identify = ({ tableName, recordKey }) => `${tableName} ${recordKey}`;

/** The shipped entries to keep: the new release's, unless they clash with the operator's own. */
function planUpgrade(stored, shipped, now) {
  const own = stored.filter(({ origin }) => origin === 'operator');
  const previous = stored.filter(({ origin }) => origin === 'shipped');
  const overridden = new Set(own.map(identify));
  const released = toEntries(shipped).filter((entry) => !overridden.has(identify(entry)));
  const errorsWith = (entries) => checkTables(toTables([...entries, ...own]), now, ['error']);

  const conflicts = own.length > 0 ? errorsWith(released) : [];
  if (conflicts.length === 0) return { entries: released, conflicts };

  const editedTables = new Set(own.map(({ tableName }) => tableName));
  const untouchedTablesOnly = [
    ...released.filter(({ tableName }) => !editedTables.has(tableName)),
    ...previous.filter(({ tableName }) => editedTables.has(tableName)),
  ];
  return {
    entries: errorsWith(untouchedTablesOnly).length === 0 ? untouchedTablesOnly : previous,
    conflicts,
  };
}

function toEntries(shipped) {
  return TABLES.flatMap((table) =>
    shipped[table.name].map((record, position) => ({
      tableName: table.name,
      recordKey: keyOf(table, record),
      record,
      origin: 'shipped',
      position,
    })),
  );
}
