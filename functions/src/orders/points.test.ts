import { describe, expect, it } from 'vitest';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { createTestShop } from '../../test/createTestShop';
import { getCollection, listDocuments } from '../core/documents';

const INVITEE_PHONE = '+821023456789';

async function createShopWithInvitee(productOverrides = {}, storeOverrides = {}) {
  const shop = await createTestShop(productOverrides, storeOverrides);
  const inviter = await insertMember(shop.context, shop.store.id);
  const insertInvitee = (overrides = {}) =>
    insertMember(shop.context, shop.store.id, {
      invited_by: inviter.id,
      phoneNumber: INVITEE_PHONE,
      ...overrides,
    });
  const invitee = await insertInvitee();
  return {
    ...shop,
    inviter,
    insertInvitee,
    placePaidOrder: (member = invitee) => shop.placeOrder({ memberId: member.id, state: 'paid' }),
    placePendingOrder: () => shop.placeOrder({ memberId: invitee.id }),
    getInviterPoints: async () => (await shop.getMember(inviter)).points,
    listLedger: () => listDocuments(getCollection(shop.context, 'point_ledger')),
  };
}

describe('invite points', () => {
  it("credits 1,000 points with an invite row on the invitee's first paid order", async () => {
    const shop = await createShopWithInvitee();

    await shop.placePaidOrder();

    expect(await shop.getInviterPoints()).toBe(1000);
    expect(await shop.listLedger()).toMatchObject([
      { member_id: shop.inviter.id, delta: 1000, reason: 'invite' },
    ]);
  });

  it("credits the store's own amount", async () => {
    const shop = await createShopWithInvitee({}, { invite_points_amount: 2500 });

    await shop.placePaidOrder();

    expect(await shop.getInviterPoints()).toBe(2500);
  });

  it('credits nothing while invite points are off', async () => {
    const shop = await createShopWithInvitee({}, { invite_points_enabled: false });

    await shop.placePaidOrder();

    expect(await shop.listLedger()).toEqual([]);
  });

  it('credits nothing before payment', async () => {
    const shop = await createShopWithInvitee();

    await shop.placePendingOrder();

    expect(await shop.getInviterPoints()).toBe(0);
  });

  it('credits once for two orders paid in one transaction', async () => {
    const shop = await createShopWithInvitee();
    const orders = [await shop.placePendingOrder(), await shop.placePendingOrder()];

    await shop.callAction(shop.owner, 'transitionOrders', {
      orderIds: orders.map(({ id }) => id),
      toState: 'paid',
    });

    expect(await shop.getInviterPoints()).toBe(1000);
  });

  it('credits once for two members with one phone', async () => {
    const shop = await createShopWithInvitee();
    await shop.placePaidOrder();

    await shop.placePaidOrder(await shop.insertInvitee());

    expect(await shop.getInviterPoints()).toBe(1000);
  });

  it('credits nothing for a self-invite', async () => {
    const shop = await createShopWithInvitee();

    await shop.placePaidOrder(await shop.insertInvitee({ phone_hash: shop.inviter.phone_hash }));

    expect(await shop.getInviterPoints()).toBe(0);
  });

  it('credits nothing for an order of ₩0', async () => {
    const shop = await createShopWithInvitee({ price_krw: 0 });

    await shop.placePaidOrder();

    expect(await shop.getInviterPoints()).toBe(0);
  });

  it('reverses the award with an adjust row when that order is cancelled', async () => {
    const shop = await createShopWithInvitee();

    await shop.transitionOrder(await shop.placePaidOrder(), 'cancelled');

    expect(await shop.getInviterPoints()).toBe(0);
    expect(await shop.listLedger()).toMatchObject([{ delta: 1000 }, { delta: -1000, reason: 'adjust' }]);
  });

  it('blocks redemption once a reversal has made the balance negative', async () => {
    const shop = await createShopWithInvitee();
    const inviteeOrder = await shop.placePaidOrder();
    await shop.placeOrder({ memberId: shop.inviter.id, pointsToUse: 1000 });
    await shop.transitionOrder(inviteeOrder, 'cancelled');

    await expect(shop.placeOrder({ memberId: shop.inviter.id, pointsToUse: 1 })).rejects.toMatchObject({
      code: 'insufficient_points',
    });
  });
});

describe('redemption', () => {
  async function createShopWithPoints(points) {
    const shop = await createTestShop({ price_krw: 29_000 });
    const member = await insertMember(shop.context, shop.store.id, { points });
    return {
      ...shop,
      member,
      redeemPoints: (pointsToUse) => shop.placeOrder({ memberId: member.id, pointsToUse }),
    };
  }

  it('takes one won off the total for each point', async () => {
    const shop = await createShopWithPoints(3000);

    expect((await shop.redeemPoints(2000)).total_krw).toBe(27_000);
  });

  it('spends a balance once across simultaneous orders', async () => {
    const shop = await createShopWithPoints(3000);

    const results = await Promise.allSettled([shop.redeemPoints(2000), shop.redeemPoints(2000)]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses more points than the order costs', async () => {
    const shop = await createShopWithPoints(50_000);

    await expect(shop.redeemPoints(29_001)).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('returns the points on cancellation', async () => {
    const shop = await createShopWithPoints(3000);

    await shop.transitionOrder(await shop.redeemPoints(2000), 'cancelled');

    expect((await shop.getMember(shop.member)).points).toBe(3000);
  });
});
