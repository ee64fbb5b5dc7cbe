import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-12T11:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 540 } };

function answerAndroidDialog(mode: 'date' | 'time'): void {
  const [options] = jest.mocked(DateTimePickerAndroid.open).mock.calls.find(([call]) => call.mode === mode)!;
  options.onValueChange?.(CHANGE_EVENT, PICKED_DATE);
}

function pickDate(): void {
  if (Platform.OS === 'android') {
    answerAndroidDialog('date');
    answerAndroidDialog('time');
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', CHANGE_EVENT, PICKED_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

it('confirms the picked date and time once', () => {
  const onConfirm = jest.fn();
  renderScreen(
    <PhoneDateTimePicker title="Start time" valueMs={0} onConfirm={onConfirm} onCancel={jest.fn()} />,
  );

  pickDate();

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE.getTime()]]);
});
