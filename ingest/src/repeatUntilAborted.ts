import { setTimeout as delay } from 'node:timers/promises';

import { getErrorMessage, type Log } from './logging';

/** Resolves after `delayMs`, or at once when `signal` aborts. */
export async function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  await delay(delayMs, undefined, { signal }).catch(() => undefined);
}

interface RepeatOptions {
  name: string;
  intervalMs: number;
  signal: AbortSignal;
  log: Log;
}

/** Runs never overlap, and a failed run is logged and does not end the loop. */
export async function repeatUntilAborted(
  { name, intervalMs, signal, log }: RepeatOptions,
  runTask: () => Promise<void>,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await runTask();
    } catch (error) {
      if (!signal.aborted) log(`${name} failed: ${getErrorMessage(error)}`);
    }
    await waitUnlessAborted(intervalMs, signal);
  }
}
