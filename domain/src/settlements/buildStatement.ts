import type { Broadcast } from '../broadcasts';
import type { Order } from '../orders';
import { calculateSettlement } from './calculateSettlement';
import { calculatePointsUsed, calculateSalesByProduct, calculateSalesOverTime } from './salesBreakdown';
import type { Settlement } from './settlement';

export const STATEMENT_ORDER_FIELDS = ['state', 'total_krw', 'points_used', 'items', 'created_at'] as const;
export type StatementOrder = Pick<Order, (typeof STATEMENT_ORDER_FIELDS)[number]>;

/** A settlement without its identity and mail fields. */
export type StatementContent = Omit<
  Settlement,
  'id' | 'store_id' | 'broadcast_id' | 'sent_to' | 'sent_at' | 'mail_status'
>;

/** Returns the broadcast's next statement. The server stores it, and the app shows it as the current figures. */
export function buildStatement(
  broadcast: Broadcast,
  orders: readonly StatementOrder[],
  nowMs: number,
): StatementContent {
  const startedAtMs = broadcast.started_at ?? broadcast.scheduled_at;
  const endedAtMs = broadcast.ended_at ?? nowMs;
  return {
    ...calculateSettlement(orders),
    revision: (broadcast.latest_statement?.revision ?? 0) + 1,
    broadcast_title: broadcast.title,
    started_at: startedAtMs,
    ended_at: endedAtMs,
    peak_viewers: broadcast.peak_viewers,
    sales_over_time: calculateSalesOverTime(orders, startedAtMs, endedAtMs),
    sales_by_product: calculateSalesByProduct(orders),
    points_krw: calculatePointsUsed(orders),
    created_at: nowMs,
  };
}
