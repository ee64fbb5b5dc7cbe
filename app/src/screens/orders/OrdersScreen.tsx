import { canTransitionOrder, MINUTE_MS, ORDER_STATES } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList, Screen, SearchField, Tabs, type HeaderProps } from '../../components/common';
import { BulkActionCard } from '../../components/orders/BulkActionCard';
import { BulkTransitionSheet } from '../../components/orders/BulkTransitionSheet';
import { EmptyOrderList } from '../../components/orders/EmptyOrderList';
import { OrderCard } from '../../components/orders/OrderCard';
import { OrderFilters, PARENT_STATES } from '../../components/orders/OrderFilters';
import { SelectionActions } from '../../components/orders/SelectionActions';
import { spacing } from '../../constants';
import { parseOrderFilter, type OrderScope } from '../../hooks/orders/orderQueries';
import { useBulkTransition } from '../../hooks/orders/useBulkTransition';
import { useOrderCounts } from '../../hooks/orders/useOrderCounts';
import { useOrderList } from '../../hooks/orders/useOrderList';
import { useOrderSelection } from '../../hooks/orders/useOrderSelection';
import { useServerNow } from '../../hooks/useServerNow';
import { useStrings } from '../../hooks/useStrings';
import type { TabScreenProps } from '../../navigation/routes';

export function OrdersScreen({ navigation, route }: TabScreenProps<'Orders'>): ReactElement {
  const { common, orders } = useStrings();
  const nowMs = useServerNow(MINUTE_MS);
  const [searchText, setSearchText] = useState<string | null>(null);
  const scope: OrderScope = {
    filter: parseOrderFilter(route.params?.state),
    broadcastId: route.params?.broadcastId ?? null,
  };
  const { query, isSearching, fetchAllOrders } = useOrderList(scope, searchText ?? '', nowMs);
  const counts = useOrderCounts(scope.broadcastId, nowMs);
  const selection = useOrderSelection();
  const bulkTransition = useBulkTransition(selection.stop);

  const selectedOrders = [...selection.ordersById.values()];
  const hasSelectionActions = selectedOrders.some((order) => canTransitionOrder(order.state, 'cancelled'));
  const loadedCount = query.documents.length;
  const serverCount = isSearching || scope.filter === 'all' ? undefined : counts[scope.filter];
  // The loaded rows give the exact count once the last page is in.
  const listedCount = query.hasMore || query.isFromCache ? serverCount : loadedCount;

  function changeScope({ filter, broadcastId }: OrderScope): void {
    selection.stop();
    navigation.setParams({
      state: filter === 'all' ? undefined : filter,
      broadcastId: broadcastId ?? undefined,
    });
  }

  const browsingHeader: HeaderProps = {
    title: common.tabs.Orders,
    subtitle:
      counts.pending === undefined
        ? undefined
        : orders.needAction(counts.pending + (counts.paid ?? 0) + (counts.confirmed ?? 0)),
    actions: [
      {
        icon: 'checkmark-circle-outline',
        label: orders.selection.start,
        isDisabled: loadedCount === 0,
        onPress: () => selection.select([]),
      },
      searchText === null
        ? { icon: 'search-outline', label: orders.search, onPress: () => setSearchText('') }
        : { icon: 'close', label: orders.closeSearch, onPress: () => setSearchText(null) },
    ],
  };
  const selectingHeader: HeaderProps = {
    title: orders.selection.title(selectedOrders.length),
    subtitle: orders.selection.hint,
    onBack: selection.stop,
    actions: [
      {
        icon: 'checkmark-done-outline',
        label: orders.selection.selectLoaded,
        onPress: () => selection.select(query.documents),
      },
    ],
  };

  return (
    <Screen
      {...(selection.isActive ? selectingHeader : browsingHeader)}
      isScrollable={false}
      cachedAtMs={query.cachedAtMs}
      toolbar={
        <>
          <Tabs
            options={[
              { value: 'all', label: common.all },
              ...ORDER_STATES.map((state) => ({
                value: state,
                label: common.orderStates[state],
                count: counts[state],
              })),
            ]}
            value={
              scope.filter === 'overdue' || scope.filter === 'refund_due'
                ? PARENT_STATES[scope.filter]
                : scope.filter
            }
            onChange={(filter) => changeScope({ ...scope, filter })}
          />
          {searchText !== null && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={orders.searchPlaceholder}
              autoFocus
              style={styles.search}
            />
          )}
        </>
      }
      footer={
        hasSelectionActions && (
          <SelectionActions
            selectedOrders={selectedOrders}
            onStart={(toState, targets) => bulkTransition.start(toState, () => Promise.resolve(targets))}
          />
        )
      }
    >
      <PagedList
        key={scope.filter}
        query={query}
        extraData={selection.ordersById}
        header={
          <>
            <OrderFilters scope={scope} counts={counts} onChange={changeScope} />
            {listedCount ? (
              <BulkActionCard
                scope={scope}
                orderCount={listedCount}
                isSearching={isSearching}
                isDisabled={selection.isActive}
                onStart={(toState) => bulkTransition.start(toState, fetchAllOrders)}
              />
            ) : null}
          </>
        }
        renderItem={(order) => (
          <OrderCard
            order={order}
            nowMs={nowMs}
            isSelected={selection.isActive ? selection.ordersById.has(order.id) : null}
            onToggle={selection.toggle}
          />
        )}
        empty={
          <EmptyOrderList
            scope={scope}
            isSearching={isSearching}
            onClearScope={() => changeScope({ filter: 'all', broadcastId: null })}
          />
        }
      />
      <BulkTransitionSheet transition={bulkTransition} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.md, marginBottom: spacing.xs },
});
