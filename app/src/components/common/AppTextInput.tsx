import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { darkTheme, FONT_FAMILY, MAX_FONT_SCALE, MIN_TOUCH_SIZE, typography } from '../../constants';
import { useTheme } from './ThemeProvider';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless, themed input that fills its row. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const theme = useTheme();
  return (
    <TextInput
      placeholderTextColor={theme.secondary}
      keyboardAppearance={theme === darkTheme ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: theme.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it shifts single-line input text off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILY,
    fontSize: typography.body.fontSize,
  },
});
