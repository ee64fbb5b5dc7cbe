import type { StoreDocument } from '../common';

export const MAX_DISPLAY_NAME_LENGTH = 30;
/** Counts the owner and pending invites. */
export const MAX_STAFF_MEMBERS = 20;

export type StaffRole = 'owner' | 'staff';

export interface StaffMember extends StoreDocument {
  /** Null until the invite is accepted. */
  user_id: string | null;
  role: StaffRole;
  display_name: string;
  invited_email: string | null;
  accepted: boolean;
  /** When the member joined, or when a pending invite was last sent. */
  created_at: number;
}

/** The id of an accepted member's document. firestore.rules builds the same id. */
export function getStaffMemberId(storeId: string, userId: string): string {
  return `${storeId}_${userId}`;
}
