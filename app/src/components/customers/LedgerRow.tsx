import type { PointLedgerEntry } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Card, ListRow, type IconName } from '../common';

const REASON_ICONS = {
  invite: 'gift-outline',
  redeem: 'bag-handle-outline',
  adjust: 'create-outline',
  returned: 'return-down-back',
  reversed: 'return-down-back',
} satisfies Record<string, IconName>;

/** An `adjust` row that names an order was written by that order's cancellation. */
function getDisplayedReason({
  reason,
  order_id: orderId,
  delta,
}: PointLedgerEntry): keyof typeof REASON_ICONS {
  if (reason !== 'adjust' || orderId === null) return reason;
  return delta > 0 ? 'returned' : 'reversed';
}

export function LedgerRow({ entry }: { entry: PointLedgerEntry }): ReactElement {
  const { customers } = useStrings();
  const { formatDateTime } = useDateFormat();
  const reason = getDisplayedReason(entry);
  const isCredit = entry.delta > 0;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={REASON_ICONS[reason]}
        tone={isCredit ? 'success' : 'neutral'}
        title={customers.detail.ledgerReasons[reason]}
        subtitle={[formatDateTime(entry.created_at), entry.note].filter(Boolean).join(' · ')}
        trailing={
          <AppText
            variant="subtitle"
            color={isCredit ? 'success' : 'text'}
          >{`${isCredit ? '+' : '−'}${customers.points(Math.abs(entry.delta))}`}</AppText>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
