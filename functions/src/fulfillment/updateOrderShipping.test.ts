import { describe, expect, it } from 'vitest';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { FIXTURE_ADDRESS } from '../../../dev/fixtures/orderFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestShop } from '../../test/createTestShop';

const NEW_ADDRESS = {
  recipientName: '박지우',
  postalCode: '04050',
  addressLine: '서울 마포구 꽃담길 45',
  detailLine: '',
};

describe('getOrderContact', () => {
  it("returns the full phone and the order's address", async () => {
    const shop = await createTestShop();
    const member = await insertMember(shop.context, shop.store.id, { phoneNumber: '+821023456789' });
    const order = await shop.placeOrder({ memberId: member.id });

    const contact = await shop.callAction(shop.staff, 'getOrderContact', { orderId: order.id });

    expect(contact).toEqual({ phoneNumber: '010-2345-6789', address: FIXTURE_ADDRESS });
  });

  it("does not find another store's order", async () => {
    const shop = await createTestShop();
    const order = await shop.placeOrder();
    const otherStore = await insertStore(shop.context);

    await expect(
      shop.callAction(otherStore.owner, 'getOrderContact', { orderId: order.id }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('updateOrderAddress', () => {
  it('changes the address of a confirmed order', async () => {
    const shop = await createTestShop();
    const { id: orderId } = await shop.placeOrder({ state: 'confirmed' });

    await shop.callAction(shop.staff, 'updateOrderAddress', { orderId, address: NEW_ADDRESS });

    expect((await shop.callAction(shop.staff, 'getOrderContact', { orderId })).address).toEqual(NEW_ADDRESS);
  });

  it('stores the address only in encrypted form', async () => {
    const shop = await createTestShop();
    const order = await shop.placeOrder();

    await shop.callAction(shop.staff, 'updateOrderAddress', { orderId: order.id, address: NEW_ADDRESS });

    expect(JSON.stringify(await shop.getOrder(order))).not.toContain('꽃담길');
  });

  it.each(['shipped', 'cancelled'] as const)('refuses a %s order', async (state) => {
    const shop = await createTestShop();
    const { id: orderId } = await shop.placeOrder({ state });

    await expect(
      shop.callAction(shop.staff, 'updateOrderAddress', { orderId, address: NEW_ADDRESS }),
    ).rejects.toMatchObject({ code: `order_is_${state}` });
  });

  it('refuses a postal code of four digits', async () => {
    const shop = await createTestShop();
    const { id: orderId } = await shop.placeOrder();
    const address = { ...NEW_ADDRESS, postalCode: '4050' };

    await expect(
      shop.callAction(shop.staff, 'updateOrderAddress', { orderId, address }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('setOrderTracking', () => {
  it('stores the number without its separators', async () => {
    const shop = await createTestShop();
    const order = await shop.placeOrder({ state: 'shipped' });

    await shop.callAction(shop.staff, 'setOrderTracking', {
      orderId: order.id,
      tracking: { carrier: 'hanjin', trackingNumber: '0123-4567 8901' },
    });

    expect(await shop.getOrder(order)).toMatchObject({ carrier: 'hanjin', tracking_number: '012345678901' });
  });

  it('clears the carrier with an empty number', async () => {
    const shop = await createTestShop();
    const order = await shop.placeOrder({ state: 'confirmed' });
    await shop.callAction(shop.staff, 'setOrderTracking', {
      orderId: order.id,
      tracking: { carrier: 'cj', trackingNumber: '123456789' },
    });

    await shop.callAction(shop.staff, 'setOrderTracking', {
      orderId: order.id,
      tracking: { carrier: 'cj', trackingNumber: '' },
    });

    expect(await shop.getOrder(order)).toMatchObject({ carrier: null, tracking_number: null });
  });

  it('refuses an unpaid order', async () => {
    const shop = await createTestShop();
    const { id: orderId } = await shop.placeOrder();
    const tracking = { carrier: 'cj', trackingNumber: '123456789' } as const;

    await expect(
      shop.callAction(shop.staff, 'setOrderTracking', { orderId, tracking }),
    ).rejects.toMatchObject({ code: 'order_is_pending' });
  });
});
