import {
  applyProductInput,
  createBlankProduct,
  DAY_MS,
  expandOptionValues,
  MINUTE_MS,
  type Product,
} from '@dangol/domain';
import { setDocument } from '../../functions/src/core/documents';
import { createFixtureId } from '../fixtures/storeFixtures';
import { renderPicture, storeMedia } from './pictures';
import { PRODUCT_CATALOG, type CatalogProduct, type ProductKey } from './productCatalog';
import type { SeedContext } from './seedContext';

export type SeededProducts = Record<ProductKey, Product>;

async function buildCatalogProduct(
  seed: SeedContext,
  entry: CatalogProduct,
  createdAtMs: number,
): Promise<Product> {
  const { storeId, language } = seed;
  const options = (entry.options ?? []).map(({ name, values }) => ({
    name: name[language],
    values: values.map((value) => value[language]),
  }));
  const imageUrl = await storeMedia(
    seed.fakes,
    `stores/${storeId}/product_image/${entry.emoji}.png`,
    renderPicture(entry, 'square'),
  );
  return applyProductInput(
    createBlankProduct({ id: createFixtureId('product'), store_id: storeId }, createdAtMs),
    {
      name: entry.name[language],
      description: entry.description[language],
      priceKrw: entry.priceKrw,
      stockDelta: entry.stock,
      status: entry.status ?? 'on_sale',
      images: [imageUrl],
      options,
      variants: expandOptionValues(options).map((optionValues) => ({
        optionValues,
        stockDelta: entry.stock,
        priceKrw: null,
      })),
    },
    () => createFixtureId('variant'),
  );
}

export async function seedProducts(seed: SeedContext): Promise<SeededProducts> {
  const products: Record<string, Product> = {};
  for (const [index, [key, entry]] of Object.entries(PRODUCT_CATALOG).entries()) {
    const product = await buildCatalogProduct(seed, entry, seed.nowMs - 30 * DAY_MS - index * MINUTE_MS);
    setDocument(seed.context, seed.batch, 'products', product);
    products[key] = product;
  }
  return products as SeededProducts;
}
