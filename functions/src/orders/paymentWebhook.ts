import { z } from 'zod';
import { documentIdSchema } from '../core/parseInput';
import type { SignedWebhook } from '../webhooks/signedWebhook';
import { runOrderRequest } from './submitOrderRequest';

const paymentEventSchema = z.object({
  eventId: z.string().min(1).max(200),
  storeId: documentIdSchema,
  orderId: documentIdSchema,
  amountKrw: z.int().positive(),
});

export const paymentWebhook: SignedWebhook<z.infer<typeof paymentEventSchema>> = {
  schema: paymentEventSchema,
  async handle(context, { storeId, ...payment }) {
    const order = await runOrderRequest(context, storeId, { type: 'payment', ...payment });
    return { state: order.state, refundStatus: order.refund_status };
  },
};
