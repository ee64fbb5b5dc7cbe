import {
  isProductPublic,
  matchesProductSearch,
  normalizeText,
  type Broadcast,
  type Product,
} from '@dangol/domain';
import { useProductSearch } from '../products/useProductSearch';
import { useDebouncedValue } from '../useDebouncedValue';

export interface DrawerProduct {
  product: Product;
  /** The number that viewers see, or null for a product that is not in the broadcast. */
  position: number | null;
}

/** The featured products that match `searchText` by name or number, then the store's other matches. */
export function useDrawerProducts(
  broadcast: Broadcast,
  featuredProducts: readonly Product[],
  searchText: string,
): { results: DrawerProduct[]; isSearching: boolean; isTruncated: boolean } {
  const debouncedText = useDebouncedValue(searchText);
  const storeSearch = useProductSearch({ searchText: debouncedText, status: null });

  const featuredIds = broadcast.featured_product_ids;
  const searchedNumber = Number.parseInt(normalizeText(searchText), 10);
  const featuredResults = featuredProducts
    .map((product) => ({ product, position: featuredIds.indexOf(product.id) + 1 }))
    .filter(
      ({ product, position }) =>
        position === searchedNumber || matchesProductSearch(product.name, searchText),
    );
  const storeResults = storeSearch.documents
    .filter((product) => !featuredIds.includes(product.id) && isProductPublic(product))
    .filter((product) => searchText !== '' && matchesProductSearch(product.name, searchText))
    .map((product) => ({ product, position: null }));

  return {
    results: [...featuredResults, ...storeResults],
    isSearching: debouncedText !== searchText || storeSearch.isLoading,
    isTruncated: storeSearch.isTruncated,
  };
}
