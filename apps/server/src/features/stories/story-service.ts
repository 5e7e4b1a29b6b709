import { ApiError, canDeleteStory, type PersonSuggestion, type Story } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import type { MemberActor } from '../../infrastructure/http/authorization';
import { enqueueJob } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { requireStoryDetail, type StoryDetailRow } from './story-detail-repository';
import { processStoryJob, refileStoryJob } from './story-jobs';
import { getStoryMedia } from './story-media-service';
import { lockStory, type StoryKey, updateStoryRow } from './story-repository';
import { listStoryPersons, listStoryPlaces } from './story-tag-repository';

/** A suggestion is settled when it was dismissed, or when one of its candidates is on the story. */
function listOpenSuggestions(story: StoryDetailRow): PersonSuggestion[] {
  return story.personSuggestions.filter(
    ({ name, candidatePersonIds }) =>
      !story.dismissedSuggestionNames.includes(name) &&
      !candidatePersonIds.some((personId) => story.personIds.includes(personId)),
  );
}

export async function getStory(
  dependencies: ServerDependencies,
  actor: MemberActor,
  storyId: string,
): Promise<Story> {
  const { database } = dependencies;
  const story = await requireStoryDetail(database, { familyId: actor.familyId, storyId });
  const [places, persons, media] = await Promise.all([
    listStoryPlaces(database, storyId),
    listStoryPersons(database, storyId),
    getStoryMedia(dependencies, actor.userId, story),
  ]);

  return {
    ...story,
    places,
    persons,
    media,
    personSuggestions: listOpenSuggestions(story),
    nameSpans: story.nameSpans.filter((span) => story.personIds.includes(span.personId)),
    sentences: story.sentences ?? [],
    isRoughDraft: story.isRoughDraft ?? false,
    canDelete: canDeleteStory(actor, story),
  };
}

/** Runs extraction again on the story's current transcript. */
export async function requestRefiling(transaction: Database, storyId: string): Promise<void> {
  await updateStoryRow(transaction, storyId, { isRefiling: true });
  await enqueueJob(transaction, refileStoryJob, { storyId });
}

export async function reprocessStory(database: Database, storyKey: StoryKey): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const story = await lockStory(transaction, storyKey);
    if (story.status === 'uploading')
      throw new ApiError('story_not_ready', `storyId ${story.id} has status uploading`);
    if (story.status === 'processing') return;

    await updateStoryRow(transaction, story.id, {
      status: 'processing',
      progressPercent: 0,
      failureCode: null,
    });
    await enqueueJob(transaction, processStoryJob, { storyId: story.id });
  });
}
