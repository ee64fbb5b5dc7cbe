import type { EmptyObject } from '@dangol/domain';
import { getCollection } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

export async function removeCustomDomain(
  context: ServerContext,
  { storeId }: StaffCaller,
): Promise<EmptyObject> {
  await getCollection(context, 'stores').doc(storeId).update({ custom_domain: null });
  return {};
}
