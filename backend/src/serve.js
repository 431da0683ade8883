import { buildApp } from './app.js';
import { systemClock } from './clock.js';
import { openDatabase } from './db/open-database.js';
import { startHousekeeping } from './housekeeping.js';
import { openPreparedMap } from './map/open-prepared-map.js';
import { Refusal } from './refusal.js';

const LISTEN_ADVICE = {
  EADDRINUSE: ({ port }) =>
    `Port ${port} is in use. Stop what is using it, or set PORT to another, such as ${port + 1}.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
  EADDRNOTAVAIL: ({ host }) => `HOST is ${host}, which is not an address of this machine.`,
  ENOTFOUND: ({ host }) => `HOST is ${host}, which is not a known name.`,
};

/** Opens the map and the database, and listens. Resolves to `{ url, sampleMap, stop() }`; `stop` drains. */
export async function serve(settings, { log }) {
  const db = await openDatabase(settings.databaseUrl);
  const map = await openPreparedMap(settings, log).catch(async (error) => {
    await db.destroy();
    throw error;
  });
  const app = await buildApp({ settings, db, map, clock: systemClock });
  const stopHousekeeping = startHousekeeping(app.services);

  async function stop() {
    await stopHousekeeping();
    await app.close();
    await Promise.all([db.destroy(), map.close()]);
  }

  try {
    const url = await app.listen({ port: settings.port, host: settings.host });
    return { url, sampleMap: map.info.sample, stop };
  } catch (error) {
    await stop();
    const advice = LISTEN_ADVICE[error.code];
    throw advice ? new Refusal('cannot_listen', advice(settings)) : error;
  }
}
