import { describe, expect, it } from 'vitest';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestShop } from '../../test/createTestShop';
import { getCollection, listDocuments } from '../core/documents';

describe('transitionOrders', () => {
  it('records who changed the state', async () => {
    const shop = await createTestShop();
    const order = await shop.placeOrder();

    await shop.transitionOrder(order, 'paid', shop.staff);

    expect((await shop.getOrder(order)).history.at(-1)).toMatchObject({
      state: 'paid',
      actor: { kind: 'staff', name: 'Joon' },
    });
  });

  it.each([
    ['pending', 'confirmed'],
    ['paid', 'pending'],
    ['shipped', 'cancelled'],
    ['cancelled', 'paid'],
  ])('refuses %s to %s and names the current state', async (state, toState) => {
    const shop = await createTestShop();
    const order = await shop.placeOrder({ state });

    const { failures } = await shop.transitionOrder(order, toState);

    expect(failures).toEqual([{ orderId: order.id, orderNumber: order.number, code: `order_is_${state}` }]);
  });

  it('does not cancel an order as unpaid once it has been paid', async () => {
    const shop = await createTestShop();
    const order = await shop.placeOrder({ state: 'paid' });

    const { failures } = await shop.callAction(shop.owner, 'transitionOrders', {
      orderIds: [order.id],
      toState: 'cancelled',
      expectedState: 'pending',
    });

    expect(failures).toMatchObject([{ code: 'order_is_paid' }]);
  });

  it('changes the other orders of a batch when one is refused', async () => {
    const shop = await createTestShop();
    const orders = [await shop.placeOrder({ state: 'cancelled' }), await shop.placeOrder({ state: 'paid' })];

    await shop.callAction(shop.owner, 'transitionOrders', {
      orderIds: orders.map(({ id }) => id),
      toState: 'confirmed',
    });

    expect((await shop.getOrderSummary()).state_counts).toEqual({
      pending: 0,
      paid: 0,
      confirmed: 1,
      shipped: 0,
      cancelled: 1,
    });
  });

  it("does not find another store's order", async () => {
    const shop = await createTestShop();
    const { owner: otherOwner } = await insertStore(shop.context);

    const { failures } = await shop.transitionOrder(await shop.placeOrder(), 'cancelled', otherOwner);

    expect(failures).toMatchObject([{ code: 'not_found', orderNumber: null }]);
  });
});

describe('cancellation', () => {
  it('restores stock once when two people cancel at the same time', async () => {
    const shop = await createTestShop({ stock: 5 });
    const order = await shop.placeOrder({ quantity: 2 });

    await Promise.all([
      shop.transitionOrder(order, 'cancelled'),
      shop.transitionOrder(order, 'cancelled', shop.staff),
    ]);

    expect((await shop.getProduct()).stock).toBe(5);
  });

  it('puts a sold-out product back on sale', async () => {
    const shop = await createTestShop({ stock: 1 });

    await shop.transitionOrder(await shop.placeOrder(), 'cancelled');

    expect((await shop.getProduct()).status).toBe('on_sale');
  });

  it('does not bring back a deleted product', async () => {
    const shop = await createTestShop();
    const order = await shop.placeOrder();
    await getCollection(shop.context, 'products').doc(shop.product.id).delete();

    expect(await shop.transitionOrder(order, 'cancelled')).toEqual({ failures: [] });
    expect(await shop.getProduct()).toBeNull();
  });

  it('takes the order off the day on which it was placed', async () => {
    const shop = await createTestShop();
    const order = await shop.placeOrder();
    shop.clock.advance(48 * 3_600_000);

    await shop.transitionOrder(order, 'cancelled');

    expect(await listDocuments(getCollection(shop.context, 'daily_sales'))).toMatchObject([
      { order_count: 0, revenue_krw: 0 },
    ]);
  });

  it("takes a paid order off the member's total", async () => {
    const shop = await createTestShop({ price_krw: 29_000 });
    const { member_id: memberId } = await shop.placeOrder({ state: 'paid' });

    await shop.transitionOrder(await shop.placeOrder({ memberId, quantity: 2, state: 'paid' }), 'cancelled');

    expect(await shop.getMember({ id: memberId })).toMatchObject({
      total_spent_krw: 29_000,
      paid_order_count: 1,
    });
  });
});

describe('refunds', () => {
  it('marks a cancelled paid order as due a refund', async () => {
    const shop = await createTestShop();
    const order = await shop.placeOrder({ state: 'paid' });

    await shop.transitionOrder(order, 'cancelled');

    expect((await shop.getOrder(order)).refund_status).toBe('due');
  });

  it('stops counting a refund once it is made', async () => {
    const shop = await createTestShop();
    const orders = [await shop.placeOrder({ state: 'paid' }), await shop.placeOrder({ state: 'paid' })];
    await Promise.all(orders.map((order) => shop.transitionOrder(order, 'cancelled')));

    await shop.callAction(shop.owner, 'markOrderRefunded', {
      orderId: orders[0].id,
      amountKrw: orders[0].total_krw,
    });

    expect((await shop.getOrderSummary()).refund_due_count).toBe(1);
  });

  it('refuses to refund an order that was never paid', async () => {
    const shop = await createTestShop();
    const order = await shop.placeOrder({ state: 'cancelled' });

    await expect(
      shop.callAction(shop.owner, 'markOrderRefunded', { orderId: order.id, amountKrw: order.total_krw }),
    ).rejects.toMatchObject({ code: 'no_refund_due' });
  });
});
