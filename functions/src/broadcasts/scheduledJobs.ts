import {
  BROADCAST_START_TIMEOUT_MS,
  getIdleEndMs,
  getStreamState,
  REPLAY_PROCESSING_TIMEOUT_MS,
} from '@dangol/domain';
import { raiseAlert } from '../alerts/raiseAlert';
import { findDocument, getCollection, listDocuments } from '../core/documents';
import { processIndependently, SCHEDULED_JOB_PAGE_SIZE, type ScheduledJob } from '../core/scheduledJob';
import type { ServerContext } from '../core/serverContext';
import { issueFirstSettlement, issueMissingSettlements } from '../settlements/issueSettlement';
import { countViewers } from '../viewers/countViewers';
import { writeBroadcastEnd } from './endBroadcast';
import { failReplay } from './replayStatus';

async function endIdleBroadcast(
  context: ServerContext,
  broadcastId: string,
  peakViewers: number,
): Promise<void> {
  const endedBroadcast = await context.firestore.runTransaction(async (transaction) => {
    const broadcast = await findDocument(context, 'broadcasts', broadcastId, transaction);
    const status = await findDocument(context, 'broadcast_statuses', broadcastId, transaction);
    if (broadcast?.state !== 'live' || !status || getIdleEndMs(status) > context.clock.getNowMs())
      return null;
    raiseAlert(context, transaction, {
      storeId: broadcast.store_id,
      kind: 'broadcast_idle_ended',
      subject: broadcast.title,
      broadcastId,
    });
    return writeBroadcastEnd(context, transaction, broadcast, peakViewers);
  });
  if (endedBroadcast) await issueFirstSettlement(context, endedBroadcast);
}

/** Ends each at its idle timeout. Until then it refreshes the viewer count, which no heartbeat does. */
async function checkBroadcastsWithoutIngest(context: ServerContext): Promise<void> {
  const liveBroadcasts = await listDocuments(
    getCollection(context, 'broadcasts').where('state', '==', 'live'),
  );
  await processIndependently(liveBroadcasts, async (broadcast) => {
    const status = await findDocument(context, 'broadcast_statuses', broadcast.id);
    const nowMs = context.clock.getNowMs();
    if (!status || getStreamState(broadcast, status, nowMs) !== 'signal_lost') return;
    const viewerCounts = await countViewers(context, broadcast.id);
    if (getIdleEndMs(status) <= nowMs)
      await endIdleBroadcast(context, broadcast.id, viewerCounts.peak_viewers);
    else await getCollection(context, 'broadcast_statuses').doc(broadcast.id).update(viewerCounts);
  });
}

async function failOverdueBroadcasts(context: ServerContext): Promise<void> {
  const latestOverdueMs = context.clock.getNowMs() - BROADCAST_START_TIMEOUT_MS;
  const overdueBroadcasts = await listDocuments(
    getCollection(context, 'broadcasts')
      .where('state', '==', 'scheduled')
      .where('scheduled_at', '<=', latestOverdueMs)
      .limit(SCHEDULED_JOB_PAGE_SIZE),
  );
  await processIndependently(overdueBroadcasts, ({ id: broadcastId }) =>
    context.firestore.runTransaction(async (transaction) => {
      const broadcast = await findDocument(context, 'broadcasts', broadcastId, transaction);
      if (broadcast?.state !== 'scheduled' || broadcast.scheduled_at > latestOverdueMs) return;
      transaction.update(getCollection(context, 'broadcasts').doc(broadcastId), { state: 'failed' });
      raiseAlert(context, transaction, {
        storeId: broadcast.store_id,
        kind: 'broadcast_failed',
        subject: broadcast.title,
        broadcastId,
      });
    }),
  );
}

async function failOverdueReplays(context: ServerContext): Promise<void> {
  const overdueBroadcasts = await listDocuments(
    getCollection(context, 'broadcasts')
      .where('replay_status', '==', 'processing')
      .where('replay_requested_at', '<=', context.clock.getNowMs() - REPLAY_PROCESSING_TIMEOUT_MS)
      .limit(SCHEDULED_JOB_PAGE_SIZE),
  );
  await processIndependently(overdueBroadcasts, ({ id, replay_attempt }) =>
    failReplay(context, id, replay_attempt),
  );
}

export const broadcastJobs: ScheduledJob[] = [
  checkBroadcastsWithoutIngest,
  failOverdueBroadcasts,
  failOverdueReplays,
  issueMissingSettlements,
];
