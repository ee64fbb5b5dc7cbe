import { canTransitionBroadcast, type Broadcast, type EmptyObject } from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { enqueueSimulcastEnd } from '../channels/simulcast';
import { getCollection, getStoreDocument, setDocument } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { issueFirstSettlement } from '../settlements/issueSettlement';
import { countViewers } from '../viewers/countViewers';
import { createBroadcastStateError } from './assertBroadcastState';

/**
 * Writes the end of a live broadcast. Every order transaction reads `live_broadcast_id`, so once this
 * commits no order can join the broadcast, and its statement can be built without locking any order.
 */
export function writeBroadcastEnd(
  context: ServerContext,
  transaction: Transaction,
  broadcast: Broadcast,
  peakViewers: number,
): Broadcast {
  if (!canTransitionBroadcast(broadcast.state, 'ended')) {
    throw createBroadcastStateError('broadcast_not_started', broadcast);
  }
  const nowMs = context.clock.getNowMs();
  const endedBroadcast: Broadcast = {
    ...broadcast,
    state: 'ended',
    ended_at: nowMs,
    pinned_product_id: null,
    peak_viewers: Math.max(broadcast.peak_viewers, peakViewers),
    replay_status: 'processing',
    replay_attempt: 1,
    replay_requested_at: nowMs,
  };
  setDocument(context, transaction, 'broadcasts', endedBroadcast);
  transaction.update(getCollection(context, 'stores').doc(broadcast.store_id), { live_broadcast_id: null });
  transaction.delete(getCollection(context, 'broadcast_playbacks').doc(broadcast.id));
  enqueueSimulcastEnd(context, transaction, broadcast);
  return endedBroadcast;
}

export async function endBroadcast(
  context: ServerContext,
  { storeId }: StaffCaller,
  { broadcastId }: { broadcastId: string },
): Promise<EmptyObject> {
  const viewerCounts = await countViewers(context, broadcastId);
  const endedBroadcast = await context.firestore.runTransaction(async (transaction) => {
    const broadcast = await getStoreDocument(context, 'broadcasts', storeId, broadcastId, transaction);
    if (broadcast.state === 'ended') return broadcast;
    return writeBroadcastEnd(context, transaction, broadcast, viewerCounts.peak_viewers);
  });
  await issueFirstSettlement(context, endedBroadcast);
  return {};
}
