import type { ChatMessage, SocialReplyPayload } from '@dangol/domain';
import { socialReplyHandler } from '../channels/socialReplyHandler';
import type { DocumentWriter } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { enqueueOutboxMessage } from '../outbox/enqueueOutboxMessage';

export function enqueueSocialReply(
  context: ServerContext,
  writer: DocumentWriter,
  reply: ChatMessage,
  { source, expiresAtMs }: Pick<SocialReplyPayload, 'source' | 'expiresAtMs'>,
): void {
  const target = reply.reply_to;
  enqueueOutboxMessage(context, writer, socialReplyHandler, reply.store_id, {
    broadcastId: reply.broadcast_id,
    messageId: reply.id,
    source,
    body: reply.body,
    replyTo: target && { externalId: target.external_id, authorName: target.author_name },
    expiresAtMs,
  });
}
