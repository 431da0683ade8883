import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { Tinypool } from 'tinypool';
import { paintTile } from './paint-tile.js';

// V8 cannot see the canvas's own memory, and left alone lets some 15 MB of it pile up.
// This thread's heap is tiny, so collecting after every tile is cheap.
setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

export function draw(tile) {
  setImmediate(collectGarbage);
  return paintTile(Tinypool.workerData, tile);
}
