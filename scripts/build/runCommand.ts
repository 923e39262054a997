import { getErrorMessage } from './errorMessage';

/** Runs a command's main function. A failure prints its message, or with DEBUG set its stack trace and causes. */
export function runCommand(runMain: () => Promise<void>): void {
  runMain().catch((error: unknown) => {
    console.error(process.env.DEBUG ? error : `${getErrorMessage(error)}\n(Set DEBUG=1 for a stack trace.)`);
    process.exitCode = 1;
  });
}
