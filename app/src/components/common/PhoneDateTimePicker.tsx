import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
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
function AndroidDateTimePicker({ valueMs, minimumMs, onConfirm, onCancel }: DateTimePickerProps): null {
  // Opened once, imperatively: the declarative picker resets the seller's selection on every render.
  const openDialogs = useEffectEvent(() => {
    const sharedOptions = { timeZoneName: TIME_ZONE, onDismiss: onCancel, onError: onCancel };
    DateTimePickerAndroid.open({
      ...sharedOptions,
      mode: 'date',
      value: new Date(valueMs),
      minimumDate: minimumMs === undefined ? undefined : new Date(minimumMs),
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          ...sharedOptions,
          mode: 'time',
          value: date,
          onValueChange: (_timeEvent, dateTime) => onConfirm(dateTime.getTime()),
        }),
    });
  });

  useEffect(() => openDialogs(), []);

  return null;
}

export const PhoneDateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
