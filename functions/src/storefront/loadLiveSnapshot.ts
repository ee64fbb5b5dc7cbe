import {
  isProductPublic,
  maskName,
  toPublicProduct,
  type ChatMessage,
  type LiveSnapshot,
  type PublicChatMessage,
  type Store,
} from '@dangol/domain';
import { queryChatMessages } from '../chat/queryChatMessages';
import { findDocument, getStoreDocument, listDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

const SNAPSHOT_MESSAGE_COUNT = 30;

/** A reply to a social platform's viewer would be half of a conversation that buyers cannot see. */
function isPublicMessage(message: ChatMessage): boolean {
  return !message.hidden && (message.reply_to === null || message.reply_to.source === 'store');
}

/** Members join under their real names, and staff speak as the store. */
function toPublicChatMessage(message: ChatMessage, store: Store): PublicChatMessage {
  return {
    id: message.id,
    authorName: message.is_reply ? store.name : maskName(message.author_name),
    body: message.body,
    isReply: message.is_reply,
  };
}

export async function loadLiveSnapshot(
  context: ServerContext,
  store: Store,
  broadcastId: string,
): Promise<LiveSnapshot> {
  const broadcast = await getStoreDocument(context, 'broadcasts', store.id, broadcastId);
  if (broadcast.state !== 'live') {
    return {
      state: broadcast.state,
      isSignalOnline: false,
      viewerCount: 0,
      pinnedProduct: null,
      messages: [],
    };
  }
  const [status, product, newestMessages] = await Promise.all([
    findDocument(context, 'broadcast_statuses', broadcastId),
    broadcast.pinned_product_id ? findDocument(context, 'products', broadcast.pinned_product_id) : null,
    listDocuments(queryChatMessages(context, store.id, broadcastId, 'store').limit(SNAPSHOT_MESSAGE_COUNT)),
  ]);
  return {
    state: 'live',
    isSignalOnline: status?.is_ingest_online ?? false,
    viewerCount: status?.viewer_count ?? 0,
    pinnedProduct: product && isProductPublic(product) ? toPublicProduct(product) : null,
    messages: newestMessages
      .filter(isPublicMessage)
      .map((message) => toPublicChatMessage(message, store))
      .reverse(),
  };
}
