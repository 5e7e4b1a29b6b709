import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 8_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted the message, and rejects otherwise. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(options: { smtpUrl: string; from: string }): Mailer {
  // With a URL, nodemailer reads transport options from the query string only.
  const url = new URL(options.smtpUrl);
  for (const timeoutName of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(timeoutName, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return {
    async sendMail({ to, ...content }): Promise<void> {
      await transport.sendMail({ from: options.from, to: { name: '', address: to }, ...content });
    },
  };
}
