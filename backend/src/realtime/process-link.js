import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../db/postgres.js';

// One connection listens and one publishes, which keeps events in order.
const CONNECTIONS = 2;

/**
 * Socket.IO's PostgreSQL adapter, plus what it does not report: whether it is listening. `onLost` runs when
 * it stops, since events from other processes are missed until it has reconnected.
 */
export function linkProcesses(databaseUrl, { log, onLost }) {
  const pool = createPool(databaseUrl, { max: CONNECTIONS, idleTimeoutMillis: 0 });
  const inUse = new Set();
  const isListener = (client) => client.listenerCount('notification') > 0;

  pool.on('acquire', (client) => inUse.add(client));
  pool.on('release', (error, client) => inUse.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (!inUse.has(client) || !isListener(client)) return;
      // The adapter never gives a dead listener back to the pool.
      client.release(true);
      onLost();
    }),
  );

  return {
    adapter: createAdapter(pool, {
      errorHandler: (err) => log.error({ err }, 'An event was not shared'),
    }),
    isListening: () => [...inUse].some(isListener),
    close: () => pool.end(),
  };
}
