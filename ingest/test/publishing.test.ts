import { getChannelId, SIMULCAST_CHANNEL_KINDS, type BroadcastStatus } from '@dangol/domain';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { findFreePort, LOOPBACK_HOST } from '../../dev/process/ports';
import { waitUntil } from '../../dev/process/waitUntil';
import { getCollection } from '../../functions/src/core/documents';
import { encryptText } from '../../functions/src/core/encryption';
import { measureTrackSeconds, startFfmpeg, type FfmpegProcess } from './support/ffmpeg';
import { startIngestHost, waitForOutput, type IngestHost } from './support/startIngestHost';

const GO_LIVE_TIMEOUT_MS = 10_000;
const PLATFORM_STREAM_KEY = 'platform-stream-key';

function waitForStatus(
  host: IngestHost,
  isExpected: (status: BroadcastStatus) => boolean,
): Promise<BroadcastStatus> {
  const findExpectedStatus = async (): Promise<BroadcastStatus | false | null> => {
    const status = await host.findStatus();
    return status && isExpected(status) && status;
  };
  return waitUntil(findExpectedStatus, {
    description: `status satisfies ${String(isExpected)}`,
    timeoutMs: 60_000,
  });
}

describe('publishing', () => {
  it('makes the broadcast live within 10 s', async () => {
    const host = await startIngestHost();

    host.startEncoder();

    const broadcast = await host.waitForBroadcast(({ state }) => state === 'live', GO_LIVE_TIMEOUT_MS);
    expect(broadcast.started_at).not.toBeNull();
  });

  it("refreshes the console's thumbnail", async () => {
    const host = await startIngestHost();
    host.startEncoder();

    const first = await waitForStatus(host, (status) => status.thumbnail_url !== null);
    const second = await waitForStatus(host, (status) => status.thumbnail_url !== first.thumbnail_url);

    expect(second.thumbnail_url).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  });

  it('refuses a wrong key', async () => {
    const host = await startIngestHost();

    const exitCode = await host.startEncoder(`${host.broadcastId}?key=wrong`).exited;

    expect(exitCode).toBe(1);
    expect(await host.readLog()).toContain('Publisher refused');
    expect(await host.getBroadcast()).toMatchObject({ state: 'scheduled' });
  });

  it('disconnects the encoder after the end, and refuses its key from then on', async () => {
    const host = await startIngestHost();
    const encoder = host.startEncoder();
    await host.waitForBroadcast(({ state }) => state === 'live');

    await host.endBroadcast();

    expect(await encoder.exited).toBe(1);
    expect(await host.startEncoder().exited).toBe(1);
    expect(await host.readLog()).toContain('Publisher refused');
  });

  it('reports a dropped encoder as signal loss, and keeps the broadcast live', async () => {
    const host = await startIngestHost();
    const encoder = host.startEncoder();
    await waitForStatus(host, (status) => status.is_ingest_online);

    await encoder.kill();

    await waitForStatus(host, (status) => !status.is_ingest_online);
    expect(await host.getBroadcast()).toMatchObject({ state: 'live' });
  });

  it('disconnects an RTMP reader, which would bypass the viewer cap', async () => {
    const host = await startIngestHost();
    await waitForOutput(host.startEncoder(), 3);

    const reader = startFfmpeg([
      '-i',
      `${host.rtmpUrl}/${host.broadcastId}`,
      '-c',
      'copy',
      '-t',
      '20',
      '-f',
      'null',
      '-',
    ]);

    await reader.exited;
    expect(reader.getOutputSeconds()).toBeLessThan(20);
  });
});

interface Destination {
  url: string;
  outputPath: string;
  /** Starts an RTMP server that accepts one connection and writes it to `outputPath`. */
  startReceiver(): FfmpegProcess;
}

async function createDestination(outputDirectory: string): Promise<Destination> {
  const port = await findFreePort();
  const url = `rtmp://${LOOPBACK_HOST}:${port}/rtmp/${PLATFORM_STREAM_KEY}`;
  const outputPath = path.join(outputDirectory, `destination-${port}.flv`);
  const startReceiver = (): FfmpegProcess =>
    startFfmpeg(['-listen', '1', '-i', url, '-c', 'copy', '-flush_packets', '1', outputPath]);
  return { url, outputPath, startReceiver };
}

async function startSimulcastHost(): Promise<{
  host: IngestHost;
  destinations: [Destination, Destination, Destination];
}> {
  const host = await startIngestHost((storeId) => ({
    target_channel_ids: (['store', ...SIMULCAST_CHANNEL_KINDS] as const).map((kind) =>
      getChannelId(storeId, kind),
    ),
  }));
  // The relay would ask the platforms for their URLs. This test supplies local ones instead.
  host.backend.stopTriggers();
  const { context } = host.backend;
  const directory = host.dataDirectory;
  const destinations = await Promise.all([
    createDestination(directory),
    createDestination(directory),
    createDestination(directory),
  ]);
  const [video_a, video_b, video_c] = destinations.map(({ url }) => ({
    url_enc: encryptText(context, url),
    saved_at: Date.now(),
  }));
  await getCollection(context, 'simulcasts')
    .doc(host.broadcastId)
    .set({ id: host.broadcastId, store_id: host.store.id, destinations: { video_a, video_b, video_c } });
  return { host, destinations };
}

describe('simulcast', () => {
  it('sends audio and video to three destinations while one fails and recovers', async () => {
    const { host, destinations } = await startSimulcastHost();
    const [youTube, facebook, instagram] = destinations;
    const steadyReceivers = [youTube.startReceiver(), instagram.startReceiver()];
    const failingReceiver = facebook.startReceiver();
    host.startEncoder();
    await waitForOutput(failingReceiver, 2);

    await failingReceiver.kill();
    const outageStatus = await waitForStatus(host, (status) => status.destinations.video_b === 'failed');
    await waitForOutput(facebook.startReceiver(), 4);
    const recoveredStatus = await waitForStatus(host, (status) => status.destinations.video_b === 'live');

    expect(outageStatus.destinations).toMatchObject({ video_a: 'live', video_c: 'live' });
    expect(recoveredStatus.destinations).toEqual({
      store: 'live',
      video_a: 'live',
      video_b: 'live',
      video_c: 'live',
    });
    // A receiver accepts one connection, so one that is still advancing was never interrupted.
    await Promise.all(
      steadyReceivers.map((receiver) => waitForOutput(receiver, receiver.getOutputSeconds() + 1)),
    );
    for (const { outputPath } of destinations) {
      const { audio, video } = await measureTrackSeconds(outputPath);
      expect(audio).toBeGreaterThan(1);
      expect(video).toBeGreaterThan(1);
    }
  });

  it('logs a failing destination without any stream key', async () => {
    const { host } = await startSimulcastHost();
    host.startEncoder();

    await waitForStatus(host, (status) => status.destinations.video_a === 'failed');

    const logText = await host.readLog();
    expect(logText).toContain('Simulcast failed: kind=video_a');
    expect(logText).not.toContain(PLATFORM_STREAM_KEY);
    expect(logText).not.toContain(host.streamKey.split('=')[1]);
  });
});
