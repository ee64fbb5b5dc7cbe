import { describe, expect, it } from 'vitest';
import type { Product } from './product';
import {
  BLANK_PRODUCT_FORM_VALUES,
  getProductFormValues,
  parseProductForm,
  parseStock,
  type ProductFormValues,
} from './productForm';
import { applyProductInput, createBlankProduct, getVariantKey } from './productInput';
import { getSupplierMargin } from './supplierItem';

const COAT_VALUES: ProductFormValues = {
  ...BLANK_PRODUCT_FORM_VALUES,
  name: 'Coat',
  priceText: '29,000',
  stockText: '10',
};
const SIZED_COAT_VALUES: ProductFormValues = {
  ...COAT_VALUES,
  options: [{ name: 'Size', valuesText: 'S, M' }],
  variants: {
    [getVariantKey(['S'])]: { stockText: '4', priceText: '' },
    [getVariantKey(['M'])]: { stockText: '6', priceText: '3만' },
  },
};

let variantCount = 0;

/** Saves a form that was opened on `openedProduct` while the stored document is `storedProduct`. */
function saveForm(
  values: ProductFormValues,
  openedProduct: Product | null = null,
  storedProduct = openedProduct,
): Product {
  const { input, errors } = parseProductForm(values, openedProduct);
  if (!input) throw new Error(`Invalid form: errors=${JSON.stringify(errors)}`);
  const product = storedProduct ?? createBlankProduct({ id: 'product', store_id: 'store' }, 0);
  return applyProductInput(product, { ...input, images: [] }, () => `variant${(variantCount += 1)}`);
}

describe('parseStock', () => {
  it.each([
    ['12', 12],
    [' 1,200 ', 1200],
    ['12개', 12],
    ['１２', 12],
    ['1,000,000', 1_000_000],
  ])('reads %j as %i', (text, expected) => {
    expect(parseStock(text)).toBe(expected);
  });

  it.each(['', '-1', '1.5', '1,000,001', 'many'])('refuses %j', (text) => {
    expect(parseStock(text)).toBeNull();
  });
});

describe('parseProductForm', () => {
  it('reports every invalid field at once', () => {
    expect(parseProductForm(BLANK_PRODUCT_FORM_VALUES, null).errors).toEqual({
      name: 'nameRequired',
      price: 'priceInvalid',
      stock: 'stockInvalid',
    });
  });

  it('expands options into every combination', () => {
    const options = [
      { name: 'Colour', valuesText: 'Red, Blue,' },
      { name: 'Size', valuesText: 'S，M' },
    ];

    const { input } = parseProductForm({ ...COAT_VALUES, options }, null);

    expect(input?.variants.map((variant) => variant.optionValues)).toEqual([
      ['Red', 'S'],
      ['Red', 'M'],
      ['Blue', 'S'],
      ['Blue', 'M'],
    ]);
  });

  it('ignores an option that was added and left blank', () => {
    const { input } = parseProductForm({ ...COAT_VALUES, options: [{ name: '', valuesText: ' ' }] }, null);

    expect(input).toMatchObject({ options: [], stockDelta: 10 });
  });

  it('refuses values that differ only in case', () => {
    const options = [{ name: 'Size', valuesText: 'M, m' }];

    expect(parseProductForm({ ...COAT_VALUES, options }, null).errors).toEqual({
      'optionValues:0': 'optionRepeated',
    });
  });

  it('refuses more than 200 variants', () => {
    const options = ['A', 'B', 'C'].map((name) => ({ name, valuesText: '1,2,3,4,5,6' }));

    expect(parseProductForm({ ...COAT_VALUES, options }, null).errors).toEqual({
      options: 'tooManyVariants',
    });
  });
});

describe('saving a product form', () => {
  it('sums the stock of the variants and keeps their own prices', () => {
    expect(saveForm(SIZED_COAT_VALUES)).toMatchObject({
      stock: 10,
      variants: [
        { stock: 4, price_krw: null },
        { stock: 6, price_krw: 30_000 },
      ],
    });
  });

  it('changes nothing when the form is saved as it opened', () => {
    const product = saveForm(SIZED_COAT_VALUES);

    expect(saveForm(getProductFormValues(product), product)).toEqual(product);
  });

  it('does not restore units that sold while the form was open', () => {
    const product = saveForm(COAT_VALUES);

    expect(saveForm({ ...COAT_VALUES, name: 'Long coat' }, product, { ...product, stock: 7 }).stock).toBe(7);
  });

  it('sells out when stock is set to zero after units sold meanwhile', () => {
    const product = saveForm(COAT_VALUES);

    expect(saveForm({ ...COAT_VALUES, stockText: '0' }, product, { ...product, stock: 7 })).toMatchObject({
      stock: 0,
      status: 'sold_out',
    });
  });

  it("keeps a variant's id when another value is inserted before it", () => {
    const product = saveForm(SIZED_COAT_VALUES);

    const { variants } = saveForm(
      { ...SIZED_COAT_VALUES, options: [{ name: 'Size', valuesText: 'XS, S, M' }] },
      product,
    );

    expect(variants.slice(1)).toEqual(product.variants);
  });

  it('takes the typed stock when the options are removed', () => {
    expect(saveForm({ ...COAT_VALUES, stockText: '3' }, saveForm(SIZED_COAT_VALUES)).stock).toBe(3);
  });
});

describe('getSupplierMargin', () => {
  it('rounds the percentage down', () => {
    const item = {
      id: 'a',
      brand: 'b',
      name: 'c',
      wholesale_krw: 10_000,
      suggested_price_krw: 30_000,
      images: [],
      available: true,
    };

    expect(getSupplierMargin(item)).toEqual({ marginKrw: 20_000, marginPercent: 66 });
  });
});
