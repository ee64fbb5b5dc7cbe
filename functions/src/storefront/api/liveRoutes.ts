import {
  MINUTE_MS,
  type BuyerChatRequest,
  type BuyerLeaseRequest,
  type BuyerLeaseResponse,
} from '@dangol/domain';
import { Hono } from 'hono';
import { z } from 'zod';
import { postStoreChatMessage } from '../../chat/postStoreChatMessage';
import { documentIdSchema } from '../../core/parseInput';
import { createInstanceRateLimiter, type RateLimit } from '../../core/rateLimit';
import type { ServerContext } from '../../core/serverContext';
import { acquireViewerLease, releaseViewerLease, type ViewerLeaseRequest } from '../../viewers/viewerLeases';
import { requireSessionMemberId } from '../buyerSession';
import { loadLiveSnapshot } from '../loadLiveSnapshot';
import { createOneSecondCache } from '../oneSecondCache';
import type { StoreEnv, StoreRoute } from '../storeSite';
import { getBuyerAddress, getPathId, readJsonBody } from './requestInput';

// Mobile carriers put many viewers behind one address, so this limit only stops bulk abuse.
export const LEASE_LIMIT: RateLimit = { name: 'viewer_lease', maxRequests: 600, windowMs: MINUTE_MS };

const leaseSchema: z.ZodType<BuyerLeaseRequest> = z.strictObject({
  viewerId: documentIdSchema,
  shardIndex: z.int().min(0).nullable(),
});
const chatSchema: z.ZodType<BuyerChatRequest> = z.strictObject({
  requestId: documentIdSchema,
  body: z.string(),
});

export function createLiveRoutes(context: ServerContext): Hono<StoreEnv> {
  // Holds JSON text, so that a snapshot is serialized once and not once per viewer.
  const snapshotCache = createOneSecondCache<string>(context.clock);
  const limitLeases = createInstanceRateLimiter(LEASE_LIMIT);
  const routes = new Hono<StoreEnv>();

  async function readLeaseRequest(route: StoreRoute): Promise<ViewerLeaseRequest> {
    limitLeases(getBuyerAddress(context, route), context.clock.getNowMs());
    const request = await readJsonBody(route, leaseSchema);
    return { ...request, storeId: route.env.store.id, broadcastId: getPathId(route) };
  }

  routes.get('/:id', async (route) => {
    const { store } = route.env;
    const broadcastId = getPathId(route);
    const snapshotJson = await snapshotCache(`${store.id}/${broadcastId}`, async () =>
      JSON.stringify(await loadLiveSnapshot(context, store, broadcastId)),
    );
    return route.body(snapshotJson, 200, { 'content-type': 'application/json' });
  });

  routes.post('/:id/lease', async (route) => {
    const lease: BuyerLeaseResponse = await acquireViewerLease(context, await readLeaseRequest(route));
    return route.json(lease);
  });

  routes.post('/:id/release', async (route) => {
    await releaseViewerLease(context, await readLeaseRequest(route));
    return route.json({});
  });

  routes.post('/:id/chat', async (route) => {
    const memberId = requireSessionMemberId(context, route);
    const request = { ...(await readJsonBody(route, chatSchema)), broadcastId: getPathId(route), memberId };
    return route.json(await postStoreChatMessage(context, route.env.store.id, request));
  });

  return routes;
}
