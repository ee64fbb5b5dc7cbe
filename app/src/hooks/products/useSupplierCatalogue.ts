import type { SupplierBrand, SupplierItem } from '@dangol/domain';
import { useState } from 'react';
import { useIsOffline } from '../useConnection';
import { useDocumentsByField, usePagedQuery, useQuery, type QueryResult } from '../useQuery';

interface SupplierCatalogue {
  brands: SupplierBrand[];
  items: QueryResult<SupplierItem>;
  /** The store's copies of catalogue items. */
  productIdsByItemId: ReadonlyMap<string | null, string>;
}

/** A null `brandName` lists every brand. Offline, a brand is filtered from the cached list. */
export function useSupplierCatalogue(brandName: string | null): SupplierCatalogue {
  const isOffline = useIsOffline();
  const queriedBrandName = isOffline ? null : brandName;
  const brands = useQuery({ collection: 'supplier_brands', orderBy: [['name', 'asc']] });
  const items = usePagedQuery(
    {
      collection: 'supplier_items',
      filters: queriedBrandName === null ? [] : [['brand', '==', queriedBrandName]],
      orderBy: [
        ['available', 'desc'],
        ['name', 'asc'],
      ],
    },
    { isCached: queriedBrandName === null },
  );
  const itemIds = items.documents.map(({ id }) => id);
  const copyQuery = useDocumentsByField('products', 'supplier_item_id', itemIds, {
    isCached: queriedBrandName === null,
  });
  // Each new page reopens the query, and the rows above it keep their marks meanwhile.
  const [copies, setCopies] = useState(copyQuery.documents);
  if (!copyQuery.isLoading && copies !== copyQuery.documents) setCopies(copyQuery.documents);

  return {
    brands: brands.documents,
    items: {
      ...items,
      documents: items.documents.filter((item) => brandName === null || item.brand === brandName),
    },
    productIdsByItemId: new Map(copies.map((product) => [product.supplier_item_id, product.id])),
  };
}
