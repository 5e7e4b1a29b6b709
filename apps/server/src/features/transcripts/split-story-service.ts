import { ApiError, type ParsedRouteInput, type Routes, type Sentence } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { deleteStoryFiles, getRecording } from '../stories/story-media-repository';
import {
  insertStoryRow,
  lockStory,
  type StoryKey,
  type StoryState,
  updateStoryRow,
} from '../stories/story-repository';
import { requestRefiling } from '../stories/story-service';
import { deleteRevisions, insertTranscriptRevision, listRevisions } from './transcript-repository';
import { requireCurrentRevisionId, requireRevision } from './transcript-service';

interface Split {
  story: StoryState;
  newStoryId: string;
  sentenceIndex: number;
  boundaryMs: number;
}

/** The boundary lies midway through the pause before the sentence. */
function calculateBoundaryMs(sentences: Sentence[], sentenceIndex: number): number | undefined {
  const [previous, next] = sentences.slice(sentenceIndex - 1, sentenceIndex + 1);
  return previous && next && Math.round((previous.endMs + next.startMs) / 2);
}

function countSentencesBefore(sentences: Sentence[], boundaryMs: number): number {
  return sentences.filter((sentence) => (sentence.startMs + sentence.endMs) / 2 < boundaryMs)
    .length;
}

/**
 * Divides every revision, so each story keeps its own history and none of the other's words. The
 * ids are new, which turns an edit of the undivided transcript into a conflict.
 */
async function splitRevisions(
  transaction: Database,
  { story, newStoryId, sentenceIndex, boundaryMs }: Split,
): Promise<void> {
  const revisions = await listRevisions(transaction, story.id);
  for (const { id, sentences, source, engine, isRoughDraft, createdBy, createdAt } of revisions) {
    const isCurrent = id === story.revisionId;
    const firstSentenceCount = isCurrent
      ? sentenceIndex
      : countSentencesBefore(sentences, boundaryMs);
    const parts = [
      { storyId: story.id, sentences: sentences.slice(0, firstSentenceCount) },
      { storyId: newStoryId, sentences: sentences.slice(firstSentenceCount) },
    ];
    for (const part of parts) {
      await insertTranscriptRevision(
        transaction,
        { ...part, source, engine, isRoughDraft, createdBy, createdAt },
        { isCurrent },
      );
    }
  }
  await deleteRevisions(
    transaction,
    revisions.map((revision) => revision.id),
  );
}

/** Returns the new story's id. User edits and attachments stay with the first part. */
export function splitStory(
  database: Database,
  storyKey: StoryKey,
  { baseRevisionId, sentenceIndex }: ParsedRouteInput<Routes['splitStory']>['body'],
): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    const story = await lockStory(transaction, storyKey);
    const { measuredDurationMs } = await getRecording(transaction, story.recordingId);
    if (story.status !== 'ready' || measuredDurationMs === null) {
      throw new ApiError('story_not_ready', `storyId ${story.id} has status ${story.status}`);
    }
    requireCurrentRevisionId(story, baseRevisionId);

    const { sentences } = await requireRevision(transaction, {
      ...storyKey,
      revisionId: baseRevisionId,
    });
    const boundaryMs = calculateBoundaryMs(sentences, sentenceIndex);
    const endMs = story.endMs ?? measuredDurationMs;
    if (boundaryMs === undefined || boundaryMs <= story.startMs || boundaryMs >= endMs) {
      throw new ApiError(
        'invalid_request',
        `sentenceIndex ${sentenceIndex} is not inside storyId ${story.id}`,
      );
    }

    const { familyId, recordingId, tellerPersonId, recordedByUserId, createdAt } = story;
    const newStoryId = await insertStoryRow(transaction, {
      familyId,
      recordingId,
      tellerPersonId,
      recordedByUserId,
      createdAt,
      startMs: boundaryMs,
      endMs: story.endMs,
      durationSec: Math.ceil((endMs - boundaryMs) / 1000),
      status: 'ready',
      progressPercent: 100,
    });
    await updateStoryRow(transaction, story.id, {
      endMs: boundaryMs,
      durationSec: Math.ceil((boundaryMs - story.startMs) / 1000),
    });
    await splitRevisions(transaction, { story, newStoryId, sentenceIndex, boundaryMs });
    await deleteStoryFiles(transaction, story.id);
    await requestRefiling(transaction, story.id);
    await requestRefiling(transaction, newStoryId);
    return newStoryId;
  });
}
