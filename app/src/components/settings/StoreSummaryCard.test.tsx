import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { setUpBackend } from '../../../test/setUpBackend';

const backend = setUpBackend();

it('tells the seller when the share sheet fails to open', async () => {
  const { owner } = await backend.insertStore();
  const shareText = jest.fn().mockRejectedValue(new Error('Injected share fault'));
  await renderApp(backend, { user: owner, path: 'settings', deviceServices: { shareText } });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
