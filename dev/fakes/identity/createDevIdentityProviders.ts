import type { IdentityProviders } from '../../../functions/src/adapters/identity/identityProvider';

/** `fakeServerUrl` is where the routes of createFakeIdentityServer are mounted. */
export function createDevIdentityProviders(_fakeServerUrl: string): IdentityProviders {
  return {};
}
