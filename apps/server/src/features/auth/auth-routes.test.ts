import { randomUUID } from 'node:crypto';
import { routes } from '@oftentold/contracts';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createUser } from '../../../test/account-fixtures';
import { createTestClient } from '../../../test/test-client';
import { useTestServer } from '../../../test/use-test-server';
import { createServer } from '../../application/create-server';
import { enqueueJob } from '../../infrastructure/queue/jobs';
import { purgeExpiredCredentialsJob } from './auth-tasks';
import { RATE_LIMITS } from './rate-limit';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const server = useTestServer();
let email: string;

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  await server.database.deleteFrom('rateLimitWindows').execute();
});

async function requestCode(address = email, client = server.anonymousClient) {
  await client.callRoute(routes.requestSignInCode, { body: { email: address } });
  return server.mailer.sentMessages.at(-1)!.subject.slice(0, 6);
}

function verifyCode(code: string, address = email) {
  return server.anonymousClient.callRoute(routes.verifySignInCode, {
    body: { email: address, code },
  });
}

function submitWrongCodes(correctCode: string, attemptCount: number, address = email) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  const attempts = Array.from({ length: attemptCount }, () =>
    verifyCode(wrongCode, address).catch((error) => error.code),
  );
  return Promise.all(attempts);
}

describe('requestSignInCode', () => {
  it('mails the code in both text and HTML', async () => {
    const code = await requestCode();

    expect(server.mailer.sentMessages.at(-1)).toMatchObject({
      to: email,
      text: expect.stringContaining(code),
      html: expect.stringContaining(code),
    });
  });

  it('gives a known and an unknown address the same answer', async () => {
    const user = await createUser(server);
    const request = (address: string) =>
      server.anonymousClient.callRoute(routes.requestSignInCode, { body: { email: address } });

    expect(await request(user.email)).toEqual(await request(email));
  });

  it('stores the code only as an HMAC', async () => {
    await requestCode();

    const state = await server.database
      .selectFrom('signInStates')
      .select('codeHash')
      .where('email', '=', email)
      .executeTakeFirst();

    expect(state?.codeHash).toMatch(/^[0-9a-f]{64}$/);
  });

  it('returns mail_delivery_failed when the SMTP server refuses the message', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));

    await expect(requestCode()).rejects.toMatchObject({ code: 'mail_delivery_failed' });
  });

  it('keeps the previous code when the new one cannot be sent', async () => {
    const code = await requestCode();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));

    await Promise.allSettled([requestCode()]);

    expect((await verifyCode(code)).user.email).toBe(email);
  });

  it('refuses an address that contains a line break', async () => {
    await expect(requestCode('a@example.com\r\nBcc: b@example.com')).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});

describe('rate limits', () => {
  async function exhaustEmailLimit() {
    for (let count = 0; count < RATE_LIMITS.codeRequestsPerEmail; count++) await requestCode();
  }

  it('counts the requests for an address across API instances', async () => {
    const secondApp = await createServer(server.dependencies);
    onTestFinished(() => secondApp.close());
    const secondClient = createTestClient(await secondApp.listen({ host: '127.0.0.1', port: 0 }));

    await exhaustEmailLimit();

    await expect(requestCode(email, secondClient)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('does not count the requests that failed during an SMTP outage', async () => {
    for (let count = 0; count < RATE_LIMITS.codeRequestsPerEmail; count++) {
      vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
      await Promise.allSettled([requestCode()]);
    }

    await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
  });

  it('accepts requests again in the next window', async () => {
    await exhaustEmailLimit();

    server.clock.advance(15 * MINUTE_MS);

    await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
  });

  it('limits the requests from one IP address for any address', async () => {
    await requestCode();
    await server.database
      .updateTable('rateLimitWindows')
      .set({ requestCount: RATE_LIMITS.codeRequestsPerIpAddress })
      .where('key', '=', 'codeRequestsPerIpAddress:127.0.0.1')
      .execute();

    await expect(requestCode('other@example.com')).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('verifySignInCode', () => {
  it('does not store the session token', async () => {
    const { token } = await verifyCode(await requestCode());

    const sessions = await server.database.selectFrom('sessions').selectAll().execute();

    expect(JSON.stringify(sessions)).not.toContain(token);
  });

  it('accepts a code once when it is submitted concurrently', async () => {
    const code = await requestCode();

    const results = await Promise.allSettled([verifyCode(code), verifyCode(code)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('evaluates no more than five concurrent wrong codes', async () => {
    const errorCodes = await submitWrongCodes(await requestCode(), 12);

    expect(errorCodes.filter((code) => code === 'code_invalid')).toHaveLength(4);
  });

  it('counts failures across resends', async () => {
    await submitWrongCodes(await requestCode(), 4);

    expect(await submitWrongCodes(await requestCode(), 1)).toEqual(['sign_in_locked']);
  });

  it('signs in again 15 minutes after a lock', async () => {
    await submitWrongCodes(await requestCode(), 5);

    server.clock.advance(15 * MINUTE_MS);

    await expect(verifyCode(await requestCode())).resolves.toMatchObject({ user: { email } });
  });

  it('locks until the next day after 20 failures', async () => {
    for (let round = 0; round < 4; round++) {
      await submitWrongCodes(await requestCode(), 5);
      server.clock.advance(15 * MINUTE_MS);
    }

    await expect(requestCode()).rejects.toMatchObject({
      details: { lockedUntil: '2027-01-11T12:00:00.000Z' },
    });
  });

  it('keeps the sessions of a locked address valid', async () => {
    const user = await createUser(server);

    await submitWrongCodes(await requestCode(user.email), 5, user.email);

    await expect(user.callRoute(routes.getAccount, {})).resolves.toMatchObject({
      user: { id: user.userId },
    });
  });
});

describe('purgeExpiredCredentials', () => {
  async function runPurgeAfter(durationMs: number) {
    server.clock.advance(durationMs);
    await enqueueJob(server.database, purgeExpiredCredentialsJob, {});
    await server.runJobs();
  }

  it.each(['signInStates', 'sessions', 'rateLimitWindows', 'passkeyChallenges'] as const)(
    'deletes expired rows of %s',
    async (tableName) => {
      await verifyCode(await requestCode());
      await server.anonymousClient.callRoute(routes.startPasskeySignIn, {});

      await runPurgeAfter(400 * DAY_MS);

      expect(await server.database.selectFrom(tableName).selectAll().execute()).toEqual([]);
    },
  );

  it('keeps a lock that is in force', async () => {
    await submitWrongCodes(await requestCode(), 5);

    await runPurgeAfter(MINUTE_MS);

    await expect(requestCode()).rejects.toMatchObject({ code: 'sign_in_locked' });
  });
});
