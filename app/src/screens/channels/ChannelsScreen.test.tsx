import { CHANNEL_RETURN_URL, getChannelId } from '@dangol/domain';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { setUpBackend } from '../../../test/setUpBackend';

const backend = setUpBackend();

/** Approves the fake platform's consent page, and returns the deep link that the system browser would. */
async function approveConsent(authorizationUrl: string): Promise<string> {
  const response = await fetch(authorizationUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: 'decision=approve',
  });
  // Facebook appends this fragment to its redirects, and browsers carry it along.
  return `${CHANNEL_RETURN_URL}?${response.url.split('?')[1]}#_=_`;
}

async function insertExpiredChannel(storeId: string): Promise<void> {
  const id = getChannelId(storeId, 'video_b');
  await backend.mergeDocument('channels', id, {
    id,
    store_id: storeId,
    kind: 'video_b',
    external_id: '1',
    account_name: 'Mini Shop Page',
    status: 'error',
    last_error: 'token_expired',
    updated_at: Date.now(),
  });
}

it('reconnects an expired channel through the system browser', async () => {
  const { store, owner } = await backend.insertStore();
  await insertExpiredChannel(store.id);
  await renderApp(backend, {
    user: owner,
    path: 'channels',
    deviceServices: { openAuthSession: approveConsent },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Reconnect Facebook' }));

  expect(await screen.findByText('Mini Shop Page · video and chat')).toBeOnTheScreen();
  expect(screen.queryByText(/signed you out/)).toBeNull();
});

it('shows staff the status without any owner control', async () => {
  const { store, staff } = await backend.insertStore();
  await insertExpiredChannel(store.id);
  await renderApp(backend, { user: staff, path: 'channels' });

  fireEvent.press(await screen.findByText('Mini Shop Page'));

  expect(screen.getByText(/Ask the owner to reconnect/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('Chat')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Connect|Reconnect|Disconnect)$/, { includeHiddenElements: true })).toBeNull();
});

it('connects Instagram by user name and labels it as having no chat', async () => {
  const { owner } = await backend.insertStore();
  await renderApp(backend, { user: owner, path: 'channels' });
  fireEvent.press(await screen.findByRole('button', { name: 'Connect Instagram' }));

  fireEvent.changeText(screen.getByLabelText('Username'), '@Mini.Shop');
  fireEvent.press(screen.getByLabelText('Connect'));

  expect(await screen.findByText('@mini.shop · video only, no chat')).toBeOnTheScreen();
});

it("saves a broadcast's Instagram key and removes it from the screen", async () => {
  const { store, owner } = await backend.insertStore();
  await backend.callAction(owner, 'connectInstagram', { username: 'mini.shop' });
  const broadcast = await backend.insertBroadcast(store.id, {
    target_channel_ids: [getChannelId(store.id, 'video_c')],
  });
  await renderApp(backend, { user: owner, path: `broadcasts/${broadcast.id}/encoder` });
  const card = within(await screen.findByTestId('instagram-key'));

  fireEvent.changeText(
    await card.findByLabelText('Stream URL'),
    'rtmps://live-upload.instagram.com:443/rtmp/',
  );
  fireEvent.changeText(card.getByLabelText('Stream key'), 'secret-key');
  fireEvent.press(card.getByRole('button', { name: 'Save key' }));

  expect(await card.findByText('Ready')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('secret-key')).toBeNull();
});
