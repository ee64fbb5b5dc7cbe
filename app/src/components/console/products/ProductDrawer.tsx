import type { Broadcast, Product } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../constants';
import { useDrawerProducts, type DrawerProduct } from '../../../hooks/console/useDrawerProducts';
import { useIsOffline } from '../../../hooks/useConnection';
import type { QueryResult } from '../../../hooks/useQuery';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, Button, SearchField, Sheet, showToast } from '../../common';
import { TruncatedSearchBanner } from '../../products/TruncatedSearchBanner';
import { FeedPlaceholder } from '../FeedPlaceholder';
import { DrawerProductRow } from './DrawerProductRow';
import { QuickAddSheet } from './QuickAddSheet';
import { StockSheet } from './StockSheet';

interface ProductDrawerProps {
  broadcast: Broadcast;
  featuredProducts: QueryResult<Product>;
  pinnedProductId: string | null;
  onPin: (productId: string | null) => void;
  onClose: () => void;
}

export function ProductDrawer({
  broadcast,
  featuredProducts,
  pinnedProductId,
  onPin,
  onClose,
}: ProductDrawerProps): ReactElement {
  const { products } = useStrings().console;
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [stockProductId, setStockProductId] = useState<string | null>(null);
  const { results, isSearching, isTruncated } = useDrawerProducts(
    broadcast,
    featuredProducts.documents,
    searchText,
  );
  const stockProduct = results.find(({ product }) => product.id === stockProductId)?.product;
  const firstStoreResultIndex = results.findIndex(({ position }) => position === null);

  function pinAndClose(productId: string): void {
    onPin(productId);
    onClose();
  }

  function pinNewProduct(productId: string): void {
    onPin(productId);
    setIsAdding(false);
    showToast(products.added);
  }

  function renderProduct({ item, index }: { item: DrawerProduct; index: number }): ReactElement {
    const productId = item.product.id;
    const isPinned = productId === pinnedProductId;
    return (
      <>
        {index === firstStoreResultIndex && (
          <AppText variant="label" color="secondary" role="heading" style={styles.sectionTitle}>
            {products.otherProducts}
          </AppText>
        )}
        <DrawerProductRow
          {...item}
          isPinned={isPinned}
          onTogglePin={() => (isPinned ? onPin(null) : pinAndClose(productId))}
          onAdjustStock={() => setStockProductId(productId)}
        />
      </>
    );
  }

  return (
    <Sheet
      isVisible
      isTall
      isScrollable={false}
      onClose={onClose}
      title={products.title}
      headerAccessory={
        <AppText variant="caption" weight="medium" color="secondary">
          {products.featuredCount(broadcast.featured_product_ids.length)}
        </AppText>
      }
      footer={
        <Button
          label={products.quickAdd}
          icon="add"
          isDisabled={isOffline}
          onPress={() => setIsAdding(true)}
        />
      }
      overlay={
        <>
          {stockProduct && <StockSheet product={stockProduct} onClose={() => setStockProductId(null)} />}
          {isAdding && <QuickAddSheet onCreated={pinNewProduct} onClose={() => setIsAdding(false)} />}
        </>
      }
    >
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={products.search}
        style={styles.search}
      />
      {results.length === 0 ? (
        <FeedPlaceholder
          query={{ ...featuredProducts, isLoading: featuredProducts.isLoading || isSearching }}
          icon={searchText ? 'search-outline' : 'bag-handle-outline'}
          title={searchText ? products.noResultsTitle : products.emptyTitle}
          message={searchText ? products.noResultsMessage : products.emptyMessage}
        />
      ) : (
        <FlatList
          data={results}
          keyExtractor={({ product }) => product.id}
          renderItem={renderProduct}
          ListHeaderComponent={isTruncated ? <TruncatedSearchBanner /> : null}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  list: { paddingHorizontal: spacing.gutter },
  sectionTitle: { marginTop: spacing.sm },
});
