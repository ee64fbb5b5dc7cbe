import type { OutboxMessage } from '@dangol/domain';
import type { ServerContext } from '../core/serverContext';

/** Delivers one kind of side effect. Delivery is at least once, with `message.id` as its idempotency key. */
export interface OutboxHandler<Payload = unknown> {
  kind: string;
  /** 1 for a side effect that must not be repeated after an unknown outcome. */
  maxAttempts: number;
  /** A rejection is retried with backoff until `maxAttempts`. */
  deliver(context: ServerContext, payload: Payload, message: OutboxMessage): Promise<void>;
  /** Runs after the last attempt has failed. Must be idempotent. */
  recordFailure?(context: ServerContext, payload: Payload, message: OutboxMessage): Promise<void>;
}
