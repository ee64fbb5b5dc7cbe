import { getCollection, setDocument, type DocumentWriter } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import type { OutboxHandler } from './outboxHandler';

/** Adds a side effect to the transaction or batch of its cause, and returns the message id. */
export function enqueueOutboxMessage<Payload>(
  context: ServerContext,
  writer: DocumentWriter,
  handler: OutboxHandler<Payload>,
  storeId: string,
  payload: NoInfer<Payload>,
): string {
  const nowMs = context.clock.getNowMs();
  const messageId = getCollection(context, 'outbox').doc().id;
  setDocument(context, writer, 'outbox', {
    id: messageId,
    store_id: storeId,
    kind: handler.kind,
    payload,
    state: 'pending',
    attempt_count: 0,
    next_attempt_at: nowMs,
    created_at: nowMs,
    expires_at: null,
  });
  return messageId;
}
