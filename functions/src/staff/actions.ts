import type { StaffActions } from '@dangol/domain';
import { z } from 'zod';
import { documentIdSchema, emptyInputSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { displayNameSchema, emailSchema } from '../stores/inputSchemas';
import { acceptEmailInvite, redeemStaffInviteCode } from './acceptInvite';
import { inviteStaff, resendStaffInvite } from './inviteStaff';
import { removeStaff } from './removeStaff';

const staffMemberInputSchema = z.strictObject({ staffMemberId: documentIdSchema });

export const staffActions: SellerActionTable<StaffActions> = {
  inviteStaff: { requiredRole: 'owner', schema: z.strictObject({ email: emailSchema }), run: inviteStaff },
  resendStaffInvite: { requiredRole: 'owner', schema: staffMemberInputSchema, run: resendStaffInvite },
  removeStaff: { requiredRole: 'owner', schema: staffMemberInputSchema, run: removeStaff },
  acceptEmailInvite: { requiredRole: 'signed_in', schema: emptyInputSchema, run: acceptEmailInvite },
  redeemStaffInviteCode: {
    requiredRole: 'signed_in',
    schema: z.strictObject({ inviteCode: z.string().max(100), displayName: displayNameSchema }),
    run: redeemStaffInviteCode,
  },
};
