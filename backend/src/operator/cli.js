import { systemClock } from '../clock.js';
import { openDatabase } from '../db/open-database.js';
import { loadSettings } from '../settings.js';
import { runCommand } from '../terminal/run-command.js';
import { createOperatorProgram } from './program.js';

const context = { clock: systemClock, print: console.log };

const program = createOperatorProgram(context).hook('preAction', async () => {
  context.settings = loadSettings();
  context.db = await openDatabase(context.settings.databaseUrl);
});

await runCommand(program).finally(() => context.db?.destroy());
