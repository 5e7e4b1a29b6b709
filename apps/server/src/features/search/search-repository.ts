import type { SearchResults } from '@oftentold/contracts';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

/**
 * A word that occurs in more stories than this ranks them by title alone. Its frequency says little,
 * and counting it would read the word list of every transcript.
 */
export const MAX_FREQUENCY_RANKED_COUNT = 300;

export interface SearchRequest {
  familyId: string;
  text: string;
  limit: number;
}

export interface StoryMatch {
  storyId: string;
  sentenceTexts: string[] | null;
  totalCount: number;
}

/** One prefix query per word of `text`. The words are lexemes, so no operator in `text` survives. */
function selectTerms(text: string): RawBuilder<unknown> {
  return sql`
    select (quote_literal(lexeme) || ':*')::tsquery as query, ordinality as term_index
    from unnest(to_search_vector(${text})) with ordinality
  `;
}

/** Null, which matches nothing, when `text` has no words. */
function combineTerms(text: string): RawBuilder<unknown> {
  return sql`(select string_agg(query::text, ' & ')::tsquery from (${selectTerms(text)}) terms)`;
}

export async function searchPersonIds(
  database: Database,
  { familyId, text, limit }: SearchRequest,
): Promise<string[]> {
  const persons = await database
    .selectFrom('persons')
    .select('id')
    .where('familyId', '=', familyId)
    .where(sql<boolean>`to_name_vector(display_name, aliases) @@ ${combineTerms(text)}`)
    .orderBy('displayName')
    .limit(limit)
    .execute();
  return persons.map((person) => person.id);
}

/** Omits a place that no story has. */
export function searchPlaces(
  database: Database,
  { familyId, text, limit }: SearchRequest,
): Promise<SearchResults['places']> {
  return database
    .selectFrom('places')
    .innerJoin('storyPlaces', 'storyPlaces.placeId', 'places.id')
    .innerJoin('stories', 'stories.id', 'storyPlaces.storyId')
    .selectAll('places')
    .select((builder) => builder.fn.countAll<number>().as('storyCount'))
    .where('places.familyId', '=', familyId)
    .where('storyPlaces.isRemoved', '=', false)
    .where('stories.deletedAt', 'is', null)
    .where(sql<boolean>`to_search_vector(places.name) @@ ${combineTerms(text)}`)
    .groupBy('places.id')
    .orderBy('storyCount', 'desc')
    .limit(limit)
    .execute();
}

/** A story matches when each word is in its title, year, transcript, teller, people or places. */
export async function searchStories(
  database: Database,
  { familyId, text, limit }: SearchRequest,
): Promise<StoryMatch[]> {
  const { rows } = await sql<StoryMatch>`
    with terms as (${selectTerms(text)}),
    matching_persons as (
      select persons.id, term_index from terms
      join persons on family_id = ${familyId} and to_name_vector(display_name, aliases) @@ query
    ),
    name_matches as (
      select stories.id as story_id, term_index from matching_persons
      join stories on teller_person_id = matching_persons.id
      union
      select story_id, term_index from matching_persons
      join story_persons on person_id = matching_persons.id and not is_removed
      union
      select story_id, term_index from terms
      join places on family_id = ${familyId} and to_search_vector(name) @@ query
      join story_places on place_id = places.id and not is_removed
    ),
    term_matches as (
      select id, revision_id, year_start, term_index,
        case when count(*) over (partition by term_index) <= ${MAX_FREQUENCY_RANKED_COUNT}
          then ts_rank(search_vector, query) else ts_rank(title_vector, query) end as rank
      from terms join stories on family_id = ${familyId} and deleted_at is null and search_vector @@ query
      union all
      select id, revision_id, year_start, term_index, 0
      from name_matches join stories on id = story_id and deleted_at is null
    ),
    best_stories as (
      select id, revision_id, year_start, sum(rank) as rank, count(*) over () as total_count
      from term_matches
      group by id, revision_id, year_start
      having count(distinct term_index) = (select count(*) from terms)
      order by rank desc, year_start, id
      limit ${limit}
    )
    select best_stories.id as story_id, total_count,
      jsonb_path_query_array(sentences, '$[*].text') as sentence_texts
    from best_stories left join transcript_revisions on transcript_revisions.id = revision_id
    order by rank desc, year_start, best_stories.id
  `.execute(database);
  return rows;
}

export function findPlaceStoryIds(
  database: Database,
  { familyId, placeId }: { familyId: string; placeId: string },
): Promise<{ name: string; storyIds: string[] } | undefined> {
  return database
    .selectFrom('places')
    .select([
      'name',
      sql<string[]>`to_json(array(
        select story_id from story_places where place_id = places.id and not is_removed
      ))`.as('storyIds'),
    ])
    .where('familyId', '=', familyId)
    .where('id', '=', placeId)
    .executeTakeFirst();
}
