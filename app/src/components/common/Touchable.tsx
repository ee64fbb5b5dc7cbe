import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY } from '../../constants';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed feedback. */
export function Touchable({ style, role = 'button', ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
