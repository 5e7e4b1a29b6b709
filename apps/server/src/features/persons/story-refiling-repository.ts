import { type Selectable, sql } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import type { PersonKey } from './person-repository';

/** The number of relations in "my mother's cousin". */
const MAX_KINSHIP_DISTANCE = 5;

type SuggestingStory = Pick<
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

/**
 * Lists the ready stories that can refer to the person: by a word of one of their names, or by a
 * kinship term that starts from the teller or from someone in the story.
 */
export async function listAffectedStoryIds(
  database: Database,
  { familyId, personId }: PersonKey,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with recursive relatives (id, distance) as (
      select ${personId}::uuid, 0
      union
      select case when from_person_id = relatives.id then to_person_id else from_person_id end, distance + 1
      from relatives
      join relations on family_id = ${familyId} and relatives.id in (from_person_id, to_person_id)
      where distance < ${MAX_KINSHIP_DISTANCE}
    )
    select id from stories
    where family_id = ${familyId} and status = 'ready' and not is_refiling and (
      (person_ids || teller_person_id) && array(select id from relatives)
      or tsvector_to_array(search_vector) && (
        select tsvector_to_array(to_name_vector(display_name, aliases)) from persons where id = ${personId}
      )
    )
  `.execute(database);
  return rows.map((story) => story.id);
}
