import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { NamedPerson } from './name-corrections';

const MAX_CANDIDATE_STORY_COUNT = 500;

export function listNamedPersons(database: Database, familyId: string): Promise<NamedPerson[]> {
  return database
    .selectFrom('persons')
    .select(['id', 'displayName', 'aliases'])
    .where('familyId', '=', familyId)
    .execute();
}

export function lockNamedPerson(
  transaction: Database,
  familyId: string,
  personId: string,
): Promise<NamedPerson | undefined> {
  return transaction
    .selectFrom('persons')
    .select(['id', 'displayName', 'aliases'])
    .where('familyId', '=', familyId)
    .where('id', '=', personId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function setAliases(
  database: Database,
  personId: string,
  aliases: string[],
): Promise<void> {
  await database
    .updateTable('persons')
    .set({ aliases, version: sql`version + 1` })
    .where('id', '=', personId)
    .execute();
}

/** Matches inside words too. The caller narrows the result to whole words. */
export function listStoriesContaining(
  database: Database,
  familyId: string,
  text: string,
): Promise<{ id: string; title: string; transcript: string }[]> {
  return database
    .selectFrom('stories')
    .select(['id', 'title', 'transcript'])
    .where('familyId', '=', familyId)
    .where('deletedAt', 'is', null)
    .where(sql<boolean>`strpos(lower(transcript), lower(${text})) > 0`)
    .orderBy('createdAt', 'desc')
    .limit(MAX_CANDIDATE_STORY_COUNT)
    .execute();
}
