import { matchesProductSearch, MAX_PRODUCT_SEARCH_RESULTS, type Product } from '@dangol/domain';
import { createProductSearchQuery, type ProductListCriteria } from '../../services/productQueries';
import { useQuery, type QueryResult } from '../useQuery';

export interface ProductResult extends QueryResult<Product> {
  /** True if the search may have more matches than it returned. */
  isTruncated: boolean;
}

/** Searches the whole catalogue, newest first. A blank `searchText` switches it off. */
export function useProductSearch(criteria: ProductListCriteria): ProductResult {
  const result = useQuery(createProductSearchQuery(criteria), { isCached: false });
  return {
    ...result,
    documents: result.documents
      .filter((product) => matchesProductSearch(product.name, criteria.searchText))
      .sort((first, second) => second.created_at - first.created_at),
    isTruncated: result.documents.length === MAX_PRODUCT_SEARCH_RESULTS,
  };
}
