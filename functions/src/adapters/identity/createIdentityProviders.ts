import type { OAuthClients } from '../configuration';
import { APPLE_ENDPOINTS, createAppleIdentityProvider } from './appleIdentityProvider';
import { createGoogleIdentityProvider, GOOGLE_ENDPOINTS } from './googleIdentityProvider';
import type { IdentityProviders } from './identityProvider';

export function createIdentityProviders({ google, apple }: OAuthClients): IdentityProviders {
  return {
    google: google && createGoogleIdentityProvider(google, GOOGLE_ENDPOINTS),
    apple: apple && createAppleIdentityProvider(apple, APPLE_ENDPOINTS),
  };
}
