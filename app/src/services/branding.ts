import type { Store } from '@dangol/domain';
import { doc, updateDoc, type Firestore } from 'firebase/firestore';
import { confirmWrite } from './database/confirmWrite';

/** The fields that firestore.rules lets the owner's client write. */
type BrandingChanges = Partial<Pick<Store, 'name' | 'logo_url' | 'brand_color' | 'sender_nickname'>>;

export function saveBranding(firestore: Firestore, storeId: string, changes: BrandingChanges): Promise<void> {
  return confirmWrite(updateDoc(doc(firestore, 'stores', storeId), changes));
}
