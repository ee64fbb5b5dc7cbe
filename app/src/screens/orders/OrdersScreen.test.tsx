import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { setUpBackend } from '../../../test/setUpBackend';

const backend = setUpBackend();

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function insertOrder(state: 'pending' | 'paid' | 'confirmed') {
  const fixture = await backend.insertStore();
  const order = await backend.placeFixtureOrder(await backend.insertProduct(fixture.store.id), { state });
  return { ...fixture, order };
}

it('changes only the selected orders', async () => {
  const { store, owner } = await backend.insertStore();
  const orders = await backend.placeManyOrders(store.id, 3);
  await renderApp(backend, { user: owner, path: 'orders' });
  fireEvent(await screen.findByText('#1003'), 'longPress');
  fireEvent.press(screen.getByText('#1001'));

  await pressButton('Mark 2 orders paid');
  await screen.findByText(/Check that every payment/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Mark 2 orders paid' })[0]!);

  await screen.findByText('2 orders marked paid');
  const storedOrders = await Promise.all(orders.map(({ id }) => backend.findDocument('orders', id)));
  expect(storedOrders.map((order) => order?.state)).toEqual(['paid', 'pending', 'paid']);
});

it('does not cancel an overdue order that was paid meanwhile', async () => {
  const { owner, staff, order } = await insertOrder('pending');
  await backend.mergeDocument('orders', order.id, { payment_due_at: 0 });
  await renderApp(backend, { user: owner, path: 'orders?state=overdue' });
  await pressButton('Cancel all');
  await screen.findByRole('button', { name: 'Cancel 1 order' });
  await backend.callAction(staff, 'transitionOrders', { orderIds: [order.id], toState: 'paid' });

  await pressButton('Cancel 1 order');

  expect(await screen.findByText('This order is now marked paid.')).toBeOnTheScreen();
  expect((await backend.findDocument('orders', order.id))?.state).toBe('paid');
});

it('lists a cancelled paid order as due a refund until it is marked refunded', async () => {
  const { owner, order } = await insertOrder('paid');
  await backend.callAction(owner, 'transitionOrders', { orderIds: [order.id], toState: 'cancelled' });
  await renderApp(backend, { user: owner, path: 'orders?state=refund_due' });

  await pressButton('Mark refunded');

  expect(await screen.findByText('No refunds due')).toBeOnTheScreen();
});

it('shares the courier sheet as an XLSX file', async () => {
  const { staff } = await insertOrder('confirmed');
  const { shareFile } = await renderApp(backend, { user: staff, path: 'orders?state=confirmed' });

  await pressButton('Courier sheet');

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: expect.stringMatching(/\.xlsx$/) }),
    ),
  );
});

it("shows an order's edited address", async () => {
  const { staff, order } = await insertOrder('paid');
  await renderApp(backend, { user: staff, path: `orders/${order.id}` });
  await pressButton('Edit address');

  fireEvent.changeText(screen.getByLabelText('Postal code'), '04050');
  await pressButton('Save');

  expect(await screen.findByText(/^\(04050\)/)).toBeOnTheScreen();
});

it("shows staff a customer without the owner's controls", async () => {
  const { staff, order } = await insertOrder('paid');

  await renderApp(backend, { user: staff, path: `customers/${order.member_id}` });

  await screen.findByText('Total spent');
  expect(screen.queryByRole('button', { name: /Adjust points|Erase personal data/ })).toBeNull();
});
