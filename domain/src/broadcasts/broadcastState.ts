import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common';
import type { Broadcast, BroadcastState, BroadcastStatus } from './broadcast';

/** A live broadcast ends after this long without ingest. */
export const INGEST_IDLE_TIMEOUT_MS = 10 * MINUTE_MS;
/** A scheduled broadcast fails when ingest has not started this long after `scheduled_at`. */
export const BROADCAST_START_TIMEOUT_MS = 60 * MINUTE_MS;
/** Covers an ingest host that has lost the recording and therefore never reports. */
export const REPLAY_PROCESSING_TIMEOUT_MS = 3 * HOUR_MS;
/** Five missed heartbeats. A crashed ingest host sends no `stream_stopped`. */
const HEARTBEAT_TIMEOUT_MS = 10 * SECOND_MS;

const NEXT_BROADCAST_STATES: Record<BroadcastState, readonly BroadcastState[]> = {
  scheduled: ['live', 'failed'],
  live: ['ended'],
  ended: [],
  failed: ['scheduled'],
};

export type StreamState = 'waiting' | 'live' | 'signal_lost' | 'ended' | 'failed';

export function canTransitionBroadcast(fromState: BroadcastState, toState: BroadcastState): boolean {
  return NEXT_BROADCAST_STATES[fromState].includes(toState);
}

/** A broadcast can be edited and deleted until it has been live. */
export function isBroadcastEditable(broadcast: Pick<Broadcast, 'state'>): boolean {
  return broadcast.state === 'scheduled' || broadcast.state === 'failed';
}

/** `status` is null until its first snapshot, which does not count as a lost signal. */
export function getStreamState(
  broadcast: Pick<Broadcast, 'state'>,
  status: Pick<BroadcastStatus, 'is_ingest_online' | 'last_ingest_at'> | null,
  nowMs: number,
): StreamState {
  if (broadcast.state === 'scheduled') return 'waiting';
  if (broadcast.state !== 'live' || status === null) return broadcast.state;
  const hasSignal = status.is_ingest_online && nowMs - status.last_ingest_at <= HEARTBEAT_TIMEOUT_MS;
  return hasSignal ? 'live' : 'signal_lost';
}

/** Returns the time at which the broadcast ends unless ingest returns. */
export function getIdleEndMs(status: Pick<BroadcastStatus, 'last_ingest_at'>): number {
  return status.last_ingest_at + INGEST_IDLE_TIMEOUT_MS;
}
