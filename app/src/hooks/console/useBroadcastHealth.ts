import {
  getStreamState,
  listTargetKinds,
  SECOND_MS,
  type Broadcast,
  type BroadcastStatus,
  type ChatRelay,
  type LinkSummary,
  type StreamState,
  type VideoChannelKind,
} from '@dangol/domain';
import { createContext, useContext } from 'react';
import { useConnectionStatus } from '../useConnection';
import { useDebouncedValue } from '../useDebouncedValue';
import { useDocument, useQuery } from '../useQuery';
import { useServerNow } from '../useServerNow';

/** After a resume the status document is stale for a moment, which looks like a lost signal. */
const SIGNAL_LOSS_DEBOUNCE_MS = 2 * SECOND_MS;

export type DestinationState = 'waiting' | 'connecting' | 'live' | 'paused' | 'failed';

export interface Destination {
  kind: 'store' | VideoChannelKind;
  state: DestinationState;
  relay: ChatRelay | undefined;
}

export interface BroadcastHealth {
  nowMs: number;
  streamState: StreamState;
  status: BroadcastStatus | null;
  destinations: Destination[];
  links: LinkSummary | null;
}

export function useChatRelays(broadcastId: string): ChatRelay[] {
  return useQuery({ collection: 'chat_relays', filters: [['broadcast_id', '==', broadcastId]] }).documents;
}

function getDestinationState(
  { kind, relay }: Omit<Destination, 'state'>,
  streamState: StreamState,
  status: BroadcastStatus | null,
): DestinationState {
  if (relay?.status === 'paused') return relay.has_remote_broadcast ? 'paused' : 'failed';
  if (streamState !== 'live') return 'waiting';
  if (kind === 'store') return 'live';
  // Instagram has no destination until the seller pastes this broadcast's key.
  return status?.destinations[kind] ?? (kind === 'video_c' ? 'waiting' : 'connecting');
}

/** The stream's state and each destination's. The caller re-renders every second. */
export function useBroadcastHealthSource(broadcast: Broadcast): BroadcastHealth {
  const nowMs = useServerNow(SECOND_MS);
  const isOnline = useConnectionStatus() === 'online';
  // Not cached: it changes every two seconds, and a stored copy would be too old to show.
  const status = useDocument('broadcast_statuses', broadcast.id, { isCached: false }).document;
  const links = useDocument('link_summaries', broadcast.id).document;
  const relays = useChatRelays(broadcast.id);

  // A phone without a connection hears no heartbeats, which says nothing about the encoder.
  const observedAtMs = isOnline ? nowMs : (status?.last_ingest_at ?? nowMs);
  const reportedState = getStreamState(broadcast, status, observedAtMs);
  const isSignalLossConfirmed = useDebouncedValue(reportedState === 'signal_lost', SIGNAL_LOSS_DEBOUNCE_MS);
  const streamState = reportedState === 'signal_lost' && !isSignalLossConfirmed ? 'live' : reportedState;

  const destinations = listTargetKinds(broadcast).map((kind): Destination => {
    const relay = relays.find(({ source }) => source === kind);
    return { kind, relay, state: getDestinationState({ kind, relay }, streamState, status) };
  });

  return { nowMs, streamState, status, destinations, links };
}

export const BroadcastHealthContext = createContext<BroadcastHealth | null>(null);

export function useBroadcastHealth(): BroadcastHealth {
  const health = useContext(BroadcastHealthContext);
  if (!health) throw new Error('useBroadcastHealth was called outside BroadcastHealthProvider');
  return health;
}
