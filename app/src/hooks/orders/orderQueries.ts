import {
  DAY_MS,
  getSeoulDayStartMs,
  isOrderOverdue,
  ORDER_STATES,
  type Order,
  type OrderState,
} from '@dangol/domain';
import type { QueryFilter, StoreQuery } from '../../services/database/storeQuery';

export const ORDER_PAGE_SIZE = 30;

export type OrderListFilter = OrderState | 'overdue' | 'refund_due';

export interface OrderScope {
  filter: OrderListFilter | 'all';
  broadcastId: string | null;
}

/** A deep link can carry any text, so an unknown filter shows all orders. */
export function parseOrderFilter(filterText: string | undefined): OrderScope['filter'] {
  return (
    ([...ORDER_STATES, 'overdue', 'refund_due'] as const).find((filter) => filter === filterText) ?? 'all'
  );
}

function getFilters({ filter, broadcastId }: OrderScope): QueryFilter<'orders'>[] {
  const filters: QueryFilter<'orders'>[] = broadcastId ? [['broadcast_id', '==', broadcastId]] : [];
  if (filter === 'all') return filters;
  if (filter === 'refund_due') return [...filters, ['refund_status', '==', 'due']];
  return [...filters, ['state', '==', filter === 'overdue' ? 'pending' : filter]];
}

/** Newest first. For `overdue`, use `buildOverdueListQuery`. */
export function buildOrderListQuery(scope: OrderScope): StoreQuery<'orders'> {
  return { collection: 'orders', filters: getFilters(scope), orderBy: [['number', 'desc']] };
}

/**
 * Longest overdue first. It selects the orders due by the end of today, because a query that held the
 * exact time could not be cached. Filter the result with `isOrderInScope`.
 */
export function buildOverdueListQuery(scope: OrderScope, nowMs: number): StoreQuery<'orders'> {
  return {
    collection: 'orders',
    filters: [...getFilters(scope), ['payment_due_at', '<', getSeoulDayStartMs(nowMs) + DAY_MS]],
    orderBy: [['payment_due_at', 'asc']],
  };
}

export function buildOrderSearchQuery(token: string): StoreQuery<'orders'> {
  return {
    collection: 'orders',
    filters: [['search_tokens', 'array-contains', token]],
    orderBy: [['number', 'desc']],
  };
}

export function buildOrderCountQuery(scope: OrderScope, nowMs: number): StoreQuery<'orders'> {
  const deadlineFilters: QueryFilter<'orders'>[] =
    scope.filter === 'overdue' ? [['payment_due_at', '<=', nowMs]] : [];
  return { collection: 'orders', filters: [...getFilters(scope), ...deadlineFilters] };
}

export function isOrderInScope(order: Order, { filter, broadcastId }: OrderScope, nowMs: number): boolean {
  if (broadcastId && order.broadcast_id !== broadcastId) return false;
  if (filter === 'overdue') return isOrderOverdue(order, nowMs);
  if (filter === 'refund_due') return order.refund_status === 'due';
  return filter === 'all' || order.state === filter;
}
