import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DAY_MS } from '@dangol/domain';
import { expect, it, onTestFinished } from 'vitest';
import { deleteOrphanedRecording, listRecordedBroadcastIds } from './recordings';

async function createRecording(broadcastId: string): Promise<string> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'dangol-recordings-'));
  onTestFinished(() => rm(dataDirectory, { recursive: true, force: true }));
  await mkdir(path.join(dataDirectory, 'live', broadcastId), { recursive: true });
  return dataDirectory;
}

it('deletes an orphaned recording that is 31 days old', async () => {
  const dataDirectory = await createRecording('purged');

  await deleteOrphanedRecording(dataDirectory, 'purged', Date.now() + 31 * DAY_MS);

  expect(await listRecordedBroadcastIds(dataDirectory)).toEqual([]);
});

it('keeps an orphaned recording that is 29 days old', async () => {
  const dataDirectory = await createRecording('unknown');

  await deleteOrphanedRecording(dataDirectory, 'unknown', Date.now() + 29 * DAY_MS);

  expect(await listRecordedBroadcastIds(dataDirectory)).toEqual(['unknown']);
});
