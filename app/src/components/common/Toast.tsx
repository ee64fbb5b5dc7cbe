import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, darkTheme, radius, shadows, spacing } from '../../constants';
import { playHaptic } from '../../lib/haptics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ToastKind = 'success' | 'error' | 'info';

/** Clears the header, whose buttons stay usable while a toast shows. */
const TOP_OFFSET = 68;

export function showToast(message: string, kind: ToastKind = 'success'): void {
  Toast.show({ type: kind, text1: message, visibilityTime: kind === 'error' ? 5000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
  if (kind !== 'info') playHaptic(kind);
}

function renderToast(message: string | undefined, icon: IconName, iconColor: string): ReactElement {
  return (
    <View style={styles.toast} role="status">
      <Icon name={icon} color={iconColor} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && renderToast(text1, 'checkmark-circle', darkTheme.success),
  error: ({ text1, isVisible }) => isVisible && renderToast(text1, 'alert-circle', darkTheme.danger),
  info: ({ text1, isVisible }) => isVisible && renderToast(text1, 'information-circle', darkTheme.info),
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: darkTheme.surfaceRaised,
    boxShadow: shadows.overlay,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, color: colors.white },
});
