import { createHash } from 'node:crypto';
import {
  AUTHORIZATION_LIFETIME_MS,
  EXCHANGE_CODE_LIFETIME_MS,
  IDENTITY_PROVIDER_NAMES,
  type IdentityProviderName,
} from '@dangol/domain';
import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';
import { createTestServer, type TestServer } from '../../test/createTestServer';

const ACCOUNT = { name: 'Mina', email: 'mina@minishop.example' };

/** Submits the identity page's form, and returns the fields that the browser would bring to the callback. */
async function authorizeAccount(
  authorizationUrl: string,
  form: Record<string, string> = ACCOUNT,
): Promise<URLSearchParams> {
  const response = await fetch(authorizationUrl, {
    method: 'POST',
    body: new URLSearchParams(form),
    redirect: 'manual',
  });
  const location = response.headers.get('location');
  if (location) return new URL(location).searchParams;
  const inputs = (await response.text()).matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g);
  return new URLSearchParams([...inputs].map(([, name, value]) => [name!, value!.replaceAll('&quot;', '"')]));
}

/** Returns the parameters of the redirect to the app. */
async function callBack(
  server: TestServer,
  provider: IdentityProviderName,
  fields: URLSearchParams,
): Promise<Record<string, string>> {
  const response = await (provider === 'google'
    ? server.webhookApp.request(`/sign-in/google?${fields}`)
    : server.webhookApp.request('/sign-in/apple', { method: 'POST', body: fields }));
  return Object.fromEntries(new URL(response.headers.get('location')!).searchParams);
}

async function signInUntilRedirect(
  server: TestServer,
  provider: IdentityProviderName,
  form?: Record<string, string>,
) {
  const { authorizationUrl, secret } = await server.callAction(null, 'startProviderSignIn', { provider });
  const returned = await callBack(server, provider, await authorizeAccount(authorizationUrl, form));
  return { returned, finishInput: { exchangeCode: returned.code ?? '', secret } };
}

describe.each(IDENTITY_PROVIDER_NAMES)('sign-in with %s', (provider) => {
  it('gives the app an ID token whose nonce is the hash of the raw nonce', async () => {
    const server = await createTestServer();
    const { finishInput } = await signInUntilRedirect(server, provider);

    const credential = await server.callAction(null, 'finishProviderSignIn', finishInput);

    expect(decodeJwt(credential.idToken)).toMatchObject({
      email: ACCOUNT.email,
      nonce: createHash('sha256').update(credential.rawNonce).digest('hex'),
    });
  });

  it('reports a cancellation to the app', async () => {
    const { returned } = await signInUntilRedirect(await createTestServer(), provider, {});

    expect(returned).toEqual({ error: 'sign_in_denied' });
  });

  it('says so when the provider has no configuration', async () => {
    const server = await createTestServer();
    server.context.identityProviders = {};

    await expect(server.callAction(null, 'startProviderSignIn', { provider })).rejects.toMatchObject({
      code: 'not_configured',
    });
  });
});

describe('the callback', () => {
  it('puts only an exchange code in the redirect', async () => {
    const { returned } = await signInUntilRedirect(await createTestServer(), 'google');

    expect(returned).toEqual({ code: expect.stringMatching(/^[0-9a-f]{48}$/) });
  });

  it.each([
    { iss: 'https://issuer.example' },
    { aud: 'another-client' },
    { exp: 1 },
    { nonce: 'another-nonce' },
  ])('refuses an ID token with %o', async (claims) => {
    const server = await createTestServer();
    server.fakes.identity.overrideClaims(claims);

    expect((await signInUntilRedirect(server, 'google')).returned).toEqual({ error: 'sign_in_failed' });
  });

  it('refuses a state that was already used', async () => {
    const server = await createTestServer();
    const { authorizationUrl } = await server.callAction(null, 'startProviderSignIn', { provider: 'google' });
    await callBack(server, 'google', await authorizeAccount(authorizationUrl));

    expect(await callBack(server, 'google', await authorizeAccount(authorizationUrl))).toEqual({
      error: 'sign_in_expired',
    });
  });

  it('refuses an expired state', async () => {
    const server = await createTestServer();
    const { authorizationUrl } = await server.callAction(null, 'startProviderSignIn', { provider: 'google' });
    server.clock.advance(AUTHORIZATION_LIFETIME_MS);

    expect(await callBack(server, 'google', await authorizeAccount(authorizationUrl))).toEqual({
      error: 'sign_in_expired',
    });
  });

  it("refuses one provider's state at the other's address", async () => {
    const server = await createTestServer();
    const { authorizationUrl } = await server.callAction(null, 'startProviderSignIn', { provider: 'google' });

    expect(await callBack(server, 'apple', await authorizeAccount(authorizationUrl))).toEqual({
      error: 'sign_in_expired',
    });
  });
});

describe('finishProviderSignIn', () => {
  it('passes on the name that Apple sends outside the ID token', async () => {
    const server = await createTestServer();
    const { finishInput } = await signInUntilRedirect(server, 'apple');

    expect((await server.callAction(null, 'finishProviderSignIn', finishInput)).displayName).toBe('Mina');
  });

  it("refuses an exchange code with another sign-in's secret", async () => {
    const server = await createTestServer();
    const { finishInput } = await signInUntilRedirect(server, 'google');
    const { secret } = await server.callAction(null, 'startProviderSignIn', { provider: 'google' });

    await expect(
      server.callAction(null, 'finishProviderSignIn', { ...finishInput, secret }),
    ).rejects.toMatchObject({ code: 'sign_in_expired' });
  });

  it('refuses the state as an exchange code', async () => {
    const server = await createTestServer();
    const { authorizationUrl, secret } = await server.callAction(null, 'startProviderSignIn', {
      provider: 'google',
    });
    const exchangeCode = new URL(authorizationUrl).searchParams.get('state')!;

    await expect(
      server.callAction(null, 'finishProviderSignIn', { exchangeCode, secret }),
    ).rejects.toMatchObject({ code: 'sign_in_expired' });
  });

  it('refuses a reused exchange code', async () => {
    const server = await createTestServer();
    const { finishInput } = await signInUntilRedirect(server, 'google');
    await server.callAction(null, 'finishProviderSignIn', finishInput);

    await expect(server.callAction(null, 'finishProviderSignIn', finishInput)).rejects.toMatchObject({
      code: 'sign_in_expired',
    });
  });

  it('refuses an expired exchange code', async () => {
    const server = await createTestServer();
    const { finishInput } = await signInUntilRedirect(server, 'google');
    server.clock.advance(EXCHANGE_CODE_LIFETIME_MS);

    await expect(server.callAction(null, 'finishProviderSignIn', finishInput)).rejects.toMatchObject({
      code: 'sign_in_expired',
    });
  });
});

it('revokes the Apple grant when the account is deleted', async () => {
  const server = await createTestServer();
  const { finishInput } = await signInUntilRedirect(server, 'apple');
  const { idToken } = await server.callAction(null, 'finishProviderSignIn', finishInput);
  await server.context.auth.importUsers([
    { uid: 'appleUser', providerData: [{ providerId: 'apple.com', uid: decodeJwt(idToken).sub! }] },
  ]);

  await server.callAction(
    { userId: 'appleUser', storeId: null, displayName: null, verifiedEmail: null },
    'deleteAccount',
    {},
  );

  expect(server.fakes.identity.revokedTokens).toHaveLength(1);
});
