import { listProductSearchKeys, MAX_PRODUCT_SEARCH_RESULTS, type ProductStatus } from '@dangol/domain';
import type { QueryFilter, StoreQuery } from './database/storeQuery';

export interface ProductListCriteria {
  searchText: string;
  status: ProductStatus | null;
}

function createStatusFilters(status: ProductStatus | null): QueryFilter<'products'>[] {
  return status ? [['status', '==', status]] : [];
}

/** Newest first. */
export function createProductListQuery(status: ProductStatus | null): StoreQuery<'products'> {
  return { collection: 'products', filters: createStatusFilters(status), orderBy: [['created_at', 'desc']] };
}

/**
 * Null for a blank search. The result has no order, because Firestore merges equality filters on any keys
 * but would need a composite index for each key to sort them.
 */
export function createProductSearchQuery({
  searchText,
  status,
}: ProductListCriteria): StoreQuery<'products'> | null {
  const keyFilters = listProductSearchKeys(searchText).map((key): QueryFilter<'products'> => [
    `search_index.${key}`,
    '==',
    true,
  ]);
  if (keyFilters.length === 0) return null;
  return {
    collection: 'products',
    filters: [...createStatusFilters(status), ...keyFilters],
    limit: MAX_PRODUCT_SEARCH_RESULTS,
  };
}
