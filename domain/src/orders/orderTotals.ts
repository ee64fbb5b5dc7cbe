import { DAY_MS, getSeoulDateKey, type StoreDocument } from '../common';
import type { Order, OrderState } from './order';

const FIRST_ORDER_NUMBER = 1001;

/** A store's order counters. Its id is the store id. */
export interface OrderSummary extends StoreDocument {
  next_order_number: number;
  state_counts: Record<OrderState, number>;
  refund_due_count: number;
}

/** The orders placed on one Asia/Seoul date that are not cancelled. */
export interface DailySales extends StoreDocument {
  date_key: string;
  order_count: number;
  revenue_krw: number;
}

export function createEmptyOrderSummary(storeId: string): OrderSummary {
  return {
    id: storeId,
    store_id: storeId,
    next_order_number: FIRST_ORDER_NUMBER,
    state_counts: { pending: 0, paid: 0, confirmed: 0, shipped: 0, cancelled: 0 },
    refund_due_count: 0,
  };
}

export function getDailySalesId(storeId: string, dateKey: string): string {
  return `${storeId}_${dateKey}`;
}

/** Returns the revenue of `dayCount` consecutive dates from `firstDayMs`, with 0 for a date without sales. */
export function listDailyRevenues(
  dailySales: readonly DailySales[],
  firstDayMs: number,
  dayCount: number,
): number[] {
  const revenuesByDate = new Map(dailySales.map((sales) => [sales.date_key, sales.revenue_krw]));
  return Array.from(
    { length: dayCount },
    (_, dayIndex) => revenuesByDate.get(getSeoulDateKey(firstDayMs + dayIndex * DAY_MS)) ?? 0,
  );
}

/** An order before and after a transaction. `before` is undefined for a new order. */
export interface OrderChange {
  before: Order | undefined;
  after: Order;
}

/** Calls `countOrder` with -1 for each order's old version and +1 for its new one. */
function forEachOrderVersion(
  changes: readonly OrderChange[],
  countOrder: (order: Order, sign: number) => void,
): void {
  for (const { before, after } of changes) {
    if (before) countOrder(before, -1);
    countOrder(after, 1);
  }
}

export function updateOrderSummary(summary: OrderSummary, changes: readonly OrderChange[]): OrderSummary {
  const updatedSummary = { ...summary, state_counts: { ...summary.state_counts } };
  forEachOrderVersion(changes, (order, sign) => {
    updatedSummary.state_counts[order.state] += sign;
    if (order.refund_status === 'due') updatedSummary.refund_due_count += sign;
    updatedSummary.next_order_number = Math.max(updatedSummary.next_order_number, order.number + 1);
  });
  return updatedSummary;
}

/** Returns the amounts to add to each date's DailySales. Dates that do not change are left out. */
export function calculateDailySalesDeltas(changes: readonly OrderChange[]): DailySales[] {
  const deltasByDate = new Map<string, DailySales>();
  forEachOrderVersion(changes, (order, sign) => {
    if (order.state === 'cancelled') return;
    const dateKey = getSeoulDateKey(order.created_at);
    const delta = deltasByDate.get(dateKey);
    deltasByDate.set(dateKey, {
      id: getDailySalesId(order.store_id, dateKey),
      store_id: order.store_id,
      date_key: dateKey,
      order_count: (delta?.order_count ?? 0) + sign,
      revenue_krw: (delta?.revenue_krw ?? 0) + sign * order.total_krw,
    });
  });
  return [...deltasByDate.values()].filter((delta) => delta.order_count !== 0 || delta.revenue_krw !== 0);
}
