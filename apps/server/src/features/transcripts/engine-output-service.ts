import { isDeepStrictEqual } from 'node:util';
import type { Sentence } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { applyDraftEdits } from './draft-edits';
import {
  insertTranscriptRevision,
  listRevisions,
  type NewTranscriptRevision,
  type StoredRevision,
} from './transcript-repository';

type EngineOutput = Pick<NewTranscriptRevision, 'engine' | 'isRoughDraft' | 'sentences'>;

/** Name corrections and exclusions change no time, so the times identify the draft's origin. */
function findOriginalSentences(revisions: StoredRevision[], draft: StoredRevision): Sentence[] {
  const listStartTimes = ({ sentences }: StoredRevision): number[] =>
    sentences.map((sentence) => sentence.startMs);
  const original = revisions.find(
    (revision) =>
      revision.source === 'ai' &&
      isDeepStrictEqual(listStartTimes(revision), listStartTimes(draft)),
  );
  return (original ?? draft).sentences;
}

/**
 * Stores the output as a revision. A transcript that a user rewrote or restored stays current. Accurate
 * output replaces a rough draft and inherits its edits. `story` must be locked.
 */
export async function saveEngineOutput(
  transaction: Database,
  story: { id: string; revisionId: string | null },
  output: EngineOutput,
): Promise<void> {
  const revisions = await listRevisions(transaction, story.id);
  const [newestRevision] = revisions;
  const isRestored = newestRevision !== undefined && newestRevision.id !== story.revisionId;
  const isEdited = newestRevision?.source === 'user';
  const isSupersededDraft = isEdited && newestRevision.isRoughDraft && !output.isRoughDraft;
  const isCurrent = !isRestored && (!isEdited || isSupersededDraft);

  const revision = { ...output, storyId: story.id };
  await insertTranscriptRevision(
    transaction,
    { ...revision, source: 'ai', createdBy: null },
    { isCurrent },
  );
  if (!isCurrent || !isSupersededDraft) return;

  const sentences = applyDraftEdits(output.sentences, {
    originalSentences: findOriginalSentences(revisions, newestRevision),
    editedSentences: newestRevision.sentences,
  });
  if (isDeepStrictEqual(sentences, output.sentences)) return;
  await insertTranscriptRevision(transaction, {
    ...revision,
    sentences,
    source: 'user',
    createdBy: newestRevision.createdBy,
  });
}
