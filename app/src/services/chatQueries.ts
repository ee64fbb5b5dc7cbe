import type { ChatFilter } from '@dangol/domain';
import type { QueryFilter, StoreQuery } from './database/storeQuery';

/** How many of the newest messages a listener keeps. It bounds the memory of a chat of any length. */
export const CHAT_WINDOW_SIZE = 200;
export const CHAT_PAGE_SIZE = 50;

/** Newest first. */
export function buildChatQuery(
  broadcastId: string,
  filter: ChatFilter,
  limit: number = CHAT_WINDOW_SIZE,
): StoreQuery<'chat_messages'> {
  const filters: QueryFilter<'chat_messages'>[] = [['broadcast_id', '==', broadcastId]];
  if (filter !== 'all') filters.push(['filters', 'array-contains', filter]);
  return { collection: 'chat_messages', filters, orderBy: [['order_key', 'desc']], limit };
}

/** The questions that are neither answered nor hidden, however old. */
export function buildOpenQuestionQuery(broadcastId: string): StoreQuery<'chat_messages'> {
  return {
    collection: 'chat_messages',
    filters: [
      ['broadcast_id', '==', broadcastId],
      ['is_question', '==', true],
      ['is_answered', '==', false],
      ['hidden', '==', false],
    ],
  };
}
