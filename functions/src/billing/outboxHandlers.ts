import type { OutboxHandler } from '../outbox/outboxHandler';

export const billingOutboxHandlers: OutboxHandler[] = [];
