import { formatSeoulDateTime } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { Button, Sheet } from '../../../app/src/components/common';
import { FONT_FAMILY, lightTheme, radius, spacing } from '../../../app/src/constants';
import { useStrings } from '../../../app/src/hooks/useStrings';
import type { DateTimePickerProps } from '../../../app/src/services/device/deviceServices';

const INPUT_STYLE = {
  padding: spacing.md,
  fontFamily: FONT_FAMILY,
  fontSize: 16,
  border: `1px solid ${lightTheme.inputBorder}`,
  borderRadius: radius.input,
};

export function BrowserDateTimePicker({
  title,
  valueMs,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { common } = useStrings();
  const [inputValue, setInputValue] = useState(formatSeoulDateTime(valueMs).replace(' ', 'T'));
  const pickedMs = Date.parse(`${inputValue}+09:00`);
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <Button label={common.done} isDisabled={Number.isNaN(pickedMs)} onPress={() => onConfirm(pickedMs)} />
      }
    >
      <input
        type="datetime-local"
        aria-label={title}
        value={inputValue}
        onChange={(event) => setInputValue(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
