import { formatWon, getSupplierMargin, type SupplierItem } from '@dangol/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTheme, radius, spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Thumbnail } from '../common';

function Figure({
  label,
  amountKrw,
  color = 'text',
}: {
  label: string;
  amountKrw: number;
  color?: 'text' | 'success';
}): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText variant="subtitle" color={color}>
        {formatWon(amountKrw)}
      </AppText>
    </View>
  );
}

export function SupplierItemSummary({
  item,
  badge,
}: {
  item: SupplierItem;
  badge?: ReactNode;
}): ReactElement {
  const strings = useStrings().products.supplier;
  const { marginKrw, marginPercent } = getSupplierMargin(item);
  return (
    <>
      <View style={styles.heading}>
        <Thumbnail url={item.images[0]} size={60} />
        <View style={styles.names}>
          <AppText variant="caption" weight="medium" color="accent" numberOfLines={1}>
            {item.brand}
          </AppText>
          <AppText variant="title" numberOfLines={2}>
            {item.name}
          </AppText>
        </View>
        {badge}
      </View>
      <View style={styles.figures}>
        <Figure label={strings.wholesale} amountKrw={item.wholesale_krw} />
        <Figure label={strings.suggestedPrice} amountKrw={item.suggested_price_krw} />
        <Figure label={strings.margin(marginPercent)} amountKrw={marginKrw} color="success" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: lightTheme.background,
  },
  figure: { flexGrow: 1 },
});
