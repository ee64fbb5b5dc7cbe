import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, spacing, tones, type Theme } from '../../constants';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

export type ButtonVariant = 'accent' | 'primary' | 'tint' | 'outline' | 'danger' | 'dangerOutline' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` is 44 high, for rows and cards. `large` is 50 high, for footers. */
  size?: 'small' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface ButtonColors {
  foreground: string;
  background: string;
  border?: string;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean, theme: Theme): ButtonColors {
  if (isDisabled) {
    return {
      foreground: theme.disabled,
      background: variant === 'link' ? colors.transparent : theme.surfaceRaised,
    };
  }
  const colorsByVariant: Record<ButtonVariant, ButtonColors> = {
    accent: { foreground: colors.header, background: colors.accent },
    primary: { foreground: theme.onPrimary, background: theme.primary },
    tint: { foreground: theme.primary, background: theme.tint },
    outline: { foreground: theme.primary, background: colors.transparent, border: theme.outline },
    danger: { foreground: colors.white, background: tones.danger.foreground },
    dangerOutline: { foreground: theme.danger, background: colors.transparent, border: theme.danger },
    link: { foreground: theme.link, background: colors.transparent },
  };
  return colorsByVariant[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { foreground, background, border } = getButtonColors(variant, isDisabled && !isLoading, useTheme());
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? label}
      testID={testID}
      style={[
        styles.button,
        styles[size],
        variant === 'link' && styles.link,
        { backgroundColor: background, borderColor: border ?? colors.transparent },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={foreground} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant={size === 'large' ? 'title' : 'label'}
        weight="semibold"
        align="center"
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  small: { minHeight: MIN_TOUCH_SIZE, minWidth: 72, paddingHorizontal: 14 },
  large: { minHeight: 50, paddingHorizontal: spacing.lg },
  link: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
