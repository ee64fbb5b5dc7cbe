import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../constants';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';
import { useInvalidFieldRef } from './useInvalidFieldRef';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and inline error around any input. */
export function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const fieldRef = useInvalidFieldRef(Boolean(error));
  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
      <AppText variant="label" color="body">
        {label}
      </AppText>
      {children}
      {error ? (
        <View style={styles.error} role="alert" accessible>
          <Icon name="alert-circle" size={16} color={theme.danger} />
          <AppText variant="caption" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface InputFrameState {
  hasError: boolean;
  isFocused?: boolean;
  isDisabled?: boolean;
}

/** The bordered box shared by text, select and date inputs. */
export function useInputFrameStyle({
  hasError,
  isFocused,
  isDisabled,
}: InputFrameState): StyleProp<ViewStyle> {
  const theme = useTheme();
  const validBorderColor = isFocused ? theme.primary : theme.inputBorder;
  return [
    styles.frame,
    {
      backgroundColor: isDisabled ? theme.surfaceRaised : theme.surface,
      borderColor: hasError ? theme.danger : validBorderColor,
    },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.input,
  },
});
