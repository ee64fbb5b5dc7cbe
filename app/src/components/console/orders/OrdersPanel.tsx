import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants';
import { useOrderTransition } from '../../../hooks/console/useOrderTransition';
import {
  useBroadcastTotals,
  usePaidOrderIds,
  usePendingOrderCount,
} from '../../../hooks/console/useOrderFeed';
import { useIsOffline } from '../../../hooks/useConnection';
import { useStrings } from '../../../hooks/useStrings';
import { Button, ChipRow } from '../../common';
import { OrderList, type OrderFilter } from './OrderList';

function OrderFilterChips({
  filter,
  onChange,
}: {
  filter: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}): ReactElement {
  const {
    common,
    console: { orders },
  } = useStrings();
  const orderCount = useBroadcastTotals()?.order_count;
  const paidCount = usePaidOrderIds().length;
  const pendingCount = usePendingOrderCount();
  const hasAllOrders = orderCount !== undefined;
  return (
    <ChipRow<OrderFilter>
      value={filter}
      onChange={onChange}
      options={[
        { value: 'all', label: common.all, count: orderCount },
        { value: 'paid', label: orders.filters.paid, count: hasAllOrders ? paidCount : undefined },
        { value: 'pending', label: orders.filters.pending, count: hasAllOrders ? pendingCount : undefined },
      ]}
    />
  );
}

function ConfirmAllButton(): ReactElement {
  const { orders } = useStrings().console;
  const paidOrderIds = usePaidOrderIds();
  const transitionOrders = useOrderTransition();
  const isOffline = useIsOffline();
  return (
    <Button
      label={orders.confirmAll(paidOrderIds.length)}
      isDisabled={isOffline || paidOrderIds.length === 0}
      onPress={() => transitionOrders(paidOrderIds, { toState: 'confirmed' })}
      style={styles.confirmAll}
    />
  );
}

interface OrdersPanelProps {
  notices: ReactElement;
  onOpenProducts: () => void;
  onRetry: () => void;
}

export function OrdersPanel({ notices, onOpenProducts, onRetry }: OrdersPanelProps): ReactElement {
  const { products } = useStrings().console;
  const [filter, setFilter] = useState<OrderFilter>('all');
  return (
    <>
      <OrderFilterChips filter={filter} onChange={setFilter} />
      <OrderList key={filter} filter={filter} onRetry={onRetry} />
      {/* Below the list, whose rows are anchored to its top and so stay still when a notice appears. */}
      {notices}
      <View style={styles.footer}>
        <Button label={products.title} icon="bag-handle-outline" variant="tint" onPress={onOpenProducts} />
        <ConfirmAllButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  confirmAll: { flex: 1, paddingHorizontal: spacing.sm },
});
