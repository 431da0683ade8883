import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let root;

/** A new empty folder, removed when the process ends: by then every database and server in it is closed. */
export function createTempDir() {
  if (!root) {
    root = mkdtempSync(path.join(tmpdir(), 'taxi-request-'));
    process.on('exit', () => rmSync(root, { recursive: true, force: true }));
  }
  return mkdtempSync(path.join(root, 'dir-'));
}
