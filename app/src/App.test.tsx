import { getStaffMemberId } from '@dangol/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { quitApp } from '../test/createTestServices';
import { renderApp } from '../test/renderApp';
import { setUpBackend } from '../test/setUpBackend';

const backend = setUpBackend();

const MORE_SCREEN_TEXT = 'Grow your store';

async function listSessionKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('dangol:session:'));
}

it('counts pending and paid orders on the Orders tab', async () => {
  const { store, owner } = await backend.insertStore();
  const product = await backend.insertProduct(store.id);
  for (const state of ['pending', 'paid', 'shipped'] as const)
    await backend.placeFixtureOrder(product, { state });

  await renderApp(backend, { user: owner, path: 'more' });

  expect(await screen.findByRole('tab', { name: 'Orders, 2' })).toBeOnTheScreen();
});

it('shows the live bar while a broadcast is live', async () => {
  const { store, owner } = await backend.insertStore();
  await backend.insertBroadcast(store.id, { state: 'live', title: 'Coat night' });

  await renderApp(backend, { user: owner, path: 'more' });

  expect(await screen.findByRole('button', { name: /Coat night/ })).toBeOnTheScreen();
});

it('does not open an owner-only deep link for staff', async () => {
  const { staff } = await backend.insertStore();

  await renderApp(backend, { user: staff, path: 'settings/delete' });

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

it('stays signed in after a restart without a connection', async () => {
  const { owner } = await backend.insertStore();
  await renderApp(backend, { user: owner, path: 'more' });
  await screen.findByText(MORE_SCREEN_TEXT);
  await quitApp();
  await backend.setNetworkFault('cut');

  await renderApp(backend, { path: 'more' });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(MORE_SCREEN_TEXT)).toBeOnTheScreen();
});

it('detects a stalled connection and recovers from it', async () => {
  const { store, owner } = await backend.insertStore();
  await renderApp(backend, { user: owner, path: 'more' });
  await screen.findByText(MORE_SCREEN_TEXT);
  await backend.setNetworkFault('stall');
  await screen.findByText('Offline');
  await backend.mergeDocument('stores', store.id, { name: 'Renamed while offline' });

  await backend.setNetworkFault('restore');

  expect(await screen.findByText('Renamed while offline')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
});

it('leaves the store and clears its cache when the membership is removed', async () => {
  const { store, staff } = await backend.insertStore();
  await renderApp(backend, { user: staff, path: 'more' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Orders' }));

  await backend.deleteDocument('staff_members', getStaffMemberId(store.id, staff.userId));

  await waitFor(() => expect(screen.queryByRole('tab', { name: 'More' })).toBeNull());
  await waitFor(async () => expect(await listSessionKeys()).toEqual([]));
});

it('clears every cache on sign-out', async () => {
  const { owner } = await backend.insertStore();
  const services = await renderApp(backend, { user: owner, path: 'more' });
  await waitFor(async () => expect(await listSessionKeys()).not.toEqual([]));

  await signOut(services.auth);

  await waitFor(async () => expect(await listSessionKeys()).toEqual([]));
  expect(services.clearFileCaches).toHaveBeenCalled();
});

it('forgets the launch link on sign-out', async () => {
  const { owner } = await backend.insertStore();
  const services = await renderApp(backend, { user: owner, path: 'more' });
  await screen.findByText(MORE_SCREEN_TEXT);

  await signOut(services.auth);

  await waitFor(() => expect(services.clearLaunchUrl).toHaveBeenCalled());
});

it('opens the privacy policy before sign-in', async () => {
  const services = await renderApp(backend);

  fireEvent.press(await screen.findByRole('link', { name: 'Privacy policy' }));

  expect(services.openUrl).toHaveBeenCalledWith(services.legalUrls.privacy);
});
