import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import type { DateTimePickerProps } from '../../services/device/deviceServices';
import { Button } from './Button';
import { Sheet } from './Sheet';

const TIME_ZONE = 'Asia/Seoul';

function IosDateTimePicker({
  title,
  valueMs,
  minimumMs,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const strings = useStrings();
  const language = useLanguage();
  const [date, setDate] = useState(() => new Date(valueMs));
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      isScrollable={false}
      footer={<Button label={strings.common.done} onPress={() => onConfirm(date.getTime())} />}
    >
      <DateTimePicker
        mode="datetime"
        display="spinner"
        themeVariant="light"
        locale={language}
        timeZoneName={TIME_ZONE}
        value={date}
        minimumDate={minimumMs === undefined ? undefined : new Date(minimumMs)}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.wheel}
      />
    </Sheet>
  );
}

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function AndroidDateTimePicker({
  valueMs,
  minimumMs,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  if (pickedDate) {
    return (
      <DateTimePicker
        key="time"
        mode="time"
        timeZoneName={TIME_ZONE}
        value={pickedDate}
        onValueChange={(_event, date) => onConfirm(date.getTime())}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <DateTimePicker
      key="date"
      mode="date"
      timeZoneName={TIME_ZONE}
      value={new Date(valueMs)}
      minimumDate={minimumMs === undefined ? undefined : new Date(minimumMs)}
      onValueChange={(_event, date) => setPickedDate(date)}
      onDismiss={onCancel}
    />
  );
}

export const PhoneDateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
