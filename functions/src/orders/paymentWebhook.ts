import { z } from 'zod';
import { documentIdSchema } from '../core/parseInput';
import type { SignedWebhook } from '../webhooks/signedWebhook';
import { runOrderRequest } from './submitOrderRequest';

const paymentEventSchema = z.object({
  eventId: z.string().min(1),
  storeId: documentIdSchema,
  orderId: documentIdSchema,
  amountKrw: z.int().positive(),
});

/** A repeated event finds the order already paid or already due a refund, and changes nothing. */
export const paymentWebhook: SignedWebhook<z.infer<typeof paymentEventSchema>> = {
  schema: paymentEventSchema,
  async handle(context, { storeId, orderId, amountKrw }) {
    const order = await runOrderRequest(context, storeId, { type: 'payment', orderId, amountKrw });
    return { state: order.state, refundStatus: order.refund_status };
  },
};
