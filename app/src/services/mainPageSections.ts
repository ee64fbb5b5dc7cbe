import { SECOND_MS, type MainPageSection } from '@dangol/domain';
import { doc, writeBatch, type Firestore } from 'firebase/firestore';
import { AppError } from '../lib/appError';
import { toDatabaseError } from './database/listenToQuery';

/** The SDK leaves a write pending for as long as the connection is down. */
const WRITE_TIMEOUT_MS = 15 * SECOND_MS;

/** Stores each section's index as its position. Rejects with an AppError. */
export function saveMainPageSections(
  firestore: Firestore,
  sections: readonly MainPageSection[],
): Promise<void> {
  const batch = writeBatch(firestore);
  sections.forEach(({ id, visible }, position) =>
    batch.update(doc(firestore, 'main_page_sections', id), { position, visible }),
  );
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new AppError('connection_failed', `Section write timed out: timeoutMs=${WRITE_TIMEOUT_MS}`)),
      WRITE_TIMEOUT_MS,
    );
    batch
      .commit()
      .then(resolve, (error: unknown) => reject(toDatabaseError(error)))
      .finally(() => clearTimeout(timer));
  });
}
