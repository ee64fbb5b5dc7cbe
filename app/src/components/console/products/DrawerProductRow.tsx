import { formatInteger, formatWon, getPriceRange, isProductPublic, type Product } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTheme, radius, spacing } from '../../../constants';
import { useSoldCount } from '../../../hooks/console/useOrderFeed';
import { useIsOffline } from '../../../hooks/useConnection';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, Button, Icon, Pill, Thumbnail, Touchable } from '../../common';

interface DrawerProductRowProps {
  product: Product;
  position: number | null;
  isPinned: boolean;
  onTogglePin: () => void;
  onAdjustStock: () => void;
}

export function DrawerProductRow({
  product,
  position,
  isPinned,
  onTogglePin,
  onAdjustStock,
}: DrawerProductRowProps): ReactElement {
  const { products, stock } = useStrings().console;
  const isOffline = useIsOffline();
  const soldCount = useSoldCount(product.id);
  const priceText = formatWon(getPriceRange(product).minKrw);

  function renderTrailing(): ReactElement {
    if (isPinned)
      return (
        <Button
          label={products.unpin}
          icon="pin"
          variant="tint"
          size="small"
          isDisabled={isOffline}
          onPress={onTogglePin}
        />
      );
    if (!isProductPublic(product)) return <Pill label={products.notOnSale} />;
    if (product.status === 'sold_out') return <Pill label={products.soldOut} tone="danger" />;
    return (
      <Button
        label={products.pinNow}
        variant="outline"
        size="small"
        isDisabled={isOffline}
        onPress={onTogglePin}
      />
    );
  }

  return (
    <View testID={`drawer-product-${product.id}`} style={styles.row}>
      <Touchable accessibilityHint={stock.title} onPress={onAdjustStock} style={styles.product}>
        <Thumbnail url={product.images[0]} />
        <View style={styles.texts}>
          <AppText variant="subtitle" numberOfLines={2}>
            {position !== null && <AppText variant="subtitle" color="secondary">{`${position}  `}</AppText>}
            {product.name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {soldCount > 0 ? `${priceText} · ${products.sold(formatInteger(soldCount))}` : priceText}
          </AppText>
          <View style={styles.stock}>
            <AppText variant="pill" weight="medium" color="body">
              {products.left(formatInteger(product.stock))}
            </AppText>
            <Icon name="create-outline" size={12} color={lightTheme.link} />
          </View>
        </View>
      </Touchable>
      {renderTrailing()}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start', gap: 1 },
  stock: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: lightTheme.surfaceRaised,
  },
});
