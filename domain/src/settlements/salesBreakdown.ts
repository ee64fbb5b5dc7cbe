import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common';
import type { Order } from '../orders';

const MAX_INTERVAL_COUNT = 24;
const ROUND_INTERVALS_MS = [
  ...[5, 10, 15, 30].map((seconds) => seconds * SECOND_MS),
  ...[1, 2, 3, 5, 10, 15, 20, 30].map((minutes) => minutes * MINUTE_MS),
];

export interface SalesInterval {
  started_at: number;
  net_krw: number;
}

export interface ProductSales {
  product_id: string;
  name: string;
  image_url: string | null;
  quantity: number;
  /** At the prices as sold, before points. */
  sales_krw: number;
}

/** Returns the shortest round interval that divides `durationMs` into at most MAX_INTERVAL_COUNT parts. */
function getIntervalMs(durationMs: number): number {
  const minIntervalMs = durationMs / MAX_INTERVAL_COUNT;
  const roundIntervalMs = ROUND_INTERVALS_MS.find((intervalMs) => intervalMs >= minIntervalMs);
  return roundIntervalMs ?? Math.ceil(minIntervalMs / HOUR_MS) * HOUR_MS;
}

/** Splits net sales into equal intervals by order time. The intervals add up to net. */
export function calculateSalesOverTime(
  orders: readonly Pick<Order, 'total_krw' | 'state' | 'created_at'>[],
  startedAtMs: number,
  endedAtMs: number,
): SalesInterval[] {
  const durationMs = Math.max(MINUTE_MS, endedAtMs - startedAtMs);
  const intervalMs = getIntervalMs(durationMs);
  const intervals = Array.from({ length: Math.ceil(durationMs / intervalMs) }, (_, index) => ({
    started_at: startedAtMs + index * intervalMs,
    net_krw: 0,
  }));
  for (const order of orders) {
    // Server instances' clocks differ slightly, so an order can be dated just outside the broadcast.
    const index = Math.floor((order.created_at - startedAtMs) / intervalMs);
    const interval = intervals[Math.min(Math.max(index, 0), intervals.length - 1)];
    if (interval && order.state !== 'cancelled') interval.net_krw += order.total_krw;
  }
  return intervals;
}

/** Totals the lines of the orders that are not cancelled, highest sales first. */
export function calculateSalesByProduct(orders: readonly Pick<Order, 'state' | 'items'>[]): ProductSales[] {
  const salesByProductId = new Map<string, ProductSales>();
  for (const item of orders.flatMap((order) => (order.state === 'cancelled' ? [] : order.items))) {
    const sales = salesByProductId.get(item.product_id) ?? {
      product_id: item.product_id,
      name: item.name,
      image_url: item.image_url,
      quantity: 0,
      sales_krw: 0,
    };
    sales.quantity += item.qty;
    sales.sales_krw += item.qty * item.unit_krw;
    salesByProductId.set(item.product_id, sales);
  }
  return [...salesByProductId.values()].sort(
    (first, second) => second.sales_krw - first.sales_krw || (first.product_id < second.product_id ? -1 : 1),
  );
}

/** Returns the won that buyers paid with points, which is the difference between product sales and net. */
export function calculatePointsUsed(orders: readonly Pick<Order, 'state' | 'points_used'>[]): number {
  return orders.reduce(
    (total, order) => (order.state === 'cancelled' ? total : total + order.points_used),
    0,
  );
}
