import { createHmac, timingSafeEqual } from 'node:crypto';

import { Hono } from 'hono';
import { proxy } from 'hono/proxy';

import type { IngestSettings } from './settings';

type PlaybackSettings = Pick<IngestSettings, 'webhookSecret' | 'publicHlsUrl' | 'internalHlsPort'>;

const TOKEN_LENGTH = 32;

function createPlaybackToken(settings: PlaybackSettings, broadcastId: string): string {
  const hmac = createHmac('sha256', settings.webhookSecret).update(`playback:${broadcastId}`);
  return hmac.digest('hex').slice(0, TOKEN_LENGTH);
}

/** A broadcast id is public, so the URL holds a token that only a viewer lease reveals. */
export function getPlaybackUrl(settings: PlaybackSettings, broadcastId: string): string {
  const token = createPlaybackToken(settings, broadcastId);
  return `${settings.publicHlsUrl}/${broadcastId}/${token}/index.m3u8`;
}

export function createPlaybackRoutes(settings: PlaybackSettings): Hono {
  const route = '/:broadcastId{[\\w-]+}/:token{[0-9a-f]+}/:fileName{\\w+\\.\\w+}';
  return new Hono().get(route, async (context) => {
    const { broadcastId, token, fileName } = context.req.param();
    const expectedToken = Buffer.from(createPlaybackToken(settings, broadcastId));
    if (token.length !== TOKEN_LENGTH || !timingSafeEqual(Buffer.from(token), expectedToken)) {
      return context.notFound();
    }
    // Low-latency HLS puts its blocking playlist parameters in the query.
    const { search } = new URL(context.req.url);
    const origin = `http://127.0.0.1:${settings.internalHlsPort}`;
    const response = await proxy(`${origin}/live/${broadcastId}/${fileName}${search}`);
    response.headers.set('access-control-allow-origin', '*');
    return response;
  });
}
