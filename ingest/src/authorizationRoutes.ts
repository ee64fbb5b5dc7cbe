import { Hono } from 'hono';
import { z } from 'zod';

import { getErrorMessage, type Log } from './logging';
import { parseBroadcastId } from './mediaServer';
import type { SendEvent } from './webhookClient';

const authorizationRequestSchema = z.object({
  action: z.literal('publish'),
  path: z.string(),
  query: z.string(),
});

/** Answers MediaMTX's HTTP auth calls. Any status other than 2xx refuses the encoder. */
export function createAuthorizationRoutes(sendEvent: SendEvent, log: Log): Hono {
  return new Hono().post('/', async (context) => {
    const request = authorizationRequestSchema.safeParse(await context.req.json());
    if (!request.success) return context.body(null, 401);

    const broadcastId = parseBroadcastId(request.data.path);
    const streamSecret = new URLSearchParams(request.data.query).get('key');
    if (!broadcastId || !streamSecret) return context.body(null, 401);

    try {
      const { isAuthorized } = await sendEvent('authorize_publish', { broadcastId, streamSecret });
      if (!isAuthorized) log(`Publisher refused: broadcastId=${broadcastId}`);
      return context.body(null, isAuthorized ? 204 : 401);
    } catch (error) {
      log(`Publish authorization failed: ${getErrorMessage(error)}`);
      return context.body(null, 503);
    }
  });
}
