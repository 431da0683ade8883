export async function up(db) {
  await db.schema
    .createTable('referenceRecords')
    .addColumn('tableName', 'text', (column) => column.notNull())
    .addColumn('recordKey', 'text', (column) => column.notNull())
    // JSON. Null marks a record that the operator removed, so that no release brings it back.
    .addColumn('fields', 'text')
    .addColumn('origin', 'text', (column) => column.notNull())
    .addColumn('position', 'integer', (column) => column.notNull())
    .addColumn('changedAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('referenceRecordsKey', ['tableName', 'recordKey'])
    .execute();

  // One row. Every change raises `revision`, which is how other processes learn of it.
  await db.schema
    .createTable('referenceState')
    .addColumn('revision', 'integer', (column) => column.notNull())
    .addColumn('shippedDigest', 'text')
    .execute();
  await db.insertInto('referenceState').values({ revision: 0 }).execute();
}
