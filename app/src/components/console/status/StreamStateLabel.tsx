import type { Broadcast } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants';
import { useBroadcastHealth } from '../../../hooks/console/useBroadcastHealth';
import { useStrings } from '../../../hooks/useStrings';
import { formatTimer } from '../../../lib/dateFormat';
import { AppText, Pill } from '../../common';

export function StreamStateLabel({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const strings = useStrings();
  const { streamState, nowMs } = useBroadcastHealth();
  return (
    <View style={styles.row}>
      {streamState === 'live' ? (
        <Pill label={strings.common.live} tone="live" />
      ) : (
        <Pill
          label={strings.console.streamStates[streamState]}
          tone={streamState === 'signal_lost' ? 'warning' : 'neutral'}
        />
      )}
      {broadcast.state === 'live' && broadcast.started_at !== null && (
        <AppText variant="subtitle" role="timer" numberOfLines={1} style={styles.timer}>
          {formatTimer(nowMs - broadcast.started_at)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  timer: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
