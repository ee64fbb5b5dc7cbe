import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants';
import { useFeedQueryState } from '../../../hooks/console/useFeedQueryState';
import { useHeldValue } from '../../../hooks/console/useHeldValue';
import { useListHold } from '../../../hooks/console/useListHold';
import { useFeedOrders } from '../../../hooks/console/useOrderFeed';
import { useStrings } from '../../../hooks/useStrings';
import { FeedPlaceholder } from '../FeedPlaceholder';
import { NewRowsButton } from '../NewRowsButton';
import { CancelOrderDialog } from './CancelOrderDialog';
import { getForwardTransition } from './getForwardTransition';
import { OrderCard } from './OrderCard';

/** Long enough to move from one order's button to the next one's. */
const HOLD_RELEASE_DELAY_MS = 2500;

export type OrderFilter = 'all' | 'paid' | 'pending';

/** Everything that decides a row's position and height. */
interface OrderRowLayout {
  id: string;
  hasButtons: boolean;
}

export function OrderList({ filter, onRetry }: { filter: OrderFilter; onRetry: () => void }): ReactElement {
  const { orders: strings } = useStrings().console;
  const query = useFeedQueryState('orderFeed', onRetry);
  const orders = useFeedOrders();
  const hold = useListHold(HOLD_RELEASE_DELAY_MS);
  const listRef = useRef<FlatList<OrderRowLayout>>(null);
  const [cancellingOrderId, setCancellingOrderId] = useState<string | null>(null);

  const liveRows = orders
    .filter((order) => filter === 'all' || order.state === filter)
    .map((order) => ({ id: order.id, hasButtons: getForwardTransition(order.state) !== null }));
  const rows = useHeldValue(liveRows, hold.isHeld);
  const shownIds = new Set(rows.map((row) => row.id));
  const newCount = liveRows.filter((row) => !shownIds.has(row.id)).length;

  function showNewest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    hold.release();
  }

  return (
    <View style={styles.container}>
      {rows.length === 0 ? (
        <FeedPlaceholder
          query={query}
          icon={filter === 'all' ? 'receipt-outline' : 'checkmark-done-outline'}
          title={filter === 'all' ? strings.emptyTitle : strings.emptyFilterTitle}
          message={filter === 'all' ? strings.emptyMessage : strings.emptyFilterMessage}
        />
      ) : (
        <FlatList
          ref={listRef}
          testID="order-list"
          data={rows}
          renderItem={({ item }) => (
            <OrderCard orderId={item.id} hasButtons={item.hasButtons} onCancel={setCancellingOrderId} />
          )}
          onScroll={hold.onScroll}
          scrollEventThrottle={32}
          windowSize={7}
          contentContainerStyle={styles.content}
          {...hold.touchHandlers}
        />
      )}
      {newCount > 0 && <NewRowsButton newCount={newCount} edge="top" onPress={showNewest} />}
      {cancellingOrderId && (
        <CancelOrderDialog orderId={cancellingOrderId} onClose={() => setCancellingOrderId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
