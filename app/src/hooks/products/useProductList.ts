import { matchesSearchQuery, normalizeText, type Product } from '@dangol/domain';
import { createProductListQuery, type ProductListCriteria } from '../../services/productQueries';
import { useIsOffline } from '../useConnection';
import { useDebouncedValue } from '../useDebouncedValue';
import { usePagedQuery, type QueryResult } from '../useQuery';

/** Searches the whole catalogue. Offline, it searches the cached list instead. */
export function useProductList({ searchText, status }: ProductListCriteria): QueryResult<Product> {
  const isOffline = useIsOffline();
  const debouncedSearchText = useDebouncedValue(searchText);
  // Clearing applies at once, so that a search without a match is never taken for an empty store.
  const settledSearchText = searchText === '' ? '' : normalizeText(debouncedSearchText);
  const criteria = isOffline ? { searchText: '', status: null } : { searchText: settledSearchText, status };
  const isUnfiltered = criteria.searchText === '' && criteria.status === null;

  function isMatch(product: Product): boolean {
    return (
      (status === null || product.status === status) && matchesSearchQuery([product.name], settledSearchText)
    );
  }

  // A `filter` keeps loading pages until enough rows pass, which cannot finish offline.
  const result = usePagedQuery(createProductListQuery(criteria), {
    isCached: isUnfiltered,
    filter: criteria.searchText === '' ? undefined : isMatch,
  });
  return isOffline ? { ...result, documents: result.documents.filter(isMatch) } : result;
}
