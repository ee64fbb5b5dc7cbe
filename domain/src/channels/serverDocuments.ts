import type { StoreDocument } from '../common';
import type { SocialChatKind, VideoChannelKind } from './channel';

/** A connected account's tokens. Its id is the channel id. */
export interface ChannelCredential extends StoreDocument {
  kind: SocialChatKind;
  account_id: string;
  /** Changes with each connection, so that a failure of replaced tokens cannot mark the new ones. */
  connection_id: string;
  tokens_enc: string;
}

/** One OAuth attempt. Its id is the OAuth `state` until the callback, and the connection code afterwards. */
export interface ChannelAuthorization extends StoreDocument {
  user_id: string;
  kind: SocialChatKind;
  stage: 'awaiting_consent' | 'awaiting_exchange' | 'awaiting_choice';
  /** By stage: null, the platform's authorization code, the accounts to choose from. */
  payload_enc: string | null;
  expires_at: number;
}

/** Reserves a messenger sender id or receiving number for one store. Its id derives from that value. */
export type MessengerClaim = StoreDocument;

/** Where the ingest host forwards a broadcast. Its id is the broadcast id. */
export interface Simulcast extends StoreDocument {
  destinations: Partial<Record<VideoChannelKind, { url_enc: string; saved_at: number }>>;
}

/** The ids that a platform gave its copy of a broadcast. */
export interface RemoteBroadcast {
  account_id: string;
  broadcast_id: string;
  /** What replies are posted to: YouTube's live chat, or Facebook's video. */
  chat_id: string;
}

/** The working state of a ChatRelay, under the same id. */
export interface ChatRelayLease extends StoreDocument {
  /** The invocation that polls, or null between invocations. */
  holder_id: string | null;
  /**
   * No other invocation starts before this time: the lease's expiry or the end of a backoff. Zero means
   * at once, whatever another instance's clock reads. Null means that the relay has stopped.
   */
  available_at: number | null;
  remote_broadcast: RemoteBroadcast | null;
  cursor: string | null;
  failure_count: number;
  viewer_count_due_at: number;
}

/** Marks a reply as sent by the console, so that the relay skips the platform's copy of it. */
export interface SocialReply extends StoreDocument {
  expires_at: number;
}
