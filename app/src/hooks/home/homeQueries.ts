import { DAY_MS, getSeoulDateKey } from '@dangol/domain';
import type { StoreQuery } from '../../services/database/storeQuery';

export const CHART_DAY_COUNT = 14;

export const UNREAD_ALERTS_QUERY: StoreQuery<'alerts'> = {
  collection: 'alerts',
  filters: [['read', '==', false]],
  limit: 100,
};

export function getChartStartMs(nowMs: number): number {
  return nowMs - (CHART_DAY_COUNT - 1) * DAY_MS;
}

/** One document a day, so the cost does not depend on the number of orders. */
export function createRecentSalesQuery(nowMs: number): StoreQuery<'daily_sales'> {
  return {
    collection: 'daily_sales',
    filters: [['date_key', '>=', getSeoulDateKey(getChartStartMs(nowMs))]],
    orderBy: [['date_key', 'asc']],
    limit: CHART_DAY_COUNT,
  };
}
