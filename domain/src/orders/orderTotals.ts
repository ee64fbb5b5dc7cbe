import type { StoreDocument } from '../common';
import type { OrderState } from './order';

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
