import type { OAuthClients } from '../configuration';
import type { IdentityProviders } from './identityProvider';

export function createIdentityProviders(_clients: OAuthClients): IdentityProviders {
  return {};
}
