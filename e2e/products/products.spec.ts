import { MAX_PRODUCT_SEARCH_RESULTS, type Product } from '@dangol/domain';
import type { Page } from '@playwright/test';
import type { Backend } from '../../dev/backend/startBackend';
import { placeFixtureOrder } from '../../dev/fixtures/orderFixtures';
import { buildSupplierItem, insertProduct, insertProductSeries } from '../../dev/fixtures/productFixtures';
import { insertStore } from '../../dev/fixtures/storeFixtures';
import { getCollection, listDocuments } from '../../functions/src/core/documents';
import { importSupplierItems } from '../../functions/src/products/importSupplierItems';
import { expect, test } from '../harness';
import { createPhotoFile, pickFiles } from './pickFiles';

function listProducts(backend: Backend): Promise<Product[]> {
  return listDocuments(getCollection(backend.context, 'products').orderBy('created_at'));
}

async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

async function selectRowAction(page: Page, productName: string, actionName: string): Promise<void> {
  await page.getByRole('button', { name: `Actions for ${productName}`, exact: true }).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

test('acceptance check 3: the first product appears as on sale', async ({ backend, openApp, page }) => {
  const { owner } = await insertStore(backend.context);
  await openApp({ user: owner, path: '/products' });
  await expect(page.getByText('Add your first product')).toBeVisible();

  await page.getByRole('button', { name: 'Add product' }).click();
  await fillField(page, 'Name', 'Cashmere scarf');
  await fillField(page, 'Price', '₩29,000');
  await fillField(page, 'Stock', '5');
  await page.getByRole('button', { name: 'Save product' }).click();

  await expect(page.getByTestId('product-row')).toContainText(
    /Cashmere scarf.*₩29,000.*On sale.*Only 5 left/,
  );
  expect(await listProducts(backend)).toMatchObject([{ status: 'on_sale', price_krw: 29_000, stock: 5 }]);
});

test('acceptance check 4: a supplied item becomes a product at its suggested price', async ({
  backend,
  openApp,
  page,
}) => {
  const { owner } = await insertStore(backend.context);
  const item = buildSupplierItem({ suggested_price_krw: 39_000 });
  await importSupplierItems(backend.context.firestore, [item]);
  await openApp({ user: owner, path: '/products' });

  await page.getByRole('tab', { name: 'Supplied brands' }).click();
  await page.getByRole('button', { name: `Add to store: ${item.name}` }).click();
  await fillField(page, 'Stock', '20');
  await page.getByRole('button', { name: 'Add to store', exact: true }).click();

  await expect(page.getByTestId('supplier-item')).toContainText('Added');
  expect(await listProducts(backend)).toMatchObject([
    { supplier_item_id: item.id, price_krw: 39_000, stock: 20 },
  ]);
});

test('saves a product with a photo and variants, then opens a blank form for the next', async ({
  backend,
  openApp,
  page,
}) => {
  const { store, staff } = await insertStore(backend.context);
  await openApp({ user: staff, path: '/products/form' });
  await fillField(page, 'Name', 'Wrap coat');
  await fillField(page, 'Price', '12만 9천원');
  await pickFiles(page.getByRole('button', { name: 'Library' }), createPhotoFile());
  await page.getByRole('button', { name: 'Add option' }).click();
  await fillField(page, 'Option 1', 'Size');
  await fillField(page, 'Option 1 values', 'S, M');
  await fillField(page, 'Same stock for all', '4');
  await page.getByRole('button', { name: 'Apply' }).click();
  await fillField(page, 'Price of M', '139000');

  await page.getByRole('button', { name: 'Save and add another' }).click();

  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toBeEmpty();
  await expect(page.getByText('Photos 0/10')).toBeVisible();
  const [product] = await listProducts(backend);
  expect(product).toMatchObject({
    price_krw: 129_000,
    stock: 8,
    variants: [{ price_krw: null }, { price_krw: 139_000 }],
  });
  expect(await backend.context.mediaStore.hasObject(store.id, String(product?.images[0]))).toBe(true);
});

test('renaming a product does not restore the units that sold meanwhile', async ({
  backend,
  openApp,
  page,
}) => {
  const { store, owner } = await insertStore(backend.context);
  const product = await insertProduct(backend.context, store.id, { stock: 10 });
  await openApp({ user: owner, path: '/products' });
  await selectRowAction(page, product.name, 'Edit');
  await fillField(page, 'Name', 'Long coat');
  await placeFixtureOrder(backend.context, product, { quantity: 3 });

  await page.getByRole('button', { name: 'Save product' }).click();

  await expect(page.getByTestId('product-row')).toContainText(/Long coat.*7 in stock/);
});

test('a rejected save scrolls to the first invalid field', async ({ backend, openApp, page }) => {
  const { owner } = await insertStore(backend.context);
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp({ user: owner, path: '/products/form' });
  await page.getByRole('textbox', { name: 'Description' }).fill('Fully lined');
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).not.toBeInViewport();

  await page.getByRole('button', { name: 'Save product' }).click();

  await expect(page.getByText('Enter a name.')).toBeInViewport();
});

test('search finds part of a Hangul name beyond the first page', async ({ backend, openApp, page }) => {
  const { store, owner } = await insertStore(backend.context);
  await insertProduct(backend.context, store.id, { name: '울 캐시미어 머플러', created_at: 1 });
  await insertProductSeries(backend.context, store.id, '면 머플러', 70);
  await openApp({ user: owner, path: '/products' });

  await page.getByRole('searchbox').fill('미어머플러');

  await expect(page.getByTestId('product-row')).toHaveText([/울 캐시미어 머플러/]);
});

test('search finds words in any order among many similar names', async ({ backend, openApp, page }) => {
  const { store, owner } = await insertStore(backend.context);
  await insertProduct(backend.context, store.id, { name: '블랙 울 니트 가디건', created_at: 1 });
  await insertProductSeries(backend.context, store.id, '니트 가디건', MAX_PRODUCT_SEARCH_RESULTS + 1);
  await openApp({ user: owner, path: '/products' });

  await page.getByRole('searchbox').fill('가디건 블랙');

  await expect(page.getByTestId('product-row')).toHaveText([/블랙 울 니트 가디건/]);
});

test('the notice of too many matches shows until the search is narrowed', async ({
  backend,
  openApp,
  page,
}) => {
  const { store, owner } = await insertStore(backend.context);
  await insertProductSeries(backend.context, store.id, '니트 가디건', MAX_PRODUCT_SEARCH_RESULTS + 1);
  await openApp({ user: owner, path: '/products' });
  await page.getByRole('searchbox').fill('가디건');
  await expect(page.getByText('Showing 200 matches')).toBeVisible();

  await page.getByRole('searchbox').fill('가디건 201');

  await expect(page.getByTestId('product-row')).toHaveCount(1);
  await expect(page.getByText('Showing 200 matches')).toBeHidden();
});

test('the row menu duplicates, hides and deletes', async ({ backend, openApp, page }) => {
  const { store, owner } = await insertStore(backend.context);
  await insertProduct(backend.context, store.id, { name: 'Coat' });
  await openApp({ user: owner, path: '/products' });

  await selectRowAction(page, 'Coat', 'Duplicate');
  await fillField(page, 'Stock', '8');
  await page.getByRole('button', { name: 'Save product' }).click();
  await selectRowAction(page, 'Coat (copy)', 'Hide');
  await selectRowAction(page, 'Coat', 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByTestId('product-row')).toHaveText([/Coat \(copy\).*₩29,000.*Hidden.*8 in stock/]);
});

test('offline, both lists come from the cache and cannot be changed', async ({
  backend,
  shop,
  openApp,
  page,
}) => {
  await openApp({ user: shop.owner, path: '/products' });
  await expect(page.getByTestId('product-row').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Supplied brands' }).click();
  await expect(page.getByTestId('supplier-item').first()).toBeVisible();
  backend.network.cut();

  await page.reload();

  await expect(page.getByRole('button', { name: 'New product' })).toBeDisabled();
  await page.getByRole('searchbox').fill('wrap coat');
  await expect(page.getByTestId('product-row')).toHaveText([/wrap coat/]);
  await page.getByRole('tab', { name: 'Supplied brands' }).click();
  await expect(page.getByRole('button', { name: 'Add to store: Cedar soy candle' })).toBeDisabled();
});
