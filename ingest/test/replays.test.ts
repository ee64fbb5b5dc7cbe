import { describe, expect, it } from 'vitest';

import { waitUntil } from '../../dev/process/waitUntil';
import { measureTrackSeconds } from './support/ffmpeg';
import { startIngestHost, waitForOutput, type IngestHost } from './support/startIngestHost';

/** For each connection: what was still in buffers when it closed, and ffmpeg's half-second progress interval. */
const TOLERANCE_SECONDS_PER_CONNECTION = 1.5;

/** Returns the seconds that were published before the connection dropped. */
async function publishAndDrop(host: IngestHost, durationSeconds: number): Promise<number> {
  const encoder = host.startEncoder();
  await waitForOutput(encoder, durationSeconds);
  await host.waitForBroadcast(({ state }) => state === 'live');
  await encoder.kill();
  return encoder.getOutputSeconds();
}

async function expectSavedReplay(host: IngestHost, connectionSeconds: number[]): Promise<void> {
  const broadcast = await host.waitForBroadcast(({ replay_status }) => replay_status === 'saved');
  const { audio = 0, video = 0 } = await measureTrackSeconds(String(broadcast.vod_url));
  const expectedSeconds = connectionSeconds.reduce((sum, seconds) => sum + seconds, 0);
  const toleranceSeconds = TOLERANCE_SECONDS_PER_CONNECTION * connectionSeconds.length;
  expect(Math.abs(video - expectedSeconds)).toBeLessThan(toleranceSeconds);
  expect(Math.abs(audio - expectedSeconds)).toBeLessThan(toleranceSeconds);
}

describe('replays', () => {
  it('joins the recordings from before and after an encoder drop', async () => {
    const host = await startIngestHost();
    const firstSeconds = await publishAndDrop(host, 8);
    const encoder = host.startEncoder();
    await waitForOutput(encoder, 8);

    await host.endBroadcast();
    await encoder.exited;

    await expectSavedReplay(host, [firstSeconds, encoder.getOutputSeconds()]);
  });

  it('saves the replay when the encoder stopped, and the supervisor restarted, before the end', async () => {
    const host = await startIngestHost();
    const publishedSeconds = await publishAndDrop(host, 8);
    await host.restartSupervisor();

    await host.endBroadcast();

    await expectSavedReplay(host, [publishedSeconds]);
  });

  it('keeps the recording after a failed upload, and deletes it after a successful retry', async () => {
    const host = await startIngestHost();
    const publishedSeconds = await publishAndDrop(host, 6);
    host.backend.fakes.media.setFault('fail');
    await host.endBroadcast();
    const failedBroadcast = await host.waitForBroadcast(({ replay_status }) => replay_status === 'failed');
    expect(failedBroadcast.vod_url).toBeNull();
    expect(await host.hasRecording()).toBe(true);

    host.backend.fakes.media.setFault('none');
    await host.backend.callAction(host.owner, 'retryReplay', { broadcastId: host.broadcastId });

    await expectSavedReplay(host, [publishedSeconds]);
    await waitUntil(async () => !(await host.hasRecording()), { description: 'the recording is deleted' });
  });
});
