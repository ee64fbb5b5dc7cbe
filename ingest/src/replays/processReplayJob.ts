import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { MAX_REPLAY_SIZE_BYTES, type ReplayFailureReason, type ReplayJob } from '@dangol/domain';

import type { IngestContext } from '../ingestContext';
import { getErrorMessage } from '../logging';
import { joinSegments } from './joinSegments';
import type { VideoFile } from './probeVideo';
import { deleteRecording, listSegmentPaths } from './recordings';
import { uploadFile } from './uploadFile';

async function saveReplay(
  { sendEvent }: IngestContext,
  job: ReplayJob,
  { filePath, sizeBytes, durationSeconds }: VideoFile,
  signal: AbortSignal,
): Promise<void> {
  const upload = await sendEvent('request_replay_upload', { ...job, sizeBytes });
  await uploadFile({ ...upload, filePath, sizeBytes, signal });
  const { isSaved } = await sendEvent('replay_saved', { ...job, url: upload.url, durationSeconds });
  if (!isSaved) throw new Error(`Replay upload was not confirmed: attempt=${job.attempt}`);
}

/** Joins, uploads and reports one replay. The recording survives every outcome but a confirmed save. */
export async function processReplayJob(
  context: IngestContext,
  job: ReplayJob,
  signal: AbortSignal,
): Promise<void> {
  const { broadcastId } = job;
  const { dataDirectory } = context.settings;
  const outputDirectory = path.join(dataDirectory, 'replays', broadcastId);
  let reason: ReplayFailureReason = 'processing_failed';
  try {
    await mkdir(outputDirectory, { recursive: true });
    const segmentPaths = await listSegmentPaths(dataDirectory, broadcastId);
    const maxSizeBytes = MAX_REPLAY_SIZE_BYTES;
    const replay = await joinSegments({ segmentPaths, outputDirectory, maxSizeBytes, signal });
    reason = 'upload_failed';
    await saveReplay(context, job, replay, signal);
    await deleteRecording(dataDirectory, broadcastId);
    context.log(`Replay saved: broadcastId=${broadcastId}, sizeBytes=${replay.sizeBytes}`);
  } catch (error) {
    // After a shutdown the job is still pending, and the next process picks it up.
    if (signal.aborted) return;
    context.log(`Replay failed: broadcastId=${broadcastId}, error=${getErrorMessage(error)}`);
    await context.sendEvent('replay_failed', { ...job, reason });
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
