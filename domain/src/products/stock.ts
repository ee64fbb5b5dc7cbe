import { isProductPublic, type Product, type ProductStatus } from './product';

/** A public product is `sold_out` exactly when its stock is 0. Draft and hidden keep their status. */
export function deriveProductStatus(status: ProductStatus, stock: number): ProductStatus {
  if (!isProductPublic({ status })) return status;
  return stock === 0 ? 'sold_out' : 'on_sale';
}

/** Returns the units of one sellable choice, or null if `variantId` names no choice of `product`. */
export function getVariantStock(product: Product, variantId: string | null): number | null {
  if (variantId === null) return product.variants.length === 0 ? product.stock : null;
  return product.variants.find((variant) => variant.id === variantId)?.stock ?? null;
}

/** Returns `product` with `stockDelta` applied, or null if the choice is unknown or would go below zero. */
export function applyStockDelta(
  product: Product,
  variantId: string | null,
  stockDelta: number,
): Product | null {
  const variantStock = getVariantStock(product, variantId);
  if (variantStock === null || variantStock + stockDelta < 0) return null;
  const stock = product.stock + stockDelta;
  return {
    ...product,
    stock,
    status: deriveProductStatus(product.status, stock),
    variants: product.variants.map((variant) =>
      variant.id === variantId ? { ...variant, stock: variant.stock + stockDelta } : variant,
    ),
  };
}
