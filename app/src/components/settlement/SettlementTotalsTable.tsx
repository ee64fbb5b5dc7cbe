import { formatWon, type SettlementTotals } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Divider } from '../common';

interface AmountRowProps {
  label: string;
  amountKrw: number;
  isTotal?: boolean;
  amountColor?: 'text' | 'success' | 'secondary';
}

export function AmountRow({
  label,
  amountKrw,
  isTotal = false,
  amountColor = 'text',
}: AmountRowProps): ReactElement {
  const amount = formatWon(amountKrw);
  return (
    <View style={styles.row} aria-label={`${label}: ${amount}`} accessible>
      <AppText variant={isTotal ? 'title' : 'body'} color={isTotal ? 'text' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'title' : 'subtitle'} color={amountColor}>
        {amount}
      </AppText>
    </View>
  );
}

export function SettlementTotalsTable({ totals }: { totals: SettlementTotals }): ReactElement {
  const { labels } = useStrings().settlement;
  return (
    <View style={styles.table}>
      <AmountRow label={labels.gross(totals.order_count)} amountKrw={totals.gross_krw} />
      <AmountRow label={labels.cancelled(totals.cancelled_count)} amountKrw={-totals.cancelled_krw} />
      <AmountRow label={labels.commission} amountKrw={0} amountColor="success" />
      <Divider />
      <AmountRow label={labels.net} amountKrw={totals.net_krw} isTotal />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
