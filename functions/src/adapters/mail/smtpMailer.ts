import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 15_000;

/** The server's own text often quotes the recipient's address, which must not reach the log. */
function throwWithoutRecipient(error: unknown): never {
  const { code, command, responseCode } = error as { code?: string; command?: string; responseCode?: number };
  throw new Error(`SMTP request failed: code=${code}, command=${command}, responseCode=${responseCode}`);
}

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
      const from = { name: 'Dangol', address: fromAddress };
      await transport
        .sendMail({ ...content, from, messageId: `<${idempotencyKey}@${senderDomain}>` })
        .catch(throwWithoutRecipient);
    },
  };
}
