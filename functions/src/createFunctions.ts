import { FUNCTIONS_REGION, type SellerResponse } from '@dangol/domain';
import { getRequestListener } from '@hono/node-server';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest, type CallableRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Hono } from 'hono';
import { getClientAddress } from './core/clientAddress';
import { toCallableError } from './core/errorResponses';
import { runSellerRequest, type RequestOrigin } from './core/runSellerRequest';
import type { ServerContext } from './core/serverContext';
import { deliverOutboxMessage } from './outbox/deliverOutboxMessage';
import { RELAY_TIMEOUT_SECONDS, relayChat } from './relay/relayChat';
import { runScheduledJobs } from './scheduledJobs';
import { createStorefrontApp } from './storefront/createStorefrontApp';
import { createWebhookApp } from './webhooks/createWebhookApp';

export interface DeployedFunctions {
  handleSellerRequest: ReturnType<typeof onCall<unknown, Promise<SellerResponse>>>;
  serveStorefront: ReturnType<typeof onRequest>;
  handleWebhook: ReturnType<typeof onRequest>;
  relayChat: ReturnType<typeof onDocumentWritten<'chat_relays/{relayId}'>>;
  deliverOutboxMessage: ReturnType<typeof onDocumentCreated<'outbox/{messageId}'>>;
  runScheduledJobs: ReturnType<typeof onSchedule>;
}

function memoize<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

function getRequestOrigin(
  context: ServerContext,
  { auth, rawRequest }: CallableRequest<unknown>,
): RequestOrigin {
  const user = auth && {
    userId: auth.uid,
    verifiedEmail: auth.token.email_verified ? (auth.token.email?.toLowerCase() ?? null) : null,
    displayName: typeof auth.token.name === 'string' ? auth.token.name : null,
  };
  return {
    user: user ?? null,
    ipAddress: getClientAddress(context, rawRequest.get('x-forwarded-for')),
    bodyBytes: rawRequest.rawBody.length,
  };
}

/**
 * `createContext` runs at the first invocation, because secrets are unavailable while the Firebase CLI
 * loads the module to discover its functions.
 */
export function createFunctions(
  createContext: () => ServerContext,
  secretNames: string[] = [],
): DeployedFunctions {
  const getContext = memoize(createContext);
  const options = { region: FUNCTIONS_REGION, secrets: secretNames, memory: '512MiB' } as const;

  function createHttpHandler(
    createApp: (context: ServerContext) => Hono,
  ): ReturnType<typeof getRequestListener> {
    const getApp = memoize(() => createApp(getContext()));
    // By default this replaces the global Response with a lighter one, which saves a third of a poll's CPU time.
    return getRequestListener((request) => getApp().fetch(request));
  }

  return {
    handleSellerRequest: onCall({ ...options, timeoutSeconds: 120 }, (request: CallableRequest<unknown>) =>
      runSellerRequest(getContext(), getRequestOrigin(getContext(), request), request.data).catch(
        (error: unknown) => {
          throw toCallableError(error);
        },
      ),
    ),
    // High concurrency sends simultaneous orders to one instance, where they share a transaction.
    serveStorefront: onRequest(
      { ...options, memory: '1GiB', concurrency: 1000 },
      createHttpHandler(createStorefrontApp),
    ),
    handleWebhook: onRequest(options, createHttpHandler(createWebhookApp)),
    relayChat: onDocumentWritten<'chat_relays/{relayId}'>(
      { ...options, document: 'chat_relays/{relayId}', timeoutSeconds: RELAY_TIMEOUT_SECONDS },
      (event) => relayChat(getContext(), event.params.relayId),
    ),
    deliverOutboxMessage: onDocumentCreated<'outbox/{messageId}'>(
      { ...options, document: 'outbox/{messageId}' },
      (event) => deliverOutboxMessage(getContext(), event.params.messageId),
    ),
    runScheduledJobs: onSchedule({ ...options, schedule: 'every 1 minutes', timeoutSeconds: 300 }, () =>
      runScheduledJobs(getContext()),
    ),
  };
}
