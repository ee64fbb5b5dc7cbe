import type { StaffMember } from './staffMember';

export * from './staffMember';

export interface StaffCollections {
  staff_members: StaffMember;
}

export interface StaffActions {}

export type StaffErrorCode = never;
