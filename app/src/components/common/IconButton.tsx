import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, type Theme } from '../../constants';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tint' | 'translucent' | 'accent';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  badgeCount?: number;
  isDisabled?: boolean;
  testID?: string;
}

function getIconButtonColors(
  variant: IconButtonVariant,
  theme: Theme,
): { foreground: string; background: string } {
  return {
    plain: { foreground: theme.text, background: colors.transparent },
    tint: { foreground: theme.primary, background: theme.tint },
    translucent: { foreground: colors.white, background: colors.translucentWhite },
    accent: { foreground: colors.header, background: colors.accent },
  }[variant];
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  isDisabled = false,
  testID,
}: IconButtonProps): ReactElement {
  const { foreground, background } = getIconButtonColors(variant, useTheme());
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      testID={testID}
      style={[styles.button, { backgroundColor: background }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={foreground} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -2, right: -2 },
});
