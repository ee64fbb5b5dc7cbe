import type { EmptyObject } from '@dangol/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, getStoreDocument, queryStoreDocuments } from '../core/documents';
import { RequestError } from '../core/requestError';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueMediaRemoval } from '../media/enqueueMediaRemoval';

/** Orders and ended broadcasts keep the id. Clips and broadcasts that can still air drop it. */
export function deleteProduct(
  context: ServerContext,
  caller: StaffCaller,
  { productId }: { productId: string },
): Promise<EmptyObject> {
  const { storeId } = caller;
  return runTransactionOnce(context, caller, async (transaction) => {
    const product = await getStoreDocument(context, 'products', storeId, productId, transaction);
    const [broadcasts, clips] = await Promise.all([
      transaction.get(
        queryStoreDocuments(context, 'broadcasts', storeId)
          .where('state', 'in', ['scheduled', 'live', 'failed'])
          .where('featured_product_ids', 'array-contains', productId),
      ),
      transaction.get(
        queryStoreDocuments(context, 'short_clips', storeId).where(
          'product_ids',
          'array-contains',
          productId,
        ),
      ),
    ]);
    // Viewers order by a product's number in the broadcast, and a deletion would renumber the rest.
    if (broadcasts.docs.some((broadcast) => broadcast.data().state === 'live')) {
      throw new RequestError(
        'product_in_live_broadcast',
        `Product is featured in the live broadcast: productId=${productId}`,
      );
    }

    transaction.delete(getCollection(context, 'products').doc(productId));
    for (const broadcast of broadcasts.docs) {
      const { pinned_product_id: pinnedProductId } = broadcast.data();
      transaction.update(broadcast.ref, {
        featured_product_ids: FieldValue.arrayRemove(productId),
        pinned_product_id: pinnedProductId === productId ? null : pinnedProductId,
      });
    }
    for (const clip of clips.docs)
      transaction.update(clip.ref, { product_ids: FieldValue.arrayRemove(productId) });
    enqueueMediaRemoval(context, transaction, storeId, product.images);
    return {};
  });
}
