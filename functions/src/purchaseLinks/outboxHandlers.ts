import type { OutboxHandler } from '../outbox/outboxHandler';

export const purchaseLinkOutboxHandlers: OutboxHandler[] = [];
