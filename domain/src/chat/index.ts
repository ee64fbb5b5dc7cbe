import type { EmptyObject } from '../common';
import type { ChatMessage, ChatMute } from './chatMessage';

export * from './chatMessage';
export * from './chatReply';
export * from './isQuestion';

export interface ChatCollections {
  chat_messages: ChatMessage;
  chat_mutes: ChatMute;
}

export interface ChatActions {
  /** A repeat of `replyId` sends nothing. A null `replyToMessageId` addresses every chat of the broadcast. */
  sendChatReply: {
    input: {
      broadcastId: string;
      replyId: string;
      body: string;
      replyToMessageId: string | null;
      expiresAtMs: number;
    };
    output: { messageId: string };
  };
  /** Sends a stored reply again to the destinations that failed, and to no other. */
  retryChatReply: { input: { messageId: string }; output: EmptyObject };
  setChatMessageHidden: { input: { messageId: string; isHidden: boolean }; output: EmptyObject };
  setViewerMuted: { input: { memberId: string; isMuted: boolean }; output: EmptyObject };
  saveReplyTemplates: { input: { templates: string[] }; output: EmptyObject };
}

export type ChatErrorCode =
  'chat_message_empty' | 'chat_message_too_long' | 'chat_closed' | 'chat_muted' | 'reply_expired';
