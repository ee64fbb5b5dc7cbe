import { getNextOrderState, MINUTE_MS } from '@dangol/domain';
import type { ReactElement } from 'react';
import { QueryFallback, Screen, SectionTitle } from '../../components/common';
import { OrderContactSections } from '../../components/orders/OrderContactSections';
import { OrderDetailActions } from '../../components/orders/OrderDetailActions';
import { OrderHistoryCard } from '../../components/orders/OrderHistoryCard';
import { OrderItemsCard } from '../../components/orders/OrderItemsCard';
import { OrderProgressCard } from '../../components/orders/OrderProgressCard';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDocument } from '../../hooks/useQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';

export function OrderDetailScreen({ route }: StackScreenProps<'OrderDetail'>): ReactElement {
  const { orders } = useStrings();
  const { formatDateTime } = useDateFormat();
  const nowMs = useServerNow(MINUTE_MS);
  const query = useDocument('orders', route.params.orderId);
  const order = query.document;

  if (!order) {
    return (
      <Screen title={orders.detail.title}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const hasActions = getNextOrderState(order.state) !== null || order.refund_status === 'due';
  return (
    <Screen
      title={orders.orderTitle(order.number)}
      subtitle={formatDateTime(order.created_at, nowMs)}
      cachedAtMs={query.cachedAtMs}
      footer={hasActions && <OrderDetailActions order={order} />}
    >
      <OrderProgressCard order={order} nowMs={nowMs} />
      <SectionTitle title={orders.detail.items} />
      <OrderItemsCard order={order} />
      <OrderContactSections order={order} />
      <SectionTitle title={orders.detail.history} />
      <OrderHistoryCard order={order} />
    </Screen>
  );
}
