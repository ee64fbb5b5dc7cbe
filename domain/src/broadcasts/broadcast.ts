import type { ChannelKind } from '../channels';
import type { StoreDocument } from '../common';

export const MAX_FEATURED_PRODUCTS = 200;

export type BroadcastState = 'scheduled' | 'live' | 'ended' | 'failed';

export interface Broadcast extends StoreDocument {
  title: string;
  cover_url: string | null;
  scheduled_at: number;
  started_at: number | null;
  ended_at: number | null;
  state: BroadcastState;
  stream_key: string;
  target_channel_ids: string[];
  /** In the order that numbers them, from 1, for viewers. */
  featured_product_ids: string[];
  pinned_product_id: string | null;
  peak_viewers: number;
  vod_url: string | null;
  replay_status: 'none' | 'processing' | 'saved' | 'failed';
  created_at: number;
}

/**
 * What changes every few seconds during a broadcast, kept away from the documents that order
 * transactions read. Its id is the broadcast id.
 */
export interface BroadcastStatus extends StoreDocument {
  is_ingest_online: boolean;
  last_ingest_at: number;
  viewer_count: number;
  thumbnail_url: string | null;
  destinations: Partial<Record<ChannelKind, 'connecting' | 'live' | 'failed'>>;
}
