import { sql } from 'kysely';
import { isSqlite } from '../open-database.js';

const startingAs = (value) => (column) => column.notNull().defaultTo(value);

export async function up(db) {
  await db.schema
    .createTable('drivers')
    .addColumn('userId', 'text', (column) => column.primaryKey().references('users.id'))
    .addColumn('licenceNumber', 'text', startingAs(''))
    .addColumn('municipality', 'text', startingAs(''))
    .addColumn('vehiclePlate', 'text', startingAs(''))
    .addColumn('vehicleModel', 'text', startingAs(''))
    .addColumn('vehicleColour', 'text', startingAs(''))
    .addColumn('photoId', 'text')
    .addColumn('acceptsCash', 'integer', startingAs(1))
    .addColumn('acceptsCard', 'integer', startingAs(0))
    .addColumn('verification', 'text', startingAs('pending'))
    .addColumn('membershipActive', 'integer', startingAs(0))
    .addColumn('online', 'integer', startingAs(0))
    .addColumn('lastLat', 'double precision')
    .addColumn('lastLng', 'double precision')
    .addColumn('lastSeenAt', 'bigint')
    .execute();
  await db.schema
    .createIndex('onlineDriversByPosition')
    .on('drivers')
    .columns(['lastLat', 'lastLng'])
    .where(sql.ref('online'), '=', 1)
    .execute();

  await db.schema
    .createTable('photos')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', (column) => column.notNull().unique().references('users.id'))
    .addColumn('jpeg', isSqlite(db) ? 'blob' : 'bytea', (column) => column.notNull())
    .execute();
}
