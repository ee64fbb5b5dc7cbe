import { expect, it } from 'vitest';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { createTestShop } from '../../test/createTestShop';
import { listDocuments, queryStoreDocuments } from '../core/documents';

async function createScenario() {
  const shop = await createTestShop({ stock: 10 });
  const member = await insertMember(shop.context, shop.store.id);
  return {
    ...shop,
    member,
    adjustPoints: (delta: number, requestId?: string) =>
      shop.callAction(
        shop.owner,
        'adjustMemberPoints',
        { memberId: member.id, delta, note: 'Late delivery' },
        requestId,
      ),
    listLedger: () => listDocuments(queryStoreDocuments(shop.context, 'point_ledger', shop.store.id)),
  };
}

it('changes the balance with an adjust row', async () => {
  const { adjustPoints, listLedger, member } = await createScenario();

  expect(await adjustPoints(2000)).toEqual({ points: 2000 });
  expect(await listLedger()).toMatchObject([
    { member_id: member.id, delta: 2000, reason: 'adjust', note: 'Late delivery' },
  ]);
});

it('applies a repeated request once', async () => {
  const { adjustPoints, getMember, member } = await createScenario();

  await adjustPoints(2000, 'same-request');
  await adjustPoints(2000, 'same-request');

  expect((await getMember(member))?.points).toBe(2000);
});

it('refuses to deduct more than the balance', async () => {
  const { adjustPoints } = await createScenario();
  await adjustPoints(500);

  await expect(adjustPoints(-501)).rejects.toMatchObject({ code: 'insufficient_points' });
});

it.each([0, 1.5, 1_000_001])('refuses a delta of %d', async (delta) => {
  const { adjustPoints } = await createScenario();

  await expect(adjustPoints(delta)).rejects.toMatchObject({ code: 'invalid_request' });
});

it('keeps the balance equal to the ledger when an adjustment races a redemption', async () => {
  const { adjustPoints, placeOrder, getMember, listLedger, member } = await createScenario();
  await adjustPoints(1000);

  await Promise.all([adjustPoints(300), placeOrder({ memberId: member.id, pointsToUse: 800 })]);

  const ledgerTotal = (await listLedger()).reduce((total, { delta }) => total + delta, 0);
  expect([(await getMember(member))?.points, ledgerTotal]).toEqual([500, 500]);
});

it('refuses staff', async () => {
  const { callAction, staff, member } = await createScenario();

  await expect(
    callAction(staff, 'adjustMemberPoints', { memberId: member.id, delta: 100, note: '' }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});
