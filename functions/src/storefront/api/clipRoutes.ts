import { MINUTE_MS } from '@dangol/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { Hono } from 'hono';
import { getCollection, getStoreDocument } from '../../core/documents';
import { createGroupQueue } from '../../core/groupQueue';
import { createInstanceRateLimiter, type RateLimit } from '../../core/rateLimit';
import type { ServerContext } from '../../core/serverContext';
import type { StoreEnv } from '../storeSite';
import { getBuyerAddress, getPathId } from './requestInput';

export const CLIP_PLAY_LIMIT: RateLimit = { name: 'clip_play', maxRequests: 10, windowMs: MINUTE_MS };

/** Plays that arrive together become one increment, so a popular clip is not a hot document. */
const enqueueClipPlay = createGroupQueue<string, null>({
  maxGroupSize: 1000,
  async processGroup(context, clipId, storeIds) {
    await getCollection(context, 'short_clips')
      .doc(clipId)
      .update({ views: FieldValue.increment(storeIds.length) });
    return storeIds.map(() => null);
  },
});

export function createClipRoutes(context: ServerContext): Hono<StoreEnv> {
  const limitPlays = createInstanceRateLimiter(CLIP_PLAY_LIMIT);
  return new Hono<StoreEnv>().post('/:id/plays', async (route) => {
    const clipId = getPathId(route);
    limitPlays(`${getBuyerAddress(context, route)} ${clipId}`, context.clock.getNowMs());
    const clip = await getStoreDocument(context, 'short_clips', route.env.store.id, clipId);
    await enqueueClipPlay(context, clip.id, clip.store_id);
    return route.json({});
  });
}
