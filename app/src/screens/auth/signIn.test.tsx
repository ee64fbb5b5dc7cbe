import { SIGN_IN_RETRY_DELAY_MS } from '@dangol/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { quitApp } from '../../../test/createTestServices';
import { renderApp } from '../../../test/renderApp';
import { setUpBackend } from '../../../test/setUpBackend';
import { AppError } from '../../lib/appError';

const backend = setUpBackend();

/** Does what the system browser does: submits the identity page and follows redirects up to the app's address. */
function createAuthSession(email: string): (authorizationUrl: string) => Promise<string> {
  return async (authorizationUrl) => {
    const response = await fetch(authorizationUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: `name=Mina&email=${encodeURIComponent(email)}`,
    });
    return `dangol://sign-in${new URL(response.url).search}`;
  };
}

async function signInAsOwnerWithGoogle(): Promise<void> {
  const { owner } = await backend.insertStore();
  await backend.createSignInToken(owner);
  await renderApp(backend, { deviceServices: { openAuthSession: createAuthSession(owner.verifiedEmail!) } });
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));
  await screen.findByText(/15 days left/);
}

it('keeps a Google sign-in across a restart', async () => {
  await signInAsOwnerWithGoogle();
  await quitApp();

  const { auth } = await renderApp(backend);

  await waitFor(() => expect(auth.currentUser?.providerData).toMatchObject([{ providerId: 'google.com' }]));
  expect(await screen.findByText(/15 days left/)).toBeOnTheScreen();
});

it('leaves nothing in device storage after signing out in Settings', async () => {
  const { owner } = await backend.insertStore();
  const { clearFileCaches } = await renderApp(backend, { user: owner, path: 'settings' });

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  await screen.findByRole('button', { name: 'Continue with Google' });
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(clearFileCaches).toHaveBeenCalled();
});

it('says that a provider is not set up', async () => {
  const { sellerClient } = await renderApp(backend);
  jest.spyOn(sellerClient, 'call').mockRejectedValue(new AppError('not_configured', 'No Apple client'));

  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Apple' }));

  expect(await screen.findByText(/Apple sign-in isn't set up yet/)).toBeOnTheScreen();
});

describe('a slow sign-in', () => {
  const START_OUTPUT = { authorizationUrl: 'https://provider.example', secret: 'secret' };

  async function openWelcomeWithFakeTimers(openAuthSession = jest.fn().mockResolvedValue(null)) {
    const { sellerClient } = await renderApp(backend, { deviceServices: { openAuthSession } });
    const googleButton = await screen.findByRole('button', { name: 'Continue with Google' });
    jest.useFakeTimers();
    return { googleButton, openAuthSession, call: jest.spyOn(sellerClient, 'call') };
  }

  const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

  afterEach(() => jest.useRealTimers());

  it('offers a retry after 15 seconds and not before', async () => {
    const { call, googleButton } = await openWelcomeWithFakeTimers();
    call.mockReturnValue(new Promise(() => undefined));

    fireEvent.press(googleButton);
    await advanceTime(SIGN_IN_RETRY_DELAY_MS - 1);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    await advanceTime(1);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('opens the browser once when the first attempt answers after the retry', async () => {
    const { call, googleButton, openAuthSession } = await openWelcomeWithFakeTimers();
    call.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 2 * SIGN_IN_RETRY_DELAY_MS, START_OUTPUT)),
    );
    call.mockResolvedValueOnce(START_OUTPUT);
    fireEvent.press(googleButton);
    await advanceTime(SIGN_IN_RETRY_DELAY_MS);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime(SIGN_IN_RETRY_DELAY_MS);

    expect(openAuthSession).toHaveBeenCalledTimes(1);
  });

  it("does not count the time spent on the provider's page", async () => {
    const { call, googleButton, openAuthSession } = await openWelcomeWithFakeTimers(
      jest.fn(() => new Promise(() => undefined)),
    );
    call.mockResolvedValue(START_OUTPUT);

    fireEvent.press(googleButton);
    await advanceTime(2 * SIGN_IN_RETRY_DELAY_MS);

    expect(openAuthSession).toHaveBeenCalled();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
