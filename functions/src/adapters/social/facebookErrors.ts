import { MINUTE_MS } from '@dangol/domain';
import { z } from 'zod';
import { PlatformError, type PlatformErrorKind } from './platformError';
import { parseJsonOrNull, type PlatformResponse } from './platformHttp';

const TOKEN_CODES = [102, 190];
const TEMPORARY_CODES = [1, 2];
const RATE_LIMIT_CODES = [4, 17, 32, 613, 80001];
// The account is under 60 days old, or the Page has under 100 followers.
const INELIGIBLE_SUBCODES = [1363120, 1363144];

const errorSchema = z.object({ error: z.object({ code: z.number(), error_subcode: z.number().default(0) }) });
const usageSchema = z.record(z.string(), z.array(z.object({ estimated_time_to_regain_access: z.number() })));

/** Throttling and expired tokens both arrive as HTTP 400 `OAuthException`, so only the codes tell them apart. */
function getErrorKind(code: number, subcode: number): PlatformErrorKind {
  if (TOKEN_CODES.includes(code)) return 'token_expired';
  if (RATE_LIMIT_CODES.includes(code)) return 'throttled';
  if (TEMPORARY_CODES.includes(code)) return 'outage';
  if (INELIGIBLE_SUBCODES.includes(subcode)) return 'account_ineligible';
  if (code === 10 || (code >= 200 && code <= 299)) return 'permission_missing';
  return 'rejected';
}

function getRetryAfterMs(headers: Headers): number {
  const usage =
    usageSchema.safeParse(parseJsonOrNull(headers.get('x-business-use-case-usage') ?? '')).data ?? {};
  const waitMinutes = Object.values(usage)
    .flat()
    .map((entry) => entry.estimated_time_to_regain_access);
  return Math.max(0, ...waitMinutes) * MINUTE_MS;
}

export function classifyFacebookError({ operation, status, headers, body }: PlatformResponse): PlatformError {
  const { code = 0, error_subcode: subcode = 0 } = errorSchema.safeParse(body).data?.error ?? {};
  return new PlatformError(
    getErrorKind(code, subcode),
    `Facebook refused the request: operation=${operation}, status=${status}, code=${code}, subcode=${subcode}`,
    { retryAfterMs: getRetryAfterMs(headers) },
  );
}
