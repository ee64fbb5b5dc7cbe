import { CATALOGS } from '../../app/src/locales';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { PRODUCT_CATALOG } from '../../dev/seed/productCatalog';
import { expect, test } from '../harness';
import { createVideoFile, pickFiles } from '../products/pickFiles';

test('overview', async ({ shop, openApp, page, capture, language }) => {
  const strings = CATALOGS[language].marketing;
  await openApp({ user: shop.owner, path: '/marketing' });
  await expect(page.getByText(strings.mostWatched)).toBeVisible();
  await capture('overview');

  await page.getByRole('button', { name: strings.invitePoints.title }).click();
  await expect(page.getByText(/^010-/).first()).toBeVisible();
  await capture('invite-points');
});

test('new store', async ({ backend, openApp, page, capture, language }) => {
  const { common, marketing: strings } = CATALOGS[language];
  await openApp({ user: (await insertStore(backend.context)).owner, path: '/marketing' });
  await page.getByRole('button', { name: strings.invitePoints.title }).click();
  await expect(page.getByText(strings.invitePoints.noInvitersTitle)).toBeVisible();
  await capture('invite-points-empty');
  await page.getByRole('button', { name: common.back }).click();

  await page.getByRole('button', { name: strings.clips.title }).click();
  await expect(page.getByText(strings.clips.emptyTitle)).toBeVisible();
  await capture('clips-empty');

  await page.getByRole('button', { name: strings.clips.add }).first().click();
  await page.getByRole('button', { name: strings.clipForm.save }).click();
  await capture('clip-form-errors');

  backend.fakes.media.setFault('fail');
  await page
    .getByRole('textbox', { name: strings.clipForm.clipTitle })
    .fill(PRODUCT_CATALOG.coat.name[language]);
  await pickFiles(page.getByRole('button', { name: strings.clipForm.chooseVideo }), createVideoFile());
  await expect(page.getByText(strings.clipForm.uploadFailed)).toBeVisible();
  await capture('clip-form-upload-failed');

  backend.fakes.media.setFault('slow');
  await page.getByRole('button', { name: common.retry }).click();
  await capture('clip-form-uploading');
});

test('clips', async ({ shop, openApp, page, capture, language }) => {
  const strings = CATALOGS[language].marketing;
  await openApp({ user: shop.owner, path: '/marketing/clips' });
  await expect(page.getByTestId('clip-row').getByText(shop.products.coat.name)).toBeVisible();
  await capture('clips');

  await page.getByTestId('clip-row').getByText(shop.products.coat.name).click();
  await expect(page.getByText(strings.clipForm.videoReady)).toBeVisible();
  await capture('clip-form');

  await page.getByRole('button', { name: strings.clipForm.chooseProducts }).click();
  await page.getByRole('checkbox').first().click();
  await capture('clip-products');
});

test('offline', async ({ backend, shop, openApp, page, capture, language }) => {
  const { common } = CATALOGS[language];
  await openApp({ user: shop.owner, path: '/marketing/clips' });
  await expect(page.getByTestId('clip-row').getByText(shop.products.coat.name)).toBeVisible();
  backend.network.cut();
  await expect(page.getByText(common.offline).filter({ visible: true })).toBeVisible();
  await capture('clips-offline');
});

test('main page', async ({ shop, openApp, page, capture, language }) => {
  const strings = CATALOGS[language].marketing.mainPage;
  await openApp({ user: shop.owner, path: '/marketing/main-page' });
  await expect(page.getByTestId('main-page-preview').getByText(shop.broadcasts.next.title)).toBeVisible();
  await capture('main-page');

  await page.getByRole('switch', { name: strings.show(strings.sectionNames.live_preview) }).click();
  await page.getByTestId('main-page-preview').evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await capture('main-page-preview');
});
