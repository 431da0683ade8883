import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './processes.js';

/** The folder that holds PostgreSQL's `initdb` and `pg_ctl`. */
export const postgresBin = process.env.TEST_POSTGRES_BIN;

/** PostgreSQL refuses to run as root. */
function ownerOf(dir) {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'postgres'])));
  chownSync(dir, uid, gid);
  return { uid, gid };
}

/** A PostgreSQL server of its own, on loopback, that may be crashed: `{ url, start(), crash(), remove() }`. */
export async function startPostgresCluster() {
  const dir = mkdtempSync(path.join(tmpdir(), 'taxi-request-postgres-'));
  const options = { cwd: dir, ...ownerOf(dir) };
  const port = await freePort();
  const tool = (name, ...args) =>
    promisify(execFile)(path.join(postgresBin, name), ['-D', dir, ...args], options);

  const start = () =>
    tool('pg_ctl', 'start', '-w', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${dir}`);
  const crash = () => tool('pg_ctl', 'stop', '-m', 'immediate');
  await tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().finally(() => rmSync(dir, { recursive: true })),
  };
}
