import { randomUUID } from 'node:crypto';
import {
  INGEST_HEARTBEAT_INTERVAL_MS,
  type Broadcast,
  type DestinationReport,
  type IngestEventType,
  type IngestRequest,
  type IngestResponse,
  type ReplayJob,
} from '@dangol/domain';
import { getStreamSecret } from '../../functions/src/broadcasts/streamKey';
import type { DevEnvironment } from '../backend/startBackend';
import { startLoop } from '../process/startLoop';
import { readSampleVideo, renderPicture } from '../seed/pictures';
import { NEXT_BROADCAST_PICTURE } from '../seed/seedBroadcasts';

const SAMPLE_VIDEO_SECONDS = 3;

export interface StreamTestSender {
  /** Resolves once the first heartbeat is answered, so the broadcast is live. Rejects if the key is refused. */
  startEncoder: (broadcast: Pick<Broadcast, 'id' | 'stream_key'>) => Promise<void>;
  /** Drops the stream without ending the broadcast. */
  stopEncoder: () => Promise<void>;
  isEncoderRunning: () => boolean;
  /** Stops heartbeats and replay jobs. */
  stop: () => Promise<void>;
}

interface EncoderConnection {
  broadcastId: string;
  sourceId: string;
  destinations: DestinationReport[];
}

/**
 * Stands in for an encoder and the ingest host. It sends the host's signed events without any video,
 * and uploads a sample as the replay of each broadcast that it has streamed.
 */
export function createStreamTestSender(
  environment: Pick<DevEnvironment, 'context' | 'fakes' | 'postWebhook'>,
  knownBroadcastIds: string[] = [],
): StreamTestSender {
  const thumbnailDataUri = `data:image/png;base64,${renderPicture(NEXT_BROADCAST_PICTURE, 'thumbnail').toString('base64')}`;
  const recordedBroadcastIds = new Set(knownBroadcastIds);
  let connection: EncoderConnection | null = null;
  let latestHeartbeat: Promise<unknown> = Promise.resolve();

  function sendEvent<Type extends IngestEventType>(
    type: Type,
    request: IngestRequest<Type>,
  ): Promise<IngestResponse<Type>> {
    return environment.postWebhook('ingest', { type, ...request });
  }

  async function sendHeartbeat(sentConnection: EncoderConnection): Promise<void> {
    const playbackUrl = `${environment.fakes.url}/hls/${sentConnection.broadcastId}/index.m3u8`;
    const heartbeat = sendEvent('heartbeat', { ...sentConnection, playbackUrl, thumbnailDataUri });
    latestHeartbeat = Promise.allSettled([heartbeat]);
    const { isEnded, destinations } = await heartbeat;
    sentConnection.destinations = destinations.map(({ kind }) => ({ kind, status: 'streaming' }));
    if (isEnded && connection === sentConnection) connection = null;
  }

  async function saveReplay(job: ReplayJob): Promise<void> {
    const video = readSampleVideo();
    const { uploadUrl, headers, url } = await sendEvent('request_replay_upload', {
      ...job,
      sizeBytes: video.length,
    });
    const response = await fetch(uploadUrl, { method: 'PUT', headers, body: new Uint8Array(video) });
    if (response.ok) await sendEvent('replay_saved', { ...job, url, durationSeconds: SAMPLE_VIDEO_SECONDS });
    else await sendEvent('replay_failed', { ...job, reason: 'upload_failed' });
  }

  async function sendPeriodicEvents(): Promise<void> {
    if (connection) await sendHeartbeat(connection);
    if (recordedBroadcastIds.size === 0) return;
    const { replayJobs, savedBroadcastIds } = await sendEvent('poll_jobs', {
      recordedBroadcastIds: [...recordedBroadcastIds],
    });
    for (const broadcastId of savedBroadcastIds) recordedBroadcastIds.delete(broadcastId);
    for (const job of replayJobs) await saveReplay(job);
  }

  return {
    async startEncoder(broadcast) {
      const broadcastId = broadcast.id;
      const streamSecret = getStreamSecret(environment.context, broadcast);
      const { isAuthorized } = await sendEvent('authorize_publish', { broadcastId, streamSecret });
      if (!isAuthorized) throw new Error(`Stream key was refused: broadcastId=${broadcastId}`);
      const newConnection = { broadcastId, sourceId: randomUUID(), destinations: [] };
      await sendHeartbeat(newConnection);
      recordedBroadcastIds.add(broadcastId);
      connection = newConnection;
    },
    async stopEncoder() {
      if (!connection) return;
      const { broadcastId, sourceId } = connection;
      connection = null;
      // A heartbeat that arrived after `stream_stopped` would mark the stream online again.
      await latestHeartbeat;
      await sendEvent('stream_stopped', { broadcastId, sourceId });
    },
    isEncoderRunning: () => connection !== null,
    stop: startLoop('Stream test sender', () => INGEST_HEARTBEAT_INTERVAL_MS, sendPeriodicEvents),
  };
}
