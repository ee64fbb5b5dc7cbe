import type {
  DestinationReport,
  DestinationStatus,
  SimulcastChannelKind,
  SimulcastDestination,
} from '@dangol/domain';

import { redactUrls, type Log } from '../logging';
import { getLiveInputArguments, keepFfmpegRunning } from './keepFfmpegRunning';

interface Forwarder {
  url: string;
  status: DestinationStatus;
  abortController: AbortController;
}

interface Simulcast {
  /** Starts, replaces and stops forwarders to match. An empty list stops them all. */
  setDestinations(destinations: SimulcastDestination[]): void;
  getReports(): DestinationReport[];
}

function getForwardArguments(sourceUrl: string, destinationUrl: string): string[] {
  return [
    ...getLiveInputArguments(sourceUrl),
    ...['-map', '0:v:0', '-map', '0:a:0?', '-c', 'copy', '-f', 'flv'],
    // ffmpeg accepts any certificate unless told to verify it.
    ...(/^rtmps:/i.test(destinationUrl) ? ['-tls_verify', '1'] : []),
    ...['-protocol_whitelist', 'rtmp,rtmps,tcp,tls', destinationUrl],
  ];
}

/** One ffmpeg process a destination, so that a failing platform cannot disturb the others. */
export function createSimulcast(sourceUrl: string, log: Log): Simulcast {
  const forwarders = new Map<SimulcastChannelKind, Forwarder>();

  function startForwarder({ kind, url }: SimulcastDestination): void {
    const abortController = new AbortController();
    const forwarder: Forwarder = { url, status: 'connecting', abortController };
    forwarders.set(kind, forwarder);
    void keepFfmpegRunning({
      ffmpegArguments: getForwardArguments(sourceUrl, url),
      signal: abortController.signal,
      onProgress() {
        forwarder.status = 'streaming';
      },
      onFailure(errorText) {
        forwarder.status = 'retrying';
        log(`Simulcast failed: kind=${kind}, error=${redactUrls(errorText, [sourceUrl, url])}`);
      },
    });
  }

  return {
    setDestinations(destinations) {
      for (const [kind, forwarder] of forwarders) {
        const destination = destinations.find((candidate) => candidate.kind === kind);
        if (destination?.url === forwarder.url) continue;
        forwarder.abortController.abort();
        forwarders.delete(kind);
      }
      destinations.filter(({ kind }) => !forwarders.has(kind)).forEach(startForwarder);
    },
    getReports: () => [...forwarders].map(([kind, { status }]) => ({ kind, status })),
  };
}
