import {
  DESTINATION_STATUSES,
  MAX_POLLED_BROADCAST_COUNT,
  MAX_REPLAY_SIZE_BYTES,
  MAX_THUMBNAIL_DATA_URI_LENGTH,
  REPLAY_FAILURE_REASONS,
  SIMULCAST_CHANNEL_KINDS,
  type IngestEvent,
} from '@dangol/domain';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { failReplay } from '../broadcasts/replayStatus';
import { documentIdSchema } from '../core/parseInput';
import { mediaUrlSchema } from '../media/mediaUrls';
import type { SignedWebhook } from '../webhooks/signedWebhook';
import { authorizePublish } from './authorizePublish';
import { createReplayUpload, listReplayJobs, saveReplay } from './replayEvents';
import { recordHeartbeat, recordStreamStop } from './streamEvents';

const identifierSchema = z.string().min(1).max(200);
const eventSchema = z.object({ eventId: identifierSchema });
const broadcastEventSchema = eventSchema.extend({ broadcastId: documentIdSchema });
const replayEventSchema = broadcastEventSchema.extend({ attempt: z.int().positive() });

const ingestEventSchema = z.discriminatedUnion('type', [
  broadcastEventSchema.extend({ type: z.literal('authorize_publish'), streamSecret: z.string() }),
  broadcastEventSchema.extend({
    type: z.literal('heartbeat'),
    sourceId: identifierSchema,
    playbackUrl: z.url({ protocol: /^https?$/ }).max(1000),
    thumbnailDataUri: z
      .string()
      .max(MAX_THUMBNAIL_DATA_URI_LENGTH)
      .regex(/^data:image\/(jpeg|png);base64,/)
      .nullable(),
    destinations: z
      .array(z.object({ kind: z.enum(SIMULCAST_CHANNEL_KINDS), status: z.enum(DESTINATION_STATUSES) }))
      .max(SIMULCAST_CHANNEL_KINDS.length),
  }),
  broadcastEventSchema.extend({ type: z.literal('stream_stopped'), sourceId: identifierSchema }),
  eventSchema.extend({
    type: z.literal('poll_jobs'),
    recordedBroadcastIds: z.array(documentIdSchema).max(MAX_POLLED_BROADCAST_COUNT),
  }),
  replayEventSchema.extend({
    type: z.literal('request_replay_upload'),
    sizeBytes: z.int().positive().max(MAX_REPLAY_SIZE_BYTES),
  }),
  replayEventSchema.extend({
    type: z.literal('replay_saved'),
    url: mediaUrlSchema,
    durationSeconds: z.number().nonnegative(),
  }),
  replayEventSchema.extend({ type: z.literal('replay_failed'), reason: z.enum(REPLAY_FAILURE_REASONS) }),
]);

export const ingestWebhook: SignedWebhook<IngestEvent> = {
  schema: ingestEventSchema,
  async handle(context, event, signedAtMs) {
    switch (event.type) {
      case 'authorize_publish':
        return authorizePublish(context, event);
      case 'heartbeat':
        return recordHeartbeat(context, { ...event, signedAtMs });
      case 'stream_stopped':
        return recordStreamStop(context, { ...event, signedAtMs });
      case 'poll_jobs':
        return listReplayJobs(context, event);
      case 'request_replay_upload':
        return createReplayUpload(context, event);
      case 'replay_saved':
        return saveReplay(context, event);
      case 'replay_failed':
        logger.warn(
          `Replay failed: broadcastId=${event.broadcastId}, attempt=${event.attempt}, reason=${event.reason}`,
        );
        await failReplay(context, event.broadcastId, event.attempt);
        return {};
    }
  },
};
