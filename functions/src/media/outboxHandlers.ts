import type { OutboxHandler } from '../outbox/outboxHandler';
import { removeMediaHandler } from './enqueueMediaRemoval';

export const mediaOutboxHandlers: OutboxHandler[] = [removeMediaHandler];
