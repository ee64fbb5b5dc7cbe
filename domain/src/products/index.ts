import type { EmptyObject } from '../common';
import type { Product } from './product';
import type { EditableProductStatus, ProductInput } from './productInput';
import type { SupplierBrand, SupplierItem } from './supplierItem';

export * from './product';
export * from './productForm';
export * from './productInput';
export * from './productSearch';
export * from './stock';
export * from './supplierItem';

export interface ProductCollections {
  products: Product;
  supplier_items: SupplierItem;
  supplier_brands: SupplierBrand;
}

export interface ProductActions {
  createProduct: { input: ProductInput; output: { productId: string } };
  updateProduct: {
    /** `openedVariantIds` are those that the form was opened with, which its stock differences assume. */
    input: ProductInput & { productId: string; openedVariantIds: string[] };
    output: EmptyObject;
  };
  /** Refuses with `stock_out_of_range` where the result would be below 0 or above MAX_STOCK. */
  adjustStock: {
    input: { productId: string; variantId: string | null; stockDelta: number };
    output: { stock: number };
  };
  setProductStatus: {
    input: { productId: string; status: EditableProductStatus };
    output: EmptyObject;
  };
  deleteProduct: { input: { productId: string }; output: EmptyObject };
  addSupplierItem: {
    input: { supplierItemId: string; stock: number };
    output: { productId: string };
  };
}

export type ProductErrorCode =
  | 'stock_out_of_range'
  | 'product_options_changed'
  | 'product_in_live_broadcast'
  | 'supplier_item_unavailable'
  | 'supplier_item_already_added';
