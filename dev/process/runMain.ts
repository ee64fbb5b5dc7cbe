import { constants } from 'node:os';
import { stopAllProcesses } from './startProcess';

/** A mistake in the command or the machine's set-up. It is printed without a stack trace. */
export class UsageError extends Error {}

async function exitAfterCleanup(exitCode: number): Promise<void> {
  await stopAllProcesses();
  process.exit(exitCode);
}

/** Runs a command-line entry point. After an error or a signal it stops its child processes, then exits. */
export function runMain(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void exitAfterCleanup(128 + constants.signals[signal]));
  }
  main().catch((error: unknown) => {
    console.error(error instanceof UsageError ? error.message : error);
    return exitAfterCleanup(1);
  });
}
