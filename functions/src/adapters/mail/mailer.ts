export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Becomes the `Message-ID`, by which mail clients drop a repeated delivery. */
  idempotencyKey: string;
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}
