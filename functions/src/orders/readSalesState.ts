import {
  createEmptyOrderSummary,
  type Order,
  type OrderRequest,
  type OrderSummary,
  type SalesState,
} from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, findStoreDocuments, getStore } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

interface AffectedIds {
  productIds: string[];
  memberIds: string[];
  /** Members whose order may become paid, and so may earn points for their inviter. */
  payingMemberIds: string[];
}

function listAffectedIds(requests: readonly OrderRequest[], orders: ReadonlyMap<string, Order>): AffectedIds {
  const ids: AffectedIds = { productIds: [], memberIds: [], payingMemberIds: [] };
  for (const request of requests) {
    if (request.type === 'place') {
      ids.productIds.push(...request.lines.map((line) => line.productId));
      ids.memberIds.push(request.memberId);
      continue;
    }
    const order = orders.get(request.orderId);
    const toState = request.type === 'transition' ? request.toState : null;
    if (order && (request.type === 'payment' || toState === 'paid')) {
      ids.memberIds.push(order.member_id);
      ids.payingMemberIds.push(order.member_id);
    }
    if (order && toState === 'cancelled') {
      ids.productIds.push(...order.items.map((item) => item.product_id));
      ids.memberIds.push(order.member_id, ...(order.invite_award ? [order.invite_award.inviter_id] : []));
    }
  }
  return ids;
}

/** Reads, and so locks, every document that `requests` can change, in at most four round trips. */
export async function readSalesState(
  context: ServerContext,
  transaction: Transaction,
  storeId: string,
  requests: readonly OrderRequest[],
): Promise<{ state: SalesState; summary: OrderSummary }> {
  const store = await getStore(context, storeId, transaction);
  const [storedSummary, orders] = await Promise.all([
    findDocument(context, 'order_summaries', storeId, transaction),
    findStoreDocuments(
      context,
      'orders',
      storeId,
      requests.map(({ orderId }) => orderId),
      transaction,
    ),
  ]);

  const { productIds, memberIds, payingMemberIds } = listAffectedIds(requests, orders);
  const [products, members] = await Promise.all([
    findStoreDocuments(context, 'products', storeId, productIds, transaction),
    findStoreDocuments(context, 'members', storeId, memberIds, transaction),
  ]);

  const payingMembers = payingMemberIds
    .flatMap((memberId) => members.get(memberId) ?? [])
    .filter((member) => member.erased_at === null);
  const [inviters, inviteClaims] = await Promise.all([
    findStoreDocuments(
      context,
      'members',
      storeId,
      payingMembers.flatMap((member) => member.invited_by ?? []),
      transaction,
    ),
    findStoreDocuments(
      context,
      'invite_claims',
      storeId,
      payingMembers.map((member) => member.phone_hash),
      transaction,
    ),
  ]);

  const summary = storedSummary ?? createEmptyOrderSummary(storeId);
  return {
    summary,
    state: {
      store,
      nextOrderNumber: summary.next_order_number,
      orders,
      products,
      members: new Map([...members, ...inviters]),
      claimedPhoneHashes: new Set(inviteClaims.keys()),
      newLedgerEntries: [],
    },
  };
}
