import { getSeoulDateKey, listDailyRevenues } from '@dangol/domain';
import { useQuery, type QueryState } from '../useQuery';
import { CHART_DAY_COUNT, createRecentSalesQuery, getChartStartMs } from './homeQueries';

export interface RecentSales {
  query: QueryState;
  todayRevenueKrw: number;
  todayOrderCount: number;
  chartStartMs: number;
  dailyRevenuesKrw: number[];
}

export function useRecentSales(nowMs: number): RecentSales {
  const query = useQuery(createRecentSalesQuery(nowMs));
  const todaySales = query.documents.find((sales) => sales.date_key === getSeoulDateKey(nowMs));
  const chartStartMs = getChartStartMs(nowMs);
  return {
    query,
    todayRevenueKrw: todaySales?.revenue_krw ?? 0,
    todayOrderCount: todaySales?.order_count ?? 0,
    chartStartMs,
    dailyRevenuesKrw: listDailyRevenues(query.documents, chartStartMs, CHART_DAY_COUNT),
  };
}
