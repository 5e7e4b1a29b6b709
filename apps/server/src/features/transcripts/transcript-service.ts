import {
  ApiError,
  joinSentences,
  type ParsedRouteInput,
  type RouteResponse,
  type Routes,
  type TranscriptRevision,
} from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import type { MemberActor } from '../../infrastructure/http/authorization';
import {
  lockStory,
  requireStory,
  type StoryKey,
  type StoryState,
} from '../stories/story-repository';
import { requestRefiling } from '../stories/story-service';
import { createExcerpt } from './excerpt';
import { listNameCorrections } from './name-correction-service';
import {
  findRevision,
  insertTranscriptRevision,
  listRevisions,
  setCurrentRevision,
  type StoredRevision,
} from './transcript-repository';

interface RevisionKey extends StoryKey {
  revisionId: string;
}

export function requireCurrentRevisionId(story: StoryState, baseRevisionId: string | null): void {
  if (baseRevisionId !== story.revisionId) {
    throw new ApiError(
      'version_conflict',
      `baseRevisionId ${baseRevisionId} is not the current revision ${story.revisionId}`,
    );
  }
}

export async function requireRevision(
  database: Database,
  revisionKey: RevisionKey,
): Promise<StoredRevision> {
  const story = await requireStory(database, revisionKey);
  const revision = await findRevision(database, story.id, revisionKey.revisionId);
  if (!revision) throw new ApiError('not_found', `No revision has id ${revisionKey.revisionId}`);
  return revision;
}

export async function updateTranscript(
  database: Database,
  actor: MemberActor,
  storyId: string,
  { baseRevisionId, sentences }: ParsedRouteInput<Routes['updateTranscript']>['body'],
): Promise<RouteResponse<Routes['updateTranscript']>> {
  const storyKey = { familyId: actor.familyId, storyId };
  const text = joinSentences(sentences);

  const { revisionId, previousText } = await database.transaction().execute(async (transaction) => {
    requireCurrentRevisionId(await lockStory(transaction, storyKey), baseRevisionId);
    const previous = baseRevisionId
      ? await findRevision(transaction, storyId, baseRevisionId)
      : undefined;
    const previousText = joinSentences(previous?.sentences ?? []);
    const revisionId = await insertTranscriptRevision(transaction, {
      storyId,
      source: 'user',
      engine: previous?.engine ?? null,
      // Excluding a sentence from filing corrects no word.
      isRoughDraft: (previous?.isRoughDraft ?? false) && text === previousText,
      sentences,
      createdBy: actor.userId,
    });
    await requestRefiling(transaction, storyId);
    return { revisionId, previousText };
  });

  return {
    revisionId,
    nameCorrections: await listNameCorrections(database, { ...storyKey, previousText, text }),
  };
}

export async function listTranscriptRevisions(
  database: Database,
  storyKey: StoryKey,
): Promise<TranscriptRevision[]> {
  const story = await requireStory(database, storyKey);
  const revisions = await listRevisions(database, story.id);
  return revisions.map(({ id, source, authorName, sentences, createdAt }) => ({
    id,
    source,
    authorName,
    excerpt: createExcerpt(joinSentences(sentences)),
    isCurrent: id === story.revisionId,
    createdAt: createdAt.toISOString(),
  }));
}

export async function restoreTranscriptRevision(
  database: Database,
  revisionKey: RevisionKey,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const story = await lockStory(transaction, revisionKey);
    await setCurrentRevision(
      transaction,
      story.id,
      await requireRevision(transaction, revisionKey),
    );
    await requestRefiling(transaction, story.id);
  });
}
