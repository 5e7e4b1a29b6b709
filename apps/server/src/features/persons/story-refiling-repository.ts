import { type Selectable, sql } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';

export type SuggestingStory = Pick<
  Selectable<Tables['stories']>,
  'id' | 'personSuggestions' | 'dismissedSuggestionNames'
>;

export function listStoriesWithSuggestions(
  database: Database,
  familyId: string,
): Promise<SuggestingStory[]> {
  return database
    .selectFrom('stories')
    .select(['id', 'personSuggestions', 'dismissedSuggestionNames'])
    .where('familyId', '=', familyId)
    .where(sql<boolean>`person_suggestions <> '[]'`)
    .orderBy('id')
    .execute();
}

/** Lists the teller's transcribed stories whose date no user has set. */
export function listStoriesWithExtractedDate(
  database: Database,
  tellerPersonId: string,
): Promise<{ id: string }[]> {
  return database
    .selectFrom('stories')
    .select('id')
    .where('tellerPersonId', '=', tellerPersonId)
    .where('revisionId', 'is not', null)
    .where('dateSource', '=', 'ai')
    .orderBy('id')
    .execute();
}
