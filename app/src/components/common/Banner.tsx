import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, tones, type Tone } from '../../constants';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
  style?: StyleProp<ViewStyle>;
}

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle-outline',
  warning: 'warning-outline',
  success: 'checkmark-circle-outline',
};

export function Banner({ message, title, tone = 'info', icon, action, style }: BannerProps): ReactElement {
  const { foreground, background } = tones[tone];
  const textStyle = { color: foreground };
  return (
    <View
      style={[styles.banner, { backgroundColor: background }, style]}
      role={tone === 'danger' ? 'alert' : undefined}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle-outline'} size={18} color={foreground} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="label" weight="semibold" style={textStyle}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="bodySmall" style={textStyle}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          disabled={action.isDisabled}
          style={[styles.action, action.isDisabled && styles.disabled]}
        >
          <AppText variant="label" weight="semibold" align="right" style={textStyle}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  texts: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
    marginLeft: spacing.xs,
  },
  disabled: { opacity: 0.5 },
});
