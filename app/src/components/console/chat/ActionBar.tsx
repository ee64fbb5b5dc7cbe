import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { darkTheme, MIN_TOUCH_SIZE, radius, spacing } from '../../../constants';

/** The strip above the reply box. Its contents share one height, so that swapping them moves no message. */
export function ActionBar({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.bar, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.xs,
    marginHorizontal: spacing.gutter,
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    backgroundColor: darkTheme.surface,
  },
});
