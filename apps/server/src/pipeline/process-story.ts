import { processStoryJob } from '../features/stories/story-jobs';
import type { Database } from '../infrastructure/database/database';
import { enqueueJob } from '../infrastructure/queue/jobs';
import { withTemporaryDirectory } from '../infrastructure/temporary-directory';
import { fileStory } from './file-story';
import type { PipelineDependencies } from './pipeline-dependencies';
import { withPreparedRecording } from './prepare-recording';
import {
  findRun,
  findStory,
  markStoryFailed,
  needsProcessing,
  type ProcessingRun,
  startAttempt,
  type StoryRow,
  updateRun,
} from './processing-repository';
import { RejectedMediaError } from './rejected-media-error';
import { saveTranscript, transcribeChunks } from './transcribe-story';

const RETRY_DELAYS_MS = [1_000, 5_000];
export const MAX_ATTEMPT_COUNT = RETRY_DELAYS_MS.length + 1;

/**
 * Runs the stages that are not finished yet. Attempts are counted here and not by the queue, which
 * cannot tell the story about a worker that was killed during the last one.
 */
export async function processStory(
  dependencies: PipelineDependencies,
  storyId: string,
  signal: AbortSignal,
): Promise<void> {
  const { database, logger } = dependencies;
  const story = await findStory(database, storyId);
  if (!needsProcessing(story)) return;
  const run = await startAttempt(database, storyId);
  if (run.attemptCount > MAX_ATTEMPT_COUNT) return failRun(database, run);

  try {
    await runStages(dependencies, { story, run }, signal);
  } catch (error) {
    if (signal.aborted) return resumeAfterShutdown(database, storyId);
    logger.error({ err: error, storyId }, 'Story processing attempt failed');
    if (error instanceof RejectedMediaError)
      await markStoryFailed(database, storyId, error.failureCode);
    else await retryOrFail(database, storyId);
  }
}

async function runStages(
  dependencies: PipelineDependencies,
  { story, run }: { story: StoryRow; run: ProcessingRun },
  signal: AbortSignal,
): Promise<void> {
  if (run.isTranscribed || (await runMediaStages(dependencies, story, signal))) {
    await fileStory(dependencies, story.id, { shouldMarkReady: true });
  } else {
    // The story awaits quota or was deleted. Neither is a failed attempt.
    await updateRun(dependencies.database, story.id, { attemptCount: 0 });
  }
}

/** Returns true when the playback copy and the transcript are both stored. */
async function runMediaStages(
  dependencies: PipelineDependencies,
  story: StoryRow,
  signal: AbortSignal,
): Promise<boolean> {
  const hasAllChunks = await withTemporaryDirectory((directory) =>
    withPreparedRecording(
      dependencies,
      { recordingId: story.recordingId, workspace: { directory, signal } },
      (speechAudio) => transcribeChunks(dependencies, { story, speechAudio }, signal),
    ),
  );
  return hasAllChunks ? saveTranscript(dependencies, story.id) : false;
}

async function resumeAfterShutdown(database: Database, storyId: string): Promise<void> {
  await updateRun(database, storyId, { attemptCount: 0 });
  await enqueueJob(database, processStoryJob, { storyId });
}

async function retryOrFail(database: Database, storyId: string): Promise<void> {
  const run = await findRun(database, storyId);
  // The story was purged, or a concurrent job finished it.
  if (!run) return;
  const delayMs = RETRY_DELAYS_MS[Math.max(0, run.attemptCount - 1)];
  if (delayMs === undefined) return failRun(database, run);
  // The queue compares runAt with the database's time, so the injected clock does not apply.
  await enqueueJob(
    database,
    processStoryJob,
    { storyId },
    { runAt: new Date(Date.now() + delayMs) },
  );
}

function failRun(database: Database, run: ProcessingRun): Promise<void> {
  return markStoryFailed(
    database,
    run.storyId,
    run.isTranscribed ? 'filing_failed' : 'transcription_failed',
  );
}
