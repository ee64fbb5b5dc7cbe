import type { PointLedgerEntry } from '../members';
import type { Order } from './order';
import type { SalesState } from './orderRequest';

interface PointChange extends Pick<PointLedgerEntry, 'member_id' | 'delta' | 'reason'> {
  /** Names the change within its order, and so identifies the ledger row. */
  purpose: 'redeem' | 'redeem_return' | 'invite' | 'invite_reversal';
}

/** Changes a balance and records its ledger row together, so that the two always agree. */
export function applyPointChange(
  state: SalesState,
  order: Order,
  { purpose, ...change }: PointChange,
  nowMs: number,
): void {
  const member = state.members.get(change.member_id);
  if (!member || change.delta === 0) return;
  const inviteDelta = purpose === 'invite' || purpose === 'invite_reversal' ? change.delta : 0;
  state.members.set(member.id, {
    ...member,
    points: member.points + change.delta,
    invite_points_earned: member.invite_points_earned + inviteDelta,
  });
  state.newLedgerEntries.push({
    ...change,
    id: `${order.id}_${purpose}`,
    store_id: order.store_id,
    order_id: order.id,
    note: null,
    created_at: nowMs,
  });
}

/** Credits the buyer's inviter if `order` is the first paid order of the buyer's phone. Returns the award. */
export function awardInvitePoints(state: SalesState, order: Order, nowMs: number): Order['invite_award'] {
  const buyer = state.members.get(order.member_id);
  if (!buyer || buyer.erased_at !== null || order.total_krw === 0) return null;
  if (state.claimedPhoneHashes.has(buyer.phone_hash)) return null;
  state.claimedPhoneHashes.add(buyer.phone_hash);

  const inviter = buyer.invited_by === null ? undefined : state.members.get(buyer.invited_by);
  if (!inviter || inviter.erased_at !== null || inviter.phone_hash === buyer.phone_hash) return null;
  if (!state.store.invite_points_enabled) return null;
  const points = state.store.invite_points_amount;
  applyPointChange(
    state,
    order,
    { purpose: 'invite', reason: 'invite', member_id: inviter.id, delta: points },
    nowMs,
  );
  return { inviter_id: inviter.id, points };
}

/** Returns the points that a cancelled order used, and takes back those that it earned. */
export function reverseOrderPoints(state: SalesState, order: Order, nowMs: number): void {
  applyPointChange(
    state,
    order,
    { purpose: 'redeem_return', reason: 'adjust', member_id: order.member_id, delta: order.points_used },
    nowMs,
  );
  if (!order.invite_award) return;
  const { inviter_id: inviterId, points } = order.invite_award;
  applyPointChange(
    state,
    order,
    { purpose: 'invite_reversal', reason: 'adjust', member_id: inviterId, delta: -points },
    nowMs,
  );
}
