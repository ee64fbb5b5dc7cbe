import type { ChatMessage } from './chatMessage';

export * from './chatMessage';

export interface ChatCollections {
  chat_messages: ChatMessage;
}

export interface ChatActions {}

export type ChatErrorCode = never;
