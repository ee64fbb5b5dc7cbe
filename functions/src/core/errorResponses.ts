import type { ErrorCode } from '@dangol/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { RequestError } from './requestError';

const CALLABLE_ERROR_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  service_unavailable: 'unavailable',
  internal: 'internal',
};

/** Logs an unexpected error and replaces it with `internal`, so that its message reaches no caller. */
export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  logger.error('Unhandled error in a request', error);
  return new RequestError('internal', 'Internal server error');
}

export function toCallableError(error: unknown): HttpsError {
  const { code, message } = toRequestError(error);
  return new HttpsError(CALLABLE_ERROR_CODES[code] ?? 'failed-precondition', message, { code });
}

/** Returns `{ error: { code, message } }` with the status that the callable protocol uses for the same refusal. */
export function createJsonErrorResponse(error: unknown): Response {
  const requestError = toRequestError(error);
  const { status } = toCallableError(requestError).httpErrorCode;
  return Response.json({ error: { code: requestError.code, message: requestError.message } }, { status });
}
