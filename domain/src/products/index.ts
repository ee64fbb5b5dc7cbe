import type { Product, SupplierItem } from './product';

export * from './product';
export * from './stock';

export interface ProductCollections {
  products: Product;
  supplier_items: SupplierItem;
}

export interface ProductActions {}

export type ProductErrorCode = never;
