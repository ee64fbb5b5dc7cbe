import { isQuestion, SOCIAL_CHAT_RETENTION_MS, type ChatMessage, type ChatSource } from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findStoreDocuments, setDocument } from '../core/documents';
import { createGroupQueue } from '../core/groupQueue';
import { deriveDocumentId } from '../core/identifiers';
import type { ServerContext } from '../core/serverContext';
import { createOrderKey } from './orderKey';

/** With their index entries, more messages could exceed a commit's 10 MiB limit. */
export const MAX_MESSAGES_PER_COMMIT = 500;

export interface IncomingChatMessage {
  broadcastId: string;
  source: ChatSource;
  /** Unique within the broadcast and the source. */
  externalId: string;
  /** Empty when the platform withholds the author. */
  authorName: string;
  body: string;
  sentAtMs: number;
  /** The author of a store message. */
  buyer?: { memberId: string; isReturning: boolean };
}

export function getChatMessageId(
  message: Pick<IncomingChatMessage, 'broadcastId' | 'source' | 'externalId'>,
): string {
  return deriveDocumentId(message.broadcastId, message.source, message.externalId);
}

export function buildChatMessage(storeId: string, incoming: IncomingChatMessage, nowMs: number): ChatMessage {
  const messageId = getChatMessageId(incoming);
  const isBodyQuestion = isQuestion(incoming.body);
  return {
    id: messageId,
    store_id: storeId,
    broadcast_id: incoming.broadcastId,
    source: incoming.source,
    external_id: incoming.externalId,
    order_key: createOrderKey(nowMs, messageId),
    filters: isBodyQuestion ? [incoming.source, 'questions'] : [incoming.source],
    author_name: incoming.authorName,
    body: incoming.body,
    sent_at: incoming.sentAtMs,
    hidden: false,
    member_id: incoming.buyer?.memberId ?? null,
    is_returning_buyer: incoming.buyer?.isReturning ?? false,
    is_question: isBodyQuestion,
    is_answered: false,
    is_reply: false,
    reply_to: null,
    deliveries: {},
    expires_at: incoming.source === 'store' ? null : nowMs + SOCIAL_CHAT_RETENTION_MS,
  };
}

/**
 * Adds the messages that are not stored yet to `transaction`, in order. A stored message is left as it
 * is, hidden or not. This reads and then writes, so call it after the transaction's other reads and
 * before its other writes.
 */
export async function appendChatMessagesInTransaction(
  context: ServerContext,
  transaction: Transaction,
  storeId: string,
  incomingMessages: readonly IncomingChatMessage[],
): Promise<void> {
  const messageIds = incomingMessages.map(getChatMessageId);
  const storedMessages = await findStoreDocuments(context, 'chat_messages', storeId, messageIds, transaction);
  const knownIds = new Set(storedMessages.keys());
  const nowMs = context.clock.getNowMs();
  for (const incoming of incomingMessages) {
    const message = buildChatMessage(storeId, incoming, nowMs);
    if (knownIds.has(message.id)) continue;
    knownIds.add(message.id);
    setDocument(context, transaction, 'chat_messages', message);
  }
}

/**
 * Stores messages and resolves after their commit. Calls that arrive while a store's commit is in
 * flight share its next one, so a batch waits for no timer.
 */
export const appendChatMessages = createGroupQueue<readonly IncomingChatMessage[], void>({
  maxGroupSize: MAX_MESSAGES_PER_COMMIT,
  async processGroup(context, storeId, requests) {
    await context.firestore.runTransaction((transaction) =>
      appendChatMessagesInTransaction(context, transaction, storeId, requests.flat()),
    );
    return requests.map(() => undefined);
  },
});
