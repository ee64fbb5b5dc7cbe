import type { Broadcast, BroadcastState } from '@dangol/domain';
import type { StoreQuery } from '../../services/database/storeQuery';
import { usePagedQuery, type QueryResult } from '../useQuery';

export type ListedBroadcastState = Exclude<BroadcastState, 'live'>;

/** Scheduled broadcasts come soonest first, the others newest first. */
export function createBroadcastListQuery(state: ListedBroadcastState): StoreQuery<'broadcasts'> {
  return {
    collection: 'broadcasts',
    filters: [['state', '==', state]],
    orderBy: [[state === 'ended' ? 'ended_at' : 'scheduled_at', state === 'scheduled' ? 'asc' : 'desc']],
  };
}

/** All three stay subscribed, so that each tab has its count and a copy for offline use. */
export function useBroadcastLists(): Record<ListedBroadcastState, QueryResult<Broadcast>> {
  return {
    scheduled: usePagedQuery(createBroadcastListQuery('scheduled')),
    ended: usePagedQuery(createBroadcastListQuery('ended')),
    failed: usePagedQuery(createBroadcastListQuery('failed')),
  };
}
