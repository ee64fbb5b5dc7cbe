import { formatWon, MINUTE_MS, type Broadcast } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Pill, Thumbnail } from '../common';
import { TargetChannelIcons } from './TargetChannelIcons';

interface BroadcastSummaryProps {
  broadcast: Broadcast;
  nowMs: number;
}

function StatusPill({ broadcast, nowMs }: BroadcastSummaryProps): ReactElement | null {
  const { broadcasts: strings, common } = useStrings();
  const { formatDuration } = useDateFormat();
  const remainingMs = broadcast.scheduled_at - nowMs;
  switch (broadcast.state) {
    case 'scheduled':
      if (remainingMs < MINUTE_MS) return <Pill label={strings.dueNow} tone="accent" />;
      return <Pill label={strings.startsIn(formatDuration(remainingMs))} tone="info" />;
    case 'live':
      return <Pill label={common.live} tone="live" />;
    case 'failed':
      return <Pill label={strings.didNotStart} tone="danger" />;
    case 'ended':
      if (broadcast.replay_status === 'failed') return <Pill label={strings.replayFailed} tone="danger" />;
      return broadcast.replay_status === 'processing' ? <Pill label={strings.replayProcessing} /> : null;
  }
}

/** A broadcast's cover, title, time and status, to fill a row in either theme. */
export function BroadcastSummary({ broadcast, nowMs }: BroadcastSummaryProps): ReactElement {
  const strings = useStrings().broadcasts;
  const { formatDateTime, formatDuration } = useDateFormat();
  const statement = broadcast.latest_statement;
  const startMs = broadcast.started_at ?? broadcast.scheduled_at;
  const detail =
    broadcast.ended_at === null
      ? strings.productCount(broadcast.featured_product_ids.length)
      : formatDuration(broadcast.ended_at - startMs);

  return (
    <View style={styles.row}>
      <Thumbnail url={broadcast.cover_url} size={68} height={92} fallbackIcon="videocam-outline" />
      <View style={styles.texts}>
        <AppText variant="title" numberOfLines={2}>
          {broadcast.title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {formatDateTime(startMs, nowMs)} · {detail}
        </AppText>
        <View style={styles.details}>
          {statement && (
            <AppText variant="title" weight="bold" color="primary">
              {formatWon(statement.net_krw)}
            </AppText>
          )}
          {statement && (
            <AppText variant="caption" color="secondary">
              {strings.orderCount(statement.order_count)}
            </AppText>
          )}
          <StatusPill broadcast={broadcast} nowMs={nowMs} />
          {broadcast.state !== 'ended' && <TargetChannelIcons broadcast={broadcast} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
});
