import { createHash } from 'node:crypto';
import type { OAuthClients } from '../configuration';
import type { IdentityProvider } from './identityProvider';
import { createOpenIdClient, type OpenIdEndpoints } from './openIdClient';

export const GOOGLE_ENDPOINTS: OpenIdEndpoints = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

export function createGoogleIdentityProvider(
  { clientId, clientSecret }: NonNullable<OAuthClients['google']>,
  endpoints: OpenIdEndpoints,
): IdentityProvider {
  const client = createOpenIdClient(endpoints, clientId);
  return {
    createAuthorizationUrl: (state, { redirectUri, nonce, codeVerifier }) =>
      client.createAuthorizationUrl({
        redirect_uri: redirectUri,
        scope: 'openid email profile',
        prompt: 'select_account',
        state,
        nonce,
        code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
        code_challenge_method: 'S256',
      }),

    exchangeCode: (code, { redirectUri, nonce, codeVerifier }, nowMs) =>
      client.exchangeCode(
        { code, client_secret: clientSecret, redirect_uri: redirectUri, code_verifier: codeVerifier },
        nonce,
        nowMs,
      ),
  };
}
