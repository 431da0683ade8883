import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Every bigint here is a count or epoch milliseconds, which a double holds exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const ignore = () => {};

export function createPool(connectionString, options) {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    ...options,
  });
  // A lost connection fails the query that uses it. Unheard, its error event would also end the process.
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return pool;
}

export const postgresDialect = (url) => new PostgresDialect({ pool: createPool(url) });
