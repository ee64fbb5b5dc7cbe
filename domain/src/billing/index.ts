import type { EmptyObject, StoreDocument } from '../common';
import type { PaidPlanTier, PlanPrice } from './plan';

export * from './plan';

export const SUBSCRIPTION_STATES = ['active', 'past_due', 'cancelled'] as const;

/** The billing provider's latest report for a store. Its id is the store id. */
export interface Subscription extends StoreDocument {
  state: (typeof SUBSCRIPTION_STATES)[number];
  /** When the provider issued the report. An older report that arrives later is ignored. */
  reported_at: number;
}

export interface BillingCollections {
  subscriptions: Subscription;
}

export interface BillingActions {
  listPlanPrices: { input: EmptyObject; output: { prices: PlanPrice[] } };
  startPlanCheckout: { input: { tier: PaidPlanTier }; output: { checkoutUrl: string } };
  cancelSubscription: { input: EmptyObject; output: EmptyObject };
}

export type BillingErrorCode = 'store_deletion_requested';

export * from './billingStatus';
