import { z } from 'zod';
import type { SignedWebhook } from '../webhooks/signedWebhook';

export const ingestWebhook: SignedWebhook<never> = { schema: z.never(), handle: async () => ({}) };
