import { setTimeout as sleep } from 'node:timers/promises';

interface WaitOptions {
  /** Names the condition in the timeout error. */
  description: string;
  timeoutMs?: number;
  intervalMs?: number;
}

type Falsy = false | null | undefined;

/** Polls `getValue` and returns its first truthy result. An error from `getValue` ends the wait. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  { description, timeoutMs = 30_000, intervalMs = 100 }: WaitOptions,
): Promise<Value> {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() >= deadlineMs) {
      throw new Error(`Timed out waiting until ${description}: timeoutMs=${timeoutMs}`);
    }
    await sleep(intervalMs);
  }
}
