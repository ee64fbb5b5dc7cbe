import { formatInteger, formatWon, getPriceRange, isLowStock, type Product } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTheme, radius, spacing } from '../../../constants';
import { useSoldCount } from '../../../hooks/console/useOrderFeed';
import { useIsOffline } from '../../../hooks/useConnection';
import { useStrings } from '../../../hooks/useStrings';
import {
  AppText,
  Button,
  Icon,
  ProgressBar,
  Skeleton,
  ThemeProvider,
  Thumbnail,
  Touchable,
} from '../../common';

function PinnedDetails({
  product,
  position,
  isCompact,
}: {
  product: Product;
  position: number;
  isCompact: boolean;
}): ReactElement {
  const { products } = useStrings().console;
  const soldCount = useSoldCount(product.id);
  const isSoldOut = product.stock === 0;
  const isStockUrgent = isSoldOut || isLowStock(product);
  return (
    <>
      <View style={styles.line}>
        <Icon name="pin" size={12} color={lightTheme.accent} />
        <AppText variant="pill" color="accent">
          {isCompact ? position : products.pinned(position)}
        </AppText>
        {isCompact && (
          <AppText variant="subtitle" numberOfLines={1} style={styles.fill}>
            {product.name}
          </AppText>
        )}
      </View>
      {!isCompact && (
        <AppText variant="subtitle" numberOfLines={1}>
          {product.name}
        </AppText>
      )}
      <View style={styles.line}>
        <AppText variant="label" weight="semibold" color="primary">
          {formatWon(getPriceRange(product).minKrw)}
        </AppText>
        <ProgressBar
          progress={soldCount / (soldCount + product.stock)}
          accessibilityLabel={products.sold(formatInteger(soldCount))}
          height={5}
          style={styles.progress}
        />
        <AppText
          variant="caption"
          weight={isStockUrgent ? 'semibold' : 'regular'}
          color={isStockUrgent ? 'danger' : 'secondary'}
          numberOfLines={1}
        >
          {isSoldOut ? products.soldOut : products.left(formatInteger(product.stock))}
        </AppText>
      </View>
    </>
  );
}

interface PinnedProductCardProps {
  pinned: { product: Product; position: number } | null;
  isLoading: boolean;
  isCompact: boolean;
  /** Absent when no other featured product is on sale. */
  onPinNext?: () => void;
  onPress: () => void;
}

export function PinnedProductCard({
  pinned,
  isLoading,
  isCompact,
  onPinNext,
  onPress,
}: PinnedProductCardProps): ReactElement {
  const { products } = useStrings().console;
  const isOffline = useIsOffline();

  function renderDetails(): ReactElement {
    if (pinned) return <PinnedDetails {...pinned} isCompact={isCompact} />;
    if (isLoading) return <Skeleton width="70%" />;
    return (
      <>
        <AppText variant="subtitle" numberOfLines={1}>
          {products.nothingPinned}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={isCompact ? 1 : 2}>
          {products.nothingPinnedHint}
        </AppText>
      </>
    );
  }

  return (
    <ThemeProvider name="light">
      <View testID="pinned-product" style={[styles.card, isCompact && styles.compactCard]}>
        <Touchable accessibilityHint={products.title} onPress={onPress} style={styles.product}>
          <Thumbnail
            url={pinned?.product.images[0]}
            size={isCompact ? 44 : 56}
            fallbackIcon={pinned ? undefined : 'pin-outline'}
          />
          <View style={styles.fill}>{renderDetails()}</View>
        </Touchable>
        {onPinNext && (
          <Button
            label={pinned ? products.next : products.pinFirst}
            icon="play-skip-forward"
            variant="tint"
            size="small"
            isDisabled={isOffline}
            onPress={onPinNext}
            style={styles.nextButton}
          />
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    padding: 10,
    borderRadius: radius.card,
    backgroundColor: lightTheme.surface,
  },
  compactCard: { padding: 5 },
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, overflow: 'hidden' },
  progress: { flex: 1, marginHorizontal: 2 },
  nextButton: { flexDirection: 'row-reverse', paddingHorizontal: 10 },
});
