import { createTransport } from 'nodemailer';

/** Below the app's request timeout of 20 s, so that the user sees the reason for a failure. */
const DEFAULT_TIMEOUT_MS = 15_000;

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

/** Adds transport options to the query string, where the operator's own values take precedence. */
function createTransportUrl(smtpUrl: string, timeoutMs: number): string {
  const url = new URL(smtpUrl);
  const defaultOptions = {
    connectionTimeout: timeoutMs,
    socketTimeout: timeoutMs,
    // nodemailer otherwise sends the password in plain text to a server that offers no STARTTLS.
    requireTLS: url.protocol === 'smtp:' && url.username !== '',
  };
  for (const [name, value] of Object.entries(defaultOptions)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}

/** nodemailer's timeouts restart with each SMTP reply, so they do not limit a whole delivery. */
function rejectAfterTimeout(timeoutMs: number): Promise<never> {
  const error = new Error(`SMTP delivery exceeded timeoutMs ${timeoutMs}`);
  return new Promise((_resolve, reject) => {
    setTimeout(reject, timeoutMs, Object.assign(error, { code: 'ETIMEDOUT' })).unref();
  });
}

export function createSmtpMailer({
  smtpUrl,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: {
  smtpUrl: string;
  from: string;
  timeoutMs?: number;
}): Mailer {
  const transport = createTransport(createTransportUrl(smtpUrl, timeoutMs));

  return {
    async sendMail({ to, ...content }): Promise<void> {
      const delivery = transport.sendMail({ from, to: { name: '', address: to }, ...content });
      await Promise.race([delivery, rejectAfterTimeout(timeoutMs)]);
    },
  };
}
