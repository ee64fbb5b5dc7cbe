import type { OutboxHandler } from '../outbox/outboxHandler';
import { sendStatementHandler } from './sendStatementHandler';

export const settlementOutboxHandlers: OutboxHandler[] = [sendStatementHandler];
