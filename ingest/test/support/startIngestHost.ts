import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Broadcast } from '@dangol/domain';
import { onTestFinished } from 'vitest';

import { startBackend } from '../../../dev/backend/startBackend';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { findFreePort, LOOPBACK_HOST } from '../../../dev/process/ports';
import { startProcess, type RunningProcess } from '../../../dev/process/startProcess';
import { waitUntil } from '../../../dev/process/waitUntil';
import { REPOSITORY_ROOT } from '../../../dev/repositoryRoot';
import { findDocument, getStoreDocument } from '../../../functions/src/core/documents';
import { listRecordedBroadcastIds } from '../../src/replays/recordings';
import { getTestPatternArguments, startFfmpeg, type FfmpegProcess } from './ffmpeg';

export type IngestHost = Awaited<ReturnType<typeof startIngestHost>>;

/** Gives the current test a backend, a scheduled broadcast and the supervisor as its own process. */
export async function startIngestHost(
  broadcastOverrides: (storeId: string) => Partial<Broadcast> = () => ({}),
) {
  const backend = await startBackend();
  const { context } = backend;
  const { store, owner } = await insertStore(context);
  const { id: broadcastId } = await insertBroadcast(context, store.id, broadcastOverrides(store.id));
  const { streamKey } = await backend.callAction(owner, 'getEncoderSettings', { broadcastId });

  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'dangol-ingest-'));
  const logPath = path.join(dataDirectory, 'supervisor.log');
  const [rtmpPort, hlsPort, internalHlsPort, internalApiPort] = await Promise.all(
    Array.from({ length: 4 }, findFreePort),
  );
  const rtmpUrl = `rtmp://${LOOPBACK_HOST}:${rtmpPort}/live`;

  function startSupervisorProcess(): Promise<RunningProcess> {
    return startProcess({
      command: process.execPath,
      args: ['--import', 'tsx', 'ingest/src/index.ts'],
      cwd: REPOSITORY_ROOT,
      logPath,
      isReady: (logText) => logText.includes('Ingest is listening'),
      env: {
        INGEST_WEBHOOK_URL: `${context.settings.webhookUrl}/ingest`,
        INGEST_WEBHOOK_SECRET: context.settings.ingestSecret,
        INGEST_PUBLIC_HLS_URL: `http://${LOOPBACK_HOST}:${hlsPort}`,
        INGEST_DATA_DIRECTORY: dataDirectory,
        INGEST_RTMP_PORT: String(rtmpPort),
        INGEST_HLS_PORT: String(hlsPort),
        INGEST_INTERNAL_HLS_PORT: String(internalHlsPort),
        INGEST_INTERNAL_API_PORT: String(internalApiPort),
      },
    });
  }

  let supervisor = await startSupervisorProcess();
  onTestFinished(async () => {
    await supervisor.stop();
    await backend.stop();
    await rm(dataDirectory, { recursive: true, force: true });
  });

  const getBroadcast = (): Promise<Broadcast> =>
    getStoreDocument(context, 'broadcasts', store.id, broadcastId);

  return {
    backend,
    store,
    owner,
    broadcastId,
    streamKey,
    rtmpUrl,
    dataDirectory,
    getBroadcast,
    findStatus: () => findDocument(context, 'broadcast_statuses', broadcastId),
    readLog: () => readFile(logPath, 'utf8'),
    hasRecording: async () => (await listRecordedBroadcastIds(dataDirectory)).includes(broadcastId),
    endBroadcast: () => backend.callAction(owner, 'endBroadcast', { broadcastId }),

    async restartSupervisor(): Promise<void> {
      await supervisor.stop();
      supervisor = await startSupervisorProcess();
    },

    /** Publishes in real time, as OBS does. */
    startEncoder(key = streamKey): FfmpegProcess {
      return startFfmpeg(['-re', ...getTestPatternArguments(), '-f', 'flv', `${rtmpUrl}/${key}`]);
    },

    waitForBroadcast(isExpected: (broadcast: Broadcast) => boolean, timeoutMs = 60_000): Promise<Broadcast> {
      const findExpectedBroadcast = async (): Promise<Broadcast | false> => {
        const broadcast = await getBroadcast();
        return isExpected(broadcast) && broadcast;
      };
      return waitUntil(findExpectedBroadcast, {
        description: `broadcast satisfies ${String(isExpected)}`,
        timeoutMs,
      });
    },
  };
}

export async function waitForOutput(ffmpeg: FfmpegProcess, durationSeconds: number): Promise<void> {
  await waitUntil(() => ffmpeg.getOutputSeconds() >= durationSeconds, {
    description: `ffmpeg has written ${durationSeconds} s`,
    timeoutMs: 60_000,
  });
}
