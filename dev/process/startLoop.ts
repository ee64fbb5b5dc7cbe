import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs `task` again and again, waiting `getDelayMs()` before each run, so that runs never overlap. A failed
 * run is logged. Returns the stop function, which resolves after the current run.
 */
export function startLoop(
  name: string,
  getDelayMs: () => number,
  task: () => Promise<unknown>,
): () => Promise<void> {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runUntilStopped(): Promise<void> {
    while (await sleep(getDelayMs(), true, { signal }).catch(() => false)) {
      await task().catch((error: unknown) => {
        if (!signal.aborted) console.warn(`${name} failed and will run again: ${String(error)}`);
      });
    }
  }

  const loop = runUntilStopped();
  return () => {
    stopController.abort();
    return loop;
  };
}
