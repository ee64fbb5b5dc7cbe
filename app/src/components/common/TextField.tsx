import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, useInputFrameStyle, type FieldProps } from './Field';

interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, 'style' | 'editable'> {
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  style,
  prefix,
  suffix,
  trailing,
  isDisabled = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({ hasError: Boolean(error), isFocused, isDisabled });
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={frameStyle}>
        {prefix ? <AppText color="secondary">{prefix}</AppText> : null}
        <AppTextInput
          aria-label={label}
          editable={!isDisabled}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {suffix ? <AppText color="secondary">{suffix}</AppText> : null}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
});
