import { expect, it } from 'vitest';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestShop } from '../../test/createTestShop';

it.each(['010-2345-6789', '01023456789', '+82 10-2345-6789'])('finds a member by %s', async (phoneNumber) => {
  const shop = await createTestShop();
  const member = await insertMember(shop.context, shop.store.id, { phoneNumber: '+821023456789' });

  expect(await shop.callAction(shop.staff, 'findMemberByPhone', { phoneNumber })).toEqual({
    memberId: member.id,
  });
});

it("does not find another store's member", async () => {
  const shop = await createTestShop();
  await insertMember(shop.context, (await insertStore(shop.context)).store.id, {
    phoneNumber: '+821023456789',
  });

  expect(await shop.callAction(shop.staff, 'findMemberByPhone', { phoneNumber: '01023456789' })).toEqual({
    memberId: null,
  });
});
