import type { EmptyObject, Language } from '../common';
import type { ShippingAddress } from '../orders';
import type { Member, PointLedgerEntry } from './member';

export * from './member';
export * from './pointAdjustment';

export interface MemberCollections {
  members: Member;
  point_ledger: PointLedgerEntry;
}

/** The decrypted fields of a member, each null after erasure. */
export interface MemberContact {
  phoneNumber: string | null;
  address: ShippingAddress | null;
}

export interface MemberActions {
  getMemberContact: { input: { memberId: string }; output: MemberContact };
  /** Phones are stored only encrypted and hashed, so a search for a whole number runs on the server. */
  findMemberByPhone: { input: { phoneNumber: string }; output: { memberId: string | null } };
  adjustMemberPoints: {
    input: { memberId: string; delta: number; note: string };
    output: { points: number };
  };
  /** One page of the CSV. The first page, with a null `cursor`, starts with the byte order mark and the header. */
  exportMembers: {
    input: { cursor: string | null; language: Language };
    output: { csvText: string; nextCursor: string | null };
  };
  eraseMember: { input: { memberId: string }; output: EmptyObject };
}

export type MemberErrorCode = 'member_erased' | 'member_has_open_orders';
