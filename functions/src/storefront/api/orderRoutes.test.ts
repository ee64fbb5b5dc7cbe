import type { Member, Product, Store } from '@dangol/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import type { BuyerClient } from '../../../../dev/buyer/createBuyerClient';
import { insertMember } from '../../../../dev/fixtures/memberFixtures';
import { FIXTURE_ADDRESS } from '../../../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../../../dev/fixtures/productFixtures';
import { insertStore } from '../../../../dev/fixtures/storeFixtures';
import { createTestBuyer } from '../../../test/createTestBuyer';
import { createTestServer, type TestServer } from '../../../test/createTestServer';
import { getCollection } from '../../core/documents';
import { ORDER_LIMIT } from './orderRoutes';

let server: TestServer;
let store: Store;
let member: Member;
let product: Product;
let buyer: BuyerClient;

beforeEach(async () => {
  server = await createTestServer();
  ({ store } = await insertStore(server.context));
  member = await insertMember(server.context, store.id, { points: 1000 });
  product = await insertProduct(server.context, store.id, { price_krw: 29_000, stock: 100 });
  buyer = createTestBuyer(server, store, member);
});

function createLines(orderedProduct = product, quantity = 1) {
  return [{ productId: orderedProduct.id, variantId: null, quantity }];
}

describe('placing an order', () => {
  it("charges the server's price less the points", async () => {
    const order = await buyer.placeOrder({ lines: createLines(product, 2), pointsToUse: 1000 });

    expect(order).toMatchObject({ state: 'pending', totalKrw: 57_000, pointsUsed: 1000 });
  });

  it('refuses an order that costs more than the buyer was shown', async () => {
    await expect(buyer.placeOrder({ lines: createLines(), maxTotalKrw: 28_999 })).rejects.toMatchObject({
      code: 'price_increased',
    });
  });

  it('charges the lower price when the price has dropped', async () => {
    const order = await buyer.placeOrder({ lines: createLines(), maxTotalKrw: 39_000 });

    expect(order.totalKrw).toBe(29_000);
  });

  it('refuses a line that names its own price', async () => {
    const lines = createLines().map((line) => ({ ...line, unitKrw: 1 }));

    await expect(buyer.placeOrder({ lines })).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it.each([
    ['a total', { totalKrw: 1 }],
    ['a member', { memberId: 'someoneElse' }],
    ['negative points', { pointsToUse: -1 }],
    ['a postal code of four digits', { address: { ...FIXTURE_ADDRESS, postalCode: '6236' } }],
    ['a blank address', { address: { ...FIXTURE_ADDRESS, addressLine: '  ' } }],
  ])('refuses a request with %s', async (_description, fields) => {
    await expect(buyer.placeOrder({ lines: createLines(), ...fields })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('refuses a pay method that the store does not offer', async () => {
    await expect(
      buyer.placeOrder({ lines: createLines(), payMethod: 'card_external' }),
    ).rejects.toMatchObject({
      code: 'pay_method_unavailable',
    });
  });

  it.each(['draft', 'hidden'] as const)('refuses a %s product', async (status) => {
    const lines = createLines(await insertProduct(server.context, store.id, { status }));

    await expect(buyer.placeOrder({ lines })).rejects.toMatchObject({ code: 'product_unavailable' });
  });

  it('places one order for a repeated request', async () => {
    const request = { requestId: 'request1', lines: createLines() };

    await Promise.all([buyer.placeOrder(request), buyer.placeOrder(request)]);

    expect(await buyer.listOrders()).toHaveLength(1);
  });

  it("keeps two members' equal request ids apart", async () => {
    const otherBuyer = createTestBuyer(server, store, await insertMember(server.context, store.id));
    const request = { requestId: 'request1', lines: createLines() };

    const [order, otherOrder] = await Promise.all([
      buyer.placeOrder(request),
      otherBuyer.placeOrder(request),
    ]);

    expect(order.id).not.toBe(otherOrder.id);
  });

  it('refuses a signed-out buyer', async () => {
    await expect(createTestBuyer(server, store).placeOrder({ lines: createLines() })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('refuses an erased member', async () => {
    await getCollection(server.context, 'members').doc(member.id).update({ erased_at: 1 });

    await expect(buyer.placeOrder({ lines: createLines() })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('refuses orders once the deletion of the store is requested', async () => {
    await getCollection(server.context, 'stores').doc(store.id).update({ deletion_requested_at: 1 });

    await expect(buyer.placeOrder({ lines: createLines() })).rejects.toMatchObject({ code: 'store_closed' });
  });

  it("limits a member's orders per minute", async () => {
    await Promise.all(
      Array.from({ length: ORDER_LIMIT.maxRequests }, () => buyer.placeOrder({ lines: createLines() })),
    );

    await expect(buyer.placeOrder({ lines: createLines() })).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('reading orders', () => {
  it("lists only the member's own orders, newest first", async () => {
    const otherBuyer = createTestBuyer(server, store, await insertMember(server.context, store.id));
    const firstOrder = await buyer.placeOrder({ lines: createLines() });
    await otherBuyer.placeOrder({ lines: createLines() });
    const secondOrder = await buyer.placeOrder({ lines: createLines() });

    expect(await buyer.listOrders()).toEqual([secondOrder, firstOrder]);
  });

  it("returns the member's own order", async () => {
    const order = await buyer.placeOrder({ lines: createLines() });

    expect(await buyer.getOrder(order.id)).toEqual(order);
  });

  it("reports another member's order as not found", async () => {
    const order = await buyer.placeOrder({ lines: createLines() });
    const otherBuyer = createTestBuyer(server, store, await insertMember(server.context, store.id));

    await expect(otherBuyer.getOrder(order.id)).rejects.toMatchObject({ code: 'not_found' });
  });
});
