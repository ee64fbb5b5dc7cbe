import { formatWon, getPriceRange, isLowStock, type Product, type ProductStatus } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Pill, Thumbnail } from '../common';

const STATUS_TONES: Record<ProductStatus, Tone> = {
  on_sale: 'success',
  sold_out: 'danger',
  draft: 'info',
  hidden: 'neutral',
};

/** A product's image, name, price, status and stock, to fill a row. */
export function ProductSummary({
  product,
  thumbnailSize,
}: {
  product: Product;
  thumbnailSize: number;
}): ReactElement {
  const strings = useStrings().products;
  const { minKrw, maxKrw } = getPriceRange(product);
  const soldOutCount = product.variants.filter((variant) => variant.stock === 0).length;
  const isPartlySoldOut = product.stock > 0 && soldOutCount > 0;
  const notes = [
    product.stock > 0 && !isLowStock(product) && strings.stockCount(product.stock),
    product.variants.length > 0 && !isPartlySoldOut && strings.variantCount(product.variants.length),
    product.supplier_item_id !== null && strings.supplied,
  ].filter(Boolean);

  return (
    <View style={styles.row}>
      <Thumbnail url={product.images[0]} size={thumbnailSize} />
      <View style={styles.texts}>
        <AppText variant="subtitle" numberOfLines={2}>
          {product.name}
        </AppText>
        <AppText variant="title" weight="bold" color="primary">
          {minKrw === maxKrw ? formatWon(minKrw) : strings.priceFrom(formatWon(minKrw))}
        </AppText>
        <View style={styles.details}>
          <Pill label={strings.statuses[product.status]} tone={STATUS_TONES[product.status]} />
          {isLowStock(product) && <Pill label={strings.lowStock(product.stock)} tone="warning" />}
          {isPartlySoldOut && <Pill label={strings.soldOutVariants(soldOutCount)} tone="warning" />}
          {notes.length > 0 && (
            <AppText variant="caption" color="secondary" style={styles.notes}>
              {notes.join(' · ')}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  notes: { flexShrink: 1 },
});
