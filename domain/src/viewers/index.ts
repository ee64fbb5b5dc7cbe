import type { ViewerShard } from './viewerShard';

export * from './applyLeaseRequests';
export * from './viewerShard';

export interface ViewerCollections {
  viewer_shards: ViewerShard;
}

export interface ViewerActions {}

export type ViewerErrorCode = never;
