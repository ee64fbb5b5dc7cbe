import { applyPlacement } from './applyPlacement';
import { applyPayment, applyRefund, applyTransition } from './applyTransition';
import type { OrderRequest, OrderResult, SalesState } from './orderRequest';

function applyOrderRequest(state: SalesState, request: OrderRequest, nowMs: number): OrderResult {
  const order = state.orders.get(request.orderId);
  if (request.type === 'place')
    return order ? { order, errorCode: null } : applyPlacement(state, request, nowMs);
  if (!order) return { order: null, errorCode: 'not_found' };
  switch (request.type) {
    case 'transition':
      return applyTransition(state, order, request, nowMs);
    case 'payment':
      return applyPayment(state, order, request, nowMs);
    case 'refund':
      return applyRefund(state, order, request);
  }
}

/**
 * Applies `requests` in order, each to the state that the previous ones left, and returns one result per
 * request. `initialState` is not modified, and an unchanged document keeps its identity in the new state.
 */
export function applyOrderRequests(
  initialState: SalesState,
  requests: readonly OrderRequest[],
  nowMs: number,
): { state: SalesState; results: OrderResult[] } {
  const state: SalesState = {
    ...initialState,
    orders: new Map(initialState.orders),
    products: new Map(initialState.products),
    members: new Map(initialState.members),
    claimedPhoneHashes: new Set(initialState.claimedPhoneHashes),
    newLedgerEntries: [...initialState.newLedgerEntries],
  };
  return { state, results: requests.map((request) => applyOrderRequest(state, request, nowMs)) };
}
