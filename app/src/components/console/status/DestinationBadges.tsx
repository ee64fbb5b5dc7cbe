import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme, radius, spacing } from '../../../constants';
import { useBroadcastHealth, type DestinationState } from '../../../hooks/console/useBroadcastHealth';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, ChannelIcon, Icon, type IconName } from '../../common';

const STATE_ICONS: Record<DestinationState, { name: IconName; color: string }> = {
  waiting: { name: 'remove', color: darkTheme.secondary },
  connecting: { name: 'ellipsis-horizontal', color: darkTheme.secondary },
  live: { name: 'checkmark', color: darkTheme.success },
  paused: { name: 'pause', color: darkTheme.warning },
  failed: { name: 'alert-circle', color: darkTheme.danger },
};

export function DestinationBadges(): ReactElement {
  const strings = useStrings();
  const { status } = strings.console;
  const { destinations, links } = useBroadcastHealth();
  return (
    <View style={styles.row}>
      {destinations.map(({ kind, state }) => (
        <View
          key={kind}
          role="img"
          aria-label={`${strings.common.channelNames[kind]}: ${status.states[state]}`}
          style={styles.badge}
        >
          <ChannelIcon kind={kind} size={13} color={darkTheme.text} />
          <Icon {...STATE_ICONS[state]} size={12} />
        </View>
      ))}
      {links && (
        <View
          role="img"
          aria-label={`${status.purchaseLinks}: ${status.linksSent(links.sent_count)}, ${status.linksFailed(links.failed_count)}`}
          style={styles.badge}
        >
          <Icon name="link" size={13} color={darkTheme.text} />
          <AppText variant="pill">{links.sent_count}</AppText>
          {links.failed_count > 0 && (
            <>
              <Icon {...STATE_ICONS.failed} size={12} />
              <AppText variant="pill" color="danger">
                {links.failed_count}
              </AppText>
            </>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: 22,
    paddingHorizontal: 7,
    borderRadius: radius.round,
    backgroundColor: darkTheme.surface,
  },
});
