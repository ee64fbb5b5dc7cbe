import type { EmptyObject } from '../common';
import type { Broadcast, BroadcastPlayback, BroadcastStatus } from './broadcast';
import type { BroadcastInput } from './broadcastInput';

export * from './broadcast';
export * from './broadcastInput';
export * from './broadcastState';

export interface BroadcastCollections {
  broadcasts: Broadcast;
  broadcast_statuses: BroadcastStatus;
  broadcast_playbacks: BroadcastPlayback;
}

export interface EncoderSettings {
  ingestUrl: string;
  /** `<broadcastId>?key=<streamSecret>`, as the seller enters it in the encoder. */
  streamKey: string;
  /** The broadcast's page in the web store. */
  watchUrl: string;
}

export interface BroadcastActions {
  /** Creates a broadcast when `broadcastId` is null. Saving a failed one reschedules it. */
  saveBroadcast: { input: BroadcastInput & { broadcastId: string | null }; output: { broadcastId: string } };
  deleteBroadcast: { input: { broadcastId: string }; output: EmptyObject };
  getEncoderSettings: { input: { broadcastId: string }; output: EncoderSettings };
  replaceStreamKey: { input: { broadcastId: string }; output: EmptyObject };
  /** Unpins when `productId` is null. A product that is not featured yet is appended. */
  pinProduct: { input: { broadcastId: string; productId: string | null }; output: EmptyObject };
  addFeaturedProduct: { input: { broadcastId: string; productId: string }; output: EmptyObject };
  /** Succeeds for a broadcast that has already ended. The first statement exists when it returns. */
  endBroadcast: { input: { broadcastId: string }; output: EmptyObject };
  retryReplay: { input: { broadcastId: string }; output: EmptyObject };
}

export type BroadcastErrorCode =
  | 'broadcast_already_started'
  | 'broadcast_not_started'
  | 'broadcast_already_ended'
  | 'broadcast_time_invalid'
  | 'broadcast_channel_unavailable'
  | 'featured_product_missing'
  | 'featured_product_limit';
