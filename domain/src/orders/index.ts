import type { StoreDocument } from '../common';
import type { Order, OrderState } from './order';
import type { DailySales, OrderSummary } from './orderTotals';

export * from './order';
export * from './orderState';
export * from './orderTotals';

export interface OrderCollections {
  orders: Order;
  order_summaries: OrderSummary;
  daily_sales: DailySales;
  /** Marks an invitee `phone_hash` whose first paid order has been considered for an invite award. */
  invite_claims: StoreDocument;
}

export type OrderErrorCode =
  | 'out_of_stock'
  | 'product_unavailable'
  | 'insufficient_points'
  | 'store_closed'
  | 'order_is_pending'
  | 'order_is_paid'
  | 'order_is_confirmed'
  | 'order_is_shipped'
  | 'order_is_cancelled'
  | 'payment_amount_mismatch';

export interface OrderTransitionFailure {
  orderId: string;
  /** Null if the store has no such order. */
  orderNumber: number | null;
  code: OrderErrorCode | 'not_found';
}

export interface OrderActions {
  /** An order that is already in `toState` counts as a success, which makes a retry harmless. */
  transitionOrders: {
    input: { orderIds: string[]; toState: OrderState };
    output: { failures: OrderTransitionFailure[] };
  };
  markOrderRefunded: { input: { orderId: string }; output: Record<string, never> };
}
