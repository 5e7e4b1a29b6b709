import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  ApiError,
  type Session,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@oftentold/contracts';
import dayjs from 'dayjs';
import type { Database } from '../../infrastructure/database/database';
import { createSession } from '../../infrastructure/http/sessions';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { lockSignInState, type SignInState, updateSignInState } from './auth-repository';
import { createDefaultDisplayName } from './default-display-name';
import { consumeRateLimit, refundRateLimit } from './rate-limit';
import { createSignInCodeMail } from './sign-in-code-mail';
import { addSignInFailure } from './sign-in-lock';
import { convertToUser, findUserByEmail, insertUser } from './user-repository';

const CLEARED_CODE = { codeHash: null, codeExpiresAt: null };

function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashSignInCode(secret: string, email: string, code: string): string {
  return createHmac('sha256', secret).update(`sign-in-code:${email}:${code}`).digest('hex');
}

function createLockError(lockedUntil: Date): ApiError {
  const details = { lockedUntil: lockedUntil.toISOString() };
  return new ApiError(
    'sign_in_locked',
    `Code sign-in is locked until ${details.lockedUntil}`,
    details,
  );
}

function requireUnlocked({ lockedUntil }: SignInState, now: Date): void {
  if (lockedUntil && lockedUntil > now) throw createLockError(lockedUntil);
}

function findCodeError(state: SignInState, submittedCodeHash: string, now: Date): ApiError | null {
  if (state.codeExpiresAt && state.codeExpiresAt <= now) {
    return new ApiError('code_expired', `code expired at ${state.codeExpiresAt.toISOString()}`);
  }
  const isMatch =
    state.codeHash !== null &&
    timingSafeEqual(Buffer.from(state.codeHash), Buffer.from(submittedCodeHash));
  return isMatch ? null : new ApiError('code_invalid', 'code is not the current code for email');
}

/** Creates the user when no user has `email`. */
export async function createSessionForEmail(
  database: Database,
  email: string,
  now: Date,
): Promise<Session> {
  const existingUser = await findUserByEmail(database, email);
  const user =
    existingUser ??
    (await insertUser(database, {
      email,
      displayName: createDefaultDisplayName(email),
      createdAt: now,
    }));
  const token = await createSession(database, user.id, now);
  return { token, user: convertToUser(user), isNewUser: !existingUser };
}

async function sendSignInCode(
  { database, mailer, logger }: ServerDependencies,
  email: string,
  code: string,
): Promise<void> {
  try {
    await mailer.sendMail(createSignInCodeMail(email, code));
  } catch (error) {
    // The SMTP reply can quote the recipient, so only the error code is logged.
    const errorCode = (error as NodeJS.ErrnoException).code;
    logger.error({ errorCode }, 'Sending the sign-in code failed');
    // Otherwise retries during an SMTP outage would block the address after it has ended.
    await refundRateLimit(database, 'codeRequestsPerEmail', email);
    throw new ApiError('mail_delivery_failed', 'The SMTP server did not accept the message');
  }
}

/**
 * Replaces the previous code once the new one is sent. It never reads `users`, so the answer cannot
 * reveal an account.
 */
export async function requestSignInCode(
  dependencies: ServerDependencies,
  { email, ipAddress }: { email: string; ipAddress: string },
): Promise<{ expiresAt: string }> {
  const { database, clock, settings } = dependencies;
  await consumeRateLimit(dependencies, 'codeRequestsPerIpAddress', ipAddress);
  await consumeRateLimit(dependencies, 'codeRequestsPerEmail', email);

  const now = clock.getNow();
  requireUnlocked(await lockSignInState(database, email, now), now);
  const code = generateSignInCode();
  await sendSignInCode(dependencies, email, code);

  const codeHash = hashSignInCode(settings.secret, email, code);
  const codeExpiresAt = dayjs(now).add(SIGN_IN_CODE_LIFETIME_MINUTES, 'minute').toDate();
  await updateSignInState(database, email, { codeHash, codeExpiresAt });
  return { expiresAt: codeExpiresAt.toISOString() };
}

export async function verifySignInCode(
  dependencies: ServerDependencies,
  { email, code, ipAddress }: { email: string; code: string; ipAddress: string },
): Promise<Session> {
  const { database, clock, settings } = dependencies;
  await consumeRateLimit(dependencies, 'signInAttemptsPerIpAddress', ipAddress);

  const now = clock.getNow();
  // A refusal is returned, not thrown, so that the transaction commits the counted failure.
  const result = await database.transaction().execute(async (transaction) => {
    const state = await lockSignInState(transaction, email, now);
    requireUnlocked(state, now);

    const codeError = findCodeError(state, hashSignInCode(settings.secret, email, code), now);
    if (codeError) {
      const failures = addSignInFailure(state, now);
      await updateSignInState(transaction, email, failures);
      return failures.lockedUntil ? createLockError(failures.lockedUntil) : codeError;
    }
    await updateSignInState(transaction, email, { ...CLEARED_CODE, consecutiveFailureCount: 0 });
    return createSessionForEmail(transaction, email, now);
  });
  if (result instanceof ApiError) throw result;
  return result;
}
