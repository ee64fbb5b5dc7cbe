import { getChannelId, type ChannelKind, type VideoChannelKind } from '../channels';
import type { StoreDocument } from '../common';
import { SIMULCAST_CHANNEL_KINDS } from '../ingest';

export const MAX_FEATURED_PRODUCTS = 200;

export type BroadcastState = 'scheduled' | 'live' | 'ended' | 'failed';
export type ReplayStatus = 'none' | 'processing' | 'saved' | 'failed';

/** Copied from the newest statement, so that a list of broadcasts reads no other collection. */
export interface StatementSummary {
  revision: number;
  order_count: number;
  net_krw: number;
}

export interface Broadcast extends StoreDocument {
  title: string;
  cover_url: string | null;
  scheduled_at: number;
  started_at: number | null;
  ended_at: number | null;
  state: BroadcastState;
  /** Encrypted, because clients cache broadcasts. `getEncoderSettings` returns the usable key. */
  stream_key: string;
  target_channel_ids: string[];
  /** In the order that numbers them, from 1, for viewers. */
  featured_product_ids: string[];
  pinned_product_id: string | null;
  /** Set at the end. While live, the status document has the running peak. */
  peak_viewers: number;
  vod_url: string | null;
  replay_status: ReplayStatus;
  /** 0 until the end, then 1, and one more for each retry. */
  replay_attempt: number;
  replay_requested_at: number | null;
  latest_statement: StatementSummary | null;
  created_at: number;
}

/**
 * What changes every few seconds during a broadcast, kept away from the documents that order
 * transactions read. Its id is the broadcast id, and it exists from the first heartbeat.
 */
export interface BroadcastStatus extends StoreDocument {
  is_ingest_online: boolean;
  last_ingest_at: number;
  /** The newest ingest event that was applied. Repeated and older events are ignored. */
  last_event: { id: string; source_id: string; signed_at: number };
  viewer_count: number;
  peak_viewers: number;
  /** A data URI. */
  thumbnail_url: string | null;
  destinations: Partial<Record<ChannelKind, 'connecting' | 'live' | 'failed'>>;
}

/** Server-only: a viewer lease is the only way to learn the address. Its id is the broadcast id. */
export interface BroadcastPlayback extends StoreDocument {
  playback_url: string;
}

/** Returns the store first, then the targeted platforms in their usual order. */
export function listTargetKinds(
  broadcast: Pick<Broadcast, 'store_id' | 'target_channel_ids'>,
): ('store' | VideoChannelKind)[] {
  return (['store', ...SIMULCAST_CHANNEL_KINDS] as const).filter((kind) =>
    broadcast.target_channel_ids.includes(getChannelId(broadcast.store_id, kind)),
  );
}
