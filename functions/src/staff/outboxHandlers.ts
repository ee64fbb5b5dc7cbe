import type { OutboxHandler } from '../outbox/outboxHandler';

export const staffOutboxHandlers: OutboxHandler[] = [];
