import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Pill, ThemeProvider, Touchable } from '../components/common';
import { darkTheme, MIN_TOUCH_SIZE, spacing } from '../constants';
import { useDocument } from '../hooks/useQuery';
import { useStrings } from '../hooks/useStrings';

/** The slim bar above the tabs that returns to the console. */
export function LiveBar({ broadcastId }: { broadcastId: string }): ReactElement {
  const navigation = useNavigation();
  const { common } = useStrings();
  const broadcast = useDocument('broadcasts', broadcastId).document;
  return (
    <ThemeProvider name="dark">
      <Touchable onPress={() => navigation.navigate('Console', { broadcastId })} style={styles.bar}>
        <Pill label={common.live} tone="live" />
        <AppText variant="label" numberOfLines={1} style={styles.title}>
          {broadcast?.title}
        </AppText>
        <AppText variant="label" weight="semibold" color="accent">
          {common.returnToConsole}
        </AppText>
        <Icon name="chevron-up" size={16} color={darkTheme.accent} />
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.gutter,
    backgroundColor: darkTheme.background,
  },
  title: { flex: 1 },
});
