import type { LinkedStory, StorySummary } from '@oftentold/contracts';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import { convertToStorySummary, selectStorySummaries } from './story-summaries';

export interface PersonKey {
  familyId: string;
  personId: string;
}

export interface StoryLinkRow extends Omit<LinkedStory, 'story'> {
  storyBId: string;
  totalCount: number;
}

function selectBookStories(
  database: Database,
  familyId: string,
): ReturnType<typeof selectStorySummaries> {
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

export async function listToldStories(
  database: Database,
  { familyId, personId }: PersonKey,
): Promise<StorySummary[]> {
  const rows = await selectBookStories(database, familyId)
    .where('stories.tellerPersonId', '=', personId)
    .execute();
  return rows.map(convertToStorySummary);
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

export async function listMentioningStories(
  database: Database,
  { familyId, personId }: PersonKey,
): Promise<StorySummary[]> {
  const rows = await selectBookStories(database, familyId)
    .where('stories.id', 'in', selectMentioningStoryIds(database, personId))
    .where('stories.tellerPersonId', '<>', personId)
    .execute();
  return rows.map(convertToStorySummary);
}

export async function listStorySummaries(
  database: Database,
  familyId: string,
  storyIds: string[],
): Promise<StorySummary[]> {
  const rows = await selectBookStories(database, familyId)
    .where(sql<boolean>`stories.id = any(${storyIds}::uuid[])`)
    .execute();
  return rows.map(convertToStorySummary);
}

/** Maps the id of each story that the person told to the other tellers of the same moment. */
export async function mapSameMomentTellerIds(
  database: Database,
  { familyId, personId }: PersonKey,
): Promise<Map<string, string[]>> {
  // Two stories of the same moment start at most two years apart. Saying so allows a hash join.
  const { rows } = await sql<{ storyId: string; tellerIds: string[] }>`
    select story_a_id as story_id, json_agg(distinct teller_b_id) as teller_ids
    from story_links
    join generate_series(-2, 2) as year_offset on year_start_b = year_start_a + year_offset
    where family_id = ${familyId} and teller_a_id = ${personId} and teller_b_id <> ${personId} and is_same_moment
    group by story_a_id
  `.execute(database);
  return new Map(rows.map((row) => [row.storyId, row.tellerIds]));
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
