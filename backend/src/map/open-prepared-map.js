import { openMap } from './open-map.js';
import { prepareMap } from './prepare-map.js';

/** Builds the map if it is missing or stale, and opens it. */
export async function openPreparedMap(settings, log) {
  await prepareMap(settings, { log });
  return openMap(settings.mapDir);
}
