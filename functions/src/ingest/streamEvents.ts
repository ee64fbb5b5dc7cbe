import type {
  Broadcast,
  BroadcastStatus,
  DestinationStatus,
  EmptyObject,
  IngestEvent,
  IngestResponse,
} from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { enqueueSimulcastStart, listSimulcastDestinations } from '../channels/simulcast';
import { findDocument, getCollection, getStore, setDocument } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { countViewers, type ViewerCounts } from '../viewers/countViewers';
import { canStartBroadcast } from './authorizePublish';

type Signed<Type extends IngestEvent['type']> = Extract<IngestEvent, { type: Type }> & { signedAtMs: number };
type Heartbeat = Signed<'heartbeat'>;

const STORED_DESTINATION_STATUSES = {
  connecting: 'connecting',
  streaming: 'live',
  retrying: 'failed',
} as const satisfies Record<DestinationStatus, string>;

function isHeartbeatStale(status: BroadcastStatus, heartbeat: Heartbeat): boolean {
  const lastEvent = status.last_event;
  if (heartbeat.eventId === lastEvent.id || heartbeat.signedAtMs < lastEvent.signed_at) return true;
  const hasSourceStopped = !status.is_ingest_online && heartbeat.sourceId === lastEvent.source_id;
  return hasSourceStopped && heartbeat.signedAtMs === lastEvent.signed_at;
}

function writeHeartbeat(
  context: ServerContext,
  transaction: Transaction,
  broadcast: Broadcast,
  previousStatus: BroadcastStatus | null,
  heartbeat: Heartbeat,
  viewerCounts: ViewerCounts,
): void {
  const identity = { id: broadcast.id, store_id: broadcast.store_id };
  const destinations: BroadcastStatus['destinations'] = { store: 'live' };
  for (const { kind, status } of heartbeat.destinations)
    destinations[kind] = STORED_DESTINATION_STATUSES[status];
  setDocument(context, transaction, 'broadcast_statuses', {
    ...identity,
    ...viewerCounts,
    is_ingest_online: true,
    last_ingest_at: context.clock.getNowMs(),
    last_event: { id: heartbeat.eventId, source_id: heartbeat.sourceId, signed_at: heartbeat.signedAtMs },
    thumbnail_url: heartbeat.thumbnailDataUri ?? previousStatus?.thumbnail_url ?? null,
    destinations,
  });
  // A reconnect may reach another ingest host, which has its own address.
  if (heartbeat.sourceId !== previousStatus?.last_event.source_id) {
    setDocument(context, transaction, 'broadcast_playbacks', {
      ...identity,
      playback_url: heartbeat.playbackUrl,
    });
  }
}

/** Returns whether the broadcast is live afterwards. Writing the store makes two simultaneous starts conflict. */
function startBroadcast(context: ServerContext, heartbeat: Heartbeat): Promise<boolean> {
  return context.firestore.runTransaction(async (transaction) => {
    const broadcast = await findDocument(context, 'broadcasts', heartbeat.broadcastId, transaction);
    if (!broadcast) return false;
    const store = await getStore(context, broadcast.store_id, transaction);
    const nowMs = context.clock.getNowMs();
    if (!canStartBroadcast(store, broadcast, nowMs)) return broadcast.state === 'live';

    setDocument(context, transaction, 'broadcasts', { ...broadcast, state: 'live', started_at: nowMs });
    transaction.update(getCollection(context, 'stores').doc(store.id), { live_broadcast_id: broadcast.id });
    writeHeartbeat(context, transaction, broadcast, null, heartbeat, { viewer_count: 0, peak_viewers: 0 });
    enqueueSimulcastStart(context, transaction, broadcast);
    return true;
  });
}

async function updateStatus(
  context: ServerContext,
  broadcast: Broadcast,
  heartbeat: Heartbeat,
): Promise<void> {
  const viewerCounts = await countViewers(context, broadcast.id);
  await context.firestore.runTransaction(async (transaction) => {
    const status = await findDocument(context, 'broadcast_statuses', broadcast.id, transaction);
    if (status && isHeartbeatStale(status, heartbeat)) return;
    writeHeartbeat(context, transaction, broadcast, status, heartbeat, viewerCounts);
  });
}

export async function recordHeartbeat(
  context: ServerContext,
  heartbeat: Heartbeat,
): Promise<IngestResponse<'heartbeat'>> {
  const broadcast = await findDocument(context, 'broadcasts', heartbeat.broadcastId);
  if (broadcast?.state === 'live') {
    await updateStatus(context, broadcast, heartbeat);
  } else if (broadcast?.state !== 'scheduled' || !(await startBroadcast(context, heartbeat))) {
    return { isEnded: true, destinations: [] };
  }
  return { isEnded: false, destinations: await listSimulcastDestinations(context, broadcast) };
}

export async function recordStreamStop(
  context: ServerContext,
  { broadcastId, sourceId, eventId, signedAtMs }: Signed<'stream_stopped'>,
): Promise<EmptyObject> {
  await context.firestore.runTransaction(async (transaction) => {
    const status = await findDocument(context, 'broadcast_statuses', broadcastId, transaction);
    if (status?.last_event.source_id !== sourceId || signedAtMs < status.last_event.signed_at) return;
    setDocument(context, transaction, 'broadcast_statuses', {
      ...status,
      is_ingest_online: false,
      last_event: { id: eventId, source_id: sourceId, signed_at: signedAtMs },
      destinations: {},
    });
  });
  return {};
}
