import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

/**
 * Shrinks by the keyboard's height. Place it at the root of a screen or modal.
 * Edge-to-edge Android no longer resizes the window, so both platforms use padding.
 */
export function KeyboardAvoidingArea({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.area, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
