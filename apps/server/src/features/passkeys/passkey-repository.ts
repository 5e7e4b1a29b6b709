import type { Insertable, Selectable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';

export type PasskeyRow = Selectable<Tables['passkeys']>;

export async function insertChallenge(
  database: Database,
  challenge: Insertable<Tables['passkeyChallenges']>,
): Promise<string> {
  const { id } = await database
    .insertInto('passkeyChallenges')
    .values(challenge)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Deletes the challenge as it reads it, so each challenge is answered at most once. */
export async function consumeChallenge(
  database: Database,
  { challengeId, userId, now }: { challengeId: string; userId: string | null; now: Date },
): Promise<string | undefined> {
  const row = await database
    .deleteFrom('passkeyChallenges')
    .where('id', '=', challengeId)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', now)
    .returning('challenge')
    .executeTakeFirst();
  return row?.challenge;
}

export async function deleteExpiredChallenges(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('passkeyChallenges').where('expiresAt', '<', now).execute();
}

export function listPasskeyRows(database: Database, userId: string): Promise<PasskeyRow[]> {
  return database
    .selectFrom('passkeys')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

export function findPasskey(
  database: Database,
  credentialId: string,
): Promise<PasskeyRow | undefined> {
  return database
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', credentialId)
    .executeTakeFirst();
}

/** Resolves to undefined when the credential is already registered. */
export function insertPasskey(
  database: Database,
  passkey: Insertable<Tables['passkeys']>,
): Promise<PasskeyRow | undefined> {
  return database
    .insertInto('passkeys')
    .values(passkey)
    .onConflict((conflict) => conflict.column('credentialId').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function updatePasskeyUsage(
  database: Database,
  passkeyId: string,
  usage: { signatureCount: number; lastUsedAt: Date },
): Promise<void> {
  await database.updateTable('passkeys').set(usage).where('id', '=', passkeyId).execute();
}

export async function deletePasskey(
  database: Database,
  userId: string,
  passkeyId: string,
): Promise<void> {
  await database
    .deleteFrom('passkeys')
    .where('userId', '=', userId)
    .where('id', '=', passkeyId)
    .execute();
}
