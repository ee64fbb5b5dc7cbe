import { getBillingStatus, MINUTE_MS, type BillingStatus } from '@dangol/domain';
import { createBroadcastListQuery } from '../broadcasts/useBroadcastLists';
import { useDocument, useQuery } from '../useQuery';
import { useServerNow } from '../useServerNow';
import { useStore } from '../useSession';

const RECENT_BROADCAST_COUNT = 10;

export interface PlanOverview {
  billingStatus: BillingStatus;
  /** The most concurrent store viewers among the latest ended broadcasts. */
  recentPeakViewers: number;
}

export function usePlanOverview(): PlanOverview {
  const store = useStore();
  const nowMs = useServerNow(MINUTE_MS);
  const subscription = useDocument('subscriptions', store.id).document;
  const recentBroadcasts = useQuery({
    ...createBroadcastListQuery('ended'),
    limit: RECENT_BROADCAST_COUNT,
  }).documents;
  return {
    billingStatus: getBillingStatus(store, subscription, nowMs),
    recentPeakViewers: Math.max(0, ...recentBroadcasts.map((broadcast) => broadcast.peak_viewers)),
  };
}
