import { DAY_MS } from '@dangol/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { quitApp } from '../../../test/createTestServices';
import { renderApp } from '../../../test/renderApp';
import { setUpBackend } from '../../../test/setUpBackend';

const backend = setUpBackend();

async function createEndedBroadcast() {
  const { store, staff } = await backend.insertStore();
  const broadcast = await backend.insertBroadcast(store.id, { state: 'live' });
  await backend.placeFixtureOrder(await backend.insertProduct(store.id, { price_krw: 29_000 }), {
    state: 'paid',
  });
  await backend.callAction(staff, 'endBroadcast', { broadcastId: broadcast.id });
  return { staff, path: `broadcasts/${broadcast.id}/settlement` };
}

it('creates a broadcast with every product on sale', async () => {
  const { store, owner } = await backend.insertStore();
  await backend.insertProduct(store.id, { name: 'Wool coat' });
  await backend.insertProduct(store.id, { name: 'Hidden scarf', status: 'hidden' });
  await renderApp(backend, { user: owner, path: 'broadcasts/form' });

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Knit night');
  fireEvent.press(screen.getByRole('button', { name: 'Add all on sale' }));
  await screen.findByText('Wool coat');
  fireEvent.press(screen.getByRole('button', { name: 'Create broadcast' }));

  expect(await screen.findByText('Waiting for the encoder')).toBeOnTheScreen();
  expect(screen.getByText(/· 1 product$/)).toBeOnTheScreen();
});

it('reschedules a failed broadcast with a new time already chosen', async () => {
  const { store, owner } = await backend.insertStore();
  const { id } = await backend.insertBroadcast(store.id, {
    state: 'failed',
    scheduled_at: Date.now() - DAY_MS,
  });
  await renderApp(backend, { user: owner, path: `broadcasts/form?broadcastId=${id}` });

  fireEvent.press(await screen.findByRole('button', { name: 'Reschedule' }));

  await waitFor(async () =>
    expect(await backend.findDocument('broadcasts', id)).toMatchObject({ state: 'scheduled' }),
  );
});

it('shares the stream key without showing it', async () => {
  const { store, owner } = await backend.insertStore();
  const { id: broadcastId } = await backend.insertBroadcast(store.id);
  const services = await renderApp(backend, { user: owner, path: `broadcasts/${broadcastId}/encoder` });

  fireEvent.press(await screen.findByRole('button', { name: 'Share stream key' }));

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(`${broadcastId}?key=`));
  expect(screen.queryByText(/key=/, { includeHiddenElements: true })).toBeNull();
});

it('turns the encoder setup into the console when ingest arrives', async () => {
  const { store, owner } = await backend.insertStore();
  const { id: broadcastId } = await backend.insertBroadcast(store.id);
  await renderApp(backend, { user: owner, path: `broadcasts/${broadcastId}/encoder` });
  await screen.findByText('Waiting for the encoder');

  await backend.postWebhook('ingest', {
    type: 'heartbeat',
    broadcastId,
    sourceId: 'source',
    playbackUrl: 'http://127.0.0.1:9/index.m3u8',
    thumbnailDataUri: null,
    destinations: [],
  });

  expect(await screen.findByRole('button', { name: 'End broadcast' })).toBeOnTheScreen();
});

it('shares the statement as text', async () => {
  const { staff, path } = await createEndedBroadcast();
  const services = await renderApp(backend, { user: staff, path });

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('Commission: ₩0\nNet: ₩29,000'));
});

it('shows the last statement after a restart without a connection', async () => {
  const { staff, path } = await createEndedBroadcast();
  await renderApp(backend, { user: staff, path });
  await screen.findByText('Statement e-mailed');
  await quitApp();
  await backend.setNetworkFault('cut');

  await renderApp(backend, { path });

  expect(await screen.findByText(/figures of the last statement/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Net: ₩29,000')).toBeOnTheScreen();
});
