import { MAX_FEATURED_PRODUCTS } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { useAddProductsOnSale } from '../../hooks/broadcasts/useAddProductsOnSale';
import type { FeaturedProduct } from '../../hooks/broadcasts/useBroadcastForm';
import { useIsOffline } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Button, FormSection, Thumbnail } from '../common';
import { ProductPickerSheet } from '../products/ProductPickerSheet';
import { ReorderProductsSheet } from './ReorderProductsSheet';

const TILE_SIZE = 72;

interface FeaturedProductsSectionProps {
  featuredProducts: readonly FeaturedProduct[];
  onChange: (productIds: string[]) => void;
}

function ProductTile({ product, position }: { product: FeaturedProduct; position: number }): ReactElement {
  return (
    <View style={styles.tile}>
      <Thumbnail url={product.imageUrl} size={TILE_SIZE} />
      <View style={styles.positionBadge}>
        <AppText variant="pill" color="onPrimary">
          {position}
        </AppText>
      </View>
      <AppText variant="caption" color="body" numberOfLines={1}>
        {product.name || ' '}
      </AppText>
    </View>
  );
}

export function FeaturedProductsSection({
  featuredProducts,
  onChange,
}: FeaturedProductsSectionProps): ReactElement {
  const strings = useStrings().broadcasts.form;
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'picker' | 'reorder' | null>(null);
  const productIds = featuredProducts.map(({ id }) => id);
  const { addProductsOnSale, isAdding } = useAddProductsOnSale(productIds, onChange);
  const hasProducts = productIds.length > 0;

  function showSheet(sheet: 'picker' | 'reorder'): void {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  return (
    <FormSection
      title={hasProducts ? `${strings.products} · ${productIds.length}` : strings.products}
      description={strings.productsHint}
    >
      {hasProducts && (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={featuredProducts}
          renderItem={({ item, index }) => <ProductTile product={item} position={index + 1} />}
          contentContainerStyle={styles.tiles}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={strings.chooseProducts}
          icon="add"
          variant="tint"
          size="small"
          isDisabled={isAdding}
          onPress={() => showSheet('picker')}
          style={styles.button}
        />
        {hasProducts ? (
          <Button
            label={strings.reorder}
            icon="swap-vertical"
            variant="tint"
            size="small"
            onPress={() => showSheet('reorder')}
            style={styles.button}
          />
        ) : (
          <Button
            label={strings.addAllOnSale}
            variant="tint"
            size="small"
            isLoading={isAdding}
            isDisabled={isOffline}
            onPress={addProductsOnSale}
            style={styles.button}
          />
        )}
      </View>
      <ProductPickerSheet
        isVisible={openSheet === 'picker'}
        title={strings.products}
        selectedIds={productIds}
        maxCount={MAX_FEATURED_PRODUCTS}
        onChange={onChange}
        onClose={() => setOpenSheet(null)}
      />
      <ReorderProductsSheet
        isVisible={openSheet === 'reorder'}
        featuredProducts={featuredProducts}
        onChange={onChange}
        onClose={() => setOpenSheet(null)}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  tile: { width: TILE_SIZE, gap: spacing.xs },
  positionBadge: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
