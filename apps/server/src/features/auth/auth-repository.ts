import dayjs from 'dayjs';
import type { Selectable, Updateable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import { FAILURE_WINDOW_HOURS } from './sign-in-lock';

export type SignInState = Selectable<Tables['signInStates']>;

/** Creates the row when it is missing, and holds its lock until the transaction ends. */
export function lockSignInState(
  transaction: Database,
  email: string,
  now: Date,
): Promise<SignInState> {
  return transaction
    .insertInto('signInStates')
    .values({ email, updatedAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ updatedAt: now }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateSignInState(
  database: Database,
  email: string,
  changes: Updateable<Tables['signInStates']>,
): Promise<void> {
  await database.updateTable('signInStates').set(changes).where('email', '=', email).execute();
}

export async function deleteSignInState(database: Database, email: string): Promise<void> {
  await database.deleteFrom('signInStates').where('email', '=', email).execute();
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteExpiredSignInRows(database: Database, now: Date): Promise<void> {
  const failureWindowStart = dayjs(now).subtract(FAILURE_WINDOW_HOURS, 'hour').toDate();
  await database.deleteFrom('signInStates').where('updatedAt', '<', failureWindowStart).execute();
  await database.deleteFrom('sessions').where('expiresAt', '<', now).execute();
  await database.deleteFrom('rateLimitWindows').where('endsAt', '<', now).execute();
}
