import { getStore } from '../core/documents';
import { decryptText } from '../core/encryption';
import type { OutboxHandler } from '../outbox/outboxHandler';
import { renderInviteMail } from './renderInviteMail';

interface StaffInviteMailPayload {
  email: string;
  inviterName: string;
  encryptedCode: string;
  expiresAtMs: number;
}

export const staffInviteMailHandler: OutboxHandler<StaffInviteMailPayload> = {
  kind: 'staff_invite_mail',
  maxAttempts: 8,
  async deliver(context, { encryptedCode, ...fields }, message) {
    const store = await getStore(context, message.store_id);
    const content = renderInviteMail(store, { ...fields, inviteCode: decryptText(context, encryptedCode) });
    await context.mailer.send({ ...content, to: fields.email, idempotencyKey: message.id });
  },
};

export const staffOutboxHandlers: OutboxHandler[] = [staffInviteMailHandler];
