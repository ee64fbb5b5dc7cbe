import type { SupplierItem } from '@dangol/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, listDocuments, setDocument } from '../core/documents';
import { deriveDocumentId } from '../core/identifiers';

const BATCH_SIZE = 400;

/**
 * Makes `items` the current catalogue. An item that is left out becomes unavailable and is not
 * deleted, because products refer to it. Repeating an interrupted import completes it.
 */
export async function importSupplierItems(
  firestore: Firestore,
  items: readonly SupplierItem[],
): Promise<{ withdrawnCount: number }> {
  const context = { firestore };
  const importedIds = new Set(items.map((item) => item.id));
  const storedItems = await listDocuments(getCollection(context, 'supplier_items'));
  const withdrawnItems = storedItems.filter((item) => item.available && !importedIds.has(item.id));
  const changedItems = [...items, ...withdrawnItems.map((item) => ({ ...item, available: false }))];
  for (let index = 0; index < changedItems.length; index += BATCH_SIZE) {
    const itemBatch = firestore.batch();
    for (const item of changedItems.slice(index, index + BATCH_SIZE))
      setDocument(context, itemBatch, 'supplier_items', item);
    await itemBatch.commit();
  }

  const brandNames = new Set(items.map((item) => item.brand));
  const storedBrands = await getCollection(context, 'supplier_brands').get();
  const brandBatch = firestore.batch();
  for (const brand of storedBrands.docs) if (!brandNames.has(brand.data().name)) brandBatch.delete(brand.ref);
  for (const name of brandNames)
    setDocument(context, brandBatch, 'supplier_brands', { id: deriveDocumentId(name), name });
  await brandBatch.commit();
  return { withdrawnCount: withdrawnItems.length };
}
