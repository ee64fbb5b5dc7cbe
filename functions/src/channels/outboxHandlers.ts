import type { OutboxHandler } from '../outbox/outboxHandler';

export const channelOutboxHandlers: OutboxHandler[] = [];
