import type { EmptyObject } from '@dangol/domain';
import { queryStoreDocuments } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

export async function markAlertsRead(context: ServerContext, caller: StaffCaller): Promise<EmptyObject> {
  const unreadAlerts = await queryStoreDocuments(context, 'alerts', caller.storeId)
    .where('read', '==', false)
    .select()
    .get();
  const batch = context.firestore.batch();
  for (const alert of unreadAlerts.docs) batch.update(alert.ref, { read: true });
  await batch.commit();
  return {};
}
