import type { Broadcast } from '@dangol/domain';
import type { ReactElement } from 'react';
import { usePinnedProduct } from '../../../hooks/console/usePinnedProduct';
import { useDocuments } from '../../../hooks/useQuery';
import type { SummarySize } from '../status/ConsoleSummary';
import { findNextProduct } from './findNextProduct';
import { PinnedProductCard } from './PinnedProductCard';
import { ProductDrawer } from './ProductDrawer';

interface ConsoleProductsProps {
  broadcast: Broadcast;
  size: SummarySize;
  isDrawerOpen: boolean;
  onDrawerChange: (isOpen: boolean) => void;
}

/** The pinned product's card and the drawer, which share the featured products and the optimistic pin. */
export function ConsoleProducts({
  broadcast,
  size,
  isDrawerOpen,
  onDrawerChange,
}: ConsoleProductsProps): ReactElement {
  const featuredProducts = useDocuments('products', broadcast.featured_product_ids);
  const { pinnedProductId, pinProduct } = usePinnedProduct(broadcast);
  const product = featuredProducts.documents.find(({ id }) => id === pinnedProductId);
  const nextProduct = findNextProduct(featuredProducts.documents, pinnedProductId);
  const isPinUnconfirmed = pinnedProductId !== broadcast.pinned_product_id;

  return (
    <>
      {size !== 'line' && (
        <PinnedProductCard
          pinned={
            product ? { product, position: broadcast.featured_product_ids.indexOf(product.id) + 1 } : null
          }
          isLoading={pinnedProductId !== null && (featuredProducts.isLoading || isPinUnconfirmed)}
          isCompact={size === 'compact'}
          onPinNext={nextProduct && (() => pinProduct(nextProduct.id))}
          onPress={() => onDrawerChange(true)}
        />
      )}
      {isDrawerOpen && (
        <ProductDrawer
          broadcast={broadcast}
          featuredProducts={featuredProducts}
          pinnedProductId={pinnedProductId}
          onPin={pinProduct}
          onClose={() => onDrawerChange(false)}
        />
      )}
    </>
  );
}
