import { isOrderOverdue, type Order } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { OrderStatePill, Pill } from '../common';

/** The order's state, or the more urgent fact that replaces it. */
export function OrderStatusPill({ order, nowMs }: { order: Order; nowMs: number }): ReactElement {
  const { orders } = useStrings();
  if (isOrderOverdue(order, nowMs)) return <Pill label={orders.overdue} tone="danger" icon="time-outline" />;
  if (order.refund_status === 'due')
    return <Pill label={orders.refundDue} tone="danger" icon="return-down-back" />;
  if (order.state === 'cancelled' && order.refund_status === 'refunded')
    return <Pill label={orders.refunded} />;
  return <OrderStatePill state={order.state} />;
}
