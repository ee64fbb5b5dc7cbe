import { insertMember } from '../../dev/fixtures/memberFixtures';
import { insertProduct } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { getCollection, getStore, listDocuments } from '../../functions/src/core/documents';
import { expect, test } from '../harness';
import { createVideoFile, pickFiles } from '../products/pickFiles';

test('a clip is uploaded with a linked product, played and deleted', async ({ backend, openApp, page }) => {
  const { store, staff } = await insertStore(backend.context);
  const product = await insertProduct(backend.context, store.id);
  await openApp({ user: staff, path: '/marketing/clips' });

  await page.getByRole('button', { name: 'Add clip' }).first().click();
  await pickFiles(page.getByRole('button', { name: 'Choose a video' }), createVideoFile());
  await page.getByRole('textbox', { name: 'Title' }).fill('Coat styling');
  await page.getByRole('button', { name: 'Choose products' }).click();
  await page.getByRole('checkbox', { name: product.name }).click();
  await page.getByRole('button', { name: 'Done · 1 selected' }).click();
  await page.getByRole('button', { name: 'Save clip' }).click();
  await expect(page.getByTestId('clip-row')).toContainText(/Coat styling.*0 views.*Wool wrap coat/);

  const [player] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('button', { name: 'Play Coat styling' }).click(),
  ]);
  await expect(player).toHaveURL(new RegExp(`/stores/${store.id}/clip/`));
  await player.close();

  await page.getByRole('button', { name: 'Actions for Coat styling' }).click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Add your first clip')).toBeVisible();
  await expect.poll(() => backend.fakes.media.listObjectKeys(`stores/${store.id}/`)).toEqual([]);
});

test('the owner changes the invite points and sees the top inviters', async ({ backend, openApp, page }) => {
  const { store, owner } = await insertStore(backend.context);
  await insertMember(backend.context, store.id, { name: 'Hana Seo', invite_points_earned: 3000 });
  await openApp({ user: owner, path: '/marketing/invite-points' });
  const amountField = page.getByRole('textbox', { name: 'Points per friend' });
  await expect(amountField).toHaveValue('1,000');
  await expect(page.getByRole('button', { name: /Hana Seo.*3,000 P/ })).toBeVisible();

  await amountField.fill('2,000');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Invite points saved')).toBeVisible();
  expect(await getStore(backend.context, store.id)).toMatchObject({ invite_points_amount: 2000 });
});

test('the main page editor saves a drag, a move and a hidden section', async ({ backend, openApp, page }) => {
  const { owner } = await insertStore(backend.context);
  await openApp({ user: owner, path: '/marketing/main-page' });

  await page.getByTestId('drag-handle-loyal').dragTo(page.getByTestId('drag-handle-live_preview'));
  await page.getByRole('button', { name: 'Move Content up' }).click();
  await page.getByRole('switch', { name: 'Show Live preview' }).click();
  await expect(page.getByTestId('main-page-preview').getByRole('heading')).toHaveText([
    'Loyal customers',
    'Content',
    'Products',
  ]);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Main page updated')).toBeVisible();
  expect(
    await listDocuments(getCollection(backend.context, 'main_page_sections').orderBy('position')),
  ).toMatchObject([
    { kind: 'loyal', visible: true },
    { kind: 'live_preview', visible: false },
    { kind: 'content', visible: true },
    { kind: 'products', visible: true },
  ]);
});

test('offline, clips come from the cache and cannot be added', async ({ backend, shop, openApp, page }) => {
  await openApp({ user: shop.owner, path: '/marketing/clips' });
  await expect(page.getByTestId('clip-row')).toHaveCount(shop.clips.length);
  backend.network.cut();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Add clip' })).toBeDisabled();
  await expect(page.getByTestId('clip-row')).toHaveCount(shop.clips.length);
});
