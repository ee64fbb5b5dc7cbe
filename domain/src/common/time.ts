export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Korea has no daylight saving time, so a fixed offset replaces Intl, whose output varies on Hermes.
const SEOUL_UTC_OFFSET_MS = 9 * HOUR_MS;

/** Returns a Date whose `getUTC*` methods give the Asia/Seoul calendar fields of `timestampMs`. */
export function toSeoulCalendarDate(timestampMs: number): Date {
  return new Date(timestampMs + SEOUL_UTC_OFFSET_MS);
}

/** Returns the Asia/Seoul date of `timestampMs` as `YYYY-MM-DD`. */
export function getSeoulDateKey(timestampMs: number): string {
  return toSeoulCalendarDate(timestampMs).toISOString().slice(0, 10);
}

/** Returns the Asia/Seoul time of `timestampMs` as `YYYY-MM-DD HH:mm`. */
export function formatSeoulDateTime(timestampMs: number): string {
  return toSeoulCalendarDate(timestampMs).toISOString().slice(0, 16).replace('T', ' ');
}

export function getSeoulDayStartMs(timestampMs: number): number {
  return Date.parse(getSeoulDateKey(timestampMs)) - SEOUL_UTC_OFFSET_MS;
}

/** Returns the days until `deadlineMs`, rounded up and never negative. */
export function getDaysUntil(deadlineMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - nowMs) / DAY_MS));
}
