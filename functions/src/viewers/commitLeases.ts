import { setTimeout as delay } from 'node:timers/promises';
import {
  applyLeaseRequests,
  DAY_MS,
  VIEWER_CAPS,
  VIEWER_SHARD_CAPACITY,
  type LeaseRequest,
  type ViewerShard,
} from '@dangol/domain';
import { GrpcStatus, type Timestamp } from 'firebase-admin/firestore';
import { getCollection } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

const MAX_ATTEMPT_COUNT = 25;
const RETRY_JITTER_MS = 50;
const SHARD_LIFETIME_MS = DAY_MS;
const CONFLICT_STATUSES: readonly unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];
// Independent of the store's cap, so that viewers admitted before a downgrade are still counted.
const SHARD_INDEXES = Array.from(
  { length: Math.ceil(VIEWER_CAPS.max / VIEWER_SHARD_CAPACITY) },
  (_, index) => index,
);

export interface LeaseGroup {
  storeId: string;
  broadcastId: string;
  viewerCap: number;
  requests: readonly (LeaseRequest & { shardIndex: number | null })[];
}

interface ShardVersion {
  shard: ViewerShard;
  /** Undefined for a shard that is not stored yet. */
  updateTime: Timestamp | undefined;
}

async function readShards(
  context: ServerContext,
  group: LeaseGroup,
  indexes: number[],
): Promise<ShardVersion[]> {
  const emptyShards = indexes.map((index) => ({
    id: `${group.broadcastId}_${index}`,
    store_id: group.storeId,
    broadcast_id: group.broadcastId,
    index,
    leases: {},
    peak_viewers: 0,
    expires_at: 0,
  }));
  const collection = getCollection(context, 'viewer_shards');
  const snapshots = await context.firestore.getAll(...emptyShards.map(({ id }) => collection.doc(id)));
  return emptyShards.map((emptyShard, snapshotIndex) => ({
    shard: { ...emptyShard, ...snapshots[snapshotIndex]?.data() },
    updateTime: snapshots[snapshotIndex]?.updateTime,
  }));
}

/** Renewals need only the shards that they name. Any other request needs all of them. */
async function readRequiredShards(
  context: ServerContext,
  group: LeaseGroup,
  nowMs: number,
): Promise<ShardVersion[]> {
  const { requests } = group;
  const namedIndexes = SHARD_INDEXES.filter((index) =>
    requests.some(({ shardIndex }) => shardIndex === index),
  );
  if (namedIndexes.length > 0 && requests.every(({ shardIndex }) => shardIndex !== null)) {
    const versions = await readShards(context, group, namedIndexes);
    const hasLease = (viewerKey: string): boolean =>
      versions.some(({ shard }) => (shard.leases[viewerKey] ?? 0) > nowMs);
    if (requests.every(({ viewerKey }) => hasLease(viewerKey))) return versions;
  }
  return readShards(context, group, SHARD_INDEXES);
}

async function attemptCommit(context: ServerContext, group: LeaseGroup): Promise<(number | null)[]> {
  const nowMs = context.clock.getNowMs();
  const versions = await readRequiredShards(context, group, nowMs);
  const shards = versions.map(({ shard }) => shard);
  const { shardIndexes, changedShards } = applyLeaseRequests(shards, group.requests, group.viewerCap, nowMs);
  if (changedShards.length === 0) return shardIndexes;

  const batch = context.firestore.batch();
  for (const changedShard of changedShards) {
    const reference = getCollection(context, 'viewer_shards').doc(changedShard.id);
    const document = { ...changedShard, expires_at: nowMs + SHARD_LIFETIME_MS };
    const lastUpdateTime = versions.find(({ shard }) => shard.id === changedShard.id)?.updateTime;
    if (lastUpdateTime) batch.update(reference, document, { lastUpdateTime });
    else batch.create(reference, document);
  }
  await batch.commit();
  return shardIndexes;
}

/**
 * Returns each request's shard index, or null where it holds no lease. Writes are conditional on the
 * versions read, so no shard exceeds its quota. A transaction would lock every shard that it reads,
 * and instances that admit viewers at the same time would abort each other.
 */
export async function commitLeases(context: ServerContext, group: LeaseGroup): Promise<(number | null)[]> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptCommit(context, group);
    } catch (error) {
      const isConflict = error instanceof Error && 'code' in error && CONFLICT_STATUSES.includes(error.code);
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await delay(Math.random() * RETRY_JITTER_MS * attemptCount);
    }
  }
}
