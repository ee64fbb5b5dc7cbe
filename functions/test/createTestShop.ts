import { insertProduct } from '../../dev/fixtures/productFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { findDocument } from '../src/core/documents';
import { createTestServer } from './createTestServer';

/** A test server with one store and one product, and shorthands for ordering it. */
export async function createTestShop(productOverrides = {}, storeOverrides = {}) {
  const server = await createTestServer();
  const { context } = server;
  const storeFixture = await insertStore(context, storeOverrides);
  const product = await insertProduct(context, storeFixture.store.id, productOverrides);
  return {
    ...server,
    ...storeFixture,
    product,
    placeOrder: (options = {}) => placeFixtureOrder(context, product, options),
    getProduct: () => findDocument(context, 'products', product.id),
    getOrder: (order) => findDocument(context, 'orders', order.id),
    getMember: (member) => findDocument(context, 'members', member.id),
    getOrderSummary: () => findDocument(context, 'order_summaries', storeFixture.store.id),
    transitionOrder: (order, toState, user = storeFixture.owner) =>
      server.callAction(user, 'transitionOrders', { orderIds: [order.id], toState }),
  };
}
