import type { EmptyObject } from '@dangol/domain';
import { findDocument, getCollection } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueMediaRemoval } from '../media/enqueueMediaRemoval';
import { assertBroadcastEditable } from './assertBroadcastState';

/** A broadcast that the store does not have counts as deleted, which makes a retry harmless. */
export async function deleteBroadcast(
  context: ServerContext,
  { storeId }: StaffCaller,
  { broadcastId }: { broadcastId: string },
): Promise<EmptyObject> {
  await context.firestore.runTransaction(async (transaction) => {
    const broadcast = await findDocument(context, 'broadcasts', broadcastId, transaction);
    if (broadcast?.store_id !== storeId) return;
    assertBroadcastEditable(broadcast);
    transaction.delete(getCollection(context, 'broadcasts').doc(broadcastId));
    transaction.delete(getCollection(context, 'simulcasts').doc(broadcastId));
    enqueueMediaRemoval(context, transaction, storeId, [broadcast.cover_url]);
  });
  return {};
}
