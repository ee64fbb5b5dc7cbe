import { MAX_POLLED_BROADCAST_COUNT, type ReplayJob } from '@dangol/domain';

import type { IngestContext } from '../ingestContext';
import { getErrorMessage } from '../logging';
import { repeatUntilAborted } from '../repeatUntilAborted';
import { processReplayJob } from './processReplayJob';
import { deleteOrphanedRecording, deleteRecording, listRecordedBroadcastIds } from './recordings';

const JOB_POLL_INTERVAL_MS = 3_000;
/** More than one, so that a long re-encode does not hold up other sellers' replays. */
const MAX_RUNNING_JOB_COUNT = 3;

/** Polls for replay jobs whether or not a stream is up, because a job arises after its stream. */
export async function superviseReplays(context: IngestContext, signal: AbortSignal): Promise<void> {
  const { mediaServer, sendEvent, settings, log } = context;
  const runningJobs = new Map<string, Promise<void>>();

  async function listIdleBroadcastIds(): Promise<string[]> {
    const recordedIds = await listRecordedBroadcastIds(settings.dataDirectory);
    const { publishers } = await mediaServer.listConnections();
    const recordingIds = new Set(publishers.map((publisher) => publisher.broadcastId));
    return recordedIds.filter((id) => !recordingIds.has(id) && !runningJobs.has(id));
  }

  function startJob(job: ReplayJob): void {
    if (runningJobs.size >= MAX_RUNNING_JOB_COUNT) return;
    const finished = processReplayJob(context, job, signal)
      .catch((error: unknown) => log(`Replay report failed: ${getErrorMessage(error)}`))
      .finally(() => runningJobs.delete(job.broadcastId));
    runningJobs.set(job.broadcastId, finished);
  }

  const intervalMs = JOB_POLL_INTERVAL_MS;
  await repeatUntilAborted({ name: 'Job poll', intervalMs, signal, log }, async () => {
    const idleIds = await listIdleBroadcastIds();
    for (let index = 0; index < idleIds.length; index += MAX_POLLED_BROADCAST_COUNT) {
      const recordedBroadcastIds = idleIds.slice(index, index + MAX_POLLED_BROADCAST_COUNT);
      const response = await sendEvent('poll_jobs', { recordedBroadcastIds });
      response.replayJobs.forEach(startJob);
      for (const broadcastId of response.savedBroadcastIds) {
        await deleteRecording(settings.dataDirectory, broadcastId);
      }
      for (const broadcastId of response.deletedBroadcastIds) {
        await deleteOrphanedRecording(settings.dataDirectory, broadcastId, Date.now());
      }
    }
  });
  await Promise.all(runningJobs.values());
}
