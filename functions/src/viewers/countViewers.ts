import { listActiveLeases, type BroadcastStatus } from '@dangol/domain';
import { getCollection, listDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

export type ViewerCounts = Pick<BroadcastStatus, 'viewer_count' | 'peak_viewers'>;

export async function countViewers(context: ServerContext, broadcastId: string): Promise<ViewerCounts> {
  const shards = await listDocuments(
    getCollection(context, 'viewer_shards').where('broadcast_id', '==', broadcastId),
  );
  const nowMs = context.clock.getNowMs();
  const viewerCount = shards.reduce((count, shard) => count + listActiveLeases(shard, nowMs).length, 0);
  return {
    viewer_count: viewerCount,
    peak_viewers: Math.max(viewerCount, ...shards.map((shard) => shard.peak_viewers)),
  };
}
