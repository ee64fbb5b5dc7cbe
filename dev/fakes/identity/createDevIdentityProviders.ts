import type { IdentityProviderName } from '@dangol/domain';
import { createAppleIdentityProvider } from '../../../functions/src/adapters/identity/appleIdentityProvider';
import { createGoogleIdentityProvider } from '../../../functions/src/adapters/identity/googleIdentityProvider';
import type { IdentityProviders } from '../../../functions/src/adapters/identity/identityProvider';
import type { OpenIdEndpoints } from '../../../functions/src/adapters/identity/openIdClient';
import { DEV_IDENTITY_CLIENTS, ID_TOKEN_ISSUERS } from './devIdentityClients';

/** `fakeServerUrl` is where the routes of createFakeIdentityServer are mounted. */
export function createDevIdentityProviders(fakeServerUrl: string): IdentityProviders {
  const getEndpoints = (provider: IdentityProviderName): OpenIdEndpoints => ({
    issuers: [ID_TOKEN_ISSUERS[provider]],
    authorizationUrl: `${fakeServerUrl}/${provider}/authorize`,
    tokenUrl: `${fakeServerUrl}/${provider}/token`,
    jwksUrl: `${fakeServerUrl}/keys`,
  });
  return {
    google: createGoogleIdentityProvider(DEV_IDENTITY_CLIENTS.google, getEndpoints('google')),
    apple: createAppleIdentityProvider(DEV_IDENTITY_CLIENTS.apple, {
      ...getEndpoints('apple'),
      revocationUrl: `${fakeServerUrl}/apple/revoke`,
    }),
  };
}
