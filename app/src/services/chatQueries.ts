import type { ChatFilter } from '@dangol/domain';
import type { StoreQuery } from './database/storeQuery';

/** How many of the newest messages a listener keeps. It bounds the memory of a chat of any length. */
export const CHAT_WINDOW_SIZE = 200;
export const CHAT_PAGE_SIZE = 50;

/** Newest first. */
export function buildChatQuery(
  broadcastId: string,
  filter: ChatFilter,
  limit: number = CHAT_WINDOW_SIZE,
): StoreQuery<'chat_messages'> {
  return {
    collection: 'chat_messages',
    filters: [
      ['broadcast_id', '==', broadcastId],
      ['filters', 'array-contains', filter],
    ],
    orderBy: [['order_key', 'desc']],
    limit,
  };
}
