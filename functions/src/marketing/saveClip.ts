import type { SellerActionInput } from '@dangol/domain';
import { findDocument, findStoreDocuments, getStoreDocument, setDocument } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueMediaRemoval } from '../media/enqueueMediaRemoval';
import { assertStoreMediaUrls } from '../media/mediaUrls';

export function saveClip(
  context: ServerContext,
  { storeId, idempotencyKey }: StaffCaller,
  input: SellerActionInput<'saveClip'>,
): Promise<{ clipId: string }> {
  const clipId = input.clipId ?? idempotencyKey;
  return context.firestore.runTransaction(async (transaction) => {
    // Every save of one form has the same request id, so a repeat updates what the first one created.
    const storedClip =
      input.clipId === null
        ? await findDocument(context, 'short_clips', clipId, transaction)
        : await getStoreDocument(context, 'short_clips', storeId, clipId, transaction);
    const storedUrls = storedClip ? [storedClip.video_url, storedClip.thumb_url] : [];
    const urls = [input.videoUrl, input.thumbUrl];
    assertStoreMediaUrls(
      context,
      storeId,
      urls.filter((url) => !storedUrls.includes(url)),
    );
    // A product deleted while the form was open is dropped, as it would be from a saved clip.
    const productsById = await findStoreDocuments(
      context,
      'products',
      storeId,
      input.productIds,
      transaction,
    );

    setDocument(context, transaction, 'short_clips', {
      id: clipId,
      store_id: storeId,
      title: input.title,
      video_url: input.videoUrl,
      thumb_url: input.thumbUrl,
      product_ids: [...productsById.keys()],
      views: storedClip?.views ?? 0,
      created_at: storedClip?.created_at ?? context.clock.getNowMs(),
    });
    enqueueMediaRemoval(
      context,
      transaction,
      storeId,
      storedUrls.filter((url) => !urls.includes(url)),
    );
    return { clipId };
  });
}
