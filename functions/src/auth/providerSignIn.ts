import { createHash } from 'node:crypto';
import {
  AUTHORIZATION_LIFETIME_MS,
  EXCHANGE_CODE_LIFETIME_MS,
  MINUTE_MS,
  type IdentityProviderName,
  type ProviderCredential,
  type SellerActionInput,
  type SellerActionOutput,
} from '@dangol/domain';
import type { AuthorizationParameters, IdentityProvider } from '../adapters/identity/identityProvider';
import { areSecretsEqual } from '../core/encryption';
import { createRandomToken } from '../core/identifiers';
import { enforceRateLimit, type RateLimit } from '../core/rateLimit';
import { RequestError } from '../core/requestError';
import type { AnonymousCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { saveIdentityGrant } from './identityGrants';
import {
  consumeSignInToken,
  hashSignInSecret,
  issueSignInToken,
  type PendingAuthorization,
} from './signInRequests';

const START_LIMIT: RateLimit = { name: 'provider_sign_in', maxRequests: 60, windowMs: 10 * MINUTE_MS };

export interface ProviderResponse {
  provider: IdentityProviderName;
  state: string;
  /** Null when the user or the provider declined. */
  code: string | null;
  displayName: string | null;
}

function getIdentityProvider(context: ServerContext, providerName: IdentityProviderName): IdentityProvider {
  const provider = context.identityProviders[providerName];
  if (provider) return provider;
  throw new RequestError('not_configured', `OAUTH_CLIENTS has no entry for provider=${providerName}`);
}

function getAuthorizationParameters(
  context: ServerContext,
  authorization: PendingAuthorization,
): AuthorizationParameters {
  return {
    redirectUri: `${context.settings.webhookUrl}/sign-in/${authorization.provider}`,
    // Firebase compares the token's nonce with the SHA-256 of the raw nonce that the app passes.
    nonce: createHash('sha256').update(authorization.rawNonce).digest('hex'),
    codeVerifier: authorization.codeVerifier,
  };
}

/** Step 1. The app opens `authorizationUrl` in the system browser and keeps `secret` to itself. */
export async function startProviderSignIn(
  context: ServerContext,
  caller: AnonymousCaller,
  input: SellerActionInput<'startProviderSignIn'>,
): Promise<SellerActionOutput<'startProviderSignIn'>> {
  const provider = getIdentityProvider(context, input.provider);
  await enforceRateLimit(context, START_LIMIT, caller.ipAddress);
  const secret = createRandomToken();
  const payload = {
    provider: input.provider,
    rawNonce: createRandomToken(),
    codeVerifier: createRandomToken(),
  };
  const step = { secretHash: hashSignInSecret(context, secret), payload };
  const state = await issueSignInToken(context, 'state', step, AUTHORIZATION_LIFETIME_MS);
  return {
    authorizationUrl: provider.createAuthorizationUrl(state, getAuthorizationParameters(context, payload)),
    secret,
  };
}

/** Step 2. Verifies the provider's answer and returns the exchange code for the redirect to the app. */
export async function acceptProviderResponse(
  context: ServerContext,
  response: ProviderResponse,
): Promise<string> {
  const step = await consumeSignInToken(context, 'state', response.state);
  if (step?.payload.provider !== response.provider) {
    throw new RequestError(
      'sign_in_expired',
      `Unknown, expired or used state: provider=${response.provider}`,
    );
  }
  if (response.code === null) {
    throw new RequestError('sign_in_denied', `Authorization declined: provider=${response.provider}`);
  }
  const identity = await getIdentityProvider(context, response.provider).exchangeCode(
    response.code,
    getAuthorizationParameters(context, step.payload),
    context.clock.getNowMs(),
  );
  await saveIdentityGrant(context, response.provider, identity);
  const payload: ProviderCredential = {
    provider: response.provider,
    idToken: identity.idToken,
    rawNonce: step.payload.rawNonce,
    displayName: response.displayName,
  };
  return issueSignInToken(
    context,
    'exchange_code',
    { secretHash: step.secretHash, payload },
    EXCHANGE_CODE_LIFETIME_MS,
  );
}

/**
 * Step 3. Needs both values: another app that intercepts the redirect lacks the secret, and someone who
 * sends a victim their own authorization URL never sees the exchange code.
 */
export async function finishProviderSignIn(
  context: ServerContext,
  _caller: AnonymousCaller,
  input: SellerActionInput<'finishProviderSignIn'>,
): Promise<ProviderCredential> {
  const step = await consumeSignInToken(context, 'exchange_code', input.exchangeCode);
  if (step && areSecretsEqual(step.secretHash, hashSignInSecret(context, input.secret))) return step.payload;
  throw new RequestError(
    'sign_in_expired',
    'exchangeCode is unknown, expired, used or issued for another secret',
  );
}
