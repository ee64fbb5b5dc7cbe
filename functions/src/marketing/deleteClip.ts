import type { EmptyObject } from '@dangol/domain';
import { getCollection, getStoreDocument } from '../core/documents';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueMediaRemoval } from '../media/enqueueMediaRemoval';

export function deleteClip(
  context: ServerContext,
  caller: StaffCaller,
  { clipId }: { clipId: string },
): Promise<EmptyObject> {
  return runTransactionOnce(context, caller, async (transaction) => {
    const clip = await getStoreDocument(context, 'short_clips', caller.storeId, clipId, transaction);
    transaction.delete(getCollection(context, 'short_clips').doc(clipId));
    enqueueMediaRemoval(context, transaction, caller.storeId, [clip.video_url, clip.thumb_url]);
    return {};
  });
}
