import { z } from 'zod';
import type { SignedWebhook } from '../webhooks/signedWebhook';

export const paymentWebhook: SignedWebhook<never> = { schema: z.never(), handle: async () => ({}) };
