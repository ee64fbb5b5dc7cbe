import { VERIFICATION_CODE_LENGTH } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { AppText, AppTextInput, Field, useTheme } from '../common';

interface CodeInputProps {
  label: string;
  hint: string;
  error: string | null;
  value: string;
  onChangeText: (text: string) => void;
}

/** One box per digit, under a single invisible input, so that paste and SMS autofill work. */
export function CodeInput({ value, onChangeText, ...fieldProps }: CodeInputProps): ReactElement {
  const theme = useTheme();

  function getBorderColor(digitIndex: number): string {
    if (fieldProps.error) return theme.danger;
    return digitIndex === value.length ? theme.primary : theme.inputBorder;
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View style={styles.boxes} aria-hidden>
          {Array.from({ length: VERIFICATION_CODE_LENGTH }, (_, digitIndex) => (
            <View
              key={digitIndex}
              style={[
                styles.box,
                { borderColor: getBorderColor(digitIndex), backgroundColor: theme.surface },
              ]}
            >
              <AppText variant="headline">{value.charAt(digitIndex)}</AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          aria-label={fieldProps.label}
          value={value}
          onChangeText={onChangeText}
          keyboardType="number-pad"
          textContentType="oneTimeCode"
          autoComplete="sms-otp"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
});
