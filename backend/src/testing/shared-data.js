import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../settings.js';
import { cachedDataDir } from './cached-map.js';

// Real OSM extracts may lie beside the project. They are not ours to ship, so tests that need them can skip.
const sharedDir = path.join(PROJECT_ROOT, '..', 'shared');
export const sharedMapDir = path.join(sharedDir, 'map');
export const sharedCasesDir = path.join(sharedDir, 'cases');

export const needsSharedData = { skip: !existsSync(sharedMapDir) && 'needs real map extracts' };

export async function realMapDir() {
  const dataDir = await cachedDataDir('real', async (mapDir) => {
    const { buildMap } = await import('../map/build-map.js');
    const names = readdirSync(sharedMapDir).filter((name) => name.endsWith('.osm.pbf'));
    await buildMap({
      files: names.map((name) => path.join(sharedMapDir, name)),
      mapDir,
      sample: false,
    });
  });
  return path.join(dataDir, 'map');
}

export async function openRealMap() {
  const { openMap } = await import('../map/open-map.js');
  return openMap(await realMapDir());
}
