import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  /** Null when the message holds no six-digit code. */
  signInCode: string | null;
}

interface MailInbox {
  smtpUrl: string;
  close(): Promise<void>;
}

export function findSignInCode(text: string): string | null {
  return /\b\d{6}\b/.exec(text)?.[0] ?? null;
}

/** An SMTP server on a free loopback port. It delivers every message to `onMail` and to no one else. */
export async function startMailInbox(onMail: (mail: ReceivedMail) => void): Promise<MailInbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          onMail({ recipient: address, subject, signInCode: findSignInCode(text) });
        }
        acknowledge();
      }, acknowledge);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
