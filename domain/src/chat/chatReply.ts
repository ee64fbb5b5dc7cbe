import { getChannelId, SOCIAL_CHAT_KINDS, type SocialChatKind } from '../channels';
import { SECOND_MS } from '../common';
import type { ChatMessage, ChatSource } from './chatMessage';

/** How long after the seller's tap a reply may still start sending. */
export const REPLY_LIFETIME_MS = 60 * SECOND_MS;
export const MAX_REPLY_TEMPLATES = 20;

export interface ReplyTarget {
  message_id: string;
  source: ChatSource;
  external_id: string;
  author_name: string;
}

/** `unknown_outcome` means that the platform may have posted the reply, so only a person retries it. */
export type ReplyFailureReason = 'expired' | 'channel_unavailable' | 'rejected' | 'unknown_outcome';

export type ReplyDelivery =
  { status: 'sending' } | { status: 'sent' } | { status: 'failed'; reason: ReplyFailureReason };

export type ReplyDeliveries = Partial<Record<ChatSource, ReplyDelivery>>;

/** The outbox payload of one reply to one social destination. */
export interface SocialReplyPayload {
  broadcastId: string;
  messageId: string;
  source: SocialChatKind;
  body: string;
  replyTo: { externalId: string; authorName: string } | null;
  /** No send starts after this time. */
  expiresAtMs: number;
}

/** The app derives the same id, which is how it recognizes its queued reply in the chat. */
export function getReplyMessageId(broadcastId: string, replyId: string): string {
  return `${broadcastId}_${replyId}`;
}

/** The social platforms among a broadcast's `target_channel_ids` that carry chat. */
export function getSocialChatSources(storeId: string, targetChannelIds: readonly string[]): SocialChatKind[] {
  return SOCIAL_CHAT_KINDS.filter((source) => targetChannelIds.includes(getChannelId(storeId, source)));
}

export function getFailedDestinations(message: Pick<ChatMessage, 'deliveries'>): SocialChatKind[] {
  return SOCIAL_CHAT_KINDS.filter((source) => message.deliveries[source]?.status === 'failed');
}
