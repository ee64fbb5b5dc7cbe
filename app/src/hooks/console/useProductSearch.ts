import {
  getSearchToken,
  isProductPublic,
  matchesSearchQuery,
  normalizeText,
  type Broadcast,
  type Product,
} from '@dangol/domain';
import { useDebouncedValue } from '../useDebouncedValue';
import { useQuery } from '../useQuery';

const MAX_STORE_RESULTS = 30;

export interface DrawerProduct {
  product: Product;
  /** The number that viewers see, or null for a product that is not in the broadcast. */
  position: number | null;
}

/** The featured products that match `searchText` by name or number, then the store's other matches. */
export function useProductSearch(
  broadcast: Broadcast,
  featuredProducts: readonly Product[],
  searchText: string,
): { results: DrawerProduct[]; isSearching: boolean } {
  const debouncedText = useDebouncedValue(searchText);
  const searchToken = getSearchToken(debouncedText);
  const storeSearch = useQuery(
    searchToken === null
      ? null
      : {
          collection: 'products',
          filters: [['search_tokens', 'array-contains', searchToken]],
          limit: MAX_STORE_RESULTS,
        },
    { isCached: false },
  );

  const featuredIds = broadcast.featured_product_ids;
  const searchedNumber = Number.parseInt(normalizeText(searchText), 10);
  const featuredResults = featuredProducts
    .map((product) => ({ product, position: featuredIds.indexOf(product.id) + 1 }))
    .filter(
      ({ product, position }) =>
        position === searchedNumber || matchesSearchQuery([product.name], searchText),
    );
  const storeResults = storeSearch.documents
    .filter((product) => !featuredIds.includes(product.id) && isProductPublic(product))
    .filter((product) => searchText !== '' && matchesSearchQuery([product.name], searchText))
    .map((product) => ({ product, position: null }));

  return {
    results: [...featuredResults, ...storeResults],
    isSearching: debouncedText !== searchText || storeSearch.isLoading,
  };
}
