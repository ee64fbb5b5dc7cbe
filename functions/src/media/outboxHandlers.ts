import type { OutboxHandler } from '../outbox/outboxHandler';

export const mediaOutboxHandlers: OutboxHandler[] = [];
