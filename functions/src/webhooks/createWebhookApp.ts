import { Hono } from 'hono';
import { createSignInCallbackRoutes } from '../auth/signInCallbackRoutes';
import { billingWebhook } from '../billing/billingWebhook';
import { createChannelCallbackRoutes } from '../channels/channelCallbackRoutes';
import { createJsonErrorResponse } from '../core/errorResponses';
import { limitRequestBody } from '../core/limitRequestBody';
import type { ServerContext } from '../core/serverContext';
import { ingestWebhook } from '../ingest/ingestWebhook';
import { paymentWebhook } from '../orders/paymentWebhook';
import { inboundTextWebhook } from '../purchaseLinks/inboundTextWebhook';
import { runSignedWebhook } from './signedWebhook';

/** The routes of the `handleWebhook` function. */
export function createWebhookApp(context: ServerContext): Hono {
  const { ingestSecret, gatewaySecret } = context.settings;
  return new Hono()
    .use(limitRequestBody)
    .post('/ingest', ({ req }) => runSignedWebhook(context, req.raw, ingestSecret, ingestWebhook))
    .post('/inbound-text', ({ req }) => runSignedWebhook(context, req.raw, gatewaySecret, inboundTextWebhook))
    .post('/payment', ({ req }) => runSignedWebhook(context, req.raw, gatewaySecret, paymentWebhook))
    .post('/billing', ({ req }) => runSignedWebhook(context, req.raw, gatewaySecret, billingWebhook))
    .route('/sign-in', createSignInCallbackRoutes(context))
    .route('/channels', createChannelCallbackRoutes(context))
    .onError(createJsonErrorResponse);
}
