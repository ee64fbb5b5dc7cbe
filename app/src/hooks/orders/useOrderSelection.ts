import type { Order } from '@dangol/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { playHaptic } from '../../lib/haptics';

export interface OrderSelection {
  isActive: boolean;
  /** Each order as it was when selected, so that one that changes meanwhile is reported rather than skipped. */
  ordersById: ReadonlyMap<string, Order>;
  select: (orders: readonly Order[]) => void;
  toggle: (order: Order) => void;
  stop: () => void;
}

const NO_ORDERS: ReadonlyMap<string, Order> = new Map();

export function useOrderSelection(): OrderSelection {
  const [ordersById, setOrdersById] = useState<ReadonlyMap<string, Order> | null>(null);
  const isActive = ordersById !== null;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isActive || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setOrdersById(null);
      return true;
    });
    return () => subscription.remove();
  }, [isActive, isFocused]);

  function toggleOrder(order: Order): void {
    playHaptic('selection');
    setOrdersById((currentOrders) => {
      const nextOrders = new Map(currentOrders);
      if (!nextOrders.delete(order.id)) nextOrders.set(order.id, order);
      return nextOrders;
    });
  }

  return {
    isActive,
    ordersById: ordersById ?? NO_ORDERS,
    select: (orders) => setOrdersById(new Map(orders.map((order) => [order.id, order]))),
    toggle: toggleOrder,
    stop: () => setOrdersById(null),
  };
}
