import { ApiError } from '@oftentold/contracts';
import type { Insertable, Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import { lockTreeShared } from '../persons/person-repository';

export interface StoryKey {
  familyId: string;
  storyId: string;
}

const STORY_STATE_COLUMNS = [
  'id',
  'familyId',
  'recordingId',
  'startMs',
  'endMs',
  'tellerPersonId',
  'recordedByUserId',
  'status',
  'isRefiling',
  'title',
  'revisionId',
  'dismissedSuggestionNames',
  'version',
  'createdAt',
  'deletedAt',
] as const;

/** The columns that decisions about a story depend on. */
export type StoryState = Pick<Selectable<Tables['stories']>, (typeof STORY_STATE_COLUMNS)[number]>;

export function createStoryNotFoundError({ storyId }: StoryKey): ApiError {
  return new ApiError('not_found', `No story has id ${storyId}`);
}

function selectStoryState(
  database: Database,
  { familyId, storyId }: StoryKey,
): SelectQueryBuilder<Tables, 'stories', StoryState> {
  return database
    .selectFrom('stories')
    .select(STORY_STATE_COLUMNS)
    .where('familyId', '=', familyId)
    .where('id', '=', storyId);
}

/** Throws `not_found` for a missing, foreign or deleted story. */
export function requireStory(database: Database, storyKey: StoryKey): Promise<StoryState> {
  return selectStoryState(database, storyKey)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createStoryNotFoundError(storyKey));
}

/** Like `requireStory`, and holds the row's lock and `lockTreeShared` until the transaction ends. */
export async function lockStory(
  transaction: Database,
  storyKey: StoryKey,
  { includeDeleted = false } = {},
): Promise<StoryState> {
  await lockTreeShared(transaction, storyKey.familyId);
  const story = await selectStoryState(transaction, storyKey).forNoKeyUpdate().executeTakeFirst();
  if (!story || (story.deletedAt && !includeDeleted)) throw createStoryNotFoundError(storyKey);
  return story;
}

export async function updateStoryRow(
  database: Database,
  storyId: string,
  values: Updateable<Tables['stories']>,
): Promise<void> {
  await database.updateTable('stories').set(values).where('id', '=', storyId).execute();
}

export async function insertStoryRow(
  database: Database,
  values: Insertable<Tables['stories']>,
): Promise<string> {
  const story = await database
    .insertInto('stories')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return story.id;
}

export async function findLinkedUserId(
  database: Database,
  personId: string,
): Promise<string | null> {
  const person = await database
    .selectFrom('persons')
    .select('linkedUserId')
    .where('id', '=', personId)
    .executeTakeFirst();
  return person?.linkedUserId ?? null;
}
