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

/** Two runs on the same audio end within this time of each other. */
const END_TOLERANCE_MS = 1_000;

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

/** Lists the sentences of audio that no revision covers, which a resumed upload has added. */
function listAddedSentences(revisions: StoredRevision[], sentences: Sentence[]): Sentence[] {
  const coveredUntilMs = revisions
    .flatMap((revision) => revision.sentences)
    .reduce((maxEndMs, { endMs }) => Math.max(maxEndMs, endMs), 0);
  return sentences
    .filter(({ endMs }) => endMs > coveredUntilMs + END_TOLERANCE_MS)
    .map((sentence) => ({ ...sentence, startMs: Math.max(sentence.startMs, coveredUntilMs) }));
}

/**
 * Stores the output as a revision. A transcript that a user retyped or restored stays current, and
 * is only extended. Accurate output replaces a rough draft and inherits its edits. `story` must be
 * locked.
 */
export async function saveEngineOutput(
  transaction: Database,
  story: { id: string; revisionId: string | null },
  output: EngineOutput,
): Promise<void> {
  const revisions = await listRevisions(transaction, story.id);
  const current = revisions.find((revision) => revision.id === story.revisionId);
  const isRestored = current !== revisions[0];
  const isEdited = current?.source === 'user';
  const isReplaced = !isRestored && (!isEdited || (current.isRoughDraft && !output.isRoughDraft));

  await insertTranscriptRevision(
    transaction,
    { ...output, storyId: story.id, source: 'ai', createdBy: null },
    { isCurrent: isReplaced },
  );
  if (!current || (isReplaced && !isEdited)) return;

  const base = isReplaced ? output : current;
  const sentences = isReplaced
    ? applyDraftEdits(output.sentences, {
        originalSentences: findOriginalSentences(revisions, current),
        editedSentences: current.sentences,
      })
    : [...current.sentences, ...listAddedSentences(revisions, output.sentences)];
  if (isDeepStrictEqual(sentences, base.sentences)) return;
  await insertTranscriptRevision(transaction, {
    storyId: story.id,
    source: 'user',
    engine: base.engine,
    isRoughDraft: base.isRoughDraft,
    sentences,
    createdBy: current.createdBy,
  });
}
