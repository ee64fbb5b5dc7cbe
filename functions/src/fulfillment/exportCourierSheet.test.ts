import { ValueType, Workbook, type Worksheet } from 'exceljs';
import { expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { FIXTURE_ADDRESS } from '../../../dev/fixtures/orderFixtures';
import { createTestShop } from '../../test/createTestShop';

type TestShop = Awaited<ReturnType<typeof createTestShop>>;

async function exportSheets(
  shop: TestShop,
  broadcastId: string | null = null,
): Promise<{ parcels: Worksheet; pickList: Worksheet }> {
  const { contentBase64 } = await shop.callAction(shop.staff, 'exportCourierSheet', {
    broadcastId,
    language: 'en',
  });
  const workbook = await new Workbook().xlsx.load(
    new Uint8Array(Buffer.from(contentBase64, 'base64')).buffer,
  );
  return { parcels: workbook.getWorksheet('Parcels')!, pickList: workbook.getWorksheet('Pick list')! };
}

function getRows(sheet: Worksheet): unknown[][] {
  return sheet
    .getSheetValues()
    .slice(2)
    .map((row) => (row as unknown[]).slice(1));
}

it("writes one row for a buyer's orders to one address, with leading zeros kept", async () => {
  const shop = await createTestShop({ name: 'Wool coat', stock: 10 });
  const member = await insertMember(shop.context, shop.store.id, { phoneNumber: '+821023456789' });
  await shop.placeOrder({ memberId: member.id, state: 'confirmed' });
  await shop.placeOrder({ memberId: member.id, state: 'confirmed', quantity: 2 });

  const { parcels } = await exportSheets(shop);

  expect(getRows(parcels)).toEqual([
    [
      '김소라',
      '010-2345-6789',
      '06236',
      '서울 강남구 테헤란로 152 101동 1203호',
      'Wool coat × 3',
      '3',
      '1001, 1002',
    ],
  ]);
});

it('formats every cell as text', async () => {
  const shop = await createTestShop();
  await shop.placeOrder({ state: 'confirmed' });

  const { parcels } = await exportSheets(shop);

  const numberFormats = new Set<string>();
  parcels.getRow(2).eachCell((cell) => numberFormats.add(cell.numFmt));
  expect([...numberFormats]).toEqual(['@']);
});

it('writes a name that starts with "=" as a string, not a formula', async () => {
  const shop = await createTestShop();
  await shop.placeOrder({ state: 'confirmed', address: { ...FIXTURE_ADDRESS, recipientName: '=1+1' } });

  const { parcels } = await exportSheets(shop);

  expect(parcels.getCell('A2')).toMatchObject({ type: ValueType.String, value: '=1+1' });
});

it('counts only confirmed orders in the pick list', async () => {
  const shop = await createTestShop({ name: 'Wool coat', stock: 10 });
  for (const state of ['paid', 'confirmed', 'confirmed', 'shipped', 'cancelled'] as const)
    await shop.placeOrder({ state });

  const { pickList } = await exportSheets(shop);

  expect(getRows(pickList)).toEqual([['Wool coat', '', '2']]);
});

it("exports one broadcast's orders", async () => {
  const shop = await createTestShop();
  await shop.placeOrder({ state: 'confirmed' });
  const broadcast = await insertBroadcast(shop.context, shop.store.id, { state: 'live' });
  await shop.placeOrder({ state: 'confirmed' });

  const { parcels } = await exportSheets(shop, broadcast.id);

  expect(getRows(parcels).map((row) => row.at(-1))).toEqual(['1002']);
});

it('refuses when no order is confirmed', async () => {
  const shop = await createTestShop();

  await expect(exportSheets(shop)).rejects.toMatchObject({ code: 'no_orders_to_export' });
});
