import { getSearchToken, type ProductStatus } from '@dangol/domain';
import type { QueryFilter, StoreQuery } from './database/storeQuery';

export interface ProductListCriteria {
  searchText: string;
  status: ProductStatus | null;
}

/** The search token covers only the end of a long `searchText`, so filter the result with `matchesSearchQuery`. */
export function createProductListQuery({ searchText, status }: ProductListCriteria): StoreQuery<'products'> {
  const searchToken = getSearchToken(searchText);
  const filters: QueryFilter<'products'>[] = [];
  if (status) filters.push(['status', '==', status]);
  if (searchToken) filters.push(['search_tokens', 'array-contains', searchToken]);
  return { collection: 'products', filters, orderBy: [['created_at', 'desc']] };
}
