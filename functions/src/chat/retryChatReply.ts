import { getFailedDestinations, REPLY_LIFETIME_MS, type ChatActions, type EmptyObject } from '@dangol/domain';
import { getCollection, getStoreDocument } from '../core/documents';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { assertChatOpen } from './assertChatOpen';
import { enqueueSocialReply } from './enqueueSocialReply';

export function retryChatReply(
  context: ServerContext,
  caller: StaffCaller,
  { messageId }: ChatActions['retryChatReply']['input'],
): Promise<EmptyObject> {
  return runTransactionOnce(context, caller, async (transaction) => {
    const reply = await getStoreDocument(context, 'chat_messages', caller.storeId, messageId, transaction);
    assertChatOpen(await getStoreDocument(context, 'broadcasts', caller.storeId, reply.broadcast_id));

    const expiresAtMs = context.clock.getNowMs() + REPLY_LIFETIME_MS;
    const deliveries = { ...reply.deliveries };
    for (const source of getFailedDestinations(reply)) {
      deliveries[source] = { status: 'sending' };
      enqueueSocialReply(context, transaction, reply, { source, expiresAtMs });
    }
    transaction.update(getCollection(context, 'chat_messages').doc(messageId), { deliveries });
    return {};
  });
}
