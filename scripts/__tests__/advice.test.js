import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import {
  ENTRY_POINT,
  commandEnv,
  freePort,
  run,
  runProjectCommand,
} from '../../backend/src/testing/processes.js';
import { createTempDir } from '../../backend/src/testing/temp-dir.js';
import { prepareDatabaseDriver } from '../setup/database-driver.js';

function assertAdvice({ exitCode, stderr }, advice) {
  assert.equal(exitCode, 1);
  assert.match(stderr, advice);
  assert.doesNotMatch(stderr, /\n +at /);
}

test('an old Node is told which to install', async () => {
  const pretend =
    "data:text/javascript,Object.defineProperty(process.versions,'node',{value:'20.9.0'})";
  assertAdvice(
    await run([process.execPath, '--import', pretend, ENTRY_POINT, 'nothing']),
    /this is 20\.9\.0\. Install the current LTS/,
  );
});

test('a busy port is named, with what to do', async (t) => {
  const occupant = createServer().listen(0, '127.0.0.1');
  await once(occupant, 'listening');
  t.after(() => occupant.close());
  const env = await commandEnv({ PORT: occupant.address().port });
  assertAdvice(await runProjectCommand(['api'], env), /Port \d+ is in use\. .* set PORT/);
});

test('a database that cannot be reached is named, without its password', async () => {
  const env = await commandEnv({
    DATABASE_URL: `postgres://taxi:secret@127.0.0.1:${await freePort()}/taxi`,
  });
  const result = await runProjectCommand(['api'], env);
  assertAdvice(result, /Cannot open the database \(DATABASE_URL\)/);
  assert.doesNotMatch(result.stderr, /secret/);
});

test('production refuses the sample map', async () => {
  const env = await commandEnv({ NODE_ENV: 'production', TRUST_PROXY: 'loopback' });
  assertAdvice(await runProjectCommand(['api'], env), /does not run on the sample map/);
});

test('when SQLite’s driver cannot be built, the tools to install are named', async (t) => {
  const root = createTempDir();
  const driverDir = path.join(root, 'node_modules', 'better-sqlite3');
  for (const dir of [driverDir, path.join(root, 'backend')]) mkdirSync(dir, { recursive: true });
  const writeManifest = (dir, manifest) =>
    writeFileSync(path.join(dir, 'package.json'), JSON.stringify(manifest));
  writeManifest(root, { dependencies: { 'better-sqlite3': '*' } });
  writeManifest(driverDir, {
    name: 'better-sqlite3',
    version: '1.0.0',
    scripts: { install: 'no-such-compiler' },
  });
  t.mock.method(console, 'error', () => {});

  await assert.rejects(
    prepareDatabaseDriver(root),
    /no-such-compiler[^]*apt-get install python3 make g\+\+/,
  );
});
