import { MINUTE_MS, SECOND_MS } from '@dangol/domain';
import type { PlatformError, PlatformErrorKind } from '../adapters/social/platformError';

const BACKOFFS: Partial<Record<PlatformErrorKind, { firstDelayMs: number; maxDelayMs: number }>> = {
  outage: { firstDelayMs: 2 * SECOND_MS, maxDelayMs: 30 * SECOND_MS },
  throttled: { firstDelayMs: 10 * SECOND_MS, maxDelayMs: 2 * MINUTE_MS },
  // YouTube charges quota for refused requests too.
  rejected: { firstDelayMs: 5 * SECOND_MS, maxDelayMs: 10 * MINUTE_MS },
  quota_exceeded: { firstDelayMs: 5 * MINUTE_MS, maxDelayMs: 15 * MINUTE_MS },
};

/** Returns the wait after `failureCount` consecutive failures, or null if retrying cannot help. */
export function getRetryDelayMs(error: PlatformError, failureCount: number): number | null {
  const backoff = BACKOFFS[error.kind];
  if (!backoff) return null;
  const delayMs = Math.min(backoff.firstDelayMs * 2 ** (failureCount - 1), backoff.maxDelayMs);
  return Math.max(delayMs, error.details.retryAfterMs ?? 0);
}
