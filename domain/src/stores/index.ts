import type { Store } from './store';

export * from './createStoreDocument';
export * from './slug';
export * from './store';
export * from './storeStatus';

export interface StoreCollections {
  stores: Store;
}

export interface StoreActions {}

export type StoreErrorCode = never;
