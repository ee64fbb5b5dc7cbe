import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CountBadge, Icon, Touchable, type IconName } from '../components/common';
import { lightTheme, spacing } from '../constants';
import { useIsKeyboardVisible } from '../hooks/useKeyboard';
import { useOrderSummary } from '../hooks/useOrderSummary';
import { useStore } from '../hooks/useSession';
import { useStrings } from '../hooks/useStrings';
import { LiveBar } from './LiveBar';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Products: { selected: 'bag-handle', unselected: 'bag-handle-outline' },
  Broadcasts: { selected: 'videocam', unselected: 'videocam-outline' },
  Orders: { selected: 'receipt', unselected: 'receipt-outline' },
  More: { selected: 'grid', unselected: 'grid-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { common } = useStrings();
  const liveBroadcastId = useStore().live_broadcast_id;
  const stateCounts = useOrderSummary()?.state_counts;
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  return (
    <View>
      {liveBroadcastId ? <LiveBar broadcastId={liveBroadcastId} /> : null}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const badgeCount = name === 'Orders' && stateCounts ? stateCounts.pending + stateCounts.paid : 0;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={badgeCount > 0 ? `${common.tabs[name]}, ${badgeCount}` : common.tabs[name]}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={styles.tab}
            >
              <Icon
                name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
                size={23}
                color={isSelected ? lightTheme.primary : lightTheme.secondary}
              />
              <AppText
                variant="pill"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primary' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {common.tabs[name]}
              </AppText>
              <CountBadge count={badgeCount} style={styles.badge} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: lightTheme.border,
    backgroundColor: lightTheme.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  badge: { position: 'absolute', top: spacing.xs, left: '54%' },
});
