import type { EmptyObject } from '../common';
import type { StaffInviteCode } from './staffInvite';
import type { StaffMember } from './staffMember';

export * from './staffInvite';
export * from './staffMember';

export interface StaffCollections {
  staff_members: StaffMember;
  staff_invite_codes: StaffInviteCode;
}

export interface SentStaffInvite {
  email: string;
  /** Returned only when it is issued. The server keeps a hash. */
  inviteCode: string;
}

export interface StaffActions {
  inviteStaff: { input: { email: string }; output: SentStaffInvite };
  resendStaffInvite: { input: { staffMemberId: string }; output: SentStaffInvite };
  /** Removes an accepted member or withdraws a pending invite. */
  removeStaff: { input: { staffMemberId: string }; output: EmptyObject };
  /** `storeId` is null when no invite matches the caller's verified address. */
  acceptEmailInvite: { input: EmptyObject; output: { storeId: string | null } };
  redeemStaffInviteCode: { input: { inviteCode: string; displayName: string }; output: { storeId: string } };
}

export type StaffErrorCode = 'already_staff' | 'staff_limit_reached' | 'staff_invite_invalid';
