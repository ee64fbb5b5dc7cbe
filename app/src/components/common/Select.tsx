import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { lightTheme } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText } from './AppText';
import { Button } from './Button';
import { Field, useInputFrameStyle, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface SelectProps<Value extends string> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

export function Select<Value extends string>({
  options,
  value,
  onChange,
  isLabelHidden = false,
  isDisabled = false,
  ...fieldProps
}: SelectProps<Value>): ReactElement {
  const strings = useStrings();
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const frameStyle = useInputFrameStyle({ hasError: Boolean(fieldProps.error), isDisabled });
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  const items = options.map((option) => (
    <Picker.Item key={option.value} value={option.value} label={option.label} />
  ));
  const summary = (
    <>
      <AppText numberOfLines={1} style={styles.value} aria-hidden>
        {selectedLabel}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </>
  );

  // The iOS picker is an inline wheel, so it opens in a sheet. Android's opens its own dialog when touched.
  const control =
    Platform.OS === 'ios' ? (
      <>
        <Touchable
          role="combobox"
          aria-label={fieldProps.label}
          aria-valuetext={selectedLabel}
          disabled={isDisabled}
          onPress={() => setIsWheelVisible(true)}
          style={frameStyle}
        >
          {summary}
        </Touchable>
        <Sheet
          isVisible={isWheelVisible}
          title={fieldProps.label}
          onClose={() => setIsWheelVisible(false)}
          isScrollable={false}
          footer={<Button label={strings.common.done} onPress={() => setIsWheelVisible(false)} />}
        >
          <Picker
            selectedValue={value}
            onValueChange={(nextValue) => onChange(nextValue)}
            itemStyle={styles.wheelItem}
          >
            {items}
          </Picker>
        </Sheet>
      </>
    ) : (
      <View style={frameStyle}>
        {summary}
        <View style={styles.touchLayer}>
          <Picker
            accessibilityLabel={fieldProps.label}
            prompt={fieldProps.label}
            enabled={!isDisabled}
            selectedValue={value}
            onValueChange={(nextValue) => onChange(nextValue)}
            style={styles.picker}
          >
            {items}
          </Picker>
        </View>
      </View>
    );

  return isLabelHidden ? (
    <View style={fieldProps.style}>{control}</View>
  ) : (
    <Field {...fieldProps}>{control}</Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  wheelItem: { color: lightTheme.text },
  // Not fully transparent, because TalkBack skips views with zero alpha.
  touchLayer: { position: 'absolute', inset: 0, opacity: 0.01 },
  picker: { flex: 1 },
});
