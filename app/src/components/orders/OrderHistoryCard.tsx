import type { Order } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Card } from '../common';

/** Who changed the state and when, the latest first. */
export function OrderHistoryCard({ order }: { order: Order }): ReactElement {
  const {
    common,
    orders: { detail },
  } = useStrings();
  const { formatDateTime } = useDateFormat();
  return (
    <Card style={styles.card}>
      {[...order.history].reverse().map(({ state, at, actor }, index) => (
        <View key={index} style={styles.entry}>
          <View style={[styles.dot, index === 0 && styles.latestDot]} />
          <View style={styles.texts}>
            <AppText variant="subtitle">
              {state === 'pending' ? detail.steps.pending : common.orderStates[state]}
            </AppText>
            <AppText variant="caption" color="secondary">
              {actor.name ?? detail.actors[actor.kind]}
            </AppText>
          </View>
          <AppText variant="caption" color="secondary">
            {formatDateTime(at)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.chartBar },
  latestDot: { backgroundColor: colors.accent },
  texts: { flex: 1 },
});
