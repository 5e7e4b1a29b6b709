import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createSmtpMailer } from './mailer';

const MESSAGE = { to: 'ada@example.com', subject: 'Code', text: '123456', html: '123456' };

/** Starts a server without STARTTLS on loopback, and returns its host and port. */
async function startSmtpServer(options: SMTPServerOptions): Promise<string> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    authOptional: true,
    closeTimeout: 1,
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return `127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`;
}

function sendMail(smtpUrl: string, timeoutMs?: number) {
  return createSmtpMailer({ smtpUrl, from: 'app@example.com', timeoutMs }).sendMail(MESSAGE);
}

function createAuthHandler() {
  return vi.fn((_auth, _session, respond) => respond(null, { user: 'app' }));
}

it('rejects when the server refuses the recipient', async () => {
  const host = await startSmtpServer({
    onRcptTo: (_address, _session, respond) => respond(new Error('No such mailbox')),
  });

  await expect(sendMail(`smtp://${host}`)).rejects.toMatchObject({ code: 'EENVELOPE' });
});

it('rejects when replies that are each in time together exceed timeoutMs', async () => {
  const host = await startSmtpServer({
    onMailFrom: (_address, _session, respond) => setTimeout(respond, 300),
    onRcptTo: (_address, _session, respond) => setTimeout(respond, 300),
  });

  await expect(sendMail(`smtp://${host}`, 500)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

it('does not send the password to a server without TLS', async () => {
  const onAuth = createAuthHandler();
  const host = await startSmtpServer({ onAuth });

  await expect(sendMail(`smtp://app:password@${host}`)).rejects.toMatchObject({ code: 'ETLS' });
  expect(onAuth).not.toHaveBeenCalled();
});

it('authenticates without TLS when the URL sets requireTLS=false', async () => {
  const onAuth = createAuthHandler();
  const host = await startSmtpServer({ onAuth });

  await sendMail(`smtp://app:password@${host}?requireTLS=false`);

  expect(onAuth).toHaveBeenCalledOnce();
});
