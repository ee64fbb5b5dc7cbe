import type { SellerActionInput } from '@dangol/domain';
import { findStoreDocuments, getCollection, getStoreDocument, setDocument } from '../core/documents';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueMediaRemoval } from '../media/enqueueMediaRemoval';
import { assertStoreMediaUrls } from '../media/mediaUrls';

export function saveClip(
  context: ServerContext,
  caller: StaffCaller,
  input: SellerActionInput<'saveClip'>,
): Promise<{ clipId: string }> {
  const { storeId } = caller;
  return runTransactionOnce(context, caller, async (transaction) => {
    const storedClip =
      input.clipId === null
        ? null
        : await getStoreDocument(context, 'short_clips', storeId, input.clipId, transaction);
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

    const clipId = storedClip?.id ?? getCollection(context, 'short_clips').doc().id;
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
