import type { OutboxHandler } from '../outbox/outboxHandler';
import { endSimulcastHandler } from './endSimulcastHandler';
import { revokeTokensHandler } from './revokeStoreTokens';
import { socialReplyHandler } from './socialReplyHandler';

export const channelOutboxHandlers: OutboxHandler[] = [
  endSimulcastHandler,
  revokeTokensHandler,
  socialReplyHandler,
];
