import type { SettlementActions } from '@dangol/domain';
import { z } from 'zod';
import { documentIdSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { resendSettlement } from './resendSettlement';
import { reviseSettlement } from './reviseSettlement';

export const settlementActions: SellerActionTable<SettlementActions> = {
  reviseSettlement: {
    requiredRole: 'staff',
    schema: z.strictObject({ broadcastId: documentIdSchema }),
    run: reviseSettlement,
  },
  resendSettlement: {
    requiredRole: 'staff',
    schema: z.strictObject({ settlementId: documentIdSchema }),
    run: resendSettlement,
  },
};
