import { randomUUID } from 'node:crypto';
import type { SellerActionInput, SellerActionName, SellerActionOutput, SellerResponse } from '@dangol/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Clock } from '../../functions/src/adapters/serverAdapters';
import { postSignedJson } from '../../functions/src/core/signing';
import { getEmulatorHosts } from '../emulators/emulatorHosts';
import { DEV_SECRETS } from '../fakes/devSecrets';
import type { FixtureUser } from '../fixtures/storeFixtures';

type WebhookName = 'ingest' | 'inbound-text' | 'payment' | 'billing';

/** A response with an error status. `code` is the server's stable error code. */
export class RefusedRequestError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Reaches the functions over HTTP, as the app and outside services do. Refusals reject with RefusedRequestError. */
export interface FunctionsClient {
  /** Creates the user's Auth account if it is missing, and returns a custom token for it. */
  createSignInToken: (user: FixtureUser) => Promise<string>;
  callAction: <Name extends SellerActionName>(
    user: FixtureUser,
    action: Name,
    input: SellerActionInput<Name>,
    requestId?: string,
  ) => Promise<SellerActionOutput<Name>>;
  /** Posts a signed event, with a new `eventId` unless `event` has one. */
  postWebhook: <Body = unknown>(name: WebhookName, event: object) => Promise<Body>;
}

interface ErrorBody {
  error?: { code?: string; message?: string; details?: { code?: string } };
}

export async function readJsonResponse<Body>(response: Response): Promise<Body> {
  if (response.ok) return (await response.json()) as Body;
  const { error } = (await response.json().catch(() => ({}))) as ErrorBody;
  const code = error?.details?.code ?? error?.code ?? 'internal';
  throw new RefusedRequestError(
    code,
    `Request refused: url=${response.url}, status=${response.status}, code=${code}, message=${error?.message}`,
  );
}

export async function postJson<Body>(
  url: string,
  body: unknown,
  headers: Record<string, string> = {},
): Promise<Body> {
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  };
  return readJsonResponse<Body>(await fetch(url, request));
}

export function createFunctionsClient(functionsUrl: string, auth: Auth, clock: Clock): FunctionsClient {
  const idTokensByUserId = new Map<string, Promise<string>>();

  async function createSignInToken({ userId, displayName, verifiedEmail }: FixtureUser): Promise<string> {
    const { users } = await auth.getUsers([{ uid: userId }]);
    if (users.length === 0) {
      await auth.createUser({
        uid: userId,
        displayName: displayName ?? undefined,
        email: verifiedEmail ?? undefined,
        emailVerified: verifiedEmail !== null,
      });
    }
    return auth.createCustomToken(userId);
  }

  async function signIn(user: FixtureUser): Promise<string> {
    const url = `http://${getEmulatorHosts().auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=dev`;
    const { idToken } = await postJson<{ idToken: string }>(url, {
      token: await createSignInToken(user),
      returnSecureToken: true,
    });
    return idToken;
  }

  function getIdToken(user: FixtureUser): Promise<string> {
    const idToken = idTokensByUserId.get(user.userId) ?? signIn(user);
    idTokensByUserId.set(user.userId, idToken);
    return idToken;
  }

  return {
    createSignInToken,
    async callAction(user, action, input, requestId = randomUUID()) {
      const { result } = await postJson<{ result: SellerResponse<SellerActionOutput<typeof action>> }>(
        `${functionsUrl}/handleSellerRequest`,
        { data: { action, storeId: user.storeId, requestId, input } },
        { authorization: `Bearer ${await getIdToken(user)}` },
      );
      return result.output;
    },
    async postWebhook(name, event) {
      const secret = name === 'ingest' ? DEV_SECRETS.INGEST_SECRET : DEV_SECRETS.GATEWAY_SECRET;
      const url = `${functionsUrl}/handleWebhook/${name}`;
      return readJsonResponse(
        await postSignedJson(url, secret, { eventId: randomUUID(), ...event }, clock.getNowMs()),
      );
    },
  };
}
