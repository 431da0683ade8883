import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@taxi-request/common';
import { PROJECT_ROOT } from '../settings.js';

const CACHE_DIR = path.join(PROJECT_ROOT, 'node_modules', '.cache', 'taxi-request-maps');
const BUILDER_FOLDERS = ['map', 'routing', 'places'];

async function builderFingerprint() {
  const hash = createHash('sha256');
  for (const folder of BUILDER_FOLDERS) {
    const dir = path.join(import.meta.dirname, '..', folder);
    const files = await readdir(dir, { recursive: true });
    const sources = files.filter((file) => path.extname(file) && !file.includes('__tests__'));
    for (const file of sources.sort()) hash.update(await readFile(path.join(dir, file)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function removeOldMaps() {
  for (const name of await readdir(CACHE_DIR)) {
    const dir = path.join(CACHE_DIR, name);
    const { mtimeMs } = await stat(dir).catch(() => ({}));
    if (Date.now() - mtimeMs > DAY_MS) await rm(dir, { recursive: true, force: true });
  }
}

/**
 * A data folder whose `map` holds a built map, shared by all test processes until the builder's source
 * changes. `build(mapDir, scratchDir)` makes it.
 */
export async function cachedDataDir(name, build) {
  const dataDir = path.join(CACHE_DIR, `${name}-${await builderFingerprint()}`);
  if (existsSync(dataDir)) return dataDir;

  await mkdir(CACHE_DIR, { recursive: true });
  await removeOldMaps();
  const draft = await mkdtemp(`${dataDir}-draft-`);
  try {
    await build(path.join(draft, 'map'), draft);
    await rename(draft, dataDir);
  } catch (error) {
    await rm(draft, { recursive: true, force: true });
    const builtByAnotherProcess = existsSync(dataDir);
    if (!builtByAnotherProcess) throw error;
  }
  return dataDir;
}
