import { setTimeout as delay } from 'node:timers/promises';
import type { LeaseRequest } from '@dangol/domain';
import { findDocument } from '../core/documents';
import { createGroupQueue } from '../core/groupQueue';
import { deriveDocumentId } from '../core/identifiers';
import type { ServerContext } from '../core/serverContext';
import { commitLeases } from './commitLeases';

const MAX_GROUP_SIZE = 3000;
const BUSY_GROUP_INTERVAL_MS = 200;

export interface ViewerLeaseRequest {
  storeId: string;
  broadcastId: string;
  /** Any unguessable text that stays the same for one viewer. */
  viewerId: string;
  /** From the viewer's last lease, or null. It spares a renewal from reading every shard. */
  shardIndex: number | null;
}

export type ViewerLeaseResult =
  | { status: 'admitted'; shardIndex: number; playbackUrl: string }
  | { status: 'full' }
  | { status: 'not_live' };

const enqueueLeaseRequest = createGroupQueue<ViewerLeaseRequest & LeaseRequest, ViewerLeaseResult>({
  maxGroupSize: MAX_GROUP_SIZE,
  async processGroup(context, _key, requests) {
    const [firstRequest] = requests;
    if (!firstRequest) return [];
    // Under load the next group grows meanwhile, which bounds each shard's write rate.
    if (requests.length > 1) await delay(BUSY_GROUP_INTERVAL_MS);

    const [store, playback] = await Promise.all([
      findDocument(context, 'stores', firstRequest.storeId),
      findDocument(context, 'broadcast_playbacks', firstRequest.broadcastId),
    ]);
    if (!playback || store?.live_broadcast_id !== playback.id)
      return requests.map(() => ({ status: 'not_live' }));

    const shardIndexes = await commitLeases(context, {
      storeId: store.id,
      broadcastId: playback.id,
      viewerCap: store.viewer_cap,
      requests,
    });
    return shardIndexes.map((shardIndex) =>
      shardIndex === null
        ? { status: 'full' }
        : { status: 'admitted', shardIndex, playbackUrl: playback.playback_url },
    );
  },
});

function submitLeaseRequest(
  context: ServerContext,
  kind: LeaseRequest['kind'],
  request: ViewerLeaseRequest,
): Promise<ViewerLeaseResult> {
  const viewerKey = deriveDocumentId(request.viewerId);
  return enqueueLeaseRequest(context, `${request.storeId}/${request.broadcastId}`, {
    ...request,
    kind,
    viewerKey,
  });
}

/** Admits a viewer, or renews their lease. Call it every VIEWER_LEASE_RENEWAL_INTERVAL_MS while they watch. */
export function acquireViewerLease(
  context: ServerContext,
  request: ViewerLeaseRequest,
): Promise<ViewerLeaseResult> {
  return submitLeaseRequest(context, 'acquire', request);
}

export async function releaseViewerLease(context: ServerContext, request: ViewerLeaseRequest): Promise<void> {
  await submitLeaseRequest(context, 'release', request);
}
