import { setTimeout as delay } from 'node:timers/promises';
import {
  applyLeaseRequests,
  DAY_MS,
  VIEWER_CAPS,
  VIEWER_SHARD_CAPACITY,
  type LeaseRequest,
  type Store,
  type ViewerShard,
} from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, findStoreDocuments, setDocument } from '../core/documents';
import { createGroupQueue } from '../core/groupQueue';
import { deriveDocumentId } from '../core/identifiers';
import type { ServerContext } from '../core/serverContext';

const MAX_GROUP_SIZE = 3000;
const BUSY_GROUP_INTERVAL_MS = 200;
const SHARD_LIFETIME_MS = DAY_MS;
// Independent of the store's cap, so that viewers admitted before a downgrade are still counted.
const SHARD_INDEXES = Array.from(
  { length: Math.ceil(VIEWER_CAPS.max / VIEWER_SHARD_CAPACITY) },
  (_, index) => index,
);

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

type QueuedRequest = ViewerLeaseRequest & LeaseRequest;

async function readShards(
  context: ServerContext,
  transaction: Transaction,
  { storeId, broadcastId }: ViewerLeaseRequest,
  shardIndexes: readonly number[],
): Promise<ViewerShard[]> {
  const getShardId = (index: number): string => `${broadcastId}_${index}`;
  const shardIds = shardIndexes.map(getShardId);
  const storedShards = await findStoreDocuments(context, 'viewer_shards', storeId, shardIds, transaction);
  return shardIndexes.map((index) => ({
    id: getShardId(index),
    store_id: storeId,
    broadcast_id: broadcastId,
    index,
    leases: {},
    peak_viewers: 0,
    ...storedShards.get(getShardId(index)),
    expires_at: context.clock.getNowMs() + SHARD_LIFETIME_MS,
  }));
}

function commitLeases(
  context: ServerContext,
  store: Store,
  requests: [QueuedRequest, ...QueuedRequest[]],
): Promise<(number | null)[]> {
  const namedIndexes = SHARD_INDEXES.filter((index) =>
    requests.some(({ shardIndex }) => shardIndex === index),
  );
  const otherIndexes = SHARD_INDEXES.filter((index) => !namedIndexes.includes(index));
  return context.firestore.runTransaction(async (transaction) => {
    const shards = await readShards(context, transaction, requests[0], namedIndexes);
    const nowMs = context.clock.getNowMs();
    const hasOnlyRenewals = requests.every(
      ({ kind, viewerKey }) =>
        kind === 'acquire' && shards.some(({ leases }) => (leases[viewerKey] ?? 0) > nowMs),
    );
    if (!hasOnlyRenewals) shards.push(...(await readShards(context, transaction, requests[0], otherIndexes)));

    const { shardIndexes, changedShards } = applyLeaseRequests(shards, requests, store.viewer_cap, nowMs);
    for (const shard of changedShards) setDocument(context, transaction, 'viewer_shards', shard);
    return shardIndexes;
  });
}

const enqueueLeaseRequest = createGroupQueue<QueuedRequest, ViewerLeaseResult>({
  maxGroupSize: MAX_GROUP_SIZE,
  async processGroup(context, _key, requests) {
    const [firstRequest, ...otherRequests] = requests;
    if (!firstRequest) return [];
    // Under load the next group grows meanwhile, which bounds each shard's write rate.
    if (otherRequests.length > 0) await delay(BUSY_GROUP_INTERVAL_MS);

    // Read outside the transaction, so that viewers never lock the store that orders depend on.
    const [store, playback] = await Promise.all([
      findDocument(context, 'stores', firstRequest.storeId),
      findDocument(context, 'broadcast_playbacks', firstRequest.broadcastId),
    ]);
    if (!playback || store?.live_broadcast_id !== playback.id)
      return requests.map(() => ({ status: 'not_live' }));

    const shardIndexes = await commitLeases(context, store, [firstRequest, ...otherRequests]);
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
