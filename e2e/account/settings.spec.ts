import { text } from 'node:stream/consumers';
import { insertBroadcast } from '../../dev/fixtures/broadcastFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { expect, test } from '../harness';

test('removing a staff member closes their open console', async ({
  backend,
  createPhonePage,
  openApp,
  page,
}) => {
  const { owner, staff, store } = await insertStore(backend.context);
  const broadcast = await insertBroadcast(backend.context, store.id, { state: 'live' });
  const staffPage = await openApp({
    user: staff,
    path: `/console/${broadcast.id}`,
    page: await createPhonePage(),
  });
  await expect(staffPage.getByRole('button', { name: 'End broadcast' })).toBeVisible();
  await openApp({ user: owner, path: '/settings/staff' });

  await page.getByRole('button', { name: 'Options for Joon' }).click();
  await page.getByRole('menuitem', { name: 'Remove from store' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(staffPage.getByText('You no longer have access to Mini Shop.')).toBeVisible();
  await expect(staffPage.getByText(broadcast.title)).toHaveCount(0);
});

test('the owner exports their data, requests deletion and cancels it', async ({ backend, openApp, page }) => {
  const { owner, store } = await insertStore(backend.context);
  await insertProduct(backend.context, store.id, { name: '울 랩 코트' });
  await openApp({ user: owner, path: '/settings/delete' });

  await page.getByRole('button', { name: 'Export my data first' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export and share' }).click(),
  ]);
  expect(JSON.parse(await text(await download.createReadStream()))).toMatchObject({
    products: [{ name: '울 랩 코트' }],
  });

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Request deletion' }).click();
  await page.getByLabel('to confirm').fill(store.slug);
  await page.getByRole('button', { name: 'Delete store', exact: true }).click();
  await expect(page.getByText('30 days left')).toBeVisible();

  await page.getByRole('button', { name: 'Keep my store' }).click();
  await expect(page.getByText('15 days left')).toBeVisible();
});
