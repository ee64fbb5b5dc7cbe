import { isPaymentReceived, MINUTE_MS, ORDER_STATES } from '@dangol/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { placeFixtureOrder } from '../../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../../dev/fixtures/productFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { listDocuments, queryStoreDocuments } from '../core/documents';
import { RequestError } from '../core/requestError';

const INITIAL_STOCK = 8;
const CHOICES = [
  { productId: 'scarf', variantId: null, priceKrw: 39_001 },
  { productId: 'coat', variantId: 'small', priceKrw: 129_000 },
  { productId: 'coat', variantId: 'large', priceKrw: 131_007 },
];

const choiceArbitrary = fc.constantFrom(...CHOICES);
const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('order'),
      memberIndex: fc.nat(2),
      pointsToUse: fc.constantFrom(0, 0, 700),
      lines: fc.array(fc.record({ choice: choiceArbitrary, quantity: fc.integer({ min: 1, max: 3 }) }), {
        minLength: 1,
        maxLength: 2,
      }),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('payment'), orderIndex: fc.nat() }) },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('transition'),
      orderIndex: fc.nat(),
      toState: fc.constantFrom('paid', 'confirmed', 'shipped', 'cancelled', 'cancelled'),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('stockEdit'),
      choice: choiceArbitrary,
      stockDelta: fc.constantFrom(-4, -1, 2, 5),
    }),
  },
);
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 30 });

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function ignoreRefusal(error) {
  if (!(error instanceof RequestError)) throw error;
}

/** Runs `steps` in a new store's live broadcast, ends it, and returns what Firestore then holds. */
async function runBroadcast(server, steps) {
  const { context } = server;
  const { store, owner } = await insertStore(context);
  const getProductId = ({ productId }) => `${store.id}-${productId}`;
  await insertProduct(context, store.id, {
    id: getProductId(CHOICES[0]),
    price_krw: 39_001,
    stock: INITIAL_STOCK,
  });
  await insertProduct(context, store.id, {
    id: getProductId(CHOICES[1]),
    price_krw: 129_000,
    stock: 2 * INITIAL_STOCK,
    options: [{ name: 'Size', values: ['S', 'L'] }],
    variants: [
      { id: 'small', option_values: ['S'], stock: INITIAL_STOCK, price_krw: null },
      { id: 'large', option_values: ['L'], stock: INITIAL_STOCK, price_krw: 131_007 },
    ],
  });
  const inviter = await insertMember(context, store.id);
  const members = [
    inviter,
    await insertMember(context, store.id, { invited_by: inviter.id }),
    await insertMember(context, store.id, { invited_by: inviter.id }),
  ];
  const broadcast = await insertBroadcast(context, store.id, { state: 'live' });
  const placedOrders = [];
  const stockEdits = [];

  async function runStep(step) {
    if (step.type === 'order') {
      const lines = step.lines.map(({ choice, quantity }) => ({
        productId: getProductId(choice),
        variantId: choice.variantId,
        quantity,
      }));
      const { id } = await placeFixtureOrder(
        context,
        { store_id: store.id },
        { lines, memberId: members[step.memberIndex].id, pointsToUse: step.pointsToUse },
      );
      placedOrders.push({
        id,
        totalKrw:
          sumValues(step.lines.map(({ choice, quantity }) => choice.priceKrw * quantity)) - step.pointsToUse,
      });
      return;
    }
    if (step.type === 'stockEdit') {
      await server.callAction(owner, 'adjustStock', {
        productId: getProductId(step.choice),
        variantId: step.choice.variantId,
        stockDelta: step.stockDelta,
      });
      stockEdits.push(step);
      return;
    }
    const order = placedOrders[step.orderIndex % placedOrders.length];
    if (!order) return;
    await (step.type === 'payment'
      ? server.postWebhook('payment', { storeId: store.id, orderId: order.id, amountKrw: order.totalKrw })
      : server.callAction(owner, 'transitionOrders', { orderIds: [order.id], toState: step.toState }));
  }

  for (const step of steps) await runStep(step).catch(ignoreRefusal);
  await server.callAction(owner, 'endBroadcast', { broadcastId: broadcast.id });

  const listCollection = (collectionName) =>
    listDocuments(queryStoreDocuments(context, collectionName, store.id));
  return { listCollection, getProductId, placedOrders, stockEdits, orders: await listCollection('orders') };
}

async function checkEveryBroadcast(seed, checkOutcome) {
  const server = await createTestServer();
  const property = fc.asyncProperty(stepsArbitrary, async (steps) =>
    checkOutcome(await runBroadcast(server, steps)),
  );
  await fc.assert(property, { seed, numRuns: 4, endOnFailure: true });
}

it('conserves the stock of every variant', { timeout: 2 * MINUTE_MS }, async () => {
  await checkEveryBroadcast(1, async ({ listCollection, getProductId, orders, stockEdits }) => {
    const products = await listCollection('products');
    const soldItems = orders.filter(({ state }) => state !== 'cancelled').flatMap(({ items }) => items);
    for (const choice of CHOICES) {
      const product = products.find(({ id }) => id === getProductId(choice));
      const { stock } = product.variants.find(({ id }) => id === choice.variantId) ?? product;
      const soldCount = sumValues(
        soldItems
          .filter((item) => item.product_id === product.id && item.variant_id === choice.variantId)
          .map(({ qty }) => qty),
      );
      const addedCount = sumValues(
        stockEdits.filter((edit) => edit.choice === choice).map(({ stockDelta }) => stockDelta),
      );
      expect(stock).toBeGreaterThanOrEqual(0);
      expect(stock + soldCount).toBe(INITIAL_STOCK + addedCount);
    }
  });
});

it('settles the accepted orders to the won', { timeout: 2 * MINUTE_MS }, async () => {
  await checkEveryBroadcast(2, async ({ listCollection, orders, placedOrders }) => {
    const getState = ({ id }) => orders.find((order) => order.id === id).state;
    const sumTotals = (isIncluded) =>
      sumValues(placedOrders.filter((order) => isIncluded(getState(order))).map(({ totalKrw }) => totalKrw));

    expect(await listCollection('settlements')).toMatchObject([
      {
        order_count: placedOrders.length,
        gross_krw: sumTotals(() => true),
        cancelled_krw: sumTotals((state) => state === 'cancelled'),
        net_krw: sumTotals((state) => state !== 'cancelled'),
        received_krw: sumTotals(isPaymentReceived),
        pending_krw: sumTotals((state) => state === 'pending'),
      },
    ]);
  });
});

it('keeps every point balance equal to its ledger', { timeout: 2 * MINUTE_MS }, async () => {
  await checkEveryBroadcast(3, async ({ listCollection }) => {
    const ledger = await listCollection('point_ledger');
    for (const member of await listCollection('members')) {
      expect(member.points).toBe(
        sumValues(ledger.filter((entry) => entry.member_id === member.id).map(({ delta }) => delta)),
      );
    }
  });
});

it('keeps the order counters equal to the orders', { timeout: 2 * MINUTE_MS }, async () => {
  await checkEveryBroadcast(4, async ({ listCollection, orders }) => {
    const expectedCounts = Object.fromEntries(
      ORDER_STATES.map((state) => [state, orders.filter((order) => order.state === state).length]),
    );

    expect(await listCollection('order_summaries')).toMatchObject([{ state_counts: expectedCounts }]);
  });
});
