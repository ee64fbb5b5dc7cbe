import {
  BROADCAST_START_TIMEOUT_MS,
  INGEST_IDLE_TIMEOUT_MS,
  MINUTE_MS,
  REPLAY_PROCESSING_TIMEOUT_MS,
  SECOND_MS,
} from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { createBroadcastScenario, createLiveScenario } from '../../test/createBroadcastScenario';
import { writeBroadcastEnd } from './endBroadcast';

describe('idle timeout', () => {
  it('keeps a broadcast live until 10 minutes after its last ingest', async () => {
    const { clock, runScheduledJobs, getBroadcast } = await createLiveScenario();

    clock.advance(INGEST_IDLE_TIMEOUT_MS - 1);
    await runScheduledJobs();

    expect((await getBroadcast()).state).toBe('live');
  });

  it('then ends it with a statement and an alert', async () => {
    const { clock, runScheduledJobs, getBroadcast, listSettlements, listAlertKinds } =
      await createLiveScenario();

    clock.advance(INGEST_IDLE_TIMEOUT_MS);
    await runScheduledJobs();

    expect((await getBroadcast()).state).toBe('ended');
    expect(await listSettlements()).toHaveLength(1);
    expect(await listAlertKinds()).toEqual(['broadcast_idle_ended']);
  });

  it('continues the same broadcast without a statement when the encoder returns after 90 s', async () => {
    const scenario = await createLiveScenario();
    const { started_at: startedAt } = await scenario.getBroadcast();
    await scenario.stopStream();
    scenario.clock.advance(90 * SECOND_MS);
    await scenario.runScheduledJobs();

    await scenario.sendHeartbeat({ sourceId: 'second-source' });
    scenario.clock.advance(9 * MINUTE_MS);
    await scenario.runScheduledJobs();

    expect(await scenario.getBroadcast()).toMatchObject({ state: 'live', started_at: startedAt });
    expect(await scenario.listSettlements()).toEqual([]);
  });
});

describe('start timeout', () => {
  it('keeps a broadcast scheduled until 60 minutes after its time', async () => {
    const { clock, runScheduledJobs, getBroadcast } = await createBroadcastScenario();

    clock.advance(BROADCAST_START_TIMEOUT_MS - 1);
    await runScheduledJobs();

    expect((await getBroadcast()).state).toBe('scheduled');
  });

  it('then fails it with one alert', async () => {
    const { clock, runScheduledJobs, getBroadcast, listAlertKinds } = await createBroadcastScenario();

    clock.advance(BROADCAST_START_TIMEOUT_MS);
    await runScheduledJobs();
    await runScheduledJobs();

    expect((await getBroadcast()).state).toBe('failed');
    expect(await listAlertKinds()).toEqual(['broadcast_failed']);
  });
});

describe('recovery', () => {
  it('fails a replay that no ingest host reports', async () => {
    const { clock, endBroadcast, runScheduledJobs, getBroadcast } = await createLiveScenario();
    await endBroadcast();

    clock.advance(REPLAY_PROCESSING_TIMEOUT_MS);
    await runScheduledJobs();

    expect(await getBroadcast()).toMatchObject({ replay_status: 'failed', vod_url: null });
  });

  it('issues the statement after a crash that followed the end', async () => {
    const { context, placeOrder, getBroadcast, runScheduledJobs, listSettlements } =
      await createLiveScenario();
    await placeOrder(29_000, 'paid');
    const broadcast = await getBroadcast();
    await context.firestore.runTransaction(async (transaction) =>
      writeBroadcastEnd(context, transaction, broadcast, 0),
    );

    await runScheduledJobs();

    expect(await listSettlements()).toMatchObject([{ revision: 1, net_krw: 29_000 }]);
  });
});
