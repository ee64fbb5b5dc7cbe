import { expect, it } from 'vitest';
import { createTestShop } from '../../test/createTestShop';

function postPayment(shop, order, overrides = {}) {
  return shop.postWebhook('payment', {
    eventId: 'payment',
    storeId: order.store_id,
    orderId: order.id,
    amountKrw: order.total_krw,
    ...overrides,
  });
}

it('marks an order paid for the exact amount', async () => {
  const shop = await createTestShop();
  const order = await shop.placeOrder();

  await postPayment(shop, order);

  expect((await shop.getOrder(order)).state).toBe('paid');
});

it('leaves an order pending when the amount is one won short', async () => {
  const shop = await createTestShop();
  const order = await shop.placeOrder();

  const { body } = await postPayment(shop, order, { amountKrw: order.total_krw - 1 });

  expect(body.error.code).toBe('payment_amount_mismatch');
  expect(await shop.getOrder(order)).toEqual(order);
});

it('only records a payment for an order that the seller has already confirmed', async () => {
  const shop = await createTestShop();
  const order = await shop.placeOrder({ state: 'confirmed' });

  await postPayment(shop, order);

  expect(await shop.getOrder(order)).toEqual({ ...order, payment_event_ids: ['payment'] });
});

it('makes a refund due when a cancelled order is paid', async () => {
  const shop = await createTestShop();
  const order = await shop.placeOrder({ state: 'cancelled' });

  await postPayment(shop, order);

  expect(await shop.getOrder(order)).toMatchObject({ state: 'cancelled', refund_status: 'due' });
});

it('does not ask for a second refund when that payment is repeated', async () => {
  const shop = await createTestShop();
  const order = await shop.placeOrder({ state: 'cancelled' });
  await postPayment(shop, order);
  await shop.callAction(shop.owner, 'markOrderRefunded', { orderId: order.id, amountKrw: order.total_krw });

  await postPayment(shop, order);

  expect((await shop.getOrder(order)).refund_status).toBe('refunded');
});

it('asks for another refund when a refunded order is paid again', async () => {
  const shop = await createTestShop();
  const order = await shop.placeOrder({ state: 'cancelled' });
  await postPayment(shop, order);
  await shop.callAction(shop.owner, 'markOrderRefunded', { orderId: order.id, amountKrw: order.total_krw });

  await postPayment(shop, order, { eventId: 'second-payment' });

  expect((await shop.getOrder(order)).refund_status).toBe('due');
});

it('asks for no second refund when a payment that the seller recorded by hand is reported late', async () => {
  const shop = await createTestShop();
  const order = await shop.placeOrder({ state: 'paid' });
  await shop.transitionOrder(order, 'cancelled');
  await shop.callAction(shop.owner, 'markOrderRefunded', { orderId: order.id, amountKrw: order.total_krw });

  await postPayment(shop, order);

  expect((await shop.getOrder(order)).refund_status).toBe('refunded');
});

async function payTwice(shop) {
  const order = await shop.placeOrder();
  await postPayment(shop, order);
  await postPayment(shop, order, { eventId: 'second-payment' });
  return order;
}

it('makes a refund of the second payment due when an order is paid twice', async () => {
  const shop = await createTestShop();

  const order = await payTwice(shop);

  expect(await shop.getOrder(order)).toMatchObject({
    state: 'paid',
    refund_status: 'due',
    refund_due_krw: order.total_krw,
  });
});

it('owes both payments when an order that was paid twice is cancelled', async () => {
  const shop = await createTestShop();
  const order = await payTwice(shop);

  await shop.transitionOrder(order, 'cancelled');

  expect((await shop.getOrder(order)).refund_due_krw).toBe(2 * order.total_krw);
});

it('refuses to mark a refund of less than is due', async () => {
  const shop = await createTestShop();
  const order = await payTwice(shop);
  await shop.transitionOrder(order, 'cancelled');

  await expect(
    shop.callAction(shop.owner, 'markOrderRefunded', { orderId: order.id, amountKrw: order.total_krw }),
  ).rejects.toMatchObject({ code: 'refund_amount_changed' });
});
