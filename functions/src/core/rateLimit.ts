import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, setDocument } from './documents';
import { computeKeyedHash } from './encryption';
import { RequestError } from './requestError';
import type { ServerContext } from './serverContext';

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowMs: number;
}

function createRateLimitError(limit: RateLimit): RequestError {
  return new RequestError(
    'rate_limited',
    `Rate limit exceeded: name=${limit.name}, maxRequests=${limit.maxRequests}, windowMs=${limit.windowMs}`,
  );
}

/** Counts one request of `subject` in Firestore, so that the limit holds across instances. Throws `rate_limited`. */
export async function enforceRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const windowId = computeKeyedHash(context, 'rate_limit', limit.name, subject);
  await context.firestore.runTransaction(async (transaction: Transaction) => {
    const nowMs = context.clock.getNowMs();
    const storedWindow = await findDocument(context, 'rate_limits', windowId, transaction);
    const window =
      storedWindow && storedWindow.expires_at > nowMs
        ? storedWindow
        : { id: windowId, request_count: 0, expires_at: nowMs + limit.windowMs };
    if (window.request_count >= limit.maxRequests) throw createRateLimitError(limit);
    setDocument(context, transaction, 'rate_limits', { ...window, request_count: window.request_count + 1 });
  });
}

/**
 * Returns a limiter for hot paths that counts in this instance's memory and costs no Firestore write.
 * The limiter throws `rate_limited`.
 */
export function createInstanceRateLimiter(limit: RateLimit): (subject: string, nowMs: number) => void {
  let windowStartMs = 0;
  const requestCounts = new Map<string, number>();
  return (subject, nowMs) => {
    if (Math.abs(nowMs - windowStartMs) >= limit.windowMs) {
      windowStartMs = nowMs;
      requestCounts.clear();
    }
    const requestCount = requestCounts.get(subject) ?? 0;
    if (requestCount >= limit.maxRequests) throw createRateLimitError(limit);
    requestCounts.set(subject, requestCount + 1);
  };
}
