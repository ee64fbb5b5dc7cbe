import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, listDocuments } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';

/** Only a verified hostname is taken, so entering someone else's domain does not block its owner. */
export async function assertHostnameAvailable(
  context: ServerContext,
  transaction: Transaction,
  storeId: string,
  hostname: string,
): Promise<void> {
  const query = getCollection(context, 'stores').where('custom_domain.hostname', '==', hostname);
  const stores = await listDocuments(query, transaction);
  if (stores.some((store) => store.id !== storeId && store.custom_domain?.verified)) {
    throw new RequestError('domain_taken', `Another store has verified hostname=${hostname}`);
  }
}
