import type { SocialChatKind } from '@dangol/domain';
import { Hono } from 'hono';
import { createFakeFacebook } from './createFakeFacebook';
import { createFakeYouTube } from './createFakeYouTube';
import type { FakePlatform } from './fakePlatformState';

export interface FakeSocialServer extends Record<SocialChatKind, FakePlatform> {
  routes: Hono;
}

/** YouTube's wire format under `/youtube` and Facebook's under `/facebook`, each with its consent page. */
export function createFakeSocialServer(): FakeSocialServer {
  const youtube = createFakeYouTube();
  const facebook = createFakeFacebook();
  return {
    routes: new Hono().route('/youtube', youtube.routes).route('/facebook', facebook.routes),
    video_a: youtube.platform,
    video_b: facebook.platform,
  };
}
