import {
  calculateSalesByProduct,
  calculateSettlement,
  ORDER_STATES,
  type Order,
  type OrderState,
} from '@dangol/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../appStore';

/** Orders only move forward through ORDER_STATES, so the later state is the newer one. */
function applyTransition(order: Order, toState: OrderState | undefined): Order {
  const isAhead = toState !== undefined && ORDER_STATES.indexOf(toState) > ORDER_STATES.indexOf(order.state);
  return isAhead ? { ...order, state: toState } : order;
}

/** The broadcast's orders, newest first, with the seller's latest taps applied. */
export const selectOrders = createSelector(
  [
    (state: RootState) => state.console.orderFeed.orders,
    (state: RootState) => state.console.orderFeed.transitions,
  ],
  (orders, transitions) => orders.map((order) => applyTransition(order, transitions[order.id]?.toState)),
);

export const selectOrdersById = createSelector(
  [selectOrders],
  (orders) => new Map(orders.map((order) => [order.id, order])),
);

export const selectTotals = createSelector([selectOrders], calculateSettlement);

export const selectPaidOrderIds = createSelector([selectOrders], (orders) =>
  orders.filter((order) => order.state === 'paid').map((order) => order.id),
);

export const selectPendingOrderCount = createSelector(
  [selectOrders],
  (orders) => orders.filter((order) => order.state === 'pending').length,
);

const selectSoldCounts = createSelector(
  [selectOrders],
  (orders) => new Map(calculateSalesByProduct(orders).map((sales) => [sales.product_id, sales.quantity])),
);

/** The units of a product sold in this broadcast. */
export function selectSoldCount(state: RootState, productId: string): number {
  return selectSoldCounts(state).get(productId) ?? 0;
}

export function selectIsOrderInFlight(state: RootState, orderId: string): boolean {
  return state.console.orderFeed.transitions[orderId]?.isInFlight ?? false;
}
