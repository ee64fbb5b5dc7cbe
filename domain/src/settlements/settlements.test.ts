import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, MAX_PRICE_KRW, MINUTE_MS } from '../common';
import { ORDER_STATES, type OrderItem } from '../orders';
import type { StatementOrder } from './buildStatement';
import { calculateSettlement } from './calculateSettlement';
import { calculatePointsUsed, calculateSalesByProduct, calculateSalesOverTime } from './salesBreakdown';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function createItem(productId: string, qty: number, unitKrw: number): OrderItem {
  return {
    product_id: productId,
    variant_id: null,
    name: productId,
    option_label: null,
    image_url: null,
    qty,
    unit_krw: unitKrw,
  };
}

const itemArbitrary = fc
  .tuple(fc.constantFrom('coat', 'scarf', 'bag'), fc.integer({ min: 1, max: 999 }), fc.nat(MAX_PRICE_KRW))
  .map((fields) => createItem(...fields));

const ordersArbitrary = fc.array(
  fc
    .record({
      state: fc.constantFrom(...ORDER_STATES),
      items: fc.array(itemArbitrary, { minLength: 1, maxLength: 4 }),
      pointBalance: fc.nat(50_000),
      created_at: fc.integer({ min: -MINUTE_MS, max: 3 * HOUR_MS }),
    })
    .map(({ pointBalance, ...order }): StatementOrder => {
      const subtotalKrw = sumValues(order.items.map((item) => item.qty * item.unit_krw));
      const pointsUsed = Math.min(pointBalance, subtotalKrw);
      return { ...order, points_used: pointsUsed, total_krw: subtotalKrw - pointsUsed };
    }),
  { maxLength: 40 },
);

describe('calculateSettlement', () => {
  it('counts paid, confirmed and shipped orders as received', () => {
    const orders = ORDER_STATES.map((state, index) => ({ state, total_krw: 10 ** index }));

    expect(calculateSettlement(orders)).toEqual({
      order_count: 5,
      cancelled_count: 1,
      gross_krw: 11_111,
      cancelled_krw: 10_000,
      net_krw: 1111,
      received_krw: 1110,
      pending_krw: 1,
    });
  });

  it('takes no commission from any set of orders', () => {
    const property = fc.property(ordersArbitrary, (orders) => {
      const keptOrders = orders.filter((order) => order.state !== 'cancelled');
      expect(calculateSettlement(orders).net_krw).toBe(sumValues(keptOrders.map((order) => order.total_krw)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('calculateSalesOverTime', () => {
  it('puts each order in the interval of its time', () => {
    const orders = [
      { state: 'paid', total_krw: 1000, created_at: 0 },
      { state: 'cancelled', total_krw: 500, created_at: 5 * MINUTE_MS },
      { state: 'pending', total_krw: 2000, created_at: 14 * MINUTE_MS },
    ] as const;

    expect(calculateSalesOverTime(orders, 0, 2 * HOUR_MS).slice(0, 3)).toEqual([
      { started_at: 0, net_krw: 1000 },
      { started_at: 5 * MINUTE_MS, net_krw: 0 },
      { started_at: 10 * MINUTE_MS, net_krw: 2000 },
    ]);
  });

  it('adds up to net in at most 24 intervals, for any duration', () => {
    const property = fc.property(ordersArbitrary, fc.nat(100 * HOUR_MS), (orders, durationMs) => {
      const intervals = calculateSalesOverTime(orders, 0, durationMs);
      expect(sumValues(intervals.map((interval) => interval.net_krw))).toBe(
        calculateSettlement(orders).net_krw,
      );
      expect(intervals.length).toBeLessThanOrEqual(24);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('calculateSalesByProduct', () => {
  it('merges lines at their sold prices, highest sales first', () => {
    const sales = calculateSalesByProduct([
      { state: 'paid', items: [createItem('scarf', 1, 39_000), createItem('coat', 1, 129_000)] },
      { state: 'pending', items: [createItem('coat', 2, 99_000)] },
      { state: 'cancelled', items: [createItem('bag', 1, 59_000)] },
    ]);

    expect(sales).toMatchObject([
      { product_id: 'coat', quantity: 3, sales_krw: 327_000 },
      { product_id: 'scarf', quantity: 1, sales_krw: 39_000 },
    ]);
  });

  it('adds up to net once points are taken off', () => {
    const property = fc.property(ordersArbitrary, (orders) => {
      const salesKrw = sumValues(calculateSalesByProduct(orders).map((product) => product.sales_krw));
      expect(salesKrw - calculatePointsUsed(orders)).toBe(calculateSettlement(orders).net_krw);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
