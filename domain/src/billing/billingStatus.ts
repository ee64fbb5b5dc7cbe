import type { Store } from '../stores';
import type { Subscription } from './index';

export interface BillingStatus {
  state: 'trial' | Subscription['state'] | 'ended';
  /** When the trial or the paid period ends or ended. */
  periodEndMs: number;
}

export function getBillingStatus(
  store: Pick<Store, 'trial_ends_at' | 'paid_until'>,
  subscription: Subscription | null,
  nowMs: number,
): BillingStatus {
  if (store.paid_until !== null && store.paid_until > nowMs) {
    return { state: subscription?.state ?? 'active', periodEndMs: store.paid_until };
  }
  const periodEndMs = Math.max(store.trial_ends_at, store.paid_until ?? 0);
  return { state: periodEndMs > nowMs ? 'trial' : 'ended', periodEndMs };
}
