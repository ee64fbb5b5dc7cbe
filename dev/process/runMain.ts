import { constants } from 'node:os';

/** Runs a command-line entry point, and exits with status 1 if it throws. */
export function runMain(main: () => Promise<void>): void {
  // Node skips 'exit' listeners when a signal ends it, and those listeners stop the child processes.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
