import {
  getReplyMessageId,
  getSocialChatSources,
  REPLY_LIFETIME_MS,
  type Broadcast,
  type ChatActions,
  type ChatMessage,
  type ReplyDeliveries,
  type SocialChatKind,
} from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, getCollection, getStoreDocument, setDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { assertChatOpen } from './assertChatOpen';
import { enqueueSocialReply } from './enqueueSocialReply';
import { createOrderKey } from './orderKey';
import { requireChatBody } from './requireChatBody';

type ReplyInput = ChatActions['sendChatReply']['input'];

async function findReplyTarget(
  context: ServerContext,
  transaction: Transaction,
  storeId: string,
  { broadcastId, replyToMessageId }: ReplyInput,
): Promise<ChatMessage | null> {
  if (replyToMessageId === null) return null;
  const target = await getStoreDocument(context, 'chat_messages', storeId, replyToMessageId, transaction);
  if (target.broadcast_id === broadcastId && !target.is_reply) return target;
  throw new RequestError(
    'invalid_request',
    `Reply target is not a viewer's message of the broadcast: broadcastId=${broadcastId}, replyToMessageId=${replyToMessageId}`,
  );
}

/** Every reply reaches the store. A reply to one message also reaches only that message's platform. */
function getSocialDestinations(broadcast: Broadcast, target: ChatMessage | null): SocialChatKind[] {
  if (target === null) return getSocialChatSources(broadcast.store_id, broadcast.target_channel_ids);
  return target.source === 'store' ? [] : [target.source];
}

function buildReply(
  caller: StaffCaller,
  input: ReplyInput,
  target: ChatMessage | null,
  socialDestinations: readonly SocialChatKind[],
  nowMs: number,
): ChatMessage {
  const messageId = getReplyMessageId(input.broadcastId, input.replyId);
  const deliveries: ReplyDeliveries = { store: { status: 'sent' } };
  for (const source of socialDestinations) deliveries[source] = { status: 'sending' };
  const filters: ChatMessage['filters'] = ['store', ...socialDestinations];
  return {
    id: messageId,
    store_id: caller.storeId,
    broadcast_id: input.broadcastId,
    source: 'store',
    external_id: input.replyId,
    order_key: createOrderKey(nowMs, messageId),
    filters: target?.is_question ? [...filters, 'questions'] : filters,
    author_name: caller.staffName,
    body: requireChatBody(input.body),
    sent_at: nowMs,
    hidden: false,
    member_id: null,
    is_returning_buyer: false,
    is_question: false,
    is_answered: false,
    is_reply: true,
    reply_to: target && {
      message_id: target.id,
      source: target.source,
      external_id: target.external_id,
      author_name: target.author_name,
    },
    deliveries,
    // `reply_to` copies the platform's author name, so the reply expires with its target.
    expires_at: target?.expires_at ?? null,
  };
}

export async function sendChatReply(
  context: ServerContext,
  caller: StaffCaller,
  input: ReplyInput,
): Promise<{ messageId: string }> {
  // Read outside the transaction, so that a reply never holds a lock that pinning or ending waits for.
  const broadcast = await getStoreDocument(context, 'broadcasts', caller.storeId, input.broadcastId);
  const messageId = getReplyMessageId(broadcast.id, input.replyId);

  await context.firestore.runTransaction(async (transaction) => {
    if (await findDocument(context, 'chat_messages', messageId, transaction)) return;
    assertChatOpen(broadcast);
    const target = await findReplyTarget(context, transaction, caller.storeId, input);
    const nowMs = context.clock.getNowMs();
    if (nowMs > input.expiresAtMs) {
      throw new RequestError(
        'reply_expired',
        `Reply expired: expiresAtMs=${input.expiresAtMs}, nowMs=${nowMs}`,
      );
    }

    const socialDestinations = getSocialDestinations(broadcast, target);
    const reply = buildReply(caller, input, target, socialDestinations, nowMs);
    const expiresAtMs = Math.min(input.expiresAtMs, nowMs + REPLY_LIFETIME_MS);
    setDocument(context, transaction, 'chat_messages', reply);
    for (const source of socialDestinations) {
      enqueueSocialReply(context, transaction, reply, { source, expiresAtMs });
    }
    if (target)
      transaction.update(getCollection(context, 'chat_messages').doc(target.id), { is_answered: true });
  });
  return { messageId };
}
