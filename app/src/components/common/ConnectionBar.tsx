import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, tones } from '../../constants';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStrings } from '../../hooks/useStrings';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The Offline or Reconnecting bar. `cachedAtMs` is the time of the data on screen. */
export function ConnectionBar({ cachedAtMs }: { cachedAtMs?: number | null }): ReactElement | null {
  const status = useConnectionStatus();
  const { common } = useStrings();
  const { formatRecentTime } = useDateFormat();
  if (status === 'online') return null;

  const isOffline = status === 'offline';
  const { foreground, background } = isOffline
    ? { foreground: colors.white, background: colors.offlineBar }
    : tones.warning;
  return (
    <View style={[styles.bar, { backgroundColor: background }]} role="status" aria-live="polite" accessible>
      <Icon name={isOffline ? 'cloud-offline-outline' : 'sync-outline'} size={16} color={foreground} />
      <AppText variant="label" weight="semibold" style={{ color: foreground }}>
        {isOffline ? common.offline : common.reconnecting}
      </AppText>
      {isOffline && (
        <AppText variant="bodySmall" style={[styles.detail, { color: foreground }]}>
          {cachedAtMs ? common.showingDataFrom(formatRecentTime(cachedAtMs)) : common.changesPaused}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 7,
  },
  detail: { flexShrink: 1 },
});
