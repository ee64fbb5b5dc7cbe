import type { LinkClaim, LinkRequest, LinkSummary } from './linkRequest';

export * from './containsNickname';
export * from './linkRequest';

export interface PurchaseLinkCollections {
  link_requests: LinkRequest;
  link_claims: LinkClaim;
  link_summaries: LinkSummary;
}

export interface PurchaseLinkActions {}

export type PurchaseLinkErrorCode = never;
