import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import type { OrderScope } from '../../hooks/orders/orderQueries';
import { useCourierExport } from '../../hooks/orders/useCourierExport';
import type { TargetState } from '../../hooks/orders/useOrderActions';
import { useIsOffline } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Button, HeroCard } from '../common';

const TARGET_STATES = {
  pending: 'paid',
  paid: 'confirmed',
  confirmed: 'shipped',
  overdue: 'cancelled',
} as const;

function hasBulkAction(filter: OrderScope['filter']): filter is keyof typeof TARGET_STATES {
  return filter in TARGET_STATES;
}

interface BulkActionCardProps {
  scope: OrderScope;
  orderCount: number;
  /** The courier sheet ignores a search, so it is not offered during one. */
  isSearching: boolean;
  isDisabled: boolean;
  onStart: (toState: TargetState) => void;
}

/** The action that moves a whole filter to its next state. */
export function BulkActionCard({
  scope: { filter, broadcastId },
  orderCount,
  isSearching,
  isDisabled,
  onStart,
}: BulkActionCardProps): ReactElement | null {
  const { bulk, courierSheet } = useStrings().orders;
  const isOffline = useIsOffline();
  const { shareCourierSheet, isExporting } = useCourierExport(broadcastId);
  if (!hasBulkAction(filter)) return null;

  const toState = TARGET_STATES[filter];
  const hasExport = filter === 'confirmed' && !isSearching;
  return (
    <HeroCard style={[styles.card, !hasExport && styles.row]}>
      <View style={!hasExport && styles.flexible}>
        <AppText variant="heading">{bulk.orderCount(orderCount)}</AppText>
        <AppText variant="caption" color="body">
          {bulk.summaries[filter]}
        </AppText>
      </View>
      <View style={styles.row}>
        {hasExport && (
          <Button
            label={courierSheet}
            icon="share-outline"
            size="small"
            isLoading={isExporting}
            isDisabled={isDisabled || isOffline}
            onPress={() => void shareCourierSheet()}
            style={styles.flexible}
          />
        )}
        <Button
          label={bulk.allActions[toState]}
          variant="accent"
          size="small"
          isDisabled={isDisabled || isOffline}
          onPress={() => onStart(toState)}
          style={hasExport && styles.flexible}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
});
