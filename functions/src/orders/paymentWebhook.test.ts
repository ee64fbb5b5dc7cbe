import { expect, it } from 'vitest';
import { createTestShop } from '../../test/createTestShop';

function postPayment(shop, order, amountKrw = order.total_krw) {
  return shop.postWebhook('payment', { storeId: order.store_id, orderId: order.id, amountKrw });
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

  const { body } = await postPayment(shop, order, order.total_krw - 1);

  expect(body.error.code).toBe('payment_amount_mismatch');
  expect(await shop.getOrder(order)).toEqual(order);
});

it('changes nothing when a payment is repeated after confirmation', async () => {
  const shop = await createTestShop();
  const order = await shop.placeOrder({ state: 'confirmed' });

  await postPayment(shop, order);

  expect(await shop.getOrder(order)).toEqual(order);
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
  await shop.callAction(shop.owner, 'markOrderRefunded', { orderId: order.id });

  await postPayment(shop, order);

  expect((await shop.getOrder(order)).refund_status).toBe('refunded');
});
