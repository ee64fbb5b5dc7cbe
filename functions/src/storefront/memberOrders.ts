import type { Member, Order } from '@dangol/domain';
import { findDocument, listDocuments, queryStoreDocuments } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';

export const ORDER_PAGE_SIZE = 30;

/** Newest first. Pass the last order's number as `beforeNumber` for the next page. */
export function listMemberOrders(
  context: ServerContext,
  member: Member,
  beforeNumber: number | null,
): Promise<Order[]> {
  const query = queryStoreDocuments(context, 'orders', member.store_id)
    .where('member_id', '==', member.id)
    .orderBy('number', 'desc')
    .limit(ORDER_PAGE_SIZE);
  return listDocuments(beforeNumber === null ? query : query.startAfter(beforeNumber));
}

/** Another member's order is reported as `not_found`, like a missing one. */
export async function getMemberOrder(
  context: ServerContext,
  member: Member,
  orderId: string,
): Promise<Order> {
  const order = await findDocument(context, 'orders', orderId);
  if (order?.store_id === member.store_id && order.member_id === member.id) return order;
  throw new RequestError('not_found', `Order not found: memberId=${member.id}, orderId=${orderId}`);
}
