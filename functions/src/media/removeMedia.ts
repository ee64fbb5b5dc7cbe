import type { EmptyObject } from '@dangol/domain';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueMediaRemoval } from './enqueueMediaRemoval';
import { assertStoreMediaUrls } from './mediaUrls';

export async function removeMedia(
  context: ServerContext,
  { storeId }: StaffCaller,
  { url }: { url: string },
): Promise<EmptyObject> {
  assertStoreMediaUrls(context, storeId, [url]);
  const batch = context.firestore.batch();
  enqueueMediaRemoval(context, batch, storeId, [url]);
  await batch.commit();
  return {};
}
