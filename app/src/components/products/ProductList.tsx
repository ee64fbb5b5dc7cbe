import type { Product, ProductStatus } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import type { ProductResult } from '../../hooks/products/useProductSearch';
import { useIsOffline } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';
import type { ProductListCriteria } from '../../services/productQueries';
import { ChipRow, EmptyState, PagedList, SearchField } from '../common';
import { DeleteProductDialog } from './DeleteProductDialog';
import { ProductRow } from './ProductRow';
import { TruncatedSearchBanner } from './TruncatedSearchBanner';

const FILTER_STATUSES: readonly ProductStatus[] = ['on_sale', 'sold_out', 'draft', 'hidden'];

export const ALL_PRODUCTS: ProductListCriteria = { searchText: '', status: null };

interface ProductListProps {
  query: ProductResult;
  criteria: ProductListCriteria;
  onCriteriaChange: (criteria: ProductListCriteria) => void;
  onBrowseSuppliedBrands: () => void;
}

export function ProductList({
  query,
  criteria,
  onCriteriaChange,
  onBrowseSuppliedBrands,
}: ProductListProps): ReactElement {
  const navigation = useNavigation();
  const { common, products: strings } = useStrings();
  const isOffline = useIsOffline();
  const [productToDelete, setProductToDelete] = useState<Product | null>(null);
  const isFiltered = criteria.searchText !== '' || criteria.status !== null;
  const isStoreEmpty = !isFiltered && !query.isLoading && query.documents.length === 0;

  const firstProductState = (
    <EmptyState
      icon="add"
      title={strings.emptyTitle}
      message={strings.emptyMessage}
      action={{
        label: strings.addProduct,
        isDisabled: isOffline,
        onPress: () => navigation.navigate('ProductForm'),
      }}
      secondaryAction={{ label: strings.browseSuppliedBrands, onPress: onBrowseSuppliedBrands }}
    />
  );
  const noMatchState = (
    <EmptyState
      icon="search-outline"
      title={strings.noMatchTitle}
      message={strings.noMatchMessage}
      secondaryAction={{ label: strings.showAll, onPress: () => onCriteriaChange(ALL_PRODUCTS) }}
    />
  );

  return (
    <>
      {!isStoreEmpty && (
        <View style={styles.filters}>
          <SearchField
            value={criteria.searchText}
            onChangeText={(searchText) => onCriteriaChange({ ...criteria, searchText })}
            placeholder={strings.search}
            style={styles.search}
          />
          <ChipRow<ProductStatus | 'all'>
            options={[
              { value: 'all', label: common.all },
              ...FILTER_STATUSES.map((value) => ({ value, label: strings.statuses[value] })),
            ]}
            value={criteria.status ?? 'all'}
            onChange={(value) => onCriteriaChange({ ...criteria, status: value === 'all' ? null : value })}
          />
        </View>
      )}
      <PagedList
        query={query}
        header={query.isTruncated ? <TruncatedSearchBanner /> : null}
        renderItem={(product) => <ProductRow product={product} onDelete={setProductToDelete} />}
        empty={isFiltered ? noMatchState : firstProductState}
        contentContainerStyle={styles.list}
      />
      {productToDelete && (
        <DeleteProductDialog product={productToDelete} onClose={() => setProductToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.md, gap: spacing.xs },
  search: { marginHorizontal: spacing.gutter },
  list: { paddingTop: spacing.xs },
});
