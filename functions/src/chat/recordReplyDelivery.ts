import type { ReplyDelivery, SocialReplyPayload } from '@dangol/domain';
import { findDocument, getCollection } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

/** Records the outcome of one destination. A failure never replaces a recorded outcome, so a repeat is harmless. */
export function recordReplyDelivery(
  context: ServerContext,
  { messageId, source }: Pick<SocialReplyPayload, 'messageId' | 'source'>,
  outcome: Exclude<ReplyDelivery, { status: 'sending' }>,
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const message = await findDocument(context, 'chat_messages', messageId, transaction);
    if (!message) return;
    if (outcome.status === 'failed' && message.deliveries[source]?.status !== 'sending') return;
    transaction.update(getCollection(context, 'chat_messages').doc(messageId), {
      deliveries: { ...message.deliveries, [source]: outcome },
    });
  });
}
