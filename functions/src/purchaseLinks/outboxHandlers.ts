import type { OutboxHandler } from '../outbox/outboxHandler';
import { purchaseLinkHandler } from './purchaseLinkHandler';

export const purchaseLinkOutboxHandlers: OutboxHandler[] = [purchaseLinkHandler];
