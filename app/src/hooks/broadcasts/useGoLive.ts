import { canGoLive, MINUTE_MS, type Broadcast } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import { useDocument, useQuery, type QueryState } from '../useQuery';
import { useServerNow } from '../useServerNow';
import { useStore } from '../useSession';
import { createBroadcastListQuery } from './useBroadcastLists';

interface GoLiveState {
  /** Opens the live console, else the next broadcast's encoder setup, else the create form. */
  goLive: () => void;
  liveBroadcast: Broadcast | null;
  nextBroadcast: Broadcast | null;
  /** The query for the live broadcast if there is one, else for the next. */
  query: QueryState;
  /** True while the store may not start a broadcast. A live one stays reachable. */
  isBlocked: boolean;
}

export function useGoLive(): GoLiveState {
  const navigation = useNavigation();
  const store = useStore();
  const nowMs = useServerNow(MINUTE_MS);
  const liveBroadcastId = store.live_broadcast_id;
  const liveQuery = useDocument('broadcasts', liveBroadcastId);
  const nextQuery = useQuery({ ...createBroadcastListQuery('scheduled'), limit: 1 });
  const nextBroadcast = nextQuery.documents[0] ?? null;

  function goLive(): void {
    if (liveBroadcastId !== null) navigation.navigate('Console', { broadcastId: liveBroadcastId });
    else if (nextBroadcast) navigation.navigate('EncoderSetup', { broadcastId: nextBroadcast.id });
    else navigation.navigate('BroadcastForm');
  }

  return {
    goLive,
    liveBroadcast: liveQuery.document,
    nextBroadcast,
    query: liveBroadcastId === null ? nextQuery : liveQuery,
    isBlocked: liveBroadcastId === null && !canGoLive(store, nowMs),
  };
}
