import { isPaymentReceived, type Order } from '../orders';

export interface SettlementTotals {
  /** Cancelled orders included. */
  order_count: number;
  cancelled_count: number;
  /** Cancelled orders included. */
  gross_krw: number;
  cancelled_krw: number;
  /** Gross less cancelled. No commission applies. */
  net_krw: number;
  received_krw: number;
  pending_krw: number;
}

export function calculateSettlement(orders: readonly Pick<Order, 'total_krw' | 'state'>[]): SettlementTotals {
  let cancelledCount = 0;
  let cancelledKrw = 0;
  let receivedKrw = 0;
  let pendingKrw = 0;
  for (const order of orders) {
    if (order.state === 'cancelled') {
      cancelledCount += 1;
      cancelledKrw += order.total_krw;
    } else if (isPaymentReceived(order.state)) {
      receivedKrw += order.total_krw;
    } else {
      pendingKrw += order.total_krw;
    }
  }
  const netKrw = receivedKrw + pendingKrw;
  return {
    order_count: orders.length,
    cancelled_count: cancelledCount,
    gross_krw: netKrw + cancelledKrw,
    cancelled_krw: cancelledKrw,
    net_krw: netKrw,
    received_krw: receivedKrw,
    pending_krw: pendingKrw,
  };
}
