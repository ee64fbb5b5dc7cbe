import { useFetchedCount } from '../useFetchedCount';
import { useOrderSummary } from '../useOrderSummary';
import { buildOrderCountQuery, type OrderListFilter } from './orderQueries';

export type OrderCounts = Partial<Record<OrderListFilter, number>>;

function useScopedCount(
  filter: OrderListFilter,
  broadcastId: string | null,
  nowMs: number,
  revision: number | undefined,
): number | undefined {
  const needsQuery = broadcastId !== null || filter === 'overdue';
  return useFetchedCount(
    needsQuery ? buildOrderCountQuery({ filter, broadcastId }, nowMs) : null,
    broadcastId,
    revision,
  );
}

/** The store's counters, or for one broadcast, server counts that refresh when the matching counter changes. */
export function useOrderCounts(broadcastId: string | null, nowMs: number): OrderCounts {
  const summary = useOrderSummary();
  const storeCounts: OrderCounts = { ...summary?.state_counts, refund_due: summary?.refund_due_count };
  const scopedCounts: OrderCounts = {
    pending: useScopedCount('pending', broadcastId, nowMs, storeCounts.pending),
    paid: useScopedCount('paid', broadcastId, nowMs, storeCounts.paid),
    confirmed: useScopedCount('confirmed', broadcastId, nowMs, storeCounts.confirmed),
    shipped: useScopedCount('shipped', broadcastId, nowMs, storeCounts.shipped),
    cancelled: useScopedCount('cancelled', broadcastId, nowMs, storeCounts.cancelled),
    refund_due: useScopedCount('refund_due', broadcastId, nowMs, storeCounts.refund_due),
    overdue: useScopedCount('overdue', broadcastId, nowMs, storeCounts.pending),
  };
  return broadcastId ? scopedCounts : { ...storeCounts, overdue: scopedCounts.overdue };
}
