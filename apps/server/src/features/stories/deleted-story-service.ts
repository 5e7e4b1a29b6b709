import {
  ApiError,
  canDeleteStory,
  DELETED_STORY_RETENTION_DAYS,
  type DeletedStory,
} from '@oftentold/contracts';
import dayjs from 'dayjs';
import type { Database } from '../../infrastructure/database/database';
import type { MemberActor } from '../../infrastructure/http/authorization';
import { enqueueJob } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { enqueueGapDetection } from '../prompts/prompt-jobs';
import {
  listDeletedStoryRows,
  deleteRecordingsWithoutStories,
  purgeStoriesDeletedBefore,
} from './deleted-story-repository';
import { processStoryJob } from './story-jobs';
import { findLinkedUserId, lockStory, type StoryState, updateStoryRow } from './story-repository';
import { requestRefiling } from './story-service';

const RETENTION_HOURS = DELETED_STORY_RETENTION_DAYS * 24;

async function lockDeletableStory(
  transaction: Database,
  actor: MemberActor,
  storyId: string,
): Promise<StoryState> {
  const story = await lockStory(
    transaction,
    { familyId: actor.familyId, storyId },
    { includeDeleted: true },
  );
  const tellerUserId = await findLinkedUserId(transaction, story.tellerPersonId);
  if (!canDeleteStory(actor, { ...story, tellerUserId })) {
    throw new ApiError(
      'not_permitted',
      `The caller is not the recorder, teller or family owner of storyId ${storyId}`,
    );
  }
  return story;
}

export async function deleteStory(
  { database, clock }: ServerDependencies,
  actor: MemberActor,
  storyId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const story = await lockDeletableStory(transaction, actor, storyId);
    await updateStoryRow(transaction, storyId, { deletedAt: story.deletedAt ?? clock.getNow() });
    await enqueueGapDetection(transaction, actor.familyId);
  });
}

export async function restoreStory(
  database: Database,
  actor: MemberActor,
  storyId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const story = await lockDeletableStory(transaction, actor, storyId);
    if (!story.deletedAt) return;

    await updateStoryRow(transaction, storyId, { deletedAt: null });
    // The pipeline skips a deleted story, so work that was pending is requested again.
    if (story.status === 'processing') await enqueueJob(transaction, processStoryJob, { storyId });
    if (story.isRefiling) await requestRefiling(transaction, storyId);
    await enqueueGapDetection(transaction, actor.familyId);
  });
}

export async function listDeletedStories(
  database: Database,
  actor: MemberActor,
): Promise<DeletedStory[]> {
  const rows = await listDeletedStoryRows(database, actor.familyId);
  return rows.map((row) => ({
    ...row.summary,
    purgeAt: dayjs(row.deletedAt).add(RETENTION_HOURS, 'hour').toISOString(),
    canRestore: canDeleteStory(actor, row),
  }));
}

export async function purgeDeletedStories({ database, clock }: ServerDependencies): Promise<void> {
  const cutoff = dayjs(clock.getNow()).subtract(RETENTION_HOURS, 'hour').toDate();
  await database.transaction().execute(async (transaction) => {
    await deleteRecordingsWithoutStories(
      transaction,
      await purgeStoriesDeletedBefore(transaction, cutoff),
    );
  });
}
