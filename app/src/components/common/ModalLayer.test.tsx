import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import type { FormStatus } from '../../hooks/useForm';
import { AppText } from './AppText';
import { FormSheet } from './FormSheet';

const EDITED_FORM: FormStatus = { isDirty: true, isSubmitting: false, submitError: null, submit: jest.fn() };

function renderEditedSheet(onClose: () => void = jest.fn()): void {
  renderScreen(
    <FormSheet form={EDITED_FORM} title="Address" onClose={onClose}>
      <AppText>Fields</AppText>
    </FormSheet>,
  );
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

it('stacks a second native modal for an overlay on Android only', () => {
  renderEditedSheet();

  pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});

it('closes the sheet from its overlay', () => {
  const onClose = jest.fn();
  renderEditedSheet(onClose);
  pressButton('Close');

  pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('dismisses a keyboard that is open when the sheet opens', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderEditedSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
