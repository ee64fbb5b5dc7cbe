import type { IdentityProviderName, ProviderCredential, SignInRequest } from '@dangol/domain';
import { findDocument, getCollection } from '../core/documents';
import { computeKeyedHash, decryptJson, encryptJson } from '../core/encryption';
import { createRandomToken } from '../core/identifiers';
import type { ServerContext } from '../core/serverContext';

export interface PendingAuthorization {
  provider: IdentityProviderName;
  rawNonce: string;
  codeVerifier: string;
}

/** What each single-use token of a provider sign-in stands for. */
interface SignInPayloads {
  state: PendingAuthorization;
  exchange_code: ProviderCredential;
}

interface SignInStep<Kind extends keyof SignInPayloads> {
  secretHash: string;
  payload: SignInPayloads[Kind];
}

export function hashSignInSecret(context: ServerContext, secret: string): string {
  return computeKeyedHash(context, 'sign_in_secret', secret);
}

function getSignInRequestId(context: ServerContext, kind: keyof SignInPayloads, token: string): string {
  return computeKeyedHash(context, 'sign_in_request', kind, token);
}

/** Stores `step` and returns the random token that `consumeSignInToken` exchanges for it. */
export async function issueSignInToken<Kind extends keyof SignInPayloads>(
  context: ServerContext,
  kind: Kind,
  step: SignInStep<Kind>,
  lifetimeMs: number,
): Promise<string> {
  const token = createRandomToken();
  const request: SignInRequest = {
    id: getSignInRequestId(context, kind, token),
    secret_hash: step.secretHash,
    payload_enc: encryptJson(context, step.payload),
    expires_at: context.clock.getNowMs() + lifetimeMs,
  };
  await getCollection(context, 'sign_in_requests').doc(request.id).set(request);
  return token;
}

/** Returns null if `token` is unknown, expired or already used. */
export function consumeSignInToken<Kind extends keyof SignInPayloads>(
  context: ServerContext,
  kind: Kind,
  token: string,
): Promise<SignInStep<Kind> | null> {
  const requestId = getSignInRequestId(context, kind, token);
  return context.firestore.runTransaction(async (transaction) => {
    const request = await findDocument(context, 'sign_in_requests', requestId, transaction);
    if (!request || request.expires_at <= context.clock.getNowMs()) return null;
    transaction.delete(getCollection(context, 'sign_in_requests').doc(requestId));
    return {
      secretHash: request.secret_hash,
      payload: decryptJson<SignInPayloads[Kind]>(context, request.payload_enc),
    };
  });
}
