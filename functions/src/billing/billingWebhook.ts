import { getStoreStatus, PAID_PLAN_TIERS, SUBSCRIPTION_STATES, VIEWER_CAPS } from '@dangol/domain';
import { z } from 'zod';
import { raiseAlert } from '../alerts/raiseAlert';
import { findDocument, getCollection, getStore, setDocument } from '../core/documents';
import { documentIdSchema } from '../core/parseInput';
import type { SignedWebhook } from '../webhooks/signedWebhook';
import { enqueueSubscriptionCancellation } from './cancelSubscription';

const billingEventSchema = z.object({
  eventId: z.string().min(1),
  storeId: documentIdSchema,
  tier: z.enum(PAID_PLAN_TIERS),
  state: z.enum(SUBSCRIPTION_STATES),
  paidUntilMs: z.int().positive(),
  reportedAtMs: z.int().positive(),
});

/** The only writer of a store's plan. Each event is the whole subscription, so the newest report wins. */
export const billingWebhook: SignedWebhook<z.infer<typeof billingEventSchema>> = {
  schema: billingEventSchema,
  handle: (context, event) =>
    context.firestore.runTransaction(async (transaction) => {
      const store = await getStore(context, event.storeId, transaction);
      const subscription = await findDocument(context, 'subscriptions', store.id, transaction);
      if (subscription && subscription.reported_at >= event.reportedAtMs) return { applied: false };

      transaction.update(getCollection(context, 'stores').doc(store.id), {
        plan_tier: event.tier,
        viewer_cap: VIEWER_CAPS[event.tier],
        paid_until: event.paidUntilMs,
        status: getStoreStatus({ ...store, paid_until: event.paidUntilMs }, context.clock.getNowMs()),
      });
      setDocument(context, transaction, 'subscriptions', {
        id: store.id,
        store_id: store.id,
        state: event.state,
        reported_at: event.reportedAtMs,
      });
      // A checkout that was open at the deletion request, or a cancellation that never reached the provider.
      if (store.deletion_requested_at !== null && event.state !== 'cancelled') {
        enqueueSubscriptionCancellation(context, transaction, store.id);
      }
      if (event.state === 'past_due' && subscription?.state !== 'past_due') {
        raiseAlert(context, transaction, { storeId: store.id, kind: 'payment_failed', subject: store.name });
      }
      return { applied: true };
    }),
};
