import { z } from 'zod';
import { PlatformError, type PlatformErrorKind } from './platformError';
import type { PlatformResponse } from './platformHttp';

const reasonSchema = z.string().regex(/^[A-Za-z_]{1,60}$/);
// The OAuth endpoints answer `{ error: reason }`, and the Data API `{ error: { errors: [{ reason }] } }`.
const errorReasonSchema = z.union([
  z.object({ error: reasonSchema }).transform(({ error }) => error),
  z
    .object({ error: z.object({ errors: z.array(z.object({ reason: reasonSchema })) }) })
    .transform(({ error }) => error.errors[0]?.reason),
]);

const ERROR_KINDS_BY_REASON = new Map<string, PlatformErrorKind>([
  ['authError', 'token_expired'],
  ['invalid_grant', 'token_expired'],
  ['insufficientPermissions', 'permission_missing'],
  ['liveStreamingNotEnabled', 'account_ineligible'],
  ['livePermissionBlocked', 'account_ineligible'],
  ['insufficientLivePermissions', 'account_ineligible'],
  ['quotaExceeded', 'quota_exceeded'],
  ['dailyLimitExceeded', 'quota_exceeded'],
  ['rateLimitExceeded', 'throttled'],
  ['userRequestsExceedRateLimit', 'throttled'],
  ['liveChatEnded', 'chat_closed'],
  ['liveChatDisabled', 'chat_closed'],
  // The operator's client secret is wrong, which no seller can repair by reconnecting.
  ['invalid_client', 'outage'],
]);

const ERROR_KINDS_BY_STATUS: Record<number, PlatformErrorKind> = { 401: 'token_expired', 429: 'throttled' };

export function classifyYouTubeError({ operation, status, body }: PlatformResponse): PlatformError {
  const reason = errorReasonSchema.safeParse(body).data ?? 'unknown';
  return new PlatformError(
    ERROR_KINDS_BY_REASON.get(reason) ?? ERROR_KINDS_BY_STATUS[status] ?? 'rejected',
    `YouTube refused the request: operation=${operation}, status=${status}, reason=${reason}`,
    { platformCode: reason },
  );
}

export function hasYouTubeReason(error: unknown, ...reasons: string[]): boolean {
  return error instanceof PlatformError && reasons.includes(error.details.platformCode ?? '');
}
