import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

// The tests talk to loopback only.
const QUIET_NETWORK = [
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter)
    .flatMap((dir) => PROGRAM_NAMES.map((name) => path.join(dir, name)))
    .find((file) => existsSync(file));
  const program = process.env.CHROMIUM ?? onPath;
  if (!program) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return program;
}

export const launchBrowser = () =>
  chromium.launch({ executablePath: findChromium(), args: QUIET_NETWORK });
