import type { LinkedStory, StorySummary } from '@oftentold/contracts';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import { selectStorySummaries, SUMMARY_JSON, type SummaryQuery } from './story-summaries';

export interface PersonKey {
  familyId: string;
  personId: string;
}

interface SerializedSummary {
  id: string;
  /** The text of a `StorySummary`. */
  json: string;
}

export interface StoryLinkRow extends Omit<LinkedStory, 'story'> {
  storyBId: string;
  totalCount: number;
}

function selectBookStories(database: Database, familyId: string): SummaryQuery {
  return selectStorySummaries(database, familyId)
    .where('stories.deletedAt', 'is', null)
    .orderBy('stories.yearStart')
    .orderBy('recordings.createdAt')
    .orderBy('stories.startMs')
    .orderBy('stories.id');
}

export async function hasPerson(
  database: Database,
  { familyId, personId }: PersonKey,
): Promise<boolean> {
  const person = await database
    .selectFrom('persons')
    .select('id')
    .where('familyId', '=', familyId)
    .where('id', '=', personId)
    .executeTakeFirst();
  return person !== undefined;
}

export function selectMentioningStoryIds(
  database: Database,
  personId: string,
): SelectQueryBuilder<Tables, 'storyPersons', { storyId: string }> {
  return database
    .selectFrom('storyPersons')
    .select('storyId')
    .where('personId', '=', personId)
    .where('isRemoved', '=', false);
}

function selectToldStories(database: Database, { familyId, personId }: PersonKey): SummaryQuery {
  return selectBookStories(database, familyId).where('stories.tellerPersonId', '=', personId);
}

function selectMentioningStories(
  database: Database,
  { familyId, personId }: PersonKey,
): SummaryQuery {
  return selectBookStories(database, familyId)
    .where('stories.id', 'in', selectMentioningStoryIds(database, personId))
    .where('stories.tellerPersonId', '<>', personId);
}

async function listSummaries(query: SummaryQuery): Promise<StorySummary[]> {
  return (await query.execute()).map((row) => row.summary);
}

export function listToldStories(database: Database, key: PersonKey): Promise<StorySummary[]> {
  return listSummaries(selectToldStories(database, key));
}

export function listMentioningStories(database: Database, key: PersonKey): Promise<StorySummary[]> {
  return listSummaries(selectMentioningStories(database, key));
}

export function listStorySummaries(
  database: Database,
  familyId: string,
  storyIds: string[],
): Promise<StorySummary[]> {
  return listSummaries(
    selectBookStories(database, familyId).where(
      sql<boolean>`stories.id = any(${storyIds}::uuid[])`,
    ),
  );
}

function listSerializedSummaries(query: SummaryQuery): Promise<SerializedSummary[]> {
  return query
    .clearSelect()
    .select(['stories.id', sql<string>`${SUMMARY_JSON}::text`.as('json')])
    .execute();
}

export function listSerializedToldStories(
  database: Database,
  key: PersonKey,
): Promise<SerializedSummary[]> {
  return listSerializedSummaries(selectToldStories(database, key));
}

export function listSerializedMentioningStories(
  database: Database,
  key: PersonKey,
): Promise<SerializedSummary[]> {
  return listSerializedSummaries(selectMentioningStories(database, key));
}

/**
 * Maps the id of each story that the person told to a JSON array of the other tellers of the same
 * moment. It joins on the keys, because `story_links` would compare every pair of stories.
 */
export async function mapSameMomentTellerIds(
  database: Database,
  { familyId, personId }: PersonKey,
): Promise<Map<string, string>> {
  const { rows } = await sql<{ id: string; tellerIdsJson: string }>`
    with story_keys as not materialized (
      select id, teller_person_id, unnest(moment_keys) as moment_key
      from stories where family_id = ${familyId} and deleted_at is null
    )
    select told.id, to_json(array_agg(distinct other.teller_person_id))::text as teller_ids_json
    from story_keys as told join story_keys as other using (moment_key)
    where told.teller_person_id = ${personId} and other.teller_person_id <> ${personId}
    group by told.id
  `.execute(database);
  return new Map(rows.map((row) => [row.id, row.tellerIdsJson]));
}

export function listStoryLinks(
  database: Database,
  story: { id: string; familyId: string; tellerPersonId: string },
  limit: number,
): Promise<StoryLinkRow[]> {
  return database
    .selectFrom('storyLinks')
    .select([
      'storyBId',
      'reason',
      'score',
      'isSameMoment',
      'sharedPersonId',
      sql<string | null>`(select name from places where places.id = shared_place_id)`.as(
        'sharedPlaceName',
      ),
      sql<number>`count(*) over ()`.as('totalCount'),
    ])
    .where('familyId', '=', story.familyId)
    .where('storyAId', '=', story.id)
    .where('tellerBId', '<>', story.tellerPersonId)
    .orderBy('score', 'desc')
    .orderBy('storyBId')
    .limit(limit)
    .execute();
}
