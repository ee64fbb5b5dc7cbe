import type { Product } from '@dangol/domain';

/** The first product after the pinned one that viewers can buy, continuing from the start of the list. */
export function findNextProduct<Item extends Pick<Product, 'id' | 'status'>>(
  featuredProducts: readonly Item[],
  pinnedProductId: string | null,
): Item | undefined {
  const nextIndex = featuredProducts.findIndex((product) => product.id === pinnedProductId) + 1;
  return [...featuredProducts.slice(nextIndex), ...featuredProducts.slice(0, nextIndex)].find(
    (product) => product.status === 'on_sale' && product.id !== pinnedProductId,
  );
}
