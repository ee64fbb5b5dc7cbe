import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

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
