import { readFile } from 'node:fs/promises';
import { HOUR_MS } from '@dangol/domain';
import type { Locator } from '@playwright/test';
import { Workbook } from 'exceljs';
import { placeManyOrders } from '../../dev/fixtures/bulkOrderFixtures';
import { insertMember } from '../../dev/fixtures/memberFixtures';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { findDocument } from '../../functions/src/core/documents';
import { expect, test } from '../harness';

test('acceptance check 11: offline, Orders shows its cached list with Confirm disabled, also after a restart', async ({
  backend,
  openApp,
}) => {
  const { store, owner } = await insertStore(backend.context);
  await placeFixtureOrder(backend.context, await insertProduct(backend.context, store.id), { state: 'paid' });
  const page = await openApp({ user: owner, path: '/orders' });
  const confirmButton = page.getByTestId('order-1001').getByRole('button', { name: 'Confirm' });
  const offlineBar = page.getByText('Offline', { exact: true });
  await expect(confirmButton).toBeEnabled();

  backend.network.cut();
  await expect(offlineBar).toBeVisible();
  await expect(confirmButton).toBeDisabled();

  await page.reload();
  await expect(offlineBar).toBeVisible();
  await expect(confirmButton).toBeDisabled();

  backend.network.restore();
  await expect(offlineBar).toBeHidden();
  await confirmButton.click();
  await expect(page.getByTestId('order-1001')).toContainText('Confirmed');
});

test('400 orders go from pending to shipped in at most 20 taps, and one cancelled meanwhile is reported', async ({
  backend,
  openApp,
}) => {
  const { store, owner, staff } = await insertStore(backend.context);
  const orders = await placeManyOrders(backend.context, store.id, 400);
  const cancelledOrder = orders[250]!;
  const page = await openApp({ user: owner, path: '/home' });
  let tapCount = 0;
  async function tapTarget(target: Locator): Promise<void> {
    tapCount += 1;
    await target.click();
  }

  await tapTarget(page.getByRole('tab', { name: 'Orders' }));
  await tapTarget(page.getByRole('tab', { name: 'Pending 400' }));
  await tapTarget(page.getByRole('button', { name: 'Mark all paid' }));
  await expect(page.getByRole('button', { name: 'Mark 400 orders paid' })).toBeVisible();
  await backend.callAction(staff, 'transitionOrders', {
    orderIds: [cancelledOrder.id],
    toState: 'cancelled',
  });
  await tapTarget(page.getByRole('button', { name: 'Mark 400 orders paid' }));
  await expect(page.getByRole('dialog')).toContainText(`#${cancelledOrder.number}`);
  await expect(page.getByRole('dialog')).toContainText('This order was cancelled.');
  await tapTarget(page.getByRole('button', { name: 'Done' }));
  await tapTarget(page.getByRole('tab', { name: 'Paid 399' }));
  await tapTarget(page.getByRole('button', { name: 'Confirm all' }));
  await tapTarget(page.getByRole('button', { name: 'Confirm 399 orders' }));
  await expect(page.getByText('399 orders confirmed')).toBeVisible();
  await tapTarget(page.getByRole('tab', { name: 'Confirmed 399' }));
  await tapTarget(page.getByRole('button', { name: 'Ship all' }));
  await tapTarget(page.getByRole('button', { name: 'Ship 399 orders' }));

  await expect(page.getByRole('tab', { name: 'Shipped 399' })).toBeVisible();
  expect((await findDocument(backend.context, 'orders', cancelledOrder.id))?.state).toBe('cancelled');
  expect(tapCount).toBeLessThanOrEqual(20);
});

test('one tap cancels an overdue order and restores its stock', async ({ backend, openApp }) => {
  const { store, owner } = await insertStore(backend.context, { payment_deadline_hours: 1 });
  const product = await insertProduct(backend.context, store.id, { stock: 5 });
  await placeFixtureOrder(backend.context, product, { quantity: 2 });
  backend.clock.advance(2 * HOUR_MS);
  await placeFixtureOrder(backend.context, product);
  const page = await openApp({ user: owner, path: '/orders' });

  await page.getByRole('radio', { name: 'Overdue 1' }).click();
  await expect(page.getByTestId(/^order-/)).toHaveCount(1);
  await page.getByTestId('order-1001').getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByText('Nothing overdue')).toBeVisible();
  expect((await findDocument(backend.context, 'products', product.id))?.stock).toBe(4);
});

test('search finds an order by number, name, depositor and whole phone', async ({ backend, openApp }) => {
  const { context } = backend;
  const { store, owner } = await insertStore(context);
  const product = await insertProduct(context, store.id);
  const minji = await insertMember(context, store.id, { name: '김민지', phoneNumber: '+821023456789' });
  const sameLastDigits = await insertMember(context, store.id, {
    name: 'Hana Seo',
    phoneNumber: '+821033336789',
  });
  await placeFixtureOrder(context, product, { memberId: minji.id });
  await placeFixtureOrder(context, product, { memberId: sameLastDigits.id, depositorName: '서하나' });
  const page = await openApp({ user: owner, path: '/orders' });
  await page.getByRole('button', { name: 'Search orders' }).click();

  for (const [searchText, orderNumber] of [
    ['#1002', 1002],
    ['민 지', 1001],
    ['하나', 1002],
    ['010-2345-6789', 1001],
  ] as const) {
    await page.getByRole('searchbox').fill(searchText);
    await expect(page.getByTestId(/^order-/)).toContainText([`#${orderNumber}`]);
    await expect(page.getByTestId(/^order-/)).toHaveCount(1);
  }
});

test("a broadcast's confirmed orders are shared as a courier sheet", async ({ shop, openApp }) => {
  const broadcastId = shop.orders.find(
    (order) => order.state === 'confirmed' && order.broadcast_id,
  )?.broadcast_id;
  const expectedNumbers = shop.orders
    .filter((order) => order.state === 'confirmed' && order.broadcast_id === broadcastId)
    .map((order) => String(order.number));
  const page = await openApp({ user: shop.staff, path: '/orders?state=confirmed' });
  await page.getByRole('combobox', { name: 'Broadcast' }).selectOption(broadcastId!);
  await expect(page.getByRole('tab', { name: `Confirmed ${expectedNumbers.length}` })).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Courier sheet' }).click(),
  ]);

  const workbook = await new Workbook().xlsx.load(
    new Uint8Array(await readFile(await download.path())).buffer,
  );
  const numberCells = workbook.getWorksheet('Parcels')!.getColumn('G').values.slice(2);
  expect(numberCells.join(', ').split(', ').sort()).toEqual(expectedNumbers.sort());
});
