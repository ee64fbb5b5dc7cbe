import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { setUpBackend } from '../../../test/setUpBackend';

const backend = setUpBackend();

function pressButton(name: string): void {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
}

it('shows staff no owner-only row', async () => {
  const { staff } = await backend.insertStore();
  await renderApp(backend, { user: staff, path: 'settings' });

  await screen.findByText('Delete my account');

  for (const title of ['Branding', 'Payments', 'Plan and billing', 'Export data', 'Delete store']) {
    expect(screen.queryByText(title)).toBeNull();
  }
});

it("saves branding from the owner's client", async () => {
  const { owner, store } = await backend.insertStore();
  await renderApp(backend, { user: owner, path: 'settings/branding' });

  fireEvent.changeText(await screen.findByLabelText('Store name'), '  미니샵  서울 ');
  fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));
  pressButton('Save');

  await waitFor(async () =>
    expect(await backend.findDocument('stores', store.id)).toMatchObject({
      name: '미니샵 서울',
      brand_color: '#0F766E',
    }),
  );
});

it('replaces the bank account with a card link', async () => {
  const { owner, store } = await backend.insertStore();
  await renderApp(backend, { user: owner, path: 'settings/payment' });

  fireEvent(await screen.findByLabelText('Bank transfer'), 'valueChange', false);
  fireEvent(screen.getByLabelText('Card'), 'valueChange', true);
  fireEvent.changeText(screen.getByLabelText('Card payment link'), 'https://pay.example.com/mini');
  pressButton('Save');

  await waitFor(async () =>
    expect(await backend.findDocument('stores', store.id)).toMatchObject({
      bank_account: null,
      card_payment_url: 'https://pay.example.com/mini',
    }),
  );
});

it('returns a staff member to Welcome after deleting their account', async () => {
  const { staff } = await backend.insertStore();
  await renderApp(backend, { user: staff, path: 'settings' });

  fireEvent.press(await screen.findByText('Delete my account'));
  pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});
