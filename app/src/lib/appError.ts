import type { ErrorCode } from '@dangol/domain';

/** Failures that the app detects itself. */
type ClientErrorCode = 'offline' | 'connection_failed' | 'upload_failed' | 'unknown';

export type AppErrorCode = ErrorCode | ClientErrorCode;

/** An error with a stable code, which the catalogs map to the seller's words. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

/** Whether the server may have applied a request that failed with `code`. */
export function isOutcomeUnknown(code: AppErrorCode): boolean {
  return code === 'connection_failed' || code === 'internal';
}
