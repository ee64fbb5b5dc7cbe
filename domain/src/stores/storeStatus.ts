import { DAY_MS, getDaysUntil } from '../common';
import type { Store, StoreStatus } from './store';

export const TRIAL_DURATION_MS = 15 * DAY_MS;

type StoreStatusFields = Pick<Store, 'deletion_requested_at' | 'paid_until' | 'trial_ends_at'>;

export function getTrialDaysLeft(trialEndsAtMs: number, nowMs: number): number {
  return getDaysUntil(trialEndsAtMs, nowMs);
}

/** The single source of `status`. Every writer derives it here, so that no job overwrites another. */
export function getStoreStatus(store: StoreStatusFields, nowMs: number): StoreStatus {
  if (store.deletion_requested_at !== null) return 'deleted_requested';
  if (store.paid_until !== null && store.paid_until > nowMs) return 'active';
  return store.trial_ends_at > nowMs ? 'trial' : 'suspended';
}

export function canGoLive(store: StoreStatusFields, nowMs: number): boolean {
  const status = getStoreStatus(store, nowMs);
  return status === 'trial' || status === 'active';
}
