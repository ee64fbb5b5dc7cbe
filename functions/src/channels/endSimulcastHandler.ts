import {
  getChatRelayId,
  type RemoteBroadcast,
  type SocialChatKind,
  type VideoChannelKind,
} from '@dangol/domain';
import { findDocument, getCollection } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import type { OutboxHandler } from '../outbox/outboxHandler';
import { callPlatform } from './credentials';

/** Marks the relay as ended, which makes its invocation return. Returns the platform's broadcast, if one exists. */
function stopRelay(
  context: ServerContext,
  broadcastId: string,
  source: SocialChatKind,
): Promise<RemoteBroadcast | null> {
  const relayId = getChatRelayId(broadcastId, source);
  return context.firestore.runTransaction(async (transaction) => {
    const lease = await findDocument(context, 'chat_relay_leases', relayId, transaction);
    if (!lease) return null;
    transaction.update(getCollection(context, 'chat_relays').doc(relayId), {
      status: 'ended',
      pause_reason: null,
      paused_at: null,
    });
    transaction.update(getCollection(context, 'chat_relay_leases').doc(relayId), {
      holder_id: null,
      available_at: null,
    });
    return lease.remote_broadcast;
  });
}

export const endSimulcastHandler: OutboxHandler<{ broadcastId: string; kind: VideoChannelKind }> = {
  kind: 'end_simulcast',
  maxAttempts: 8,
  async deliver(context, { broadcastId, kind }, message) {
    // Instagram has no API: the seller ends that broadcast in Live Producer.
    const remoteBroadcast = kind === 'video_c' ? null : await stopRelay(context, broadcastId, kind);
    await getCollection(context, 'simulcasts').doc(broadcastId).delete();
    if (kind === 'video_c' || !remoteBroadcast) return;
    await callPlatform(context, message.store_id, kind, (platform, session) =>
      platform.endBroadcast(session, remoteBroadcast),
    );
  },
};
