import { getShardQuota, listActiveLeases, VIEWER_LEASE_DURATION_MS, type ViewerShard } from './viewerShard';

export interface LeaseRequest {
  kind: 'acquire' | 'release';
  viewerKey: string;
}

interface LeaseOutcome {
  /** Per request, the shard that holds the viewer's lease. Null after a release or a refusal. */
  shardIndexes: (number | null)[];
  changedShards: ViewerShard[];
}

/**
 * Applies `requests` in order. A current viewer always renews, also above a lowered cap, and a new
 * one is admitted only below `viewerCap`. `shards` must be complete unless every acquire is a renewal.
 */
export function applyLeaseRequests(
  shards: readonly ViewerShard[],
  requests: readonly LeaseRequest[],
  viewerCap: number,
  nowMs: number,
): LeaseOutcome {
  const drafts = shards.map((shard) => ({
    shard,
    leases: new Map(listActiveLeases(shard, nowMs)),
    peakViewers: shard.peak_viewers,
    isChanged: false,
  }));

  function admitViewer(): (typeof drafts)[number] | undefined {
    const viewerCount = drafts.reduce((count, { leases }) => count + leases.size, 0);
    if (viewerCount >= viewerCap) return undefined;
    const draft = drafts.find(({ shard, leases }) => leases.size < getShardQuota(viewerCap, shard.index));
    if (draft) draft.peakViewers = Math.max(draft.peakViewers, viewerCount + 1);
    return draft;
  }

  const shardIndexes = requests.map(({ kind, viewerKey }) => {
    const currentDraft = drafts.find(({ leases }) => leases.has(viewerKey));
    const draft = kind === 'acquire' ? (currentDraft ?? admitViewer()) : currentDraft;
    if (!draft) return null;
    draft.isChanged = true;
    if (kind === 'release') {
      draft.leases.delete(viewerKey);
      return null;
    }
    draft.leases.set(viewerKey, nowMs + VIEWER_LEASE_DURATION_MS);
    return draft.shard.index;
  });

  const changedShards = drafts
    .filter(({ isChanged }) => isChanged)
    .map(({ shard, leases, peakViewers }) => ({
      ...shard,
      leases: Object.fromEntries(leases),
      peak_viewers: peakViewers,
    }));
  return { shardIndexes, changedShards };
}
