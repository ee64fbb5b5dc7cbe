import { MAX_IMAGE_SIZE_BYTES, MAX_PRICE_KRW, MAX_PRODUCT_SEARCH_RESULTS, MAX_STOCK } from '@dangol/domain';
import { CATALOGS } from '../../app/src/locales';
import { insertProduct, insertProductSeries } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { PRODUCT_CATALOG } from '../../dev/seed/productCatalog';
import { expect, test } from '../harness';
import { createPhotoFile, pickFiles } from '../products/pickFiles';

test('empty', async ({ backend, openApp, page, capture, language }) => {
  const strings = CATALOGS[language].products;
  await openApp({ user: (await insertStore(backend.context)).owner, path: '/products' });
  await expect(page.getByText(strings.onSaleCount(0))).toBeVisible();
  await expect(page.getByText(strings.emptyTitle)).toBeVisible();
  await capture('empty');

  backend.network.stall();
  await page.getByRole('tab', { name: strings.suppliedBrands }).click();
  await capture('loading');
  backend.network.restore();
  await expect(page.getByText(strings.supplier.emptyTitle)).toBeVisible();
  await capture('supplied-empty');
});

test('list', async ({ backend, shop, openApp, page, capture, language }) => {
  const { common, products: strings } = CATALOGS[language];
  const name = '프리미엄 호주산 메리노 울 캐시미어 블렌드 핸드메이드 더블 롱 코트 한정판';
  await insertProduct(backend.context, shop.store.id, { name, price_krw: MAX_PRICE_KRW, stock: MAX_STOCK });
  await openApp({ user: shop.owner, path: '/products' });
  await expect(page.getByText(name)).toBeVisible();
  await capture('list');

  await page.getByRole('button', { name: strings.actionsFor(name) }).click();
  await capture('row-menu');
  await page.getByRole('menuitem', { name: common.delete }).click();
  await capture('delete');
  await page.getByRole('button', { name: common.cancel }).click();

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(strings.noMatchTitle)).toBeVisible();
  await capture('no-match');
  await page.getByRole('button', { name: strings.showAll }).click();

  backend.network.cut();
  await expect(page.getByText(common.offline).filter({ visible: true })).toBeVisible();
  await capture('offline');
});

test('search with too many matches', async ({ backend, openApp, page, capture, language }) => {
  const { store, owner } = await insertStore(backend.context);
  const name = PRODUCT_CATALOG.coat.name[language];
  await insertProductSeries(backend.context, store.id, name, MAX_PRODUCT_SEARCH_RESULTS + 1);
  await openApp({ user: owner, path: '/products' });
  await page.getByRole('searchbox').fill(name);
  await expect(
    page.getByText(CATALOGS[language].products.searchTruncated(MAX_PRODUCT_SEARCH_RESULTS)),
  ).toBeVisible();
  await capture('search-truncated');
});

test('supplied brands', async ({ shop, openApp, page, capture, language }) => {
  const strings = CATALOGS[language].products;
  await openApp({ user: shop.owner, path: '/products' });
  await page.getByRole('tab', { name: strings.suppliedBrands }).click();
  await page.getByRole('radio', { name: 'Onda Home' }).click();
  await expect(page.getByTestId('supplier-item')).toHaveCount(3);
  await capture('supplied');

  await page.getByRole('button', { name: strings.supplier.addToStore }).first().click();
  await page.getByRole('textbox', { name: strings.form.stock }).fill('20');
  await capture('supplied-add');
  await page.getByRole('button', { name: strings.supplier.addToStore, exact: true }).click();
  await page.getByText(strings.supplier.unavailable).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: strings.supplier.openProduct })).toBeVisible();
  await capture('supplied-added');
});

test('new product', async ({ backend, openApp, page, capture, language }) => {
  const { common, products: strings } = CATALOGS[language];
  await openApp({ user: (await insertStore(backend.context)).owner, path: '/products/form' });
  const libraryButton = page.getByRole('button', { name: common.media.library });
  await expect(libraryButton).toBeVisible();
  await capture('form-new');

  await pickFiles(libraryButton, { ...createPhotoFile(), buffer: Buffer.alloc(MAX_IMAGE_SIZE_BYTES + 1) });
  await page.getByRole('button', { name: strings.form.save }).click();
  await capture('form-errors');

  await page.getByRole('textbox', { name: strings.form.name }).fill(PRODUCT_CATALOG.coat.name[language]);
  await page.getByRole('textbox', { name: strings.form.price }).fill('129000');
  await page.getByRole('textbox', { name: strings.form.stock }).fill('12');
  backend.fakes.media.setFault('fail');
  await pickFiles(libraryButton, createPhotoFile());
  await expect(page.getByText(strings.form.uploadFailed)).toBeVisible();
  await capture('form-upload-failed');

  backend.fakes.media.setFault('slow');
  await page.getByRole('button', { name: common.media.retryUpload }).click();
  await capture('form-uploading');

  await page.evaluate(() => sessionStorage.setItem('dangol-dev:deny-media-permission', '1'));
  await page.getByRole('button', { name: common.media.camera }).click();
  await expect(page.getByText(common.media.cameraDenied)).toBeVisible();
  await capture('form-permission-denied');
});

test('edit product', async ({ shop, openApp, page, capture, language }) => {
  const strings = CATALOGS[language].products.form;
  await openApp({ user: shop.owner, path: `/products/form?productId=${shop.products.coat.id}` });
  await expect(page.getByText(strings.stockForAll)).toBeVisible();
  await capture('form-edit');

  await page
    .getByRole('textbox', { name: strings.stockForAll })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('form-variants');
  await page.getByText(strings.statusHints.on_sale).scrollIntoViewIfNeeded();
  await capture('form-details');
});
