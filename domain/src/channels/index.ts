import type { EmptyObject } from '../common';
import type { Channel, ChannelFault, ConnectableChannelKind, SocialChatKind } from './channel';
import type { ChatRelay } from './chatRelay';
import type { InstagramDestination } from './instagram';
import type {
  ChannelAuthorization,
  ChannelCredential,
  ChatRelayLease,
  MessengerClaim,
  Simulcast,
  SocialReply,
} from './serverDocuments';

export * from './channel';
export * from './channelCondition';
export * from './chatRelay';
export * from './instagram';
export * from './messengerAccount';
export * from './serverDocuments';

/** Where the OAuth callback sends the browser, with `?code=<connection code>` or `?error=<ConsentError>`. */
export const CHANNEL_RETURN_URL = 'dangol://channel-connection';

export const CONSENT_ERRORS = ['consent_denied', 'connection_expired', 'service_unavailable'] as const;
export type ConsentError = (typeof CONSENT_ERRORS)[number];

export interface ChannelCollections {
  channels: Channel;
  chat_relays: ChatRelay;
  chat_relay_leases: ChatRelayLease;
  channel_authorizations: ChannelAuthorization;
  channel_credentials: ChannelCredential;
  messenger_claims: MessengerClaim;
  simulcasts: Simulcast;
  social_replies: SocialReply;
}

export interface ChannelAccountChoice {
  accountId: string;
  name: string;
  /** False when the seller may not broadcast on this account. */
  isEligible: boolean;
}

export interface ChannelActions {
  /** The OAuth platforms that the operator has configured. */
  listConfiguredPlatforms: { input: EmptyObject; output: { kinds: SocialChatKind[] } };
  startChannelConnection: { input: { kind: SocialChatKind }; output: { authorizationUrl: string } };
  /** An empty `accountChoices` means that the channel is connected. Otherwise call `chooseChannelAccount`. */
  completeChannelConnection: {
    input: { connectionCode: string };
    output: { accountChoices: ChannelAccountChoice[] };
  };
  chooseChannelAccount: { input: { connectionCode: string; accountId: string }; output: EmptyObject };
  connectInstagram: { input: { username: string }; output: EmptyObject };
  connectMessenger: { input: { senderId: string; receivingNumber: string }; output: EmptyObject };
  disconnectChannel: { input: { kind: ConnectableChannelKind }; output: EmptyObject };
  saveInstagramDestination: {
    input: { broadcastId: string } & InstagramDestination;
    output: { savedAt: number };
  };
  /** Tells whether a key is stored. The key itself is never returned. */
  getInstagramDestinationStatus: { input: { broadcastId: string }; output: { savedAt: number | null } };
}

export type ChannelErrorCode =
  | Exclude<ChannelFault, 'token_expired'>
  | 'consent_denied'
  | 'connection_expired'
  | 'account_not_found'
  | 'account_mismatch'
  | 'quota_exceeded'
  | 'channel_in_use'
  | 'instagram_not_connected'
  | 'messenger_not_owned'
  | 'messenger_taken';
