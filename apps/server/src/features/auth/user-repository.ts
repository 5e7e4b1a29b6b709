import type { User } from '@oftentold/contracts';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';

export type UserRow = Selectable<Tables['users']>;

export function convertToUser({ id, email, displayName, createdAt }: UserRow): User {
  return { id, email, displayName, createdAt: createdAt.toISOString() };
}

export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Serializes changes to the user's families and plan. Take it before any family lock. */
export function lockUser(transaction: Database, userId: string): Promise<UserRow> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function insertUser(
  database: Database,
  user: { email: string; displayName: string; createdAt: Date },
): Promise<UserRow> {
  return database.insertInto('users').values(user).returningAll().executeTakeFirstOrThrow();
}

export async function updateUserName(
  database: Database,
  userId: string,
  displayName: string,
): Promise<void> {
  await database.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
}

export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
