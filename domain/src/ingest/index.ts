/**
 * The signed events that an ingest host POSTs to `<handleWebhook>/ingest`. The functions never call
 * the host: each response states what the host has to do next. A refused publisher or an ended
 * broadcast is a 200 response; any other status means "retry later".
 */

export const INGEST_HEARTBEAT_INTERVAL_MS = 2_000;
export const MAX_THUMBNAIL_DATA_URI_LENGTH = 32_000;
export const MAX_POLLED_BROADCAST_COUNT = 100;

export const SIMULCAST_CHANNEL_KINDS = ['video_a', 'video_b', 'video_c'] as const;
export type SimulcastChannelKind = (typeof SIMULCAST_CHANNEL_KINDS)[number];

export const DESTINATION_STATUSES = ['connecting', 'streaming', 'retrying'] as const;
export type DestinationStatus = (typeof DESTINATION_STATUSES)[number];

export const REPLAY_FAILURE_REASONS = ['processing_failed', 'upload_failed'] as const;
export type ReplayFailureReason = (typeof REPLAY_FAILURE_REASONS)[number];

export interface DestinationReport {
  kind: SimulcastChannelKind;
  status: DestinationStatus;
}

export interface SimulcastDestination {
  kind: SimulcastChannelKind;
  /** RTMP(S) URL that includes the platform's stream key. Never log it. */
  url: string;
}

export interface ReplayJob {
  broadcastId: string;
  /** Starts at 1 and increases with each retry by the seller. Reports of older attempts are ignored. */
  attempt: number;
}

export interface IngestEvents {
  /** An encoder connected with the stream key `<broadcastId>?key=<streamSecret>`. */
  authorize_publish: {
    request: { broadcastId: string; streamSecret: string };
    response: { isAuthorized: boolean };
  };
  /** Video is arriving. The first heartbeat moves the broadcast to `live`. */
  heartbeat: {
    request: {
      broadcastId: string;
      /** Identifies one encoder connection; a reconnect has a new id. */
      sourceId: string;
      /** Unguessable HLS address. Only a viewer lease may reveal it. */
      playbackUrl: string;
      /** A small JPEG or PNG for the console, or null when it has not changed. */
      thumbnailDataUri: string | null;
      destinations: DestinationReport[];
    };
    /** The desired state. With `isEnded` the host disconnects the encoder. */
    response: { isEnded: boolean; destinations: SimulcastDestination[] };
  };
  /** Ignored unless `sourceId` is that of the latest heartbeat. */
  stream_stopped: {
    request: { broadcastId: string; sourceId: string };
    response: Record<string, never>;
  };
  /** Naming the recordings that it holds lets several hosts poll without taking each other's jobs. */
  poll_jobs: {
    request: { recordedBroadcastIds: string[] };
    response: {
      /** Ended broadcasts among `recordedBroadcastIds` whose replay is being processed. */
      replayJobs: ReplayJob[];
      /** Those whose replay is already saved, so that their recordings can be deleted. */
      savedBroadcastIds: string[];
      /** Those that no longer exist, as after a store's purge. The host deletes their recordings after 30 days. */
      deletedBroadcastIds: string[];
    };
  };
  request_replay_upload: {
    request: ReplayJob & { sizeBytes: number };
    response: { uploadUrl: string; headers: Record<string, string>; url: string };
  };
  /** `isSaved` is true once the server has found the object at `url` and set `vod_url`. */
  replay_saved: {
    request: ReplayJob & { url: string; durationSeconds: number };
    response: { isSaved: boolean };
  };
  replay_failed: {
    request: ReplayJob & { reason: ReplayFailureReason };
    response: Record<string, never>;
  };
}

export type IngestEventType = keyof IngestEvents;
export type IngestRequest<Type extends IngestEventType> = IngestEvents[Type]['request'];
export type IngestResponse<Type extends IngestEventType> = IngestEvents[Type]['response'];

/** The JSON body on the wire. */
export type IngestEvent = {
  [Type in IngestEventType]: { type: Type; eventId: string } & IngestRequest<Type>;
}[IngestEventType];
