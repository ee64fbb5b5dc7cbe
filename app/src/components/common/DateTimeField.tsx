import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServices } from '../../hooks/useServices';
import { AppText } from './AppText';
import { Field, useInputFrameStyle, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DateTimeFieldProps extends FieldProps {
  valueMs: number;
  onChange: (valueMs: number) => void;
  minimumMs?: number;
  isDisabled?: boolean;
}

export function DateTimeField({
  valueMs,
  onChange,
  minimumMs,
  isDisabled = false,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { formatDateTime } = useDateFormat();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const frameStyle = useInputFrameStyle({ hasError: Boolean(fieldProps.error), isDisabled });

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function confirmValue(nextValueMs: number): void {
    setIsPickerVisible(false);
    onChange(nextValueMs);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${formatDateTime(valueMs)}`}
        disabled={isDisabled}
        onPress={openPicker}
        style={frameStyle}
      >
        <AppText style={styles.value}>{formatDateTime(valueMs)}</AppText>
        <Icon name="calendar-outline" size={18} />
      </Touchable>
      {isPickerVisible && (
        <DateTimePicker
          title={fieldProps.label}
          valueMs={valueMs}
          minimumMs={minimumMs}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerVisible(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
