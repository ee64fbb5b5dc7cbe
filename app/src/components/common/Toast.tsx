import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, darkTheme, lightTheme, radius, shadows, spacing } from '../../constants';
import { playHaptic } from '../../lib/haptics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ToastKind = 'success' | 'error' | 'info';

const VISIBLE_DURATIONS_MS: Record<ToastKind, number> = { success: 2500, info: 2500, error: 5000 };

/** Clears the header, whose buttons stay usable while a toast shows. */
const TOP_OFFSET = 68;

let latestToast: { message: string; kind: ToastKind; hidesAtMs: number } | null = null;

function presentLatestToast(): void {
  if (!latestToast) return;
  const visibilityTime = latestToast.hidesAtMs - Date.now();
  if (visibilityTime > 0) Toast.show({ type: latestToast.kind, text1: latestToast.message, visibilityTime });
}

export function showToast(message: string, kind: ToastKind = 'success'): void {
  latestToast = { message, kind, hidesAtMs: Date.now() + VISIBLE_DURATIONS_MS[kind] };
  presentLatestToast();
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

/** A modal covers the root host, so it needs its own. A toast that outlives the modal moves to the host below. */
export function ModalToastHost(): ReactElement {
  useEffect(() => presentLatestToast, []);
  return <ToastHost />;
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
    borderWidth: 1,
    borderColor: lightTheme.secondary,
    backgroundColor: lightTheme.text,
    boxShadow: shadows.overlay,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, color: colors.white },
});
