import type { StoreDocument } from '../common';
import type { ProductSearchIndex } from './productSearch';

export const MAX_STOCK = 1_000_000;
export const MAX_PRODUCT_IMAGES = 10;
export const MAX_PRODUCT_VARIANTS = 200;
export const MAX_PRODUCT_OPTIONS = 3;
export const MAX_OPTION_TEXT_LENGTH = 30;
export const MAX_PRODUCT_NAME_LENGTH = 80;
export const MAX_PRODUCT_DESCRIPTION_LENGTH = 2000;
export const LOW_STOCK_THRESHOLD = 5;

export const PRODUCT_STATUSES = ['draft', 'on_sale', 'sold_out', 'hidden'] as const;
export type ProductStatus = (typeof PRODUCT_STATUSES)[number];

/** An axis of choice, such as colour. */
export interface ProductOption {
  name: string;
  values: string[];
}

export interface ProductVariant {
  /** Stable across edits, because order lines refer to it. */
  id: string;
  /** One value per option, in the order of `Product.options`. */
  option_values: string[];
  stock: number;
  /** Null when the variant sells at the product's price. */
  price_krw: number | null;
}

export interface Product extends StoreDocument {
  name: string;
  description: string;
  price_krw: number;
  /** The sum of the variants' stock when there are variants. */
  stock: number;
  images: string[];
  options: ProductOption[];
  variants: ProductVariant[];
  status: ProductStatus;
  supplier_item_id: string | null;
  search_index: ProductSearchIndex;
  created_at: number;
}

export function getVariantLabel(variant: ProductVariant): string {
  return variant.option_values.join(' / ');
}

/** Draft and hidden products are never shown or sold to buyers. */
export function isProductPublic(product: Pick<Product, 'status'>): boolean {
  return product.status === 'on_sale' || product.status === 'sold_out';
}

export function isLowStock(product: Pick<Product, 'stock'>): boolean {
  return product.stock > 0 && product.stock <= LOW_STOCK_THRESHOLD;
}

export function getPriceRange(product: Product): { minKrw: number; maxKrw: number } {
  const variantPrices = product.variants.map((variant) => variant.price_krw ?? product.price_krw);
  const prices = variantPrices.length > 0 ? variantPrices : [product.price_krw];
  return { minKrw: Math.min(...prices), maxKrw: Math.max(...prices) };
}
