import type { EmptyObject } from '@dangol/domain';
import { raiseAlert } from '../alerts/raiseAlert';
import { findDocument, getCollection, getStoreDocument } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

/** Does nothing unless `attempt` is the one being processed. */
export async function failReplay(
  context: ServerContext,
  broadcastId: string,
  attempt: number,
): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const broadcast = await findDocument(context, 'broadcasts', broadcastId, transaction);
    if (broadcast?.replay_status !== 'processing' || broadcast.replay_attempt !== attempt) return;
    transaction.update(getCollection(context, 'broadcasts').doc(broadcastId), { replay_status: 'failed' });
    raiseAlert(context, transaction, {
      storeId: broadcast.store_id,
      kind: 'replay_failed',
      subject: broadcast.title,
      broadcastId,
    });
  });
}

/** Does nothing unless the replay has failed, which makes a repeat harmless. */
export async function retryReplay(
  context: ServerContext,
  { storeId }: StaffCaller,
  { broadcastId }: { broadcastId: string },
): Promise<EmptyObject> {
  await context.firestore.runTransaction(async (transaction) => {
    const broadcast = await getStoreDocument(context, 'broadcasts', storeId, broadcastId, transaction);
    if (broadcast.replay_status !== 'failed') return;
    transaction.update(getCollection(context, 'broadcasts').doc(broadcastId), {
      replay_status: 'processing',
      replay_attempt: broadcast.replay_attempt + 1,
      replay_requested_at: context.clock.getNowMs(),
    });
  });
  return {};
}
