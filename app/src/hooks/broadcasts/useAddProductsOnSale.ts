import { MAX_FEATURED_PRODUCTS } from '@dangol/domain';
import { useState } from 'react';
import { showToast } from '../../components/common';
import { getErrorCode } from '../../lib/appError';
import { getErrorMessage } from '../../locales';
import { createProductListQuery } from '../../services/productQueries';
import { useStoreDatabase } from '../useQuery';
import { useStrings } from '../useStrings';

/** Appends every product on sale, newest first, up to the broadcast's limit. */
export function useAddProductsOnSale(
  featuredIds: readonly string[],
  onChange: (featuredIds: string[]) => void,
): { addProductsOnSale: () => void; isAdding: boolean } {
  const database = useStoreDatabase();
  const strings = useStrings();
  const [isAdding, setIsAdding] = useState(false);

  function appendProducts(products: readonly { id: string }[]): void {
    const nextIds = [...new Set([...featuredIds, ...products.map(({ id }) => id)])].slice(
      0,
      MAX_FEATURED_PRODUCTS,
    );
    if (nextIds.length > featuredIds.length) onChange(nextIds);
    else showToast(strings.broadcasts.form.nothingToAdd, 'info');
  }

  function addProductsOnSale(): void {
    setIsAdding(true);
    void database
      .fetchPage({
        ...createProductListQuery('on_sale'),
        limit: MAX_FEATURED_PRODUCTS,
      })
      .then(appendProducts, (error: unknown) =>
        showToast(getErrorMessage(strings, getErrorCode(error)), 'error'),
      )
      .finally(() => setIsAdding(false));
  }

  return { addProductsOnSale, isAdding };
}
