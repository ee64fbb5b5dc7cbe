import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  messageId: string;
  to: string[];
  subject: string;
  text: string;
  html: string;
}

export interface SmtpInbox {
  url: string;
  mails: ReceivedMail[];
  setFailing(isFailing: boolean): void;
  stop(): Promise<void>;
}

/** Starts a loopback SMTP server that keeps what it receives in memory. Port 0 picks a free port. */
export async function startSmtpInbox(port: number): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];
  let isFailing = false;
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, callback) =>
      callback(isFailing ? new Error('Injected SMTP fault') : null),
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        mails.push({
          messageId: mail.messageId ?? '',
          to: session.envelope.rcptTo.map(({ address }) => address),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
        });
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-transaction, such as a killed server process, is not a fault of the inbox.
  smtpServer.on('error', (error) => console.warn(`SMTP inbox connection error: ${error.message}`));
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    setFailing(shouldFail) {
      isFailing = shouldFail;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
