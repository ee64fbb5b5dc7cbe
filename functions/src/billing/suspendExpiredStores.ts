import { getStoreStatus } from '@dangol/domain';
import { raiseAlert } from '../alerts/raiseAlert';
import { getCollection, getStore, listDocuments } from '../core/documents';
import { processIndependently, SCHEDULED_JOB_PAGE_SIZE } from '../core/scheduledJob';
import type { ServerContext } from '../core/serverContext';

function refreshStoreStatus(context: ServerContext, storeId: string): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const store = await getStore(context, storeId, transaction);
    const status = getStoreStatus(store, context.clock.getNowMs());
    if (status === store.status) return;
    transaction.update(getCollection(context, 'stores').doc(storeId), { status });
    if (status === 'suspended')
      raiseAlert(context, transaction, { storeId, kind: 'store_suspended', subject: store.name });
  });
}

export async function suspendExpiredStores(context: ServerContext): Promise<void> {
  const nowMs = context.clock.getNowMs();
  const stores = getCollection(context, 'stores').limit(SCHEDULED_JOB_PAGE_SIZE);
  const expiredStores = await Promise.all([
    listDocuments(stores.where('status', '==', 'trial').where('trial_ends_at', '<=', nowMs)),
    listDocuments(stores.where('status', '==', 'active').where('paid_until', '<=', nowMs)),
  ]);
  await processIndependently(expiredStores.flat(), (store) => refreshStoreStatus(context, store.id));
}
