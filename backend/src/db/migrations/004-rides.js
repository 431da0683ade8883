import { sql } from 'kysely';

const key = (column) => column.primaryKey();
const required = (column) => column.notNull();
const counter = (column) => column.notNull().defaultTo(0);
const belongsTo = (table) => (column) => column.notNull().references(`${table}.id`);

async function createQuotes(schema) {
  await schema
    .createTable('quotes')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('body', 'text', required)
    // Null once sent: a ride keeps its quote.
    .addColumn('purgeAt', 'bigint')
    .execute();
  await schema
    .createIndex('unsentQuotes')
    .on('quotes')
    .column('purgeAt')
    .where('purgeAt', 'is not', null)
    .execute();
}

async function createRides(schema) {
  await schema
    .createTable('rides')
    .addColumn('id', 'text', key)
    .addColumn('version', 'integer', counter)
    .addColumn('status', 'text', required)
    .addColumn('passengerId', 'text', belongsTo('users'))
    .addColumn('driverId', 'text', (column) => column.references('users.id'))
    .addColumn('quoteId', 'text', belongsTo('quotes'))
    .addColumn('passengers', 'integer', required)
    .addColumn('note', 'text')
    // The licence and vehicle as they were on acceptance.
    .addColumn('taxi', 'text')
    .addColumn('driverCount', 'integer', counter)
    .addColumn('messageCount', 'integer', counter)
    .addColumn('pickupLat', 'double precision')
    .addColumn('pickupLng', 'double precision')
    .addColumn('reachMetres', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('acceptedAt', 'bigint')
    .addColumn('arrivedAt', 'bigint')
    .addColumn('startedAt', 'bigint')
    .addColumn('endedAt', 'bigint')
    // When the system ends the ride if nobody has moved it on.
    .addColumn('dueAt', 'bigint')
    .addColumn('cancelReason', 'text')
    .execute();

  const index = (name) => schema.createIndex(name).on('rides');
  const active = [sql.ref('endedAt'), 'is', null];
  await index('oneActiveRidePerPassenger')
    .unique()
    .column('passengerId')
    .where(...active)
    .execute();
  await index('oneActiveRidePerDriver')
    .unique()
    .column('driverId')
    .where(...active)
    .execute();
  await index('activeRidesByDueTime')
    .column('dueAt')
    .where(...active)
    .execute();
  await index('openRequests')
    .column('driverCount')
    .where(sql.ref('status'), '=', 'searching')
    .execute();
  await index('passengerHistory').columns(['passengerId', 'createdAt', 'id']).execute();
  await index('driverHistory').columns(['driverId', 'createdAt', 'id']).execute();
  await index('ridesByQuote').column('quoteId').execute();

  await schema
    .createTable('rideMoves')
    .addColumn('rideId', 'text', belongsTo('rides'))
    .addColumn('status', 'text', required)
    .addColumn('by', 'text', required)
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('rideMovesKey', ['rideId', 'status'])
    .execute();
}

async function createOffers(schema) {
  await schema
    .createTable('offers')
    .addColumn('rideId', 'text', belongsTo('rides'))
    .addColumn('driverId', 'text', belongsTo('users'))
    .addColumn('pickupMetres', 'integer', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('dismissed', 'integer', counter)
    .addPrimaryKeyConstraint('offersKey', ['rideId', 'driverId'])
    .execute();
  await schema.createIndex('offersByDriver').on('offers').columns(['driverId', 'sentAt']).execute();
  await schema.createIndex('offersByAge').on('offers').column('sentAt').execute();
}

async function createMessages(schema) {
  await schema
    .createTable('messages')
    .addColumn('rideId', 'text', belongsTo('rides'))
    .addColumn('id', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('senderId', 'text', belongsTo('users'))
    .addColumn('body', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('readAt', 'bigint')
    .addPrimaryKeyConstraint('messagesKey', ['rideId', 'id'])
    .execute();
}

export async function up({ schema }) {
  for (const create of [createQuotes, createRides, createOffers, createMessages])
    await create(schema);
}
