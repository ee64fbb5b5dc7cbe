import { PAID_PLAN_TIERS, type BillingActions } from '@dangol/domain';
import { z } from 'zod';
import { emptyInputSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { cancelSubscription } from './cancelSubscription';
import { startPlanCheckout } from './startPlanCheckout';

export const billingActions: SellerActionTable<BillingActions> = {
  listPlanPrices: {
    requiredRole: 'owner',
    schema: emptyInputSchema,
    run: async (context) => ({ prices: await context.billingProvider.listPrices() }),
  },
  startPlanCheckout: {
    requiredRole: 'owner',
    schema: z.object({ tier: z.enum(PAID_PLAN_TIERS) }),
    run: startPlanCheckout,
  },
  cancelSubscription: { requiredRole: 'owner', schema: emptyInputSchema, run: cancelSubscription },
};
