import { copyFileSync } from 'node:fs';
import { PACKED_LOCKFILE } from './setup/workspace.js';

copyFileSync('package-lock.json', PACKED_LOCKFILE);
