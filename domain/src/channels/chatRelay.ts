import type { StoreDocument } from '../common';
import type { ChannelFault, SocialChatKind } from './channel';

/** A ChannelFault lasts until the owner reconnects. `chat_closed` is final. The relay retries the others itself. */
export type RelayPauseReason = ChannelFault | 'quota_exceeded' | 'throttled' | 'outage' | 'chat_closed';

/**
 * The state of one platform during one broadcast, as the console shows it. Each write invokes
 * `relayChat` and costs every listener a read, so the cursor and the lease live in ChatRelayLease.
 */
export interface ChatRelay extends StoreDocument {
  broadcast_id: string;
  source: SocialChatKind;
  status: 'connecting' | 'active' | 'paused' | 'ended';
  pause_reason: RelayPauseReason | null;
  paused_at: number | null;
  /** False until the platform has created its broadcast. A pause before that holds up video as well as chat. */
  has_remote_broadcast: boolean;
  /** The platform's own audience. Null until it reports one. */
  viewer_count: number | null;
  /** Incremented only to invoke `relayChat` again. */
  restart_count: number;
}

export function getChatRelayId(broadcastId: string, source: SocialChatKind): string {
  return `${broadcastId}_${source}`;
}
