import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type OutboxMessage } from '@dangol/domain';
import * as logger from 'firebase-functions/logger';
import { findDocument, getCollection, listDocuments } from '../core/documents';
import { processIndependently, SCHEDULED_JOB_PAGE_SIZE } from '../core/scheduledJob';
import type { ServerContext } from '../core/serverContext';
import { OUTBOX_HANDLERS } from '../outboxHandlers';
import type { OutboxHandler } from './outboxHandler';

// Longer than any adapter's timeouts, so that a live delivery never loses its lease.
const LEASE_DURATION_MS = 2 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const FINISHED_MESSAGE_LIFETIME_MS = 7 * DAY_MS;

/** Takes the lease on a due message and counts the attempt. Returns null if the message is finished or leased. */
function claimOutboxMessage(context: ServerContext, messageId: string): Promise<OutboxMessage | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const message = await findDocument(context, 'outbox', messageId, transaction);
    const nowMs = context.clock.getNowMs();
    if (message?.state !== 'pending' || (message.attempt_count > 0 && message.next_attempt_at > nowMs))
      return null;
    const lease = { attempt_count: message.attempt_count + 1, next_attempt_at: nowMs + LEASE_DURATION_MS };
    transaction.update(getCollection(context, 'outbox').doc(messageId), lease);
    return { ...message, ...lease };
  });
}

async function attemptDelivery(
  context: ServerContext,
  handler: OutboxHandler,
  message: OutboxMessage,
): Promise<boolean> {
  // The last permitted attempt crashed without recording its outcome.
  if (message.attempt_count > handler.maxAttempts) return false;
  try {
    await handler.deliver(context, message.payload, message);
    return true;
  } catch (error) {
    logger.warn(
      `Outbox delivery failed: messageId=${message.id}, kind=${message.kind}, attemptCount=${message.attempt_count}, error=${String(error)}`,
    );
    return false;
  }
}

export async function deliverOutboxMessage(context: ServerContext, messageId: string): Promise<void> {
  const message = await claimOutboxMessage(context, messageId);
  if (!message) return;
  const handler = OUTBOX_HANDLERS.find(({ kind }) => kind === message.kind);
  if (!handler) throw new Error(`No outbox handler: messageId=${messageId}, kind=${message.kind}`);

  const isDelivered = await attemptDelivery(context, handler, message);
  const reference = getCollection(context, 'outbox').doc(messageId);
  const nowMs = context.clock.getNowMs();
  if (!isDelivered && message.attempt_count < handler.maxAttempts) {
    const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (message.attempt_count - 1), HOUR_MS);
    await reference.update({ next_attempt_at: nowMs + retryDelayMs });
    return;
  }
  if (!isDelivered) await handler.recordFailure?.(context, message.payload, message);
  // The payload may hold personal data, which a finished message no longer needs.
  await reference.update({
    state: isDelivered ? 'delivered' : 'failed',
    payload: null,
    expires_at: nowMs + FINISHED_MESSAGE_LIFETIME_MS,
  });
}

/** Retries failed deliveries, and recovers messages whose trigger or lease holder crashed. */
export async function deliverDueOutboxMessages(context: ServerContext): Promise<void> {
  const dueMessages = await listDocuments(
    getCollection(context, 'outbox')
      .where('state', '==', 'pending')
      .where('next_attempt_at', '<=', context.clock.getNowMs())
      .limit(SCHEDULED_JOB_PAGE_SIZE),
  );
  await processIndependently(dueMessages, (message) => deliverOutboxMessage(context, message.id));
}
