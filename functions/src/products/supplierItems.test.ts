import { describe, expect, it } from 'vitest';
import { buildSupplierItem } from '../../../dev/fixtures/productFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { findDocument, getCollection, listDocuments } from '../core/documents';
import { importSupplierItems } from './importSupplierItems';
import { parseSupplierCatalogue } from './parseSupplierCatalogue';

const MUFFLER = buildSupplierItem({ images: ['https://supplier.example/muffler.jpg'] });

async function setUpCatalogue(items = [MUFFLER]) {
  const server = await createTestServer();
  await importSupplierItems(server.context.firestore, items);
  return { server, context: server.context, ...(await insertStore(server.context)) };
}

function parseItems(items: object[], prefix = ''): unknown {
  return parseSupplierCatalogue(Buffer.from(prefix + JSON.stringify(items)));
}

describe('addSupplierItem', () => {
  const input = { supplierItemId: MUFFLER.id, stock: 20 };

  it('copies the item with its supplier reference and suggested price', async () => {
    const { server, context, staff } = await setUpCatalogue();

    const { productId } = await server.callAction(staff, 'addSupplierItem', input);

    expect(await findDocument(context, 'products', productId)).toMatchObject({
      name: MUFFLER.name,
      images: MUFFLER.images,
      supplier_item_id: MUFFLER.id,
      price_krw: 39_000,
      stock: 20,
      status: 'on_sale',
    });
  });

  it('refuses an item that the store already has', async () => {
    const { server, owner, staff } = await setUpCatalogue();
    await server.callAction(owner, 'addSupplierItem', input);

    await expect(server.callAction(staff, 'addSupplierItem', input)).rejects.toMatchObject({
      code: 'supplier_item_already_added',
    });
  });

  it('refuses an unavailable item', async () => {
    const { server, staff } = await setUpCatalogue([{ ...MUFFLER, available: false }]);

    await expect(server.callAction(staff, 'addSupplierItem', input)).rejects.toMatchObject({
      code: 'supplier_item_unavailable',
    });
  });
});

describe('importSupplierItems', () => {
  const cream = buildSupplierItem({ brand: 'Haneul Beauty', name: 'Hand cream' });

  it('makes an item that the new file leaves out unavailable', async () => {
    const { context } = await setUpCatalogue();

    await importSupplierItems(context.firestore, [cream]);

    expect(await findDocument(context, 'supplier_items', MUFFLER.id)).toEqual({
      ...MUFFLER,
      available: false,
    });
  });

  it('lists only the brands of the new file', async () => {
    const { context } = await setUpCatalogue();

    await importSupplierItems(context.firestore, [cream]);

    expect(await listDocuments(getCollection(context, 'supplier_brands'))).toMatchObject([
      { name: 'Haneul Beauty' },
    ]);
  });
});

describe('parseSupplierCatalogue', () => {
  it('reads a file with a byte order mark and amounts as text', () => {
    expect(parseItems([{ ...MUFFLER, wholesale_krw: '24,000원' }], '\uFEFF')).toEqual([MUFFLER]);
  });

  it('reads a brand with a no-break space as the same brand', () => {
    expect(parseItems([{ ...MUFFLER, brand: 'Maison\u00a0Seoul' }])).toEqual([MUFFLER]);
  });

  it.each([
    [[{ ...MUFFLER, name: 'Muffler\u0000' }], 'control character'],
    [[MUFFLER, { ...MUFFLER }], '[1].id'],
    [[{ ...MUFFLER, wholesale_krw: '24.000' }], '[0].wholesale_krw'],
    [[{ ...MUFFLER, wholesale_krw: 40_000 }], 'above suggested_price_krw'],
    [[{ ...MUFFLER, availabel: false }], 'availabel'],
    [[], 'Too small'],
  ])('names the fault in an invalid file (%#)', (items, expectedText) => {
    expect(() => parseItems(items)).toThrow(expectedText);
  });
});
