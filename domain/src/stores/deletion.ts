import { DAY_MS } from '../common';

export const DELETION_GRACE_PERIOD_MS = 30 * DAY_MS;

export function getPurgeTimeMs(deletionRequestedAtMs: number): number {
  return deletionRequestedAtMs + DELETION_GRACE_PERIOD_MS;
}
