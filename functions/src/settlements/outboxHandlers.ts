import type { OutboxHandler } from '../outbox/outboxHandler';

export const settlementOutboxHandlers: OutboxHandler[] = [];
