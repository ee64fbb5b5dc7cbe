import { SOCIAL_CHAT_KINDS } from '../channels';
import { countCharacters, DAY_MS, normalizeText, type StoreDocument } from '../common';
import type { ReplyDeliveries, ReplyTarget } from './chatReply';

export const MAX_CHAT_MESSAGE_LENGTH = 200;
/** The platforms allow 30 days. The last day is the margin for the deletion job. */
export const SOCIAL_CHAT_RETENTION_MS = 29 * DAY_MS;

export const CHAT_SOURCES = ['store', ...SOCIAL_CHAT_KINDS] as const;
export type ChatSource = (typeof CHAT_SOURCES)[number];

/** One of the console's filtered views of a broadcast's chat. */
export type ChatFilter = 'all' | 'questions' | ChatSource;

export interface ChatMessage extends StoreDocument {
  broadcast_id: string;
  source: ChatSource;
  /** The platform's id of the message, or the sender's request id for a store message or a reply. */
  external_id: string;
  /** Unique and immutable. Sorting by it gives every reader the same order, oldest first. */
  order_key: string;
  /** The filters that show this message besides `all`, which needs no entry. */
  filters: Exclude<ChatFilter, 'all'>[];
  /** Empty when the platform withholds the author. For a reply, the staff member who wrote it. */
  author_name: string;
  body: string;
  /** The source's own time, which may lag arrival by a polling interval. Never used for ordering. */
  sent_at: number;
  hidden: boolean;
  /** The author, for store messages from buyers. */
  member_id: string | null;
  is_returning_buyer: boolean;
  is_question: boolean;
  is_answered: boolean;
  is_reply: boolean;
  /** Null unless this is a reply to one message. */
  reply_to: ReplyTarget | null;
  /** Empty unless this is a reply. */
  deliveries: ReplyDeliveries;
  /** Set on messages that hold a social platform's data. */
  expires_at: number | null;
}

/** A store viewer who may not write in any of the store's broadcasts. */
export interface ChatMute extends StoreDocument {
  member_id: string;
  member_name: string;
  created_at: number;
}

export function isOpenQuestion(message: ChatMessage): boolean {
  return message.is_question && !message.is_answered && !message.hidden;
}

export function getChatMuteId(storeId: string, memberId: string): string {
  return `${storeId}_${memberId}`;
}

/** Returns why `body` cannot be sent, or null when it can. */
export function validateChatBody(body: string): 'chat_message_empty' | 'chat_message_too_long' | null {
  if (normalizeText(body) === '') return 'chat_message_empty';
  return countCharacters(body.trim()) > MAX_CHAT_MESSAGE_LENGTH ? 'chat_message_too_long' : null;
}
