import path from 'node:path';
import { buildMap } from '../map/build-map.js';
import { openMap } from '../map/open-map.js';
import { writeSampleExtract } from '../map/sample/write-sample-extract.js';
import { cachedDataDir } from './cached-map.js';

export async function sampleMapDir() {
  const dataDir = await cachedDataDir('sample', async (mapDir, scratchDir) => {
    const extract = path.join(scratchDir, 'sample.osm.pbf');
    await writeSampleExtract(extract);
    await buildMap({ files: [extract], mapDir, sample: true });
  });
  return path.join(dataDir, 'map');
}

export const openSampleMap = async () => openMap(await sampleMapDir());
