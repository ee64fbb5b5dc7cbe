import { VIEWER_LEASE_DURATION_MS } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import {
  createBroadcastScenario,
  createLiveScenario,
  PLAYBACK_URL,
  type BroadcastScenario,
} from '../../test/createBroadcastScenario';
import { getCollection } from '../core/documents';
import { commitLeases } from './commitLeases';
import { acquireViewerLease, releaseViewerLease, type ViewerLeaseResult } from './viewerLeases';

function acquireLease(
  { context, store, broadcastId }: BroadcastScenario,
  viewerId: string,
  shardIndex: number | null = null,
): Promise<ViewerLeaseResult> {
  return acquireViewerLease(context, { storeId: store.id, broadcastId, viewerId, shardIndex });
}

function releaseLease({ context, store, broadcastId }: BroadcastScenario, viewerId: string): Promise<void> {
  return releaseViewerLease(context, { storeId: store.id, broadcastId, viewerId, shardIndex: 0 });
}

/** Returns how many of the simultaneous joins were admitted. */
async function joinViewers(
  scenario: BroadcastScenario,
  idPrefix: string,
  joinCount: number,
): Promise<number> {
  const results = await Promise.all(
    Array.from({ length: joinCount }, (_, index) => acquireLease(scenario, `${idPrefix}${index}`)),
  );
  return results.filter(({ status }) => status === 'admitted').length;
}

async function setViewerCap({ context, store }: BroadcastScenario, viewerCap: number): Promise<void> {
  await getCollection(context, 'stores').doc(store.id).update({ viewer_cap: viewerCap });
}

describe('viewer leases', () => {
  it('returns the playback URL with a lease', async () => {
    const scenario = await createLiveScenario();

    expect(await acquireLease(scenario, 'sora')).toEqual({
      status: 'admitted',
      shardIndex: 0,
      playbackUrl: PLAYBACK_URL,
    });
  });

  it('admits nobody before the start', async () => {
    expect(await acquireLease(await createBroadcastScenario(), 'sora')).toEqual({ status: 'not_live' });
  });

  it('renews nobody after the end', async () => {
    const scenario = await createLiveScenario();
    await acquireLease(scenario, 'sora');

    await scenario.endBroadcast();

    expect(await acquireLease(scenario, 'sora', 0)).toEqual({ status: 'not_live' });
  });

  it('admits exactly the cap across shards', async () => {
    expect(await joinViewers(await createLiveScenario({ viewer_cap: 1000 }), 'viewer', 1200)).toBe(1000);
  });

  it('admits exactly the cap when several instances commit at once', async () => {
    const { context, store, broadcastId } = await createLiveScenario();
    const groups = ['first', 'second', 'third', 'fourth'].map((instanceName) => ({
      storeId: store.id,
      broadcastId,
      viewerCap: 1000,
      requests: Array.from({ length: 300 }, (_, index) => ({
        kind: 'acquire' as const,
        viewerKey: `${instanceName}${index}`,
        shardIndex: null,
      })),
    }));

    const results = await Promise.all(groups.map((group) => commitLeases(context, group)));

    expect(results.flat().filter((shardIndex) => shardIndex !== null)).toHaveLength(1000);
  });

  it('renews a current viewer at the cap', async () => {
    const scenario = await createLiveScenario({ viewer_cap: 1 });
    await acquireLease(scenario, 'sora');

    expect(await acquireLease(scenario, 'sora', 0)).toMatchObject({ status: 'admitted' });
  });

  it('does not admit a new viewer who names a shard at the cap', async () => {
    const scenario = await createLiveScenario({ viewer_cap: 1 });
    await acquireLease(scenario, 'sora');

    expect(await acquireLease(scenario, 'hana', 1)).toEqual({ status: 'full' });
  });

  it('admits another viewer after one leaves', async () => {
    const scenario = await createLiveScenario({ viewer_cap: 1 });
    await acquireLease(scenario, 'sora');

    await releaseLease(scenario, 'sora');

    expect(await acquireLease(scenario, 'hana')).toMatchObject({ status: 'admitted' });
  });

  it('admits another viewer after a lease expires', async () => {
    const scenario = await createLiveScenario({ viewer_cap: 1 });
    await acquireLease(scenario, 'sora');

    scenario.clock.advance(VIEWER_LEASE_DURATION_MS);

    expect(await acquireLease(scenario, 'hana')).toMatchObject({ status: 'admitted' });
  });

  it('follows an upgrade during the broadcast', async () => {
    const scenario = await createLiveScenario({ viewer_cap: 100 });
    await joinViewers(scenario, 'early', 100);

    await setViewerCap(scenario, 1000);

    expect(await joinViewers(scenario, 'late', 1000)).toBe(900);
  });

  it('counts viewers in every shard after a downgrade', async () => {
    const scenario = await createLiveScenario({ viewer_cap: 1000 });
    await joinViewers(scenario, 'early', 700);
    await setViewerCap(scenario, 300);

    await Promise.all(Array.from({ length: 450 }, (_, index) => releaseLease(scenario, `early${index}`)));

    expect(await joinViewers(scenario, 'late', 100)).toBe(50);
  });

  it('publishes the viewer count and the peak with the next heartbeat', async () => {
    const scenario = await createLiveScenario();
    await joinViewers(scenario, 'viewer', 3);
    await releaseLease(scenario, 'viewer0');

    await scenario.sendHeartbeat();

    expect(await scenario.getStatus()).toMatchObject({ viewer_count: 2, peak_viewers: 3 });
  });

  it('refreshes the viewer count while the signal is lost', async () => {
    const scenario = await createLiveScenario();
    await scenario.stopStream();
    await joinViewers(scenario, 'viewer', 2);

    await scenario.runScheduledJobs();

    expect((await scenario.getStatus())?.viewer_count).toBe(2);
  });

  it('keeps the peak on the ended broadcast', async () => {
    const scenario = await createLiveScenario();
    await joinViewers(scenario, 'viewer', 3);
    scenario.clock.advance(VIEWER_LEASE_DURATION_MS);

    await scenario.endBroadcast();

    expect((await scenario.getBroadcast()).peak_viewers).toBe(3);
  });
});
