import type { ErrorCode } from '@dangol/domain';

/** A refusal that reaches the caller as `code`. `message` is for developers and holds no secret or personal data. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}
