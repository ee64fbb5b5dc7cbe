import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '../../constants';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 999;

/** Renders nothing for a count of zero. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="pill" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  count: { color: colors.header },
});
