import type { OutboxHandler } from '../outbox/outboxHandler';
import { eraseMemberRecordsHandler } from './eraseMemberRecords';

export const memberOutboxHandlers: OutboxHandler[] = [eraseMemberRecordsHandler];
