import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { Tinypool } from 'tinypool';
import { paintTile } from './paint-tile.js';

const PAUSE_MS = 1000;

// V8 cannot see the canvas's own memory, and left alone lets some 15 MB of it pile up.
// A collection also discards optimised code, which triples the next tile's cost, so it waits for a pause.
setFlagsFromString('--expose-gc');
const collectGarbage = setTimeout(runInNewContext('gc'), PAUSE_MS).unref();

export function draw(tile) {
  collectGarbage.refresh();
  return paintTile(Tinypool.workerData, tile);
}
