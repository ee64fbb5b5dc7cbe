import type { Member, PointLedgerEntry } from './member';

export * from './member';

export interface MemberCollections {
  members: Member;
  point_ledger: PointLedgerEntry;
}

export interface MemberActions {}

export type MemberErrorCode = never;
