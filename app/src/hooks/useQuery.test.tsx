import type { Order } from '@dangol/domain';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { useEffect } from 'react';
import type { FixtureUser } from '../../../dev/fixtures/storeFixtures';
import { createTestServices, quitApp } from '../../test/createTestServices';
import { setUpBackend } from '../../test/setUpBackend';
import { AppProviders } from '../AppProviders';
import { readCachedList } from '../services/database/listCache';
import { createAppStore } from '../state/appStore';
import { startSession } from '../state/startSession';
import { buildOrderListQuery } from './orders/orderQueries';
import { useIsOffline } from './useConnection';
import { usePagedQuery } from './useQuery';

const backend = setUpBackend();

const ORDER_QUERY = buildOrderListQuery({ filter: 'all', broadcastId: null });

/** Without `user`, it starts from the stored sign-in, as a restart does. */
async function renderOrderPages(
  user: FixtureUser | null,
  options: { pageSize: number; filter?: (order: Order) => boolean },
) {
  const services = createTestServices(await backend.getAppConfig(), {}, 'paging');
  if (user) await signInWithCustomToken(services.auth, await backend.createSignInToken(user));
  const store = createAppStore(services);
  const stopSession = store.dispatch(startSession());
  await waitFor(() => expect(store.getState().session.status).toBe('ready'));
  const { result } = renderHook(
    () => {
      useEffect(() => stopSession, []);
      return { ...usePagedQuery(ORDER_QUERY, options), isOffline: useIsOffline() };
    },
    {
      wrapper: ({ children }) => (
        <AppProviders services={services} store={store}>
          {children}
        </AppProviders>
      ),
    },
  );
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  return result;
}

async function renderTwoPages() {
  const { store, owner } = await backend.insertStore();
  const orders = await backend.placeManyOrders(store.id, 5);
  const result = await renderOrderPages(owner, { pageSize: 2 });
  act(() => result.current.loadMore());
  await waitFor(() => expect(result.current.documents).toHaveLength(4));
  return { store, orders, result };
}

it('leaves no gap between pages when a new row arrives', async () => {
  const { store, result } = await renderTwoPages();

  await backend.placeManyOrders(store.id, 1);

  await waitFor(() =>
    expect(result.current.documents.map(({ number }) => number)).toEqual([1006, 1005, 1004, 1003, 1002]),
  );
});

it('reflects a change to a row of a later page', async () => {
  const { orders, result } = await renderTwoPages();

  await backend.mergeDocument('orders', orders[1]!.id, { member_name: 'Renamed' });

  await waitFor(() => expect(result.current.documents.at(-1)?.member_name).toBe('Renamed'));
});

it('keeps loading until a client filter has filled a page', async () => {
  const { store, owner } = await backend.insertStore();
  await backend.placeManyOrders(store.id, 10);

  const result = await renderOrderPages(owner, { pageSize: 2, filter: (order) => order.number <= 1002 });

  expect(result.current.documents.map(({ number }) => number)).toEqual([1002, 1001]);
});

it('shows 400 cached orders on a cold start offline, and keeps the cache', async () => {
  const { store, owner } = await backend.insertStore();
  await backend.placeManyOrders(store.id, 400);
  await renderOrderPages(owner, { pageSize: 400 });
  await quitApp();
  await backend.setNetworkFault('cut');

  const result = await renderOrderPages(null, { pageSize: 400 });
  await waitFor(() => expect(result.current.isOffline).toBe(true));

  expect(result.current.documents).toHaveLength(400);
  expect((await readCachedList(store.id + JSON.stringify(ORDER_QUERY)))?.documents).toHaveLength(400);
});
