import type { MemberContact } from '@dangol/domain';
import { getStoreDocument } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { decryptMemberContact } from '../members/getMemberContact';

export async function getOrderContact(
  context: ServerContext,
  { storeId }: StaffCaller,
  { orderId }: { orderId: string },
): Promise<MemberContact> {
  const order = await getStoreDocument(context, 'orders', storeId, orderId);
  const member = await getStoreDocument(context, 'members', storeId, order.member_id);
  return decryptMemberContact(context, member, order.address_enc);
}
