import {
  getChannelId,
  getChatRelayId,
  SIMULCAST_CHANNEL_KINDS,
  SOCIAL_CHAT_KINDS,
  type Broadcast,
  type SimulcastDestination,
  type VideoChannelKind,
} from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, getCollection, setDocument, type DocumentWriter } from '../core/documents';
import { decryptText, encryptText } from '../core/encryption';
import type { ServerContext } from '../core/serverContext';
import { enqueueOutboxMessage } from '../outbox/enqueueOutboxMessage';
import { endSimulcastHandler } from './endSimulcastHandler';

type BroadcastTargets = Pick<Broadcast, 'id' | 'store_id' | 'target_channel_ids'>;

function filterTargetKinds<Kind extends VideoChannelKind>(
  broadcast: BroadcastTargets,
  kinds: readonly Kind[],
): Kind[] {
  return kinds.filter((kind) =>
    broadcast.target_channel_ids.includes(getChannelId(broadcast.store_id, kind)),
  );
}

/**
 * Starts a relay for each targeted platform that has chat. The relay creates the platform's broadcast,
 * so a slow or failing platform never delays the store's own start. Only writes.
 */
export function enqueueSimulcastStart(
  context: ServerContext,
  writer: DocumentWriter,
  broadcast: BroadcastTargets,
): void {
  for (const source of filterTargetKinds(broadcast, SOCIAL_CHAT_KINDS)) {
    const identity = { id: getChatRelayId(broadcast.id, source), store_id: broadcast.store_id };
    setDocument(context, writer, 'chat_relays', {
      ...identity,
      broadcast_id: broadcast.id,
      source,
      status: 'connecting',
      pause_reason: null,
      paused_at: null,
      has_remote_broadcast: false,
      viewer_count: null,
      restart_count: 0,
    });
    setDocument(context, writer, 'chat_relay_leases', {
      ...identity,
      holder_id: null,
      available_at: 0,
      remote_broadcast: null,
      cursor: null,
      failure_count: 0,
      viewer_count_due_at: 0,
    });
  }
}

/** Stops the relays, ends the platforms' broadcasts and deletes their stream keys. Only writes. */
export function enqueueSimulcastEnd(
  context: ServerContext,
  writer: DocumentWriter,
  broadcast: BroadcastTargets,
): void {
  for (const kind of filterTargetKinds(broadcast, SIMULCAST_CHANNEL_KINDS)) {
    const payload = { broadcastId: broadcast.id, kind };
    enqueueOutboxMessage(context, writer, endSimulcastHandler, broadcast.store_id, payload);
  }
}

/** Stores one platform's address and stream key, and leaves the other platforms' as they are. */
export function saveDestinationUrl(
  context: ServerContext,
  transaction: Transaction,
  broadcast: BroadcastTargets,
  kind: VideoChannelKind,
  destinationUrl: string,
): void {
  const destination = { url_enc: encryptText(context, destinationUrl), saved_at: context.clock.getNowMs() };
  transaction.set(
    getCollection(context, 'simulcasts').doc(broadcast.id),
    { id: broadcast.id, store_id: broadcast.store_id, destinations: { [kind]: destination } },
    { merge: true },
  );
}

/** Returns where the ingest host has to forward the broadcast. Costs at most one read. */
export async function listSimulcastDestinations(
  context: ServerContext,
  broadcast: BroadcastTargets,
): Promise<SimulcastDestination[]> {
  const kinds = filterTargetKinds(broadcast, SIMULCAST_CHANNEL_KINDS);
  const simulcast = kinds.length > 0 ? await findDocument(context, 'simulcasts', broadcast.id) : null;
  return kinds.flatMap((kind) => {
    const encryptedUrl = simulcast?.destinations[kind]?.url_enc;
    return encryptedUrl ? [{ kind, url: decryptText(context, encryptedUrl) }] : [];
  });
}
