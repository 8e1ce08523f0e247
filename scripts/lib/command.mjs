import { ExecaError } from "execa";

/** A failure that the developer can fix from its one-sentence message. */
export class CommandError extends Error {}

/**
 * Runs a script's main function, and reports expected failures without a stack trace.
 * @param {() => Promise<void>} main
 */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof CommandError || error instanceof ExecaError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
