import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DELETION_GRACE_PERIOD_MS } from '@dangol/domain';

/** MediaMTX records the stream `live/<broadcastId>` into a directory of the same name. */
function getRecordingRoot(dataDirectory: string): string {
  return path.join(dataDirectory, 'live');
}

export async function listRecordedBroadcastIds(dataDirectory: string): Promise<string[]> {
  const rootDirectory = getRecordingRoot(dataDirectory);
  await mkdir(rootDirectory, { recursive: true });
  const entries = await readdir(rootDirectory, { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory()).map((entry) => entry.name);
}

/** Oldest first. Each reconnect, and each hour, starts a new segment. */
export async function listSegmentPaths(dataDirectory: string, broadcastId: string): Promise<string[]> {
  const recordingDirectory = path.join(getRecordingRoot(dataDirectory), broadcastId);
  const fileNames = await readdir(recordingDirectory);
  return fileNames.sort().map((fileName) => path.join(recordingDirectory, fileName));
}

export async function deleteRecording(dataDirectory: string, broadcastId: string): Promise<void> {
  const recordingDirectory = path.join(getRecordingRoot(dataDirectory), broadcastId);
  await rm(recordingDirectory, { recursive: true, force: true });
}

/**
 * For a broadcast that the backend does not know. A purged store has not been live for DELETION_GRACE_PERIOD_MS,
 * so a newer recording stays: it may belong to another backend than INGEST_WEBHOOK_URL names.
 */
export async function deleteOrphanedRecording(
  dataDirectory: string,
  broadcastId: string,
  nowMs: number,
): Promise<void> {
  const { mtimeMs } = await stat(path.join(getRecordingRoot(dataDirectory), broadcastId));
  if (nowMs - mtimeMs >= DELETION_GRACE_PERIOD_MS) await deleteRecording(dataDirectory, broadcastId);
}
