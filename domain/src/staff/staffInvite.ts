import { DAY_MS, normalizeText, type StoreDocument } from '../common';
import type { StaffMember } from './staffMember';

export const STAFF_INVITE_CODE_LENGTH = 10;
export const STAFF_INVITE_LIFETIME_MS = 7 * DAY_MS;

/** The server-only half of a pending StaffMember, with the same id. */
export interface StaffInviteCode extends StoreDocument {
  code_hash: string;
  expires_at: number;
}

export function getInviteExpiryMs(invite: Pick<StaffMember, 'created_at'>): number {
  return invite.created_at + STAFF_INVITE_LIFETIME_MS;
}

/** Accepts a code in any case and with any spaces or hyphens. */
export function normalizeStaffInviteCode(code: string): string {
  return normalizeText(code).replace(/-/g, '').toUpperCase();
}

/** Returns `ABCDE-FGHJK`. */
export function formatStaffInviteCode(code: string): string {
  const middleIndex = STAFF_INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}
