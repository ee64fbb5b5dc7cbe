import {
  calculateDailySalesDeltas,
  createEmptyOrderSummary,
  DAY_MS,
  isPaymentReceived,
  updateOrderSummary,
  type Broadcast,
  type Member,
  type Order,
  type Store,
} from '@dangol/domain';
import { setDocument } from '../../functions/src/core/documents';
import { encryptJson } from '../../functions/src/core/encryption';
import { buildMember } from '../fixtures/memberFixtures';
import { createFixtureId } from '../fixtures/storeFixtures';
import { buildOrderHistory } from './buildOrderHistory';
import { CUSTOMER_NAMES, getCustomer } from './customers';
import { pickCyclically, type SeedContext } from './seedContext';
import type { SeededProducts } from './seedProducts';

/** The members from this index on were invited by one of the first three. */
const FIRST_INVITEE_INDEX = 17;

export interface SeededSales {
  members: Member[];
  /** The latest first. */
  orders: Order[];
}

function buildMembers({ context, storeId, nowMs }: SeedContext): Member[] {
  return CUSTOMER_NAMES.map((name, customerIndex) => {
    const { phoneNumber, address } = getCustomer(customerIndex);
    const joinedAtMs = nowMs - (15 + CUSTOMER_NAMES.length - customerIndex) * DAY_MS;
    return buildMember(context, storeId, {
      name,
      phoneNumber,
      address_enc: encryptJson(context, address),
      joined_at: joinedAtMs,
      consented_at: joinedAtMs,
      loyal_opt_in: customerIndex % 4 !== 3,
    });
  });
}

function awardInvitePoints(
  seed: SeedContext,
  inviter: Member,
  invitee: Member,
  firstPaidOrder: Order,
  points: number,
): void {
  const { context, batch, storeId } = seed;
  inviter.points += points;
  inviter.invite_points_earned += points;
  firstPaidOrder.invite_award = { inviter_id: inviter.id, points };
  setDocument(context, batch, 'invite_claims', { id: invitee.phone_hash, store_id: storeId });
  setDocument(context, batch, 'point_ledger', {
    id: createFixtureId('ledger'),
    store_id: storeId,
    member_id: inviter.id,
    delta: points,
    reason: 'invite',
    order_id: firstPaidOrder.id,
    note: null,
    created_at: firstPaidOrder.created_at,
  });
}

function seedOrderCounters({ context, batch, storeId }: SeedContext, orders: Order[]): void {
  const changes = orders.map((order) => ({ before: undefined, after: order }));
  setDocument(
    context,
    batch,
    'order_summaries',
    updateOrderSummary(createEmptyOrderSummary(storeId), changes),
  );
  for (const sales of calculateDailySalesDeltas(changes)) setDocument(context, batch, 'daily_sales', sales);
}

/** Writes members and their orders, with the totals, points and counters that those orders imply. */
export function seedSales(
  seed: SeedContext,
  store: Store,
  products: SeededProducts,
  broadcasts: Broadcast[],
): SeededSales {
  const members = buildMembers(seed);
  const orders = buildOrderHistory(seed, products, members, broadcasts);

  for (const [memberIndex, member] of members.entries()) {
    const paidOrders = orders.filter(
      (order) => order.member_id === member.id && isPaymentReceived(order.state),
    );
    member.paid_order_count = paidOrders.length;
    member.total_spent_krw = paidOrders.reduce((totalKrw, order) => totalKrw + order.total_krw, 0);
    const firstPaidOrder = paidOrders.at(-1);
    if (memberIndex < FIRST_INVITEE_INDEX || !firstPaidOrder) continue;
    const inviter = pickCyclically(members.slice(0, 3), memberIndex + 1);
    member.invited_by = inviter.id;
    awardInvitePoints(seed, inviter, member, firstPaidOrder, store.invite_points_amount);
  }

  for (const member of members) setDocument(seed.context, seed.batch, 'members', member);
  for (const order of orders) setDocument(seed.context, seed.batch, 'orders', order);
  seedOrderCounters(seed, orders);
  return { members, orders };
}
