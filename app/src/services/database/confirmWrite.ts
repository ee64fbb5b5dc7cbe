import { SECOND_MS } from '@dangol/domain';
import { AppError } from '../../lib/appError';
import { toDatabaseError } from './listenToQuery';

const WRITE_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects with an AppError, also on a timeout: the SDK leaves a write pending while the connection is down. */
export function confirmWrite(write: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new AppError('connection_failed', `Firestore write timed out: timeoutMs=${WRITE_TIMEOUT_MS}`)),
      WRITE_TIMEOUT_MS,
    );
    write
      .then(resolve, (error: unknown) => reject(toDatabaseError(error)))
      .finally(() => clearTimeout(timer));
  });
}
