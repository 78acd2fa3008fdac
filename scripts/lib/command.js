/** A fault that the person at the terminal can mend. Its message says how. */
export class CommandError extends Error {}

/** Runs a command's body, and reports a CommandError as one line with exit code 1. */
export async function runCommand(body) {
  try {
    await body();
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  }
}

/**
 * Parses `process.argv` with a commander program and runs the selected action.
 * @param {import('commander').Command} program
 */
export function runProgram(program) {
  // npm sets the working directory to the project root; path arguments are relative to INIT_CWD.
  process.chdir(process.env.INIT_CWD ?? '.');
  return runCommand(() => program.parseAsync());
}
