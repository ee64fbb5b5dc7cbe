import type { LinkRequest } from './linkRequest';

export * from './containsNickname';
export * from './linkRequest';

export interface PurchaseLinkCollections {
  link_requests: LinkRequest;
}

export interface PurchaseLinkActions {}

export type PurchaseLinkErrorCode = never;
