import { CHANNEL_RETURN_URL, type ConsentError } from '@dangol/domain';
import { Hono } from 'hono';
import { z } from 'zod';
import { getCollection, setDocument } from '../core/documents';
import { encryptText } from '../core/encryption';
import { createRandomToken } from '../core/identifiers';
import { documentIdSchema } from '../core/parseInput';
import { getAppUrl } from '../core/publicUrls';
import type { ServerContext } from '../core/serverContext';
import { findAuthorization } from './authorizations';

const callbackSchema = z.object({
  state: documentIdSchema,
  code: z.string().max(4000).optional(),
  error: z.string().optional(),
});

type ConsentResult = { code: string } | { error: ConsentError };

/** Consumes the state, and keeps the platform's code under a new single-use connection code. */
function recordConsent(
  context: ServerContext,
  { state, code, error }: z.infer<typeof callbackSchema>,
): Promise<ConsentResult> {
  return context.firestore.runTransaction<ConsentResult>(async (transaction) => {
    const authorization = await findAuthorization(context, transaction, state, 'awaiting_consent');
    if (!authorization) return { error: 'connection_expired' };
    transaction.delete(getCollection(context, 'channel_authorizations').doc(state));
    if (!code) return { error: error === 'access_denied' ? 'consent_denied' : 'service_unavailable' };
    const connectionCode = createRandomToken();
    setDocument(context, transaction, 'channel_authorizations', {
      ...authorization,
      id: connectionCode,
      stage: 'awaiting_exchange',
      payload_enc: encryptText(context, code),
    });
    return { code: connectionCode };
  });
}

/** The platforms' OAuth callback. It always returns the browser to the app, and never with a token. */
export function createChannelCallbackRoutes(context: ServerContext): Hono {
  return new Hono().get('/callback', async (route) => {
    const callback = callbackSchema.safeParse(route.req.query()).data;
    const result: ConsentResult = callback
      ? await recordConsent(context, callback)
      : { error: 'connection_expired' };
    route.header('cache-control', 'no-store');
    const deepLink = `${CHANNEL_RETURN_URL}?${new URLSearchParams(result).toString()}`;
    return route.redirect(getAppUrl(context, deepLink), 303);
  });
}
