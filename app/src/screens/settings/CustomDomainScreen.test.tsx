import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { setUpBackend } from '../../../test/setUpBackend';

const backend = setUpBackend();

const PENDING_DOMAIN = { hostname: 'shop.mini.example', verification_token: 'token', verified: false };

async function submitHostname(hostname: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Domain'), hostname);
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
}

describe('CustomDomainScreen', () => {
  it('shows the records to add for a new domain', async () => {
    const { owner } = await backend.insertStore();
    await renderApp(backend, { user: owner, path: '/settings/domain' });

    await submitHostname('https://new.mini.example/');

    expect(await screen.findByText('_dangol.new.mini.example')).toBeOnTheScreen();
  });

  it('says that a domain belongs to another store', async () => {
    await backend.insertStore({
      custom_domain: { ...PENDING_DOMAIN, hostname: 'taken.example', verified: true },
    });
    const { owner } = await backend.insertStore();
    await renderApp(backend, { user: owner, path: '/settings/domain' });

    await submitHostname('taken.example');

    expect(await screen.findByText('Another store is using this domain.')).toBeOnTheScreen();
  });

  it('explains a TXT record that is not published yet', async () => {
    const { owner } = await backend.insertStore({ custom_domain: PENDING_DOMAIN });
    await renderApp(backend, { user: owner, path: '/settings/domain' });

    fireEvent.press(await screen.findByRole('button', { name: 'Verify' }));

    expect(await screen.findByText(/We cannot see the TXT record yet/)).toBeOnTheScreen();
  });

  it('returns to the form after the domain is removed', async () => {
    const { owner } = await backend.insertStore({ custom_domain: PENDING_DOMAIN });
    await renderApp(backend, { user: owner, path: '/settings/domain' });

    fireEvent.press(await screen.findByRole('button', { name: 'Remove domain' }));
    fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

    expect(await screen.findByText('Connect a domain')).toBeOnTheScreen();
  });
});
