import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { VIEWER_CAPS } from '../billing';
import { applyLeaseRequests, type LeaseRequest } from './applyLeaseRequests';
import { getShardQuota, VIEWER_LEASE_DURATION_MS, type ViewerShard } from './viewerShard';

const stepArbitrary = fc.record({
  viewerCap: fc.integer({ min: 1, max: 8 }),
  elapsedMs: fc.nat(VIEWER_LEASE_DURATION_MS),
  requests: fc.array(
    fc.record<LeaseRequest>({
      kind: fc.constantFrom('acquire', 'acquire', 'release'),
      viewerKey: fc.nat(11).map(String),
    }),
  ),
});

describe('viewer leases', () => {
  it.each(Object.values(VIEWER_CAPS))('has shard quotas that sum to a cap of %i', (viewerCap) => {
    const quotas = Array.from({ length: 20 }, (_, shardIndex) => getShardQuota(viewerCap, shardIndex));

    expect(quotas.reduce((total, quota) => total + quota)).toBe(viewerCap);
  });

  it('admits the same viewers as a plain map, through expiry and cap changes', () => {
    const property = fc.property(fc.array(stepArbitrary), (steps) => {
      let shard: ViewerShard = {
        id: 'shard',
        store_id: 'store',
        broadcast_id: 'broadcast',
        index: 0,
        leases: {},
        peak_viewers: 0,
        expires_at: 0,
      };
      const expectedLeases = new Map<string, number>();
      let nowMs = 0;
      for (const { viewerCap, elapsedMs, requests } of steps) {
        nowMs += elapsedMs;
        for (const [viewerKey, expiresAt] of expectedLeases)
          if (expiresAt <= nowMs) expectedLeases.delete(viewerKey);
        const expectedIndexes = requests.map(({ kind, viewerKey }) => {
          const wasWatching = expectedLeases.delete(viewerKey);
          if (kind === 'release' || (!wasWatching && expectedLeases.size >= viewerCap)) return null;
          expectedLeases.set(viewerKey, nowMs + VIEWER_LEASE_DURATION_MS);
          return 0;
        });

        const outcome = applyLeaseRequests([shard], requests, viewerCap, nowMs);

        expect(outcome.shardIndexes).toEqual(expectedIndexes);
        shard = outcome.changedShards[0] ?? shard;
      }
    });
    fc.assert(property, { seed: 20270110, numRuns: 200 });
  });
});
