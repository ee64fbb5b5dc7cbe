import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const senderDomain = fromAddress.slice(fromAddress.lastIndexOf('@') + 1);
  return {
    async send({ idempotencyKey, ...content }) {
      await transport.sendMail({
        ...content,
        from: { name: 'Dangol', address: fromAddress },
        messageId: `<${idempotencyKey}@${senderDomain}>`,
      });
    },
  };
}
