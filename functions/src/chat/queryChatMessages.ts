import type { ChatFilter, ChatMessage } from '@dangol/domain';
import type { Query } from 'firebase-admin/firestore';
import { queryStoreDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

/** Newest first, hidden messages included. The `store` filter holds buyers' messages and every reply. */
export function queryChatMessages(
  context: ServerContext,
  storeId: string,
  broadcastId: string,
  filter: ChatFilter,
): Query<ChatMessage> {
  const query = queryStoreDocuments(context, 'chat_messages', storeId)
    .where('broadcast_id', '==', broadcastId)
    .orderBy('order_key', 'desc');
  return filter === 'all' ? query : query.where('filters', 'array-contains', filter);
}
