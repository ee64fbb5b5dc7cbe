import type { StoreDocument } from '../common';

export const MAX_MEMBER_NAME_LENGTH = 30;

export interface Member extends StoreDocument {
  name: string;
  phone_hash: string;
  phone_enc: string;
  /** For lists: `010-****-6789`. */
  phone_masked: string;
  /** The encrypted JSON of the ShippingAddress of the member's latest order. */
  address_enc: string | null;
  joined_at: number;
  consented_at: number;
  /** Whether the member agreed to appear, with a masked name, among the store's loyal customers. */
  loyal_opt_in: boolean;
  points: number;
  invite_code: string;
  invited_by: string | null;
  /** Invite points currently credited to this member, after reversals. */
  invite_points_earned: number;
  /** The sum of the member's paid, confirmed and shipped orders. */
  total_spent_krw: number;
  paid_order_count: number;
  erased_at: number | null;
  search_tokens: string[];
}

export interface PointLedgerEntry extends StoreDocument {
  member_id: string;
  delta: number;
  reason: 'invite' | 'redeem' | 'adjust';
  order_id: string | null;
  note: string | null;
  created_at: number;
}

/** The texts that a member search matches. */
export function getMemberSearchTexts(member: Pick<Member, 'name' | 'phone_masked'>): string[] {
  return [member.name, member.phone_masked.slice(-4)];
}
