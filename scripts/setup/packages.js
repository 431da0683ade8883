import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { NPM, runStep } from './step.js';

const packagesIn = (lockfile) =>
  existsSync(lockfile) ? JSON.parse(readFileSync(lockfile, 'utf8')).packages : {};

/** npm records what it installed in a lockfile of its own, so an install made by hand counts too. */
function isInstalled(dir) {
  const installed = packagesIn(path.join(dir, 'node_modules', '.package-lock.json'));
  return Object.entries(packagesIn(path.join(dir, 'package-lock.json')))
    .filter(([location, { optional }]) => location.includes('node_modules/') && !optional)
    .every(
      ([location, { version }]) => location in installed && installed[location].version === version,
    );
}

/** Installs the lockfile's packages if any is missing. The one that has to be built is left to its own step. */
export async function installPackages(dir) {
  if (isInstalled(dir)) return;
  await runStep('Installing packages', [...NPM, 'ci', '--include=dev', '--ignore-scripts'], {
    cwd: dir,
    advice: 'Check the network connection and the free disk space, then run this again.',
  });
}
