import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { renderScreen } from '../../../test/renderScreen';
import { useForm } from '../../hooks/useForm';
import { AppError } from '../../lib/appError';
import { probeStatusChanged } from '../../state/connectionSlice';
import { FormScreen } from './FormScreen';
import { TextField } from './TextField';

function NameForm({ saveName = jest.fn() }: { saveName?: (name: string) => Promise<void> }): ReactElement {
  const navigation = useNavigation();
  const form = useForm({
    initialValues: { name: '' },
    validate: ({ name }) => ({ name: name === '' ? ('required' as const) : null }),
    messages: { required: 'Enter a name.' },
    async onSubmit({ name }) {
      await saveName(name);
      navigation.goBack();
    },
  });
  return (
    <FormScreen title="Name form" form={form}>
      <TextField label="Name" {...form.getTextFieldProps('name')} />
    </FormScreen>
  );
}

function typeName(): void {
  fireEvent.changeText(screen.getByLabelText('Name'), '김민지');
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('shows an invalid field its error and does not submit', () => {
  const saveName = jest.fn();
  renderScreen(<NameForm saveName={saveName} />);

  pressButton('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(saveName).not.toHaveBeenCalled();
});

it('keeps the typed text when saving fails', async () => {
  renderScreen(
    <NameForm saveName={() => Promise.reject(new AppError('connection_failed', 'Connection reset'))} />,
  );
  typeName();

  pressButton('Save');

  expect(await screen.findByText(/Couldn't reach Dangol/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('김민지');
});

it('leaves without a prompt after saving', async () => {
  renderScreen(<NameForm />);
  typeName();

  pressButton('Save');

  await waitFor(() => expect(screen.queryAllByText('Name form').length).toBe(0));
});

it('asks before edits are discarded', () => {
  renderScreen(<NameForm />);
  typeName();

  pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves once the discard is confirmed', () => {
  renderScreen(<NameForm />);
  typeName();
  pressButton('Back');

  pressButton('Discard');

  expect(screen.queryByText('Name form')).toBeNull();
});

it('disables Save while offline', () => {
  const { store } = renderScreen(<NameForm />);

  act(() => void store.dispatch(probeStatusChanged('offline')));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
