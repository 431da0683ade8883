import { sql } from 'kysely';
import { isSqlite } from '../open-database.js';

export async function up(db) {
  await db.schema
    .createTable('operatorNotices')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('subjectId', 'text', (column) => column.notNull())
    .execute();

  if (isSqlite(db)) return;
  // Socket.IO's adapter passes events too large for NOTIFY through this table.
  await db.schema
    .createTable('socket_io_attachments')
    .addColumn('id', 'bigserial', (column) => column.unique())
    .addColumn('created_at', 'timestamptz', (column) => column.defaultTo(sql`now()`))
    .addColumn('payload', 'bytea')
    .execute();
}
