import { applyStockDelta } from '../products';
import { awardInvitePoints, reverseOrderPoints } from './applyPoints';
import type { Order } from './order';
import type {
  OrderResult,
  PaymentRequest,
  RefundRequest,
  SalesState,
  TransitionRequest,
} from './orderRequest';
import { canTransitionOrder, isPaymentReceived } from './orderState';

export function saveOrder(state: SalesState, order: Order): OrderResult {
  state.orders.set(order.id, order);
  return { order, errorCode: null };
}

function updateBuyerTotals(state: SalesState, order: Order, sign: 1 | -1): void {
  const buyer = state.members.get(order.member_id);
  if (!buyer) return;
  state.members.set(buyer.id, {
    ...buyer,
    total_spent_krw: buyer.total_spent_krw + sign * order.total_krw,
    paid_order_count: buyer.paid_order_count + sign,
  });
}

/** A product or variant that has been deleted since the sale has no stock to restore. */
function restoreStock(state: SalesState, order: Order): void {
  for (const item of order.items) {
    const product = state.products.get(item.product_id);
    const restockedProduct = product && applyStockDelta(product, item.variant_id, item.qty);
    if (restockedProduct) state.products.set(restockedProduct.id, restockedProduct);
  }
}

/** Adds one payment of the order's total to what the seller has to return. */
function addRefundDue(order: Order): Order {
  if (order.total_krw === 0) return order;
  return { ...order, refund_status: 'due', refund_due_krw: order.refund_due_krw + order.total_krw };
}

export function applyTransition(
  state: SalesState,
  order: Order,
  { toState, expectedState = order.state, actor }: Omit<TransitionRequest, 'type' | 'orderId'>,
  nowMs: number,
): OrderResult {
  // Two people may tap the same button at once, and a client may retry. Both already have what they asked for.
  if (order.state === toState) return { order, errorCode: null };
  if (order.state !== expectedState || !canTransitionOrder(order.state, toState)) {
    return { order, errorCode: `order_is_${order.state}` };
  }

  const changedOrder: Order = {
    ...order,
    state: toState,
    history: [...order.history, { state: toState, at: nowMs, actor }],
  };
  if (toState === 'paid') {
    updateBuyerTotals(state, order, 1);
    changedOrder.invite_award = awardInvitePoints(state, order, nowMs);
  }
  if (toState === 'cancelled') {
    restoreStock(state, order);
    reverseOrderPoints(state, order, nowMs);
    if (isPaymentReceived(order.state)) {
      updateBuyerTotals(state, order, -1);
      return saveOrder(state, addRefundDue(changedOrder));
    }
  }
  return saveOrder(state, changedOrder);
}

export function applyPayment(
  state: SalesState,
  order: Order,
  { eventId, amountKrw }: PaymentRequest,
  nowMs: number,
): OrderResult {
  if (amountKrw !== order.total_krw) return { order, errorCode: 'payment_amount_mismatch' };
  if (order.payment_event_ids.includes(eventId)) return { order, errorCode: null };

  const recordedOrder = { ...order, payment_event_ids: [...order.payment_event_ids, eventId] };
  if (order.state === 'pending') {
    return applyTransition(
      state,
      recordedOrder,
      { toState: 'paid', actor: { kind: 'payment_webhook', name: null } },
      nowMs,
    );
  }
  // The first event for an order that the seller marked paid by hand reports that same money.
  const isAlreadyCounted =
    order.payment_event_ids.length === 0 && order.history.some((entry) => entry.state === 'paid');
  return saveOrder(state, isAlreadyCounted ? recordedOrder : addRefundDue(recordedOrder));
}

export function applyRefund(state: SalesState, order: Order, { amountKrw }: RefundRequest): OrderResult {
  if (order.refund_status === 'none') return { order, errorCode: 'no_refund_due' };
  if (order.refund_status === 'refunded') return { order, errorCode: null };
  if (amountKrw !== order.refund_due_krw) return { order, errorCode: 'refund_amount_changed' };
  return saveOrder(state, { ...order, refund_status: 'refunded', refund_due_krw: 0 });
}
