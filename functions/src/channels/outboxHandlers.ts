import type { OutboxHandler } from '../outbox/outboxHandler';
import { endSimulcastHandler } from './endSimulcastHandler';
import { revokeTokensHandler } from './revokeStoreTokens';

export const channelOutboxHandlers: OutboxHandler[] = [endSimulcastHandler, revokeTokensHandler];
