import { formatWon, type SettlementTotals } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText, HeroCard } from '../common';

export function NetSalesCard({ totals }: { totals: SettlementTotals }): ReactElement {
  const strings = useStrings().settlement;
  const { net_krw: netKrw, received_krw: receivedKrw, pending_krw: pendingKrw } = totals;
  return (
    <HeroCard>
      <AppText variant="bodySmall" color="body">
        {strings.labels.netSales}
      </AppText>
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit testID="net-sales">
        {formatWon(netKrw)}
      </AppText>
      <View style={styles.bar} aria-hidden>
        {receivedKrw > 0 && (
          <View style={[styles.segment, styles.received, { flex: receivedKrw / netKrw }]} />
        )}
        {pendingKrw > 0 && <View style={[styles.segment, styles.pending, { flex: pendingKrw / netKrw }]} />}
        {netKrw === 0 && <View style={[styles.segment, styles.empty]} />}
      </View>
      <View style={styles.legend}>
        <AppText variant="caption">{strings.received(formatWon(receivedKrw))}</AppText>
        <AppText variant="caption">{strings.pending(formatWon(pendingKrw))}</AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginVertical: spacing.sm },
  segment: { height: 8, minWidth: 8, borderRadius: radius.round },
  received: { backgroundColor: colors.successOnDark },
  pending: { backgroundColor: colors.accentOnDark },
  empty: { flex: 1, backgroundColor: colors.translucentWhite },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
