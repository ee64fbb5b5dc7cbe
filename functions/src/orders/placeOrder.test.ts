import { describe, expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { FIXTURE_ADDRESS } from '../../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../../dev/fixtures/productFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestShop } from '../../test/createTestShop';
import { findDocument, getCollection } from '../core/documents';

const COAT_WITH_VARIANTS = {
  stock: 3,
  options: [{ name: 'Size', values: ['S', 'M'] }],
  variants: [
    { id: 'small', option_values: ['S'], stock: 1, price_krw: null },
    { id: 'medium', option_values: ['M'], stock: 2, price_krw: 31_000 },
  ],
};

describe('stock', () => {
  it('accepts 5 of 30 parallel orders for 5 units', async () => {
    const shop = await createTestShop({ stock: 5 });

    const results = await Promise.allSettled(Array.from({ length: 30 }, () => shop.placeOrder()));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
    expect(results.filter(({ reason }) => reason?.code === 'out_of_stock')).toHaveLength(25);
    expect(await shop.getProduct()).toMatchObject({ stock: 0, status: 'sold_out' });
  });

  it('rejects two lines of one product that together exceed its stock', async () => {
    const shop = await createTestShop({ stock: 3 });
    const line = { productId: shop.product.id, variantId: null, quantity: 2 };

    await expect(shop.placeOrder({ lines: [line, line] })).rejects.toMatchObject({ code: 'out_of_stock' });

    expect((await shop.getProduct()).stock).toBe(3);
  });

  it("limits an order to the variant's own stock", async () => {
    const shop = await createTestShop(COAT_WITH_VARIANTS);

    await expect(shop.placeOrder({ variantId: 'small', quantity: 2 })).rejects.toMatchObject({
      code: 'out_of_stock',
    });
  });

  it('takes a unit from the variant and from the total', async () => {
    const shop = await createTestShop(COAT_WITH_VARIANTS);

    await shop.placeOrder({ variantId: 'small' });

    expect(await shop.getProduct()).toMatchObject({
      stock: 2,
      status: 'on_sale',
      variants: [{ stock: 0 }, { stock: 2 }],
    });
  });
});

describe('idempotency', () => {
  it('creates one order for a request sent twice within one group', async () => {
    const shop = await createTestShop({ stock: 5 });
    const request = { orderId: 'order', memberId: (await insertMember(shop.context, shop.store.id)).id };

    await Promise.all([shop.placeOrder(request), shop.placeOrder(request)]);

    expect((await shop.getProduct()).stock).toBe(4);
  });

  it('answers a repeat with the first order after the product has sold out', async () => {
    const shop = await createTestShop({ stock: 1 });
    const order = await shop.placeOrder();

    expect(await shop.placeOrder({ orderId: order.id, memberId: order.member_id })).toEqual(order);
  });
});

describe('the stored order', () => {
  it('takes its price from the variant', async () => {
    const shop = await createTestShop(COAT_WITH_VARIANTS);

    const order = await shop.placeOrder({ variantId: 'medium', quantity: 2 });

    expect(order).toMatchObject({
      total_krw: 62_000,
      items: [{ option_label: 'M', unit_krw: 31_000, qty: 2 }],
    });
  });

  it('is numbered after the previous accepted order', async () => {
    const shop = await createTestShop({ stock: 2 });
    const firstOrder = await shop.placeOrder();
    await shop.placeOrder({ quantity: 5 }).catch(() => null);

    expect((await shop.placeOrder()).number).toBe(firstOrder.number + 1);
  });

  it('belongs to the live broadcast', async () => {
    const shop = await createTestShop();
    const broadcast = await insertBroadcast(shop.context, shop.store.id, { state: 'live' });

    expect((await shop.placeOrder()).broadcast_id).toBe(broadcast.id);
  });

  it('holds the address only in encrypted form', async () => {
    const shop = await createTestShop();

    expect(JSON.stringify(await shop.getOrder(await shop.placeOrder()))).not.toContain(
      FIXTURE_ADDRESS.addressLine,
    );
  });

  it('is paid at once when there is nothing to pay', async () => {
    const shop = await createTestShop({ price_krw: 0 });

    expect((await shop.placeOrder()).state).toBe('paid');
  });

  it('counts on 10 January when placed at 2027-01-09T15:30Z', async () => {
    const shop = await createTestShop({ price_krw: 29_000 });
    shop.clock.setNowMs(Date.parse('2027-01-09T15:30:00Z'));

    await shop.placeOrder();

    expect(await findDocument(shop.context, 'daily_sales', `${shop.store.id}_2027-01-10`)).toMatchObject({
      order_count: 1,
      revenue_krw: 29_000,
    });
  });
});

describe('refusals', () => {
  it.each(['draft', 'hidden'])('does not sell a %s product', async (status) => {
    const shop = await createTestShop({ status });

    await expect(shop.placeOrder()).rejects.toMatchObject({ code: 'product_unavailable' });
  });

  it('requires a variant of a product that has them', async () => {
    const shop = await createTestShop(COAT_WITH_VARIANTS);

    await expect(shop.placeOrder()).rejects.toMatchObject({ code: 'product_unavailable' });
  });

  it("does not sell another store's product", async () => {
    const shop = await createTestShop();
    const otherProduct = await insertProduct(shop.context, (await insertStore(shop.context)).store.id);

    const order = shop.placeOrder({ lines: [{ productId: otherProduct.id, variantId: null, quantity: 1 }] });

    await expect(order).rejects.toMatchObject({ code: 'product_unavailable' });
  });

  it.each([0, -1, 1.5])('refuses a quantity of %d', async (quantity) => {
    const shop = await createTestShop();

    await expect(shop.placeOrder({ quantity })).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('takes no order after a deletion request', async () => {
    const shop = await createTestShop();
    await getCollection(shop.context, 'stores')
      .doc(shop.store.id)
      .update({ deletion_requested_at: shop.clock.getNowMs() });

    await expect(shop.placeOrder()).rejects.toMatchObject({ code: 'store_closed' });
  });
});
