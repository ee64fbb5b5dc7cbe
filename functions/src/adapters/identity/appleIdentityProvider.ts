import { MINUTE_MS } from '@dangol/domain';
import { importPKCS8, SignJWT } from 'jose';
import type { OAuthClients } from '../configuration';
import type { IdentityProvider } from './identityProvider';
import { createOpenIdClient, postForm, type OpenIdEndpoints } from './openIdClient';

type AppleClient = NonNullable<OAuthClients['apple']>;

interface AppleEndpoints extends OpenIdEndpoints {
  revocationUrl: string;
}

const APPLE_ISSUER = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;

export const APPLE_ENDPOINTS: AppleEndpoints = {
  issuers: [APPLE_ISSUER],
  authorizationUrl: `${APPLE_ISSUER}/auth/authorize`,
  tokenUrl: `${APPLE_ISSUER}/auth/token`,
  jwksUrl: `${APPLE_ISSUER}/auth/keys`,
  revocationUrl: `${APPLE_ISSUER}/auth/revoke`,
};

/** Apple's client secret is a JWT that the client signs. One per request never needs rotation. */
async function createClientSecret(appleClient: AppleClient, nowMs: number): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: appleClient.keyId })
    .setIssuer(appleClient.teamId)
    .setSubject(appleClient.clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt(new Date(nowMs))
    .setExpirationTime(new Date(nowMs + CLIENT_SECRET_LIFETIME_MS))
    .sign(await importPKCS8(appleClient.privateKey, 'ES256'));
}

export function createAppleIdentityProvider(
  appleClient: AppleClient,
  endpoints: AppleEndpoints,
): IdentityProvider {
  const client = createOpenIdClient(endpoints, appleClient.clientId);
  return {
    // Apple documents no PKCE, and requires form_post with these scopes.
    createAuthorizationUrl: (state, { redirectUri, nonce }) =>
      client.createAuthorizationUrl({
        redirect_uri: redirectUri,
        scope: 'name email',
        response_mode: 'form_post',
        state,
        nonce,
      }),

    async exchangeCode(code, { redirectUri, nonce }, nowMs) {
      const clientSecret = await createClientSecret(appleClient, nowMs);
      return client.exchangeCode(
        { code, client_secret: clientSecret, redirect_uri: redirectUri },
        nonce,
        nowMs,
      );
    },

    async revokeRefreshToken(refreshToken, nowMs) {
      await postForm(endpoints.revocationUrl, {
        client_id: appleClient.clientId,
        client_secret: await createClientSecret(appleClient, nowMs),
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
