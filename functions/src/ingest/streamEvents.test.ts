import { DAY_MS, SECOND_MS } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import {
  createBroadcastScenario,
  createLiveScenario,
  PLAYBACK_URL,
} from '../../test/createBroadcastScenario';

const THUMBNAIL = 'data:image/jpeg;base64,AAAA';

describe('authorize_publish', () => {
  it('refuses a wrong secret', async () => {
    const { sendIngestEvent } = await createBroadcastScenario();

    expect(await sendIngestEvent({ type: 'authorize_publish', streamSecret: 'wrong' })).toEqual({
      isAuthorized: false,
    });
  });

  it('refuses the key of an ended broadcast', async () => {
    const { endBroadcast, isPublishAuthorized } = await createLiveScenario();

    await endBroadcast();

    expect(await isPublishAuthorized()).toBe(false);
  });

  it('refuses the key of a failed broadcast', async () => {
    const { context, store, isPublishAuthorized } = await createBroadcastScenario();

    expect(await isPublishAuthorized(await insertBroadcast(context, store.id, { state: 'failed' }))).toBe(
      false,
    );
  });

  it('refuses a second broadcast while one is live', async () => {
    const { context, store, isPublishAuthorized } = await createLiveScenario();

    expect(await isPublishAuthorized(await insertBroadcast(context, store.id))).toBe(false);
  });

  it('refuses a store whose trial has ended', async () => {
    const { isPublishAuthorized } = await createBroadcastScenario({ trial_ends_at: Date.now() - DAY_MS });

    expect(await isPublishAuthorized()).toBe(false);
  });

  it('lets a live broadcast reconnect and continue after the trial ends', async () => {
    const { clock, store, isPublishAuthorized, sendHeartbeat } = await createLiveScenario();

    clock.setNowMs(store.trial_ends_at + 1);

    expect(await isPublishAuthorized()).toBe(true);
    expect(await sendHeartbeat({ sourceId: 'second-source' })).toMatchObject({ isEnded: false });
  });
});

describe('heartbeat', () => {
  it("makes a scheduled broadcast the store's live broadcast", async () => {
    const { clock, broadcastId, sendHeartbeat, getBroadcast, getStore } = await createBroadcastScenario();

    await sendHeartbeat();

    expect(await getBroadcast()).toMatchObject({ state: 'live', started_at: clock.getNowMs() });
    expect((await getStore()).live_broadcast_id).toBe(broadcastId);
  });

  it('starts only one of two broadcasts that receive video at once', async () => {
    const { context, store, sendHeartbeat } = await createBroadcastScenario();
    const otherBroadcast = await insertBroadcast(context, store.id);

    const responses = await Promise.all([sendHeartbeat(), sendHeartbeat({ broadcastId: otherBroadcast.id })]);

    expect(responses.map(({ isEnded }) => isEnded).sort()).toEqual([false, true]);
  });

  it('does not start the broadcast of a suspended store', async () => {
    const { sendHeartbeat, getBroadcast } = await createBroadcastScenario({
      trial_ends_at: Date.now() - DAY_MS,
    });

    expect(await sendHeartbeat()).toMatchObject({ isEnded: true });
    expect((await getBroadcast()).state).toBe('scheduled');
  });

  it('tells the host to disconnect after the end', async () => {
    const { endBroadcast, sendHeartbeat } = await createLiveScenario();

    await endBroadcast();

    expect(await sendHeartbeat()).toEqual({ isEnded: true, destinations: [] });
  });

  it('keeps the playback URL out of the documents that clients read', async () => {
    const { getBroadcast, getStatus } = await createLiveScenario();

    expect(JSON.stringify([await getBroadcast(), await getStatus()])).not.toContain(PLAYBACK_URL);
  });

  it('keeps the last thumbnail when a heartbeat has none', async () => {
    const { sendHeartbeat, getStatus } = await createLiveScenario();
    await sendHeartbeat({ thumbnailDataUri: THUMBNAIL });

    await sendHeartbeat();

    expect((await getStatus())?.thumbnail_url).toBe(THUMBNAIL);
  });

  it('records the status of each destination', async () => {
    const { sendHeartbeat, getStatus } = await createLiveScenario();

    await sendHeartbeat({
      destinations: [
        { kind: 'video_a', status: 'streaming' },
        { kind: 'video_b', status: 'retrying' },
      ],
    });

    expect((await getStatus())?.destinations).toEqual({ store: 'live', video_a: 'live', video_b: 'failed' });
  });
});

describe('repeated and reordered events', () => {
  it('does not extend the idle timeout for a repeated heartbeat', async () => {
    const { clock, sendHeartbeat, getStatus } = await createLiveScenario();
    await sendHeartbeat({ eventId: 'repeated' });
    const firstDeliveryMs = clock.getNowMs();

    clock.advance(30 * SECOND_MS);
    await sendHeartbeat({ eventId: 'repeated' });

    expect((await getStatus())?.last_ingest_at).toBe(firstDeliveryMs);
  });

  it('stays offline when a heartbeat arrives after the stop that followed it', async () => {
    const { clock, sendHeartbeat, stopStream, getStatus } = await createLiveScenario();
    clock.advance(2 * SECOND_MS);
    await stopStream();

    clock.advance(-SECOND_MS);
    await sendHeartbeat();

    expect((await getStatus())?.is_ingest_online).toBe(false);
  });

  it('stays online when the old connection stops after the new one has started', async () => {
    const { sendHeartbeat, stopStream, getStatus } = await createLiveScenario();
    await sendHeartbeat({ sourceId: 'second-source' });

    await stopStream('first-source');

    expect((await getStatus())?.is_ingest_online).toBe(true);
  });

  it('returns online when a restarted host resumes the same connection', async () => {
    const { clock, sendHeartbeat, stopStream, getStatus } = await createLiveScenario();
    await stopStream();

    clock.advance(SECOND_MS);
    await sendHeartbeat();

    expect((await getStatus())?.is_ingest_online).toBe(true);
  });
});
