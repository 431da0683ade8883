#!/usr/bin/env node
// The entry point of every command. Its syntax is kept old, so that an old Node can run it and be told so.
import { readFileSync } from 'fs';

const manifest = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
const oldestNode = manifest.engines.node.replace('>=', '');

if (process.versions.node.localeCompare(oldestNode, 'en', { numeric: true }) < 0) {
  console.error(
    `Taxi Request needs Node ${oldestNode} or newer, and this is ${process.versions.node}. ` +
      'Install the current LTS from https://nodejs.org, then run this again.',
  );
  process.exitCode = 1;
} else {
  import('./commands.js').then(({ runCommandLine }) => runCommandLine());
}
