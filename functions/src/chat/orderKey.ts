const TICKS_PER_MS = 1000;
const TICK_DIGITS = 16;

let lastTick = 0;

/**
 * Returns a key that sorts by the time of the write. Ticks rise strictly within an instance, and
 * `messageId` breaks ties between instances, so writers share no counter and never contend.
 */
export function createOrderKey(nowMs: number, messageId: string): string {
  lastTick = Math.max(lastTick + 1, Math.floor(nowMs) * TICKS_PER_MS);
  return `${String(lastTick).padStart(TICK_DIGITS, '0')}_${messageId}`;
}
