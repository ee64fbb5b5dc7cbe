import type { EmptyObject, SellerActionInput } from '@dangol/domain';
import { getCollection } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

export async function updateInvitePoints(
  context: ServerContext,
  caller: StaffCaller,
  { isEnabled, amount }: SellerActionInput<'updateInvitePoints'>,
): Promise<EmptyObject> {
  await getCollection(context, 'stores')
    .doc(caller.storeId)
    .update({ invite_points_enabled: isEnabled, invite_points_amount: amount });
  return {};
}
