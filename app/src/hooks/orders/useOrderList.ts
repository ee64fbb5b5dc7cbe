import { getOrderSearchTexts, type Order } from '@dangol/domain';
import { useCustomerSearch } from '../customers/useCustomerSearch';
import { usePagedQuery, useStoreDatabase, type QueryResult } from '../useQuery';
import {
  buildOrderListQuery,
  buildOrderSearchQuery,
  buildOverdueListQuery,
  isOrderInScope,
  ORDER_PAGE_SIZE,
  type OrderScope,
} from './orderQueries';

const BULK_READ_PAGE_SIZE = 500;

interface OrderList {
  query: QueryResult<Order>;
  isSearching: boolean;
  /** Reads every order of the list, including the pages that are not loaded. */
  fetchAllOrders: () => Promise<Order[]>;
}

export function useOrderList(scope: OrderScope, searchText: string, nowMs: number): OrderList {
  const database = useStoreDatabase();
  const search = useCustomerSearch(searchText);
  const listQuery =
    scope.filter === 'overdue' ? buildOverdueListQuery(scope, nowMs) : buildOrderListQuery(scope);
  // A search applies the scope on the device, which saves an index for each combination of filters.
  const storeQuery = search.token ? buildOrderSearchQuery(search.token) : listQuery;

  function isListed(order: Order): boolean {
    return isOrderInScope(order, scope, nowMs) && search.matches(order.member_id, getOrderSearchTexts(order));
  }

  const result = usePagedQuery(storeQuery, {
    pageSize: ORDER_PAGE_SIZE,
    filter: search.isActive || scope.filter === 'overdue' ? isListed : undefined,
    isCached: !search.token,
  });

  async function fetchAllOrders(): Promise<Order[]> {
    const orders: Order[] = [];
    let hasMore = true;
    while (hasMore) {
      const page = await database.fetchPage({ ...storeQuery, limit: BULK_READ_PAGE_SIZE }, orders.at(-1));
      orders.push(...page);
      hasMore = page.length === BULK_READ_PAGE_SIZE;
    }
    return orders.filter(isListed);
  }

  return { query: search.withLookupState(result), isSearching: search.isActive, fetchAllOrders };
}
