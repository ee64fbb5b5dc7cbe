import { createProductSearchIndex, MAX_PRICE_KRW, type ProductInput } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { uploadFixtureMedia } from '../../../dev/fixtures/mediaFixtures';
import { placeFixtureOrder } from '../../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../../dev/fixtures/productFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { findDocument, getCollection, listDocuments } from '../core/documents';

const COAT: ProductInput = {
  name: 'Wool coat',
  description: '',
  priceKrw: 29_000,
  stockDelta: 0,
  status: 'on_sale',
  images: [],
  options: [],
  variants: [],
};
const SIZE_OPTION = { name: 'Size', values: ['S', 'M'] };
const SIZE_VARIANTS = SIZE_OPTION.values.map((value) => ({
  optionValues: [value],
  stockDelta: 2,
  priceKrw: null,
}));

/** A store with one product, which has stock 10 and one uploaded image. */
async function setUpProduct() {
  const server = await createTestServer();
  const { context } = server;
  const { store, staff } = await insertStore(context);
  const imageUrl = await uploadFixtureMedia(context, store.id);
  const product = await insertProduct(context, store.id, { stock: 10, images: [imageUrl] });
  const productId = product.id;
  return {
    server,
    context,
    store,
    staff,
    product,
    productId,
    imageUrl,
    updateProduct: (change: Partial<ProductInput>, requestId?: string) =>
      server.callAction(
        staff,
        'updateProduct',
        { ...COAT, images: [imageUrl], productId, openedVariantIds: [], ...change },
        requestId,
      ),
    findProduct: (id = productId) => findDocument(context, 'products', id),
    async isImageStored() {
      await server.deliverOutbox();
      return context.mediaStore.hasObject(store.id, imageUrl);
    },
  };
}

describe('createProduct', () => {
  it('creates a product with the search index of its name', async () => {
    const { server, staff, findProduct } = await setUpProduct();

    const { productId } = await server.callAction(staff, 'createProduct', {
      ...COAT,
      name: '울 랩 코트',
      stockDelta: 5,
    });

    expect(await findProduct(productId)).toMatchObject({
      status: 'on_sale',
      stock: 5,
      search_index: createProductSearchIndex('울 랩 코트'),
    });
  });

  it('creates one product for a repeated request', async () => {
    const { server, context, staff } = await setUpProduct();

    await server.callAction(staff, 'createProduct', COAT, 'same-request');
    await server.callAction(staff, 'createProduct', COAT, 'same-request');

    expect(
      await listDocuments(getCollection(context, 'products').where('name', '==', COAT.name)),
    ).toHaveLength(1);
  });

  it('updates the created product when its form is edited and saved again', async () => {
    const { server, staff, findProduct } = await setUpProduct();
    const { productId } = await server.callAction(
      staff,
      'createProduct',
      { ...COAT, stockDelta: 5 },
      'same-form',
    );

    await server.callAction(
      staff,
      'createProduct',
      { ...COAT, name: 'Long coat', stockDelta: 7 },
      'same-form',
    );

    expect(await findProduct(productId)).toMatchObject({ name: 'Long coat', stock: 7 });
  });

  it.each<[string, Partial<ProductInput>]>([
    ['a blank name', { name: ' \u200b' }],
    ['a price above the limit', { priceKrw: MAX_PRICE_KRW + 1 }],
    ['a fractional price', { priceKrw: 0.5 }],
    ['a missing variant', { options: [SIZE_OPTION], variants: SIZE_VARIANTS.slice(1) }],
    ['variants without options', { variants: SIZE_VARIANTS }],
  ])('refuses %s', async (_description, change) => {
    const { server, staff } = await setUpProduct();

    await expect(server.callAction(staff, 'createProduct', { ...COAT, ...change })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it("refuses an image that is not the store's", async () => {
    const { server, context, staff } = await setUpProduct();
    const images = [await uploadFixtureMedia(context, 'otherStore')];

    await expect(server.callAction(staff, 'createProduct', { ...COAT, images })).rejects.toMatchObject({
      code: 'media_url_invalid',
    });
  });

  it("accepts a supplier's image in a duplicate of a supplied product", async () => {
    const { server, context, store, staff, findProduct } = await setUpProduct();
    const { images } = await insertProduct(context, store.id, { images: ['https://supplier.example/a.jpg'] });

    const { productId } = await server.callAction(staff, 'createProduct', { ...COAT, images });

    expect(await findProduct(productId)).toMatchObject({ images });
  });
});

describe('updateProduct', () => {
  it('leaves stock 7 when 3 of 10 sell while the name is being changed', async () => {
    const { context, product, updateProduct, findProduct } = await setUpProduct();
    await placeFixtureOrder(context, product, { quantity: 3 });

    await updateProduct({ name: 'Long coat' });

    expect(await findProduct()).toMatchObject({ name: 'Long coat', stock: 7 });
  });

  it('applies the stock difference of a repeated request once', async () => {
    const { updateProduct, findProduct } = await setUpProduct();

    await updateProduct({ stockDelta: 5 }, 'same-request');
    await updateProduct({ stockDelta: 5 }, 'same-request');

    expect(await findProduct()).toMatchObject({ stock: 15 });
  });

  it('applies the stock difference once when a form is edited and saved again', async () => {
    const { updateProduct, findProduct } = await setUpProduct();
    await updateProduct({ stockDelta: 5 }, 'same-form');

    await updateProduct({ name: 'Long coat', stockDelta: 7 }, 'same-form');

    expect(await findProduct()).toMatchObject({ name: 'Long coat', stock: 17 });
  });

  it("applies each variant's stock difference once when a form is saved again", async () => {
    const { updateProduct, findProduct } = await setUpProduct();
    await updateProduct({ options: [SIZE_OPTION], variants: SIZE_VARIANTS }, 'same-form');
    const { variants } = (await findProduct())!;

    await updateProduct({ name: 'Long coat', options: [SIZE_OPTION], variants: SIZE_VARIANTS }, 'same-form');

    expect(await findProduct()).toMatchObject({ name: 'Long coat', variants });
  });

  it('refuses a form that was opened before someone else added options', async () => {
    const { updateProduct } = await setUpProduct();
    await updateProduct({ options: [SIZE_OPTION], variants: SIZE_VARIANTS });

    await expect(updateProduct({ name: 'Long coat' })).rejects.toMatchObject({
      code: 'product_options_changed',
    });
  });

  it('removes a replaced image', async () => {
    const { updateProduct, isImageStored } = await setUpProduct();

    await updateProduct({ images: [] });

    expect(await isImageStored()).toBe(false);
  });

  it('keeps a replaced image that another product shows', async () => {
    const { context, store, imageUrl, updateProduct, isImageStored } = await setUpProduct();
    await insertProduct(context, store.id, { images: [imageUrl] });

    await updateProduct({ images: [] });

    expect(await isImageStored()).toBe(true);
  });

  it("does not find another store's product", async () => {
    const { server, context, productId } = await setUpProduct();
    const { owner } = await insertStore(context);

    await expect(
      server.callAction(owner, 'updateProduct', { ...COAT, productId, openedVariantIds: [] }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('adjustStock', () => {
  it('sells out at zero', async () => {
    const { server, staff, productId, findProduct } = await setUpProduct();

    await server.callAction(staff, 'adjustStock', { productId, variantId: null, stockDelta: -10 });

    expect(await findProduct()).toMatchObject({ stock: 0, status: 'sold_out' });
  });

  it.each([-11, 999_991])('refuses a difference of %i from stock 10', async (stockDelta) => {
    const { server, staff, productId } = await setUpProduct();

    await expect(
      server.callAction(staff, 'adjustStock', { productId, variantId: null, stockDelta }),
    ).rejects.toMatchObject({ code: 'stock_out_of_range' });
  });
});

describe('setProductStatus', () => {
  it('shows a hidden product without stock as sold out', async () => {
    const { server, staff, productId, updateProduct, findProduct } = await setUpProduct();
    await updateProduct({ status: 'hidden', stockDelta: -10 });

    await server.callAction(staff, 'setProductStatus', { productId, status: 'on_sale' });

    expect(await findProduct()).toMatchObject({ status: 'sold_out' });
  });
});

describe('deleteProduct', () => {
  it('leaves a past order its name and its image', async () => {
    const { server, context, staff, product, productId, isImageStored } = await setUpProduct();
    const order = await placeFixtureOrder(context, product);

    await server.callAction(staff, 'deleteProduct', { productId });

    expect(await findDocument(context, 'orders', order.id)).toMatchObject({
      items: [{ name: product.name }],
    });
    expect(await isImageStored()).toBe(true);
  });

  it('drops the product from a scheduled broadcast', async () => {
    const { server, context, store, staff, productId } = await setUpProduct();
    const broadcast = await insertBroadcast(context, store.id, {
      featured_product_ids: [productId, 'other'],
      pinned_product_id: productId,
    });

    await server.callAction(staff, 'deleteProduct', { productId });

    expect(await findDocument(context, 'broadcasts', broadcast.id)).toMatchObject({
      featured_product_ids: ['other'],
      pinned_product_id: null,
    });
  });

  it('refuses a product of the live broadcast', async () => {
    const { server, context, store, staff, productId } = await setUpProduct();
    await insertBroadcast(context, store.id, { state: 'live', featured_product_ids: [productId] });

    await expect(server.callAction(staff, 'deleteProduct', { productId })).rejects.toMatchObject({
      code: 'product_in_live_broadcast',
    });
  });
});
