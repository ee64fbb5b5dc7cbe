import type { OutboxHandler } from '../outbox/outboxHandler';
import { subscriptionCancellationHandler } from './cancelSubscription';

export const billingOutboxHandlers: OutboxHandler[] = [subscriptionCancellationHandler];
