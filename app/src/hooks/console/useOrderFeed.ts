import type { Order, SettlementTotals } from '@dangol/domain';
import { shallowEqual } from 'react-redux';
import {
  selectIsOrderInFlight,
  selectOrders,
  selectOrdersById,
  selectPaidOrderIds,
  selectPendingOrderCount,
  selectSoldCount,
  selectTotals,
} from '../../state/console/orderSelectors';
import { useAppSelector } from '../useAppState';

// Each hook selects the least that a component shows, which decides what a new order re-renders.

/** Newest first. */
export function useFeedOrders(): Order[] {
  return useAppSelector(selectOrders);
}

export function useFeedOrder(orderId: string): { order: Order | undefined; isInFlight: boolean } {
  const order = useAppSelector((state) => selectOrdersById(state).get(orderId), shallowEqual);
  const isInFlight = useAppSelector((state) => selectIsOrderInFlight(state, orderId));
  return { order, isInFlight };
}

/** Empty while the broadcast has no orders. */
export function useNewestOrderId(): string {
  return useAppSelector((state) => selectOrders(state)[0]?.id ?? '');
}

/** Null until all the orders have loaded. */
export function useBroadcastTotals(): SettlementTotals | null {
  return useAppSelector((state) => (state.console.orderFeed.hasAllOrders ? selectTotals(state) : null));
}

export function usePaidOrderIds(): string[] {
  return useAppSelector(selectPaidOrderIds, shallowEqual);
}

export function usePendingOrderCount(): number {
  return useAppSelector(selectPendingOrderCount);
}

/** Zero until all the orders have loaded, so that no partial count is shown. */
export function useSoldCount(productId: string): number {
  return useAppSelector((state) =>
    state.console.orderFeed.hasAllOrders ? selectSoldCount(state, productId) : 0,
  );
}
