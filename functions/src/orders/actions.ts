import { MAX_TRANSITION_BATCH_SIZE, ORDER_STATES, type OrderActions } from '@dangol/domain';
import { z } from 'zod';
import { documentIdSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { markOrderRefunded } from './markOrderRefunded';
import { transitionOrders } from './transitionOrders';

export const orderActions: SellerActionTable<OrderActions> = {
  transitionOrders: {
    requiredRole: 'staff',
    schema: z.object({
      orderIds: z.array(documentIdSchema).min(1).max(MAX_TRANSITION_BATCH_SIZE),
      toState: z.enum(ORDER_STATES),
      expectedState: z.enum(ORDER_STATES).optional(),
    }),
    run: transitionOrders,
  },
  markOrderRefunded: {
    requiredRole: 'staff',
    schema: z.object({ orderId: documentIdSchema, amountKrw: z.int().min(0) }),
    run: markOrderRefunded,
  },
};
