import type { EmptyObject } from '@dangol/domain';
import { getStore, type DocumentWriter } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueOutboxMessage } from '../outbox/enqueueOutboxMessage';
import type { OutboxHandler } from '../outbox/outboxHandler';

export const subscriptionCancellationHandler: OutboxHandler<null> = {
  kind: 'cancel_subscription',
  maxAttempts: 30,
  async deliver(context, _payload, message) {
    // A late retry must not cancel the plan of an owner who has withdrawn the deletion request.
    if ((await getStore(context, message.store_id)).deletion_requested_at === null) return;
    await context.billingProvider.cancelSubscription(message.store_id, message.id);
  },
};

/** Stops the renewals of a store whose deletion is requested. */
export function enqueueSubscriptionCancellation(
  context: ServerContext,
  writer: DocumentWriter,
  storeId: string,
): void {
  enqueueOutboxMessage(context, writer, subscriptionCancellationHandler, storeId, null);
}

/** Stops renewals. The plan lasts to the end of the paid period. */
export async function cancelSubscription(context: ServerContext, caller: StaffCaller): Promise<EmptyObject> {
  await context.billingProvider.cancelSubscription(caller.storeId, caller.idempotencyKey);
  return {};
}
