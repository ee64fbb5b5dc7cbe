import { getStaffMemberId } from '@dangol/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  AppState,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  type AppStateStatus,
} from 'react-native';
import { quitApp } from '../../../test/createTestServices';
import { renderApp } from '../../../test/renderApp';
import { setUpBackend } from '../../../test/setUpBackend';

const backend = setUpBackend();

const REPLY_LABEL = 'Reply to all channels';

async function openConsole() {
  const storeFixture = await backend.insertStore();
  const storeId = storeFixture.store.id;
  const coat = await backend.insertProduct(storeId, { name: 'Wool wrap coat', price_krw: 29_000 });
  const broadcast = await backend.insertBroadcast(storeId, {
    state: 'live',
    featured_product_ids: [coat.id],
  });
  const path = `console/${broadcast.id}`;
  const services = await renderApp(backend, { user: storeFixture.staff, path });
  await screen.findByText('No messages yet');
  return { ...storeFixture, coat, broadcast, path, services };
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

function emitAppState(appState: AppStateStatus): void {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
  listeners.forEach(([, listener]) => listener(appState));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('runs a broadcast from the first pin to the settlement', async () => {
  const { coat, broadcast } = await openConsole();

  await pressButton('Pin first');
  await waitFor(async () =>
    expect(await backend.findDocument('broadcasts', broadcast.id)).toMatchObject({
      pinned_product_id: coat.id,
    }),
  );

  await backend.postStoreChatMessage(broadcast.store_id, {
    broadcastId: broadcast.id,
    memberId: (await backend.insertMember(broadcast.store_id)).id,
    requestId: 'request',
    body: 'Is it lined?',
  });
  fireEvent.press(await screen.findByText('Is it lined?'));
  fireEvent.changeText(screen.getByLabelText('Reply to Sora Kim'), 'Fully lined');
  await pressButton('Send');
  await screen.findByLabelText('Store: Sent');

  const order = await backend.placeFixtureOrder(coat, { quantity: 2 });
  await pressButton('Mark paid');
  await pressButton('Confirm');
  await waitFor(async () =>
    expect(await backend.findDocument('orders', order.id)).toMatchObject({ state: 'confirmed' }),
  );
  expect(screen.getByTestId('console-net-sales')).toHaveTextContent('₩58,000');

  await pressButton('End broadcast');
  await pressButton('End now');

  expect(await screen.findByText('Commission')).toBeOnTheScreen();
  expect(screen.queryByTestId('console', { includeHiddenElements: true })).toBeNull();
});

it('shows three orders that arrived in the background once each on return', async () => {
  const { coat } = await openConsole();
  fireEvent.press(screen.getByRole('tab', { name: 'Orders' }));
  emitAppState('background');
  await backend.setNetworkFault('cut');
  await Promise.all([1, 2, 3].map(() => backend.placeFixtureOrder(coat)));

  await backend.setNetworkFault('restore');
  emitAppState('active');

  await waitFor(() => expect(screen.getAllByTestId(/^console-order-\d/)).toHaveLength(3));
  expect(screen.getByTestId('console-order-count')).toHaveTextContent('3');
});

it('pads the reply box above the keyboard and collapses the summary', async () => {
  await openConsole();
  const windowHeight = 640;
  const keyboardHeight = 280;
  const area = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .find((view) => within(view).queryByLabelText(REPLY_LABEL))!;
  const [areaView] = area.findAll((node) => typeof node.type === 'string');
  await act(() =>
    areaView!.props.onLayout({
      persist: jest.fn(),
      nativeEvent: { layout: { x: 0, y: 0, width: 360, height: windowHeight } },
    }),
  );

  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: {
        screenX: 0,
        screenY: windowHeight - keyboardHeight,
        width: 360,
        height: keyboardHeight,
      },
    }),
  );

  await waitFor(() => expect(areaView).toHaveStyle({ paddingBottom: keyboardHeight }));
  expect(screen.queryByTestId('pinned-product')).toBeNull();
  expect(screen.getByTestId('console-net-sales')).toBeOnTheScreen();
  DeviceEventEmitter.emit('keyboardDidHide', {});
});

it('shows the cached console and sends a queued reply after a restart', async () => {
  const { coat, path, services } = await openConsole();
  await backend.placeFixtureOrder(coat);
  await screen.findByTestId('newest-order');
  await backend.setNetworkFault('cut');
  await screen.findByText('Offline');
  fireEvent.changeText(screen.getByLabelText(REPLY_LABEL), 'Back in a moment');
  await pressButton('Send');
  // Quitting a real app also stops its retry loop, which in Jest would outlive it and send the reply.
  services.sellerClient.call = () => new Promise(() => undefined);
  await screen.unmountAsync();
  await quitApp();

  await renderApp(backend, { path });
  await screen.findByText('Back in a moment');
  expect(await screen.findByTestId('newest-order')).toHaveTextContent(/₩29,000/);
  await backend.setNetworkFault('restore');

  await screen.findByLabelText('Store: Sent');
  await waitFor(() => expect(screen.getAllByText('Back in a moment')).toHaveLength(1));
});

it('closes when the staff member is removed', async () => {
  const { store, staff } = await openConsole();

  await backend.deleteDocument('staff_members', getStaffMemberId(store.id, staff.userId));

  await waitFor(() => expect(screen.queryByTestId('console', { includeHiddenElements: true })).toBeNull());
});
