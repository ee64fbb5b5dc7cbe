import type { RemoteBroadcast, SocialChatKind } from '@dangol/domain';

export interface PlatformTokens {
  accessToken: string;
  /** Null for an access token that does not expire. */
  accessTokenExpiresAtMs: number | null;
  /** What renews and revokes the grant: Google's refresh token, or Facebook's user token. */
  grantToken: string;
}

/** A YouTube channel or a Facebook Page that a grant covers. */
export interface PlatformAccount {
  accountId: string;
  name: string;
  isEligible: boolean;
  tokens: PlatformTokens;
}

export interface PlatformSession {
  accountId: string;
  accessToken: string;
}

export interface PlatformMessage {
  externalId: string;
  /** Facebook often withholds the author. */
  authorName: string | null;
  body: string;
  sentAtMs: number;
  isFromSeller: boolean;
}

export interface ChatPage {
  /** Oldest first. May repeat messages of earlier pages. */
  messages: PlatformMessage[];
  nextCursor: string | null;
  /** The minimum wait before the next read. */
  pollIntervalMs: number;
}

export interface BroadcastDetails {
  title: string;
  description: string;
  nowMs: number;
}

export interface PlatformAuthorization {
  getAuthorizationUrl(state: string, redirectUri: string): string;
  /** Exchanges an authorization code. Rejects with `permission_missing` unless every scope was granted. */
  authorize(code: string, redirectUri: string, nowMs: number): Promise<PlatformAccount[]>;
  refreshTokens(tokens: PlatformTokens, nowMs: number): Promise<PlatformTokens>;
  revokeTokens(tokens: PlatformTokens): Promise<void>;
  /** Set by a platform that limits how long a name may be stored. Returns null if the account no longer exists. */
  readAccountName?(session: PlatformSession): Promise<string | null>;
}

export interface PlatformBroadcasts {
  /** The broadcast airs when video reaches `destinationUrl`, which includes the stream key. */
  createBroadcast(
    session: PlatformSession,
    details: BroadcastDetails,
  ): Promise<{ remoteBroadcast: RemoteBroadcast; destinationUrl: string }>;
  /** Succeeds if the broadcast has already ended. */
  endBroadcast(session: PlatformSession, broadcast: RemoteBroadcast): Promise<void>;
  readViewerCount(session: PlatformSession, broadcast: RemoteBroadcast): Promise<number | null>;
}

export interface PlatformChat {
  readChat(session: PlatformSession, broadcast: RemoteBroadcast, cursor: string | null): Promise<ChatPage>;
  sendReply(
    session: PlatformSession,
    broadcast: RemoteBroadcast,
    reply: { body: string; replyToExternalId: string | null },
  ): Promise<void>;
}

/** Every asynchronous method rejects with a PlatformError. */
export type SocialPlatform = PlatformAuthorization & PlatformBroadcasts & PlatformChat;

/** Holds the platforms that the operator has configured. */
export type SocialPlatforms = Partial<Record<SocialChatKind, SocialPlatform>>;
