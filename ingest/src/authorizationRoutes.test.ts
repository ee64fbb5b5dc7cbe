import { describe, expect, it, vi } from 'vitest';

import { createAuthorizationRoutes } from './authorizationRoutes';
import type { SendEvent } from './webhookClient';

const PUBLISH_REQUEST = { action: 'publish', path: 'live/broadcast1', query: 'key=secret' };

async function getStatus(sendEvent: unknown, request: object): Promise<number> {
  const routes = createAuthorizationRoutes(sendEvent as SendEvent, vi.fn());
  return (await routes.request('/', { method: 'POST', body: JSON.stringify(request) })).status;
}

describe('publish authorization', () => {
  it('accepts a publisher that the server authorizes', async () => {
    const sendEvent = vi.fn().mockResolvedValue({ isAuthorized: true });

    expect(await getStatus(sendEvent, PUBLISH_REQUEST)).toBe(204);
    expect(sendEvent).toHaveBeenCalledWith('authorize_publish', {
      broadcastId: 'broadcast1',
      streamSecret: 'secret',
    });
  });

  it('refuses a publisher while the server is unreachable', async () => {
    const sendEvent = vi.fn().mockRejectedValue(new Error('fetch failed'));

    expect(await getStatus(sendEvent, PUBLISH_REQUEST)).toBe(503);
  });

  it.each([{ query: '' }, { path: 'live/a/b' }, { path: 'broadcast1' }, { action: 'playback' }])(
    'refuses %o without asking the server',
    async (change) => {
      const sendEvent = vi.fn();

      expect(await getStatus(sendEvent, { ...PUBLISH_REQUEST, ...change })).toBe(401);
      expect(sendEvent).not.toHaveBeenCalled();
    },
  );
});
