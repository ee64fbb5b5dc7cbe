import type { StoreDocument } from '../common';

export const MAX_CHAT_MESSAGE_LENGTH = 200;

export const CHAT_SOURCES = ['store', 'video_a', 'video_b'] as const;
export type ChatSource = (typeof CHAT_SOURCES)[number];

export interface ChatMessage extends StoreDocument {
  broadcast_id: string;
  source: ChatSource;
  author_name: string;
  body: string;
  sent_at: number;
  is_reply: boolean;
  hidden: boolean;
  /** The author, for store messages from buyers. */
  member_id: string | null;
  /** Set on social platforms' messages, which may be kept for 30 days. */
  expires_at: number | null;
}
