import { expect, it, onTestFinished } from 'vitest';
import { startSmtpInbox } from '../../../../dev/fakes/mail/startSmtpInbox';
import { createSmtpMailer } from './smtpMailer';

it("reports a refusal by its codes, without the server's text", async () => {
  const inbox = await startSmtpInbox(0);
  onTestFinished(inbox.stop);
  inbox.setFailing(true);
  const mail = { idempotencyKey: 'key', to: 'owner@example.com', subject: 'Statement', text: '', html: '' };

  await expect(createSmtpMailer(inbox.url, 'no-reply@example.com').send(mail)).rejects.toThrow(
    /^SMTP request failed: code=EENVELOPE, command=MAIL FROM, responseCode=550$/,
  );
});
