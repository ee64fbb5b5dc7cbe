import { INGEST_HEARTBEAT_INTERVAL_MS } from '@dangol/domain';

import type { IngestContext } from '../ingestContext';
import type { Publisher } from '../mediaServer';
import { getPlaybackUrl } from '../playback';
import { repeatUntilAborted } from '../repeatUntilAborted';
import { createSimulcast } from './simulcast';
import { startThumbnailCapture } from './thumbnails';

/** Serves one encoder connection: sends heartbeats and applies the desired state in each response. */
export async function runStreamSession(
  context: IngestContext,
  { broadcastId, sourceId }: Publisher,
  signal: AbortSignal,
): Promise<void> {
  const { mediaServer, sendEvent, settings } = context;
  const log = (message: string): void => context.log(`${message}, broadcastId=${broadcastId}`);
  const sourceUrl = mediaServer.getSourceUrl(broadcastId);
  const simulcast = createSimulcast(sourceUrl, log);
  const thumbnailCapture = await startThumbnailCapture(sourceUrl, signal, log);
  log(`Stream started: sourceId=${sourceId}`);

  // A failed heartbeat changes nothing, so video keeps flowing through a backend outage.
  const intervalMs = INGEST_HEARTBEAT_INTERVAL_MS;
  await repeatUntilAborted({ name: 'Heartbeat', intervalMs, signal, log }, async () => {
    const { isEnded, destinations } = await sendEvent('heartbeat', {
      broadcastId,
      sourceId,
      playbackUrl: getPlaybackUrl(settings, broadcastId),
      thumbnailDataUri: await thumbnailCapture.readChangedThumbnail(),
      destinations: simulcast.getReports(),
    });
    simulcast.setDestinations(isEnded ? [] : destinations);
    if (isEnded) await mediaServer.disconnect(sourceId);
  });

  simulcast.setDestinations([]);
  await thumbnailCapture.stopped;
  log(`Stream stopped: sourceId=${sourceId}`);
  await sendEvent('stream_stopped', { broadcastId, sourceId });
}
