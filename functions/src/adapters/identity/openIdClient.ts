import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import type { VerifiedIdentity } from './identityProvider';

const REQUEST_TIMEOUT_MS = 10_000;

export interface OpenIdEndpoints {
  issuers: string[];
  authorizationUrl: string;
  tokenUrl: string;
  jwksUrl: string;
}

type FormFields = Record<string, string>;

interface OpenIdClient {
  createAuthorizationUrl(parameters: FormFields): string;
  exchangeCode(fields: FormFields, expectedNonce: string, nowMs: number): Promise<VerifiedIdentity>;
}

const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

export async function postForm(url: string, fields: FormFields): Promise<Response> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(url, { method: 'POST', body: new URLSearchParams(fields), signal });
  if (!response.ok)
    throw new Error(`Identity provider refused a request: url=${url}, status=${response.status}`);
  return response;
}

/** The parts of the OpenID Connect authorization code flow that Google and Apple share. */
export function createOpenIdClient(endpoints: OpenIdEndpoints, clientId: string): OpenIdClient {
  const signingKeys = createRemoteJWKSet(new URL(endpoints.jwksUrl), { timeoutDuration: REQUEST_TIMEOUT_MS });
  return {
    createAuthorizationUrl(parameters) {
      const query = new URLSearchParams({ client_id: clientId, response_type: 'code', ...parameters });
      // Apple reads a plus sign in `scope` literally.
      return `${endpoints.authorizationUrl}?${query.toString().replaceAll('+', '%20')}`;
    },

    async exchangeCode(fields, expectedNonce, nowMs) {
      const response = await postForm(endpoints.tokenUrl, {
        client_id: clientId,
        grant_type: 'authorization_code',
        ...fields,
      });
      const tokens = tokenResponseSchema.parse(await response.json());
      const { payload } = await jwtVerify(tokens.id_token, signingKeys, {
        algorithms: ['RS256'],
        issuer: endpoints.issuers,
        audience: clientId,
        requiredClaims: ['exp'],
        currentDate: new Date(nowMs),
      });
      if (payload.nonce !== expectedNonce) throw new Error('ID token nonce differs from expectedNonce');
      if (!payload.sub) throw new Error('ID token has no sub claim');
      return { idToken: tokens.id_token, subject: payload.sub, refreshToken: tokens.refresh_token ?? null };
    },
  };
}
