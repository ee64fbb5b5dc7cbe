import type { RelayPauseReason } from '@dangol/domain';

/** `rejected` is a refusal of this one request, such as an invalid message. */
export type PlatformErrorKind = RelayPauseReason | 'rejected';

interface PlatformErrorDetails {
  /** The platform's own error code, for its adapter to branch on. */
  platformCode?: string;
  /** The wait that the platform asked for. */
  retryAfterMs?: number;
}

/** `message` holds only an operation name, a status and error codes. A platform's own text may quote a token. */
export class PlatformError extends Error {
  constructor(
    readonly kind: PlatformErrorKind,
    message: string,
    readonly details: PlatformErrorDetails = {},
  ) {
    super(message);
    this.name = 'PlatformError';
  }
}

export function isPlatformError(error: unknown, ...kinds: PlatformErrorKind[]): error is PlatformError {
  return error instanceof PlatformError && kinds.includes(error.kind);
}
