import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { NPM, runStep } from './step.js';

const COMPILER_ADVICE = `Where no ready-made build can be downloaded, it needs Python, make and a C++ compiler:
  Debian, Ubuntu   sudo apt-get install python3 make g++
  macOS            xcode-select --install
  Windows          run Node's installer again, and tick "Tools for Native Modules"
Or use the current Node LTS, for which there is a ready-made build. Then run this again.`;

/** Tried in a child, because a build made for another Node version can crash whatever loads it. */
const driverWorks = (root) =>
  spawnSync(process.execPath, ['--eval', "require('better-sqlite3')(':memory:')"], {
    cwd: path.join(root, 'backend'),
  }).status === 0;

export async function prepareDatabaseDriver(root) {
  if (driverWorks(root)) return;
  await runStep('Preparing SQLite (up to 2 minutes)', [...NPM, 'rebuild', 'better-sqlite3'], {
    cwd: root,
    advice: COMPILER_ADVICE,
  });
}
