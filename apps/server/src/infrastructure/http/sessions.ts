import { createHash, randomBytes } from 'node:crypto';
import dayjs from 'dayjs';
import type { Database } from '../database/database';

const SESSION_LIFETIME_DAYS = 365;
/** A session that is used with fewer days left than this gets its full lifetime again. */
const SESSION_RENEWAL_THRESHOLD_DAYS = 335;

export function hashSessionToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function getSessionExpiry(now: Date): Date {
  return dayjs(now).add(SESSION_LIFETIME_DAYS, 'day').toDate();
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashSessionToken(token), userId, expiresAt: getSessionExpiry(now) })
    .execute();
  return token;
}

export async function renewSessionIfDue(
  database: Database,
  session: { tokenHash: string; expiresAt: Date },
  now: Date,
): Promise<void> {
  if (dayjs(session.expiresAt).diff(now, 'day') >= SESSION_RENEWAL_THRESHOLD_DAYS) return;
  await database
    .updateTable('sessions')
    .set({ expiresAt: getSessionExpiry(now) })
    .where('tokenHash', '=', session.tokenHash)
    .execute();
}
