import { listActiveLeases, type BroadcastStatus } from '@dangol/domain';
import { getCollection, listDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

export type ViewerCounts = Pick<BroadcastStatus, 'viewer_count' | 'peak_viewers'>;

export async function countViewers(context: ServerContext, broadcastId: string): Promise<ViewerCounts> {
  const shards = await listDocuments(
    getCollection(context, 'viewer_shards').where('broadcast_id', '==', broadcastId),
  );
  const nowMs = context.clock.getNowMs();
  return {
    viewer_count: shards.reduce((count, shard) => count + listActiveLeases(shard, nowMs).length, 0),
    peak_viewers: Math.max(0, ...shards.map((shard) => shard.peak_viewers)),
  };
}
