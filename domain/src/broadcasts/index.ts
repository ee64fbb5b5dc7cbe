import type { Broadcast, BroadcastStatus } from './broadcast';

export * from './broadcast';

export interface BroadcastCollections {
  broadcasts: Broadcast;
  broadcast_statuses: BroadcastStatus;
}

export interface BroadcastActions {}

export type BroadcastErrorCode = never;
