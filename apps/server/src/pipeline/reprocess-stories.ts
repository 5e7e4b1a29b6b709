import { processStoryJob } from '../features/stories/story-jobs';
import type { Database } from '../infrastructure/database/database';
import { enqueueJob } from '../infrastructure/queue/jobs';

// A higher number runs later, so new recordings do not wait behind the backlog.
const BACKLOG_PRIORITY = 10;

export interface ReprocessFilter {
  familyId?: string;
  /** Also selects stories whose transcription or filing failed. */
  includeFailed?: boolean;
}

/** Selects the stories whose newest engine output is a rough draft, and returns their number. */
export function reprocessStories(
  database: Database,
  { familyId, includeFailed }: ReprocessFilter,
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    let query = transaction
      .updateTable('stories')
      .set({ status: 'processing', progressPercent: 0, failureCode: null })
      .where('deletedAt', 'is', null)
      .where((builder) => {
        const isRoughDraft = builder
          .selectFrom('transcriptRevisions')
          .select('isRoughDraft')
          .whereRef('storyId', '=', 'stories.id')
          .where('source', '=', 'ai')
          .orderBy('transcriptRevisions.createdAt', 'desc')
          .limit(1);
        const isReadyDraft = builder.and([
          builder('status', '=', 'ready'),
          builder(isRoughDraft, '=', true),
        ]);
        const isFailed = builder('failureCode', 'in', ['transcription_failed', 'filing_failed']);
        return includeFailed ? builder.or([isReadyDraft, isFailed]) : isReadyDraft;
      });
    if (familyId) query = query.where('familyId', '=', familyId);

    const stories = await query.returning('id').execute();
    for (const story of stories) {
      await enqueueJob(
        transaction,
        processStoryJob,
        { storyId: story.id },
        { priority: BACKLOG_PRIORITY },
      );
    }
    return stories.length;
  });
}
