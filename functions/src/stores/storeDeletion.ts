import { getStoreStatus, type EmptyObject, type Store } from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { enqueueSubscriptionCancellation } from '../billing/cancelSubscription';
import { getCollection, getStore } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

function setDeletionRequestTime(
  context: ServerContext,
  transaction: Transaction,
  store: Store,
  requestedAtMs: number | null,
): void {
  transaction.update(getCollection(context, 'stores').doc(store.id), {
    deletion_requested_at: requestedAtMs,
    status: getStoreStatus({ ...store, deletion_requested_at: requestedAtMs }, context.clock.getNowMs()),
  });
}

/** A repeated request keeps the first one's purge time. */
export async function requestStoreDeletion(
  context: ServerContext,
  { storeId }: StaffCaller,
): Promise<EmptyObject> {
  await context.firestore.runTransaction(async (transaction) => {
    const store = await getStore(context, storeId, transaction);
    if (store.deletion_requested_at !== null) return;
    // A deletion request stops new orders, which must not happen in front of an audience.
    if (store.live_broadcast_id !== null) {
      throw new RequestError(
        'store_is_live',
        `Store has a live broadcast: broadcastId=${store.live_broadcast_id}`,
      );
    }
    enqueueSubscriptionCancellation(context, transaction, storeId);
    setDeletionRequestTime(context, transaction, store, context.clock.getNowMs());
  });
  return {};
}

export async function cancelStoreDeletion(
  context: ServerContext,
  { storeId }: StaffCaller,
): Promise<EmptyObject> {
  await context.firestore.runTransaction(async (transaction) => {
    const store = await getStore(context, storeId, transaction);
    if (store.purge_started_at !== null) {
      throw new RequestError('purge_started', `The purge has started: storeId=${storeId}`);
    }
    setDeletionRequestTime(context, transaction, store, null);
  });
  return {};
}
