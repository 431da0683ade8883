import { createHash } from 'node:crypto';
import { changeRecords, readEntries, readState, replaceShippedEntries } from './store.js';
import { TABLES, keyOf } from './tables.js';

export async function seedRecords({ db, clock }, shipped) {
  const digest = createHash('sha256').update(JSON.stringify(shipped)).digest('hex');
  if ((await readState(db)).shippedDigest === digest) return;
  await changeRecords(db, async (transaction) => {
    const own = (await readEntries(transaction)).filter(({ origin }) => origin === 'operator');
    const entries = TABLES.flatMap((table) =>
      shipped[table.name].map((record, position) => ({
        tableName: table.name,
        recordKey: keyOf(table, record),
        record,
        origin: 'shipped',
        position,
      })),
    ).filter(
      (entry) =>
        !own.some(
          (other) => other.tableName === entry.tableName && other.recordKey === entry.recordKey,
        ),
    );
    await replaceShippedEntries(transaction, entries, digest, clock.now());
  });
}
