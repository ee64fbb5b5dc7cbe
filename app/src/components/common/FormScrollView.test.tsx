import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

const VIEWPORT_HEIGHT = 300;

/** Returns the scroll view's `scrollTo` mock. The native scroll view and layout are mocks in Jest. */
function showKeyboardForInput(top: number, height: number): jest.Mock {
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const { scrollTo } = scrollView.instance as { scrollTo: jest.Mock };
  scrollTo.mockClear();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content: object, onSuccess: (...frame: number[]) => void) =>
      onSuccess(0, top, 320, height),
  } as unknown as ReturnType<typeof TextInput.State.currentlyFocusedInput>);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scrollTo;
}

it('scrolls an input that the keyboard covers above it', () => {
  expect(showKeyboardForInput(500, 100)).toHaveBeenCalledWith({ y: 332 });
});

it('does not scroll for an input that is already visible', () => {
  expect(showKeyboardForInput(100, 44)).not.toHaveBeenCalled();
});

it('keeps the top of an input taller than the viewport visible', () => {
  expect(showKeyboardForInput(500, 400)).toHaveBeenCalledWith({ y: 500 });
});
