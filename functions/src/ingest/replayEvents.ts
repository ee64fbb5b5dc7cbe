import type { IngestRequest, IngestResponse } from '@dangol/domain';
import { findDocument, getCollection } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';

export async function listReplayJobs(
  context: ServerContext,
  { recordedBroadcastIds }: IngestRequest<'poll_jobs'>,
): Promise<IngestResponse<'poll_jobs'>> {
  const broadcasts = await Promise.all(
    recordedBroadcastIds.map((id) => findDocument(context, 'broadcasts', id)),
  );
  return {
    replayJobs: broadcasts.flatMap((broadcast) =>
      broadcast?.replay_status === 'processing'
        ? [{ broadcastId: broadcast.id, attempt: broadcast.replay_attempt }]
        : [],
    ),
    savedBroadcastIds: broadcasts.flatMap((broadcast) =>
      broadcast?.replay_status === 'saved' ? [broadcast.id] : [],
    ),
    deletedBroadcastIds: recordedBroadcastIds.filter((_id, index) => broadcasts[index] === null),
  };
}

export async function createReplayUpload(
  context: ServerContext,
  { broadcastId, attempt, sizeBytes }: IngestRequest<'request_replay_upload'>,
): Promise<IngestResponse<'request_replay_upload'>> {
  const broadcast = await findDocument(context, 'broadcasts', broadcastId);
  if (broadcast?.replay_attempt !== attempt || broadcast.replay_status === 'saved') {
    throw new RequestError(
      'not_found',
      `Replay job not found: broadcastId=${broadcastId}, attempt=${attempt}`,
    );
  }
  return context.mediaStore.createUpload(broadcast.store_id, {
    kind: 'replay',
    contentType: 'video/mp4',
    sizeBytes,
  });
}

/** Also accepts an attempt that has timed out, as long as the seller has not started another. */
export async function saveReplay(
  context: ServerContext,
  { broadcastId, attempt, url }: IngestRequest<'replay_saved'>,
): Promise<IngestResponse<'replay_saved'>> {
  const storeId = (await findDocument(context, 'broadcasts', broadcastId))?.store_id;
  if (!storeId || !(await context.mediaStore.hasObject(storeId, url))) return { isSaved: false };

  return context.firestore.runTransaction(async (transaction) => {
    const broadcast = await findDocument(context, 'broadcasts', broadcastId, transaction);
    if (broadcast?.replay_status === 'saved') return { isSaved: broadcast.vod_url === url };
    if (broadcast?.replay_attempt !== attempt) return { isSaved: false };
    transaction.update(getCollection(context, 'broadcasts').doc(broadcastId), {
      replay_status: 'saved',
      vod_url: url,
    });
    return { isSaved: true };
  });
}
