import type { EmptyObject, StoreDocument } from '../common';
import type { Order, OrderState } from './order';
import type { OrderRejectionCode } from './orderRequest';
import type { DailySales, OrderSummary } from './orderTotals';

export * from './applyOrderRequests';
export * from './order';
export * from './orderRequest';
export * from './orderState';
export * from './orderTotals';

export interface OrderCollections {
  orders: Order;
  order_summaries: OrderSummary;
  daily_sales: DailySales;
  /** Marks an invitee `phone_hash` whose first paid order has been considered for an invite award. */
  invite_claims: StoreDocument;
}

export interface OrderTransitionFailure {
  orderId: string;
  /** Null if the store has no such order. */
  orderNumber: number | null;
  code: OrderRejectionCode;
}

export interface OrderActions {
  /** An order that is already in `toState` counts as a success, which makes a retry harmless. */
  transitionOrders: {
    input: { orderIds: string[]; toState: OrderState; expectedState?: OrderState };
    output: { failures: OrderTransitionFailure[] };
  };
  markOrderRefunded: { input: { orderId: string; amountKrw: number }; output: EmptyObject };
}
