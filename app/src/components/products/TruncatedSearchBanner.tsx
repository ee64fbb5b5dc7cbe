import { MAX_PRODUCT_SEARCH_RESULTS } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { Banner } from '../common';

export function TruncatedSearchBanner(): ReactElement {
  const { products } = useStrings();
  return <Banner tone="info" message={products.searchTruncated(MAX_PRODUCT_SEARCH_RESULTS)} />;
}
