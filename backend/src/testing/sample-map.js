import { openMap } from '../map/open-map.js';
import { cachedMapDir } from './cached-map.js';

export const openSampleMap = async () => openMap(await cachedMapDir('sample'));
