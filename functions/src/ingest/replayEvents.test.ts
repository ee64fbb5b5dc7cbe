import type { IngestResponse } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { uploadFixtureMedia } from '../../../dev/fixtures/mediaFixtures';
import { createLiveScenario } from '../../test/createBroadcastScenario';

async function createReplayScenario() {
  const scenario = await createLiveScenario();
  const { sendIngestEvent, broadcastId } = scenario;
  await scenario.endBroadcast();
  return {
    ...scenario,
    pollJobs: () => sendIngestEvent({ type: 'poll_jobs', recordedBroadcastIds: [broadcastId] }),
    requestUpload: () =>
      sendIngestEvent<IngestResponse<'request_replay_upload'>>({
        type: 'request_replay_upload',
        attempt: 1,
        sizeBytes: 5,
      }),
    reportSaved: (url: string) =>
      sendIngestEvent({ type: 'replay_saved', attempt: 1, url, durationSeconds: 60 }),
    reportFailed: () => sendIngestEvent({ type: 'replay_failed', attempt: 1, reason: 'upload_failed' }),
    retryReplay: () => scenario.callAction(scenario.staff, 'retryReplay', { broadcastId }),
  };
}

describe('replays', () => {
  it('offers no job while the broadcast is live', async () => {
    const { sendIngestEvent, broadcastId } = await createLiveScenario();

    expect(await sendIngestEvent({ type: 'poll_jobs', recordedBroadcastIds: [broadcastId] })).toEqual({
      replayJobs: [],
      savedBroadcastIds: [],
      deletedBroadcastIds: [],
    });
  });

  it('offers a job after the end', async () => {
    const { pollJobs, broadcastId } = await createReplayScenario();

    expect(await pollJobs()).toEqual({
      replayJobs: [{ broadcastId, attempt: 1 }],
      savedBroadcastIds: [],
      deletedBroadcastIds: [],
    });
  });

  it('lets the host delete the recording of a broadcast that no longer exists', async () => {
    const { sendIngestEvent } = await createLiveScenario();

    expect(await sendIngestEvent({ type: 'poll_jobs', recordedBroadcastIds: ['purged'] })).toEqual({
      replayJobs: [],
      savedBroadcastIds: [],
      deletedBroadcastIds: ['purged'],
    });
  });

  it('sets vod_url once the upload exists', async () => {
    const { requestUpload, reportSaved, getBroadcast } = await createReplayScenario();
    const { uploadUrl, headers, url } = await requestUpload();
    await fetch(uploadUrl, { method: 'PUT', headers, body: 'video' });

    expect(await reportSaved(url)).toEqual({ isSaved: true });
    expect(await getBroadcast()).toMatchObject({ replay_status: 'saved', vod_url: url });
  });

  it('does not confirm a replay that was never uploaded', async () => {
    const { requestUpload, reportSaved } = await createReplayScenario();

    expect(await reportSaved((await requestUpload()).url)).toEqual({ isSaved: false });
  });

  it("does not accept another store's object", async () => {
    const { context, reportSaved } = await createReplayScenario();

    expect(await reportSaved(await uploadFixtureMedia(context, 'other-store', 'replay'))).toEqual({
      isSaved: false,
    });
  });

  it('stays saved when a failure report arrives later', async () => {
    const { context, store, broadcastId, reportSaved, reportFailed, pollJobs } = await createReplayScenario();
    await reportSaved(await uploadFixtureMedia(context, store.id, 'replay'));

    await reportFailed();

    expect(await pollJobs()).toEqual({
      replayJobs: [],
      savedBroadcastIds: [broadcastId],
      deletedBroadcastIds: [],
    });
  });

  it('leaves vod_url null and alerts once when a failure is reported twice', async () => {
    const { reportFailed, getBroadcast, listAlertKinds } = await createReplayScenario();

    await reportFailed();
    await reportFailed();

    expect(await getBroadcast()).toMatchObject({ replay_status: 'failed', vod_url: null });
    expect(await listAlertKinds()).toEqual(['replay_failed']);
  });

  it('offers one new attempt after a repeated retry', async () => {
    const { reportFailed, retryReplay, pollJobs, broadcastId } = await createReplayScenario();
    await reportFailed();

    await retryReplay();
    await retryReplay();

    expect(await pollJobs()).toMatchObject({ replayJobs: [{ broadcastId, attempt: 2 }] });
  });

  it('ignores the failure of an older attempt', async () => {
    const { reportFailed, retryReplay, getBroadcast } = await createReplayScenario();
    await reportFailed();
    await retryReplay();

    await reportFailed();

    expect((await getBroadcast()).replay_status).toBe('processing');
  });
});
