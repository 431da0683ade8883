import { Refusal } from '../refusal.js';

/** Runs a commander program. A refusal is printed plainly; anything else is a fault and keeps its stack. */
export async function runCommand(program) {
  try {
    await program.parseAsync();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
