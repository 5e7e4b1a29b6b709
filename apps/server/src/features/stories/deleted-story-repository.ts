import type { StoryOwnership, StorySummary } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { selectStorySummaries } from './story-summaries';

export type DeletedStoryRow = StoryOwnership & { summary: StorySummary; deletedAt: Date };

export function listDeletedStoryRows(
  database: Database,
  familyId: string,
): Promise<DeletedStoryRow[]> {
  return selectStorySummaries(database, familyId)
    .innerJoin('persons', 'persons.id', 'stories.tellerPersonId')
    .select([
      'stories.deletedAt',
      'stories.recordedByUserId',
      'persons.linkedUserId as tellerUserId',
    ])
    .where('stories.deletedAt', 'is not', null)
    .$narrowType<{ deletedAt: Date }>()
    .orderBy('stories.deletedAt', 'desc')
    .execute();
}

/** Returns the recording ids of the purged stories. */
export async function purgeStoriesDeletedBefore(
  database: Database,
  cutoff: Date,
): Promise<string[]> {
  const stories = await database
    .deleteFrom('stories')
    .where('deletedAt', '<=', cutoff)
    .returning('recordingId')
    .execute();
  return stories.map((story) => story.recordingId);
}

/** A recording that was split is retained until its last story is purged. */
export async function deleteRecordingsWithoutStories(
  database: Database,
  recordingIds: string[],
): Promise<void> {
  await database
    .deleteFrom('recordings')
    .where((builder) => builder('id', '=', builder.fn.any(builder.val(recordingIds))))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('stories').select('id').whereRef('stories.recordingId', '=', 'recordings.id'),
        ),
      ),
    )
    .execute();
}
