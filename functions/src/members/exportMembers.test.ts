import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { insertMember, insertMembers } from '../../../dev/fixtures/memberFixtures';
import { FIXTURE_ADDRESS } from '../../../dev/fixtures/orderFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestShop } from '../../test/createTestShop';
import { encryptJson } from '../core/encryption';
import { exportMembers } from './exportMembers';

const PAGE_SIZE = 2;

type TestShop = Awaited<ReturnType<typeof createTestShop>>;

async function exportCsv(shop: TestShop, cursor: string | null = null): Promise<string> {
  const { csvText, nextCursor } = await exportMembers(
    shop.context,
    { storeId: shop.store.id },
    { cursor, language: 'en' },
    PAGE_SIZE,
  );
  return nextCursor === null ? csvText : csvText + (await exportCsv(shop, nextCursor));
}

async function exportRows(shop: TestShop): Promise<Record<string, string>[]> {
  return parse(await exportCsv(shop), { bom: true, columns: true });
}

it('starts with a UTF-8 byte order mark', async () => {
  const shop = await createTestShop();

  expect([...Buffer.from(await exportCsv(shop)).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it('keeps a Hangul name, a phone and an address with a comma in one cell each', async () => {
  const shop = await createTestShop();
  const address = { ...FIXTURE_ADDRESS, addressLine: '서울 강남구 테헤란로 152,', detailLine: '3층' };
  await insertMember(shop.context, shop.store.id, {
    name: '김민지',
    phoneNumber: '+821023456789',
    address_enc: encryptJson(shop.context, address),
  });

  expect(await exportRows(shop)).toMatchObject([
    { Name: '김민지', Phone: '010-2345-6789', Address: '(06236) 서울 강남구 테헤란로 152, 3층' },
  ]);
});

it('escapes a name that starts with "="', async () => {
  const shop = await createTestShop();
  await insertMember(shop.context, shop.store.id, { name: '=1+1' });

  expect(await exportRows(shop)).toMatchObject([{ Name: "'=1+1" }]);
});

it('leaves a negative balance as a number', async () => {
  const shop = await createTestShop();
  await insertMember(shop.context, shop.store.id, { points: -500 });

  expect(await exportRows(shop)).toMatchObject([{ Points: '-500' }]);
});

it('lists each member once across pages', async () => {
  const shop = await createTestShop();
  const members = await insertMembers(shop.context, shop.store.id, 2 * PAGE_SIZE + 1);

  const names = (await exportRows(shop)).map((row) => row.Name);

  expect(names.sort()).toEqual(members.map(({ name }) => name).sort());
});

it("omits erased members and other stores' members", async () => {
  const shop = await createTestShop();
  const member = await insertMember(shop.context, shop.store.id);
  await shop.callAction(shop.owner, 'eraseMember', { memberId: member.id });
  await insertMember(shop.context, (await insertStore(shop.context)).store.id);

  expect(await exportRows(shop)).toEqual([]);
});

it('refuses staff', async () => {
  const shop = await createTestShop();

  await expect(
    shop.callAction(shop.staff, 'exportMembers', { cursor: null, language: 'en' }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});
