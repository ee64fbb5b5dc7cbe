import { DAY_MS, getAlertText, type Alert, type AlertKind } from '@dangol/domain';
import {
  getStore,
  listDocuments,
  queryStoreDocuments,
  setDocument,
  type DocumentWriter,
} from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { enqueueOutboxMessage } from '../outbox/enqueueOutboxMessage';
import type { OutboxHandler } from '../outbox/outboxHandler';

const ALERT_LIFETIME_MS = 30 * DAY_MS;

interface NewAlert {
  storeId: string;
  kind: AlertKind;
  subject: string;
  broadcastId?: string;
}

export const pushAlertHandler: OutboxHandler<Pick<Alert, 'kind' | 'subject'>> = {
  kind: 'push_alert',
  maxAttempts: 5,
  async deliver(context, { kind, subject }, message) {
    const store = await getStore(context, message.store_id);
    const { title, body } = getAlertText(kind, subject, store.language);
    const staffMembers = await listDocuments(queryStoreDocuments(context, 'staff_members', store.id));
    const userIds = staffMembers.flatMap((staffMember) => staffMember.user_id ?? []);
    // Every push is attempted, so that one user's lasting failure blocks no other user's push.
    const results = await Promise.allSettled(
      userIds.map((userId) => context.notifier.send(userId, title, body, `${message.id}_${userId}`)),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  },
};

/** Adds an alert to the store's list and pushes it to everyone who works there. */
export function raiseAlert(
  context: ServerContext,
  writer: DocumentWriter,
  { storeId, kind, subject, broadcastId }: NewAlert,
): void {
  const nowMs = context.clock.getNowMs();
  const alertId = enqueueOutboxMessage(context, writer, pushAlertHandler, storeId, { kind, subject });
  setDocument(context, writer, 'alerts', {
    id: alertId,
    store_id: storeId,
    kind,
    subject,
    broadcast_id: broadcastId ?? null,
    read: false,
    created_at: nowMs,
    expires_at: nowMs + ALERT_LIFETIME_MS,
  });
}
