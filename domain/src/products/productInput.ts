import type { StoreDocument } from '../common';
import { MAX_STOCK, type Product, type ProductOption, type ProductVariant } from './product';
import { createProductSearchIndex } from './productSearch';
import { deriveProductStatus } from './stock';

/** `sold_out` is derived from stock, so a seller never chooses it. */
export const EDITABLE_PRODUCT_STATUSES = ['on_sale', 'draft', 'hidden'] as const;
export type EditableProductStatus = (typeof EDITABLE_PRODUCT_STATUSES)[number];

export interface VariantInput {
  optionValues: string[];
  stockDelta: number;
  priceKrw: number | null;
}

/** Stock is sent as a difference, so that saving a form never restores units sold meanwhile. */
export interface ProductInput {
  name: string;
  description: string;
  priceKrw: number;
  /** Ignored when the product has variants. For a new product it is the initial stock. */
  stockDelta: number;
  status: EditableProductStatus;
  images: string[];
  options: ProductOption[];
  /** One for each combination of `options`, in the order of `expandOptionValues`. */
  variants: VariantInput[];
}

export type StockDeltas = Pick<ProductInput, 'stockDelta' | 'variants'>;

export function getVariantKey(optionValues: readonly string[]): string {
  return JSON.stringify(optionValues);
}

export function countVariants(options: readonly ProductOption[]): number {
  if (options.length === 0) return 0;
  return options.reduce((count, option) => count * option.values.length, 1);
}

/** Every combination of one value per option, with the first option varying slowest. */
export function expandOptionValues(options: readonly ProductOption[]): string[][] {
  if (options.length === 0) return [];
  return options.reduce<string[][]>(
    (combinations, option) =>
      combinations.flatMap((combination) => option.values.map((value) => [...combination, value])),
    [[]],
  );
}

export function createBlankProduct(identity: StoreDocument, nowMs: number): Product {
  return {
    ...identity,
    name: '',
    description: '',
    price_krw: 0,
    stock: 0,
    images: [],
    options: [],
    variants: [],
    status: 'draft',
    supplier_item_id: null,
    search_index: {},
    created_at: nowMs,
  };
}

/** A seller who lowers stock by more than is left, because units sold meanwhile, means zero. */
function addStock(stock: number, stockDelta: number): number {
  return Math.min(MAX_STOCK, Math.max(0, stock + stockDelta));
}

/** A variant keeps its id and its current stock for as long as its option values stay the same. */
export function applyProductInput(
  product: Product,
  input: ProductInput,
  createVariantId: () => string,
): Product {
  const currentVariantsByKey = new Map(
    product.variants.map((variant) => [getVariantKey(variant.option_values), variant]),
  );
  const variants = input.variants.map(({ optionValues, stockDelta, priceKrw }): ProductVariant => {
    const currentVariant = currentVariantsByKey.get(getVariantKey(optionValues));
    return {
      id: currentVariant?.id ?? createVariantId(),
      option_values: optionValues,
      stock: addStock(currentVariant?.stock ?? 0, stockDelta),
      price_krw: priceKrw,
    };
  });
  const stock =
    variants.length > 0
      ? variants.reduce((sum, variant) => sum + variant.stock, 0)
      : addStock(getStockWithoutVariants(product), input.stockDelta);
  return {
    ...product,
    name: input.name,
    description: input.description,
    price_krw: input.priceKrw,
    images: input.images,
    options: input.options,
    variants,
    stock,
    status: deriveProductStatus(input.status, stock),
    search_index: createProductSearchIndex(input.name),
  };
}

/** Returns `input` less the stock differences that an earlier save of the same form has already applied. */
export function subtractStockDeltas(input: ProductInput, appliedDeltas: StockDeltas): ProductInput {
  return {
    ...input,
    stockDelta: input.stockDelta - appliedDeltas.stockDelta,
    variants: input.variants.map((variant) => {
      const variantKey = getVariantKey(variant.optionValues);
      const appliedVariant = appliedDeltas.variants.find(
        ({ optionValues }) => getVariantKey(optionValues) === variantKey,
      );
      return { ...variant, stockDelta: variant.stockDelta - (appliedVariant?.stockDelta ?? 0) };
    }),
  };
}

/** The stock that `ProductInput.stockDelta` is relative to. */
export function getStockWithoutVariants(product: Product): number {
  return product.variants.length === 0 ? product.stock : 0;
}
