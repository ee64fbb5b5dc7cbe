import { isValidPointNote, LANGUAGES, MAX_POINT_ADJUSTMENT, type MemberActions } from '@dangol/domain';
import { z } from 'zod';
import { documentIdSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { adjustMemberPoints } from './adjustMemberPoints';
import { eraseMember } from './eraseMember';
import { exportMembers } from './exportMembers';
import { findMemberByPhone } from './findMemberByPhone';
import { getMemberContact } from './getMemberContact';

const memberIdSchema = z.strictObject({ memberId: documentIdSchema });

export const memberActions: SellerActionTable<MemberActions> = {
  getMemberContact: { requiredRole: 'staff', schema: memberIdSchema, run: getMemberContact },
  findMemberByPhone: {
    requiredRole: 'staff',
    schema: z.strictObject({ phoneNumber: z.string().max(100) }),
    run: findMemberByPhone,
  },
  adjustMemberPoints: {
    requiredRole: 'owner',
    schema: memberIdSchema.extend({
      delta: z
        .int()
        .min(-MAX_POINT_ADJUSTMENT)
        .max(MAX_POINT_ADJUSTMENT)
        .refine((delta) => delta !== 0, 'Expected a non-zero delta'),
      note: z.string().trim().normalize('NFC').refine(isValidPointNote, 'note_too_long'),
    }),
    run: adjustMemberPoints,
  },
  exportMembers: {
    requiredRole: 'owner',
    schema: z.strictObject({ cursor: documentIdSchema.nullable(), language: z.enum(LANGUAGES) }),
    run: exportMembers,
  },
  eraseMember: { requiredRole: 'owner', schema: memberIdSchema, run: eraseMember },
};
