import type { MainPageSection } from '@dangol/domain';
import { doc, writeBatch, type Firestore } from 'firebase/firestore';
import { confirmWrite } from './database/confirmWrite';

/** Stores each section's index as its position. Rejects with an AppError. */
export function saveMainPageSections(
  firestore: Firestore,
  sections: readonly MainPageSection[],
): Promise<void> {
  const batch = writeBatch(firestore);
  sections.forEach(({ id, visible }, position) =>
    batch.update(doc(firestore, 'main_page_sections', id), { position, visible }),
  );
  return confirmWrite(batch.commit());
}
