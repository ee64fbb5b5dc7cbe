import type { OutboxHandler } from '../outbox/outboxHandler';
import { pushAlertHandler } from './raiseAlert';

export const alertOutboxHandlers: OutboxHandler[] = [pushAlertHandler];
