import { formatInteger, formatWon, type Broadcast } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme, MIN_TOUCH_SIZE, spacing } from '../../../constants';
import { useBroadcastHealth } from '../../../hooks/console/useBroadcastHealth';
import { useBroadcastTotals } from '../../../hooks/console/useOrderFeed';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, Icon, Touchable } from '../../common';
import { DestinationBadges } from './DestinationBadges';
import { StreamThumbnail } from './StreamThumbnail';

const UNKNOWN_VALUE = '–';

/** `compact` is for short phones, and `line` for while the keyboard is open. */
export type SummarySize = 'full' | 'compact' | 'line';

function Metrics({ size }: { size: SummarySize }): ReactElement {
  const { summary } = useStrings().console;
  const { status } = useBroadcastHealth();
  const totals = useBroadcastTotals();
  const metrics = [
    { id: 'net-sales', label: summary.netSales, value: totals && formatWon(totals.net_krw) },
    { id: 'order-count', label: summary.orders, value: totals && formatInteger(totals.order_count) },
    { id: 'viewer-count', label: summary.viewers, value: status && formatInteger(status.viewer_count) },
  ];
  return (
    <View style={styles.metrics}>
      {metrics.map(({ id, label, value }) => (
        <View key={id} style={size === 'full' ? undefined : styles.inlineMetric}>
          <AppText variant={size === 'full' ? 'metric' : 'subtitle'} weight="bold" testID={`console-${id}`}>
            {value ?? UNKNOWN_VALUE}
          </AppText>
          {(size === 'full' || id !== 'net-sales') && (
            <AppText variant="caption" color="secondary">
              {label}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

interface ConsoleSummaryProps {
  broadcast: Broadcast;
  size: SummarySize;
  onPress: () => void;
}

export function ConsoleSummary({ broadcast, size, onPress }: ConsoleSummaryProps): ReactElement {
  const { summary } = useStrings().console;
  if (size === 'line') {
    return (
      <View style={styles.line}>
        <Metrics size={size} />
      </View>
    );
  }
  const isFull = size === 'full';
  return (
    <Touchable
      accessibilityHint={summary.openStatus}
      onPress={onPress}
      testID="console-summary"
      style={styles.summary}
    >
      <StreamThumbnail coverUrl={broadcast.cover_url} width={isFull ? 72 : 36} height={isFull ? 100 : 48} />
      <View style={styles.details}>
        {isFull && (
          <View style={styles.titleRow}>
            <AppText variant="subtitle" numberOfLines={1} style={styles.title}>
              {broadcast.title}
            </AppText>
            <Icon name="chevron-forward" size={14} />
          </View>
        )}
        <Metrics size={size} />
        <DestinationBadges />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  details: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  inlineMetric: { flexDirection: 'row-reverse', alignItems: 'baseline', gap: spacing.xs },
  line: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: darkTheme.border,
  },
});
