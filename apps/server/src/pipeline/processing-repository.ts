import type { Sentence, StoryFailureCode } from '@oftentold/contracts';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../infrastructure/database/database';
import type { TimeRange } from '../infrastructure/media/speech-audio';

export type StoryRow = Selectable<Tables['stories']>;
export type ProcessingRun = Selectable<Tables['processingRuns']>;

interface TranscriptionChunk extends TimeRange {
  sentences: Sentence[];
}

export function findStory(database: Database, storyId: string): Promise<StoryRow | undefined> {
  return database.selectFrom('stories').selectAll().where('id', '=', storyId).executeTakeFirst();
}

export function lockStory(transaction: Database, storyId: string): Promise<StoryRow | undefined> {
  return transaction
    .selectFrom('stories')
    .selectAll()
    .where('id', '=', storyId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** A deleted story keeps its status and its stored results. Restoring it enqueues the job again. */
export function needsProcessing(story: StoryRow | undefined): story is StoryRow {
  return story?.status === 'processing' && story.deletedAt === null;
}

export function startAttempt(database: Database, storyId: string): Promise<ProcessingRun> {
  return database
    .insertInto('processingRuns')
    .values({ storyId, attemptCount: 1 })
    .onConflict((conflict) =>
      conflict.column('storyId').doUpdateSet((builder) => ({
        attemptCount: builder('processingRuns.attemptCount', '+', 1),
      })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findRun(database: Database, storyId: string): Promise<ProcessingRun | undefined> {
  return database
    .selectFrom('processingRuns')
    .selectAll()
    .where('storyId', '=', storyId)
    .executeTakeFirst();
}

export async function updateRun(
  database: Database,
  storyId: string,
  fields: Partial<Omit<ProcessingRun, 'storyId'>>,
): Promise<void> {
  await database.updateTable('processingRuns').set(fields).where('storyId', '=', storyId).execute();
}

export function listChunks(
  database: Database,
  storyId: string,
  engine: string,
): Promise<TranscriptionChunk[]> {
  return database
    .selectFrom('transcriptionChunks')
    .select(['startMs', 'endMs', 'sentences'])
    .where('storyId', '=', storyId)
    .where('engine', '=', engine)
    .orderBy('startMs')
    .execute();
}

export async function insertChunk(
  database: Database,
  chunk: TranscriptionChunk & { storyId: string; engine: string },
): Promise<void> {
  await database
    .insertInto('transcriptionChunks')
    .values({ ...chunk, sentences: JSON.stringify(chunk.sentences) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Progress never goes back, also when an attempt repeats work. */
export async function increaseProgress(
  database: Database,
  storyId: string,
  progressPercent: number,
): Promise<void> {
  await database
    .updateTable('stories')
    .set({ progressPercent })
    .where('id', '=', storyId)
    .where('status', '=', 'processing')
    .where('progressPercent', '<', progressPercent)
    .execute();
}

export async function markStoryReady(transaction: Database, storyId: string): Promise<void> {
  await transaction
    .updateTable('stories')
    .set({ status: 'ready', progressPercent: 100, failureCode: null })
    .where('id', '=', storyId)
    .execute();
  await transaction.deleteFrom('processingRuns').where('storyId', '=', storyId).execute();
}

/** The stored results are kept for the next retry, which starts with a fresh attempt count. */
export async function markStoryFailed(
  database: Database,
  storyId: string,
  failureCode: StoryFailureCode,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('stories')
      .set({ status: 'failed', failureCode })
      .where('id', '=', storyId)
      .where('status', '=', 'processing')
      .execute();
    await updateRun(transaction, storyId, { attemptCount: 0 });
  });
}

export async function clearRefiling(database: Database, storyId: string): Promise<void> {
  await database
    .updateTable('stories')
    .set({ isRefiling: false })
    .where('id', '=', storyId)
    .execute();
}
