import { SECOND_MS, type Store } from '@dangol/domain';
import { doc, updateDoc, type Firestore } from 'firebase/firestore';
import { AppError } from '../lib/appError';
import { toDatabaseError } from './database/listenToQuery';

const WRITE_TIMEOUT_MS = 15 * SECOND_MS;

/** The fields that firestore.rules lets the owner's client write. */
type BrandingChanges = Partial<Pick<Store, 'name' | 'logo_url' | 'brand_color' | 'sender_nickname'>>;

/** A Firestore write stays pending for as long as the connection is down, so this one has a timeout. */
export function saveBranding(firestore: Firestore, storeId: string, changes: BrandingChanges): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new AppError('connection_failed', `Branding write timed out: timeoutMs=${WRITE_TIMEOUT_MS}`)),
      WRITE_TIMEOUT_MS,
    );
    updateDoc(doc(firestore, 'stores', storeId), changes)
      .then(resolve, (error: unknown) => reject(toDatabaseError(error)))
      .finally(() => clearTimeout(timer));
  });
}
