import { formatWon, type Settlement, type SettlementTotals } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Button, Card, ListRow, showToast } from '../common';

interface RevisionCardProps {
  settlement: Settlement;
  currentTotals: SettlementTotals;
}

/** Compares the latest statement with the current figures, and issues the next revision. */
export function RevisionCard({ settlement, currentTotals }: RevisionCardProps): ReactElement {
  const strings = useStrings().settlement;
  const revision = useSellerAction('reviseSettlement');
  const rows = [
    [strings.labels.net, 'net_krw'],
    [strings.labels.received, 'received_krw'],
    [strings.labels.pending, 'pending_krw'],
  ] as const;

  async function sendRevision(): Promise<void> {
    const result = await revision.run({ broadcastId: settlement.broadcast_id });
    if (result.isSuccess) showToast(strings.revisionIssued(result.output.revision), 'success');
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="swap-horizontal"
        tone="warning"
        title={strings.changedTitle}
        subtitle={strings.changedMessage}
      />
      <View style={styles.row} aria-hidden>
        <View style={styles.label} />
        <AppText variant="caption" color="secondary" style={styles.amount}>
          {strings.statementColumn}
        </AppText>
        <AppText variant="caption" color="secondary" style={styles.amount}>
          {strings.currentColumn}
        </AppText>
      </View>
      {rows.map(([label, totalName]) => {
        const sentAmount = formatWon(settlement[totalName]);
        const currentAmount = formatWon(currentTotals[totalName]);
        return (
          <View
            key={totalName}
            accessible
            aria-label={`${label}: ${strings.statementColumn} ${sentAmount}, ${strings.currentColumn} ${currentAmount}`}
            style={styles.row}
          >
            <AppText variant="bodySmall" color="body" style={styles.label}>
              {label}
            </AppText>
            <AppText
              variant="bodySmall"
              color="secondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.amount}
            >
              {sentAmount}
            </AppText>
            <AppText
              variant="label"
              weight="semibold"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.amount}
            >
              {currentAmount}
            </AppText>
          </View>
        );
      })}
      <Button
        label={strings.sendRevision(settlement.revision + 1)}
        variant="tint"
        size="small"
        isLoading={revision.isPending}
        isDisabled={revision.isDisabled}
        onPress={() => void sendRevision()}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 3 },
  amount: { flex: 4, textAlign: 'right' },
  button: { marginTop: spacing.sm },
});
