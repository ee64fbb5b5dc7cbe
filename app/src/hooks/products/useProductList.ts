import { matchesProductSearch, normalizeText } from '@dangol/domain';
import { createProductListQuery, type ProductListCriteria } from '../../services/productQueries';
import { useIsOffline } from '../useConnection';
import { useDebouncedValue } from '../useDebouncedValue';
import { usePagedQuery } from '../useQuery';
import { useProductSearch, type ProductResult } from './useProductSearch';

/** Lists or searches the whole catalogue. Offline, it filters the cached list instead. */
export function useProductList({ searchText, status }: ProductListCriteria): ProductResult {
  const isOffline = useIsOffline();
  const debouncedSearchText = useDebouncedValue(searchText);
  // Clearing applies at once, so that a search without a match is never taken for an empty store.
  const settledSearchText = searchText === '' ? '' : debouncedSearchText;
  const isSearching = !isOffline && normalizeText(settledSearchText) !== '';
  const listedStatus = isOffline ? null : status;

  const search = useProductSearch({ searchText: isSearching ? settledSearchText : '', status });
  const list = usePagedQuery(isSearching ? null : createProductListQuery(listedStatus), {
    isCached: listedStatus === null,
  });
  if (isSearching) return search;

  const documents = list.documents.filter(
    (product) =>
      (status === null || product.status === status) && matchesProductSearch(product.name, settledSearchText),
  );
  return { ...list, documents, isTruncated: false };
}
