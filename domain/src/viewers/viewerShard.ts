import { SECOND_MS, type StoreDocument } from '../common';

export const VIEWER_SHARD_CAPACITY = 500;
/** Outlasts two missed renewals. */
export const VIEWER_LEASE_DURATION_MS = 65 * SECOND_MS;
export const VIEWER_LEASE_RENEWAL_INTERVAL_MS = 20 * SECOND_MS;

export interface ViewerShard extends StoreDocument {
  broadcast_id: string;
  index: number;
  /** Expiry time by viewer key. */
  leases: Record<string, number>;
  /** The broadcast's highest viewer count at a join to this shard. The largest of all shards is the peak. */
  peak_viewers: number;
  expires_at: number;
}

/** Quotas are derived rather than stored, so that they sum to the current `viewerCap` after a plan change. */
export function getShardQuota(viewerCap: number, shardIndex: number): number {
  return Math.min(VIEWER_SHARD_CAPACITY, Math.max(0, viewerCap - shardIndex * VIEWER_SHARD_CAPACITY));
}

export function listActiveLeases(shard: Pick<ViewerShard, 'leases'>, nowMs: number): [string, number][] {
  return Object.entries(shard.leases).filter(([, expiresAt]) => expiresAt > nowMs);
}
