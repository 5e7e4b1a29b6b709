import { MAX_SENTENCE_LENGTH, type Sentence, type Story } from '@oftentold/contracts';

export interface DraftSentence extends Sentence {
  /** The sentence in the base revision. Null when that revision has none at this time. */
  original: Sentence | null;
  /** Another member's different correction of the same sentence. */
  conflictingText: string | null;
}

export interface TranscriptDraft {
  baseRevisionId: string | null;
  sentences: DraftSentence[];
}

type DraftSource = Pick<Story, 'revisionId' | 'sentences' | 'durationSec'> & {
  media: Pick<Story['media'], 'startMs' | 'endMs'>;
};

function createDraftSentence(original: Sentence): DraftSentence {
  return { ...original, original, conflictingText: null };
}

/** A story without words gets one empty sentence that spans its range. */
export function createDraft(story: DraftSource): TranscriptDraft {
  const { startMs, endMs } = story.media;
  const emptySentence: DraftSentence = {
    text: '',
    startMs,
    endMs: endMs ?? startMs + story.durationSec * 1000,
    isExcluded: false,
    original: null,
    conflictingText: null,
  };
  return {
    baseRevisionId: story.revisionId,
    sentences:
      story.sentences.length > 0 ? story.sentences.map(createDraftSentence) : [emptySentence],
  };
}

function hasEditedText({ text, original }: DraftSentence): boolean {
  return text.trim() !== (original?.text ?? '');
}

function hasEditedExclusion({ isExcluded, original }: DraftSentence): boolean {
  return original !== null && isExcluded !== original.isExcluded;
}

export function isSentenceEdited(sentence: DraftSentence): boolean {
  return hasEditedText(sentence) || hasEditedExclusion(sentence);
}

export function isSentenceTooLong({ text }: DraftSentence): boolean {
  return text.trim().length > MAX_SENTENCE_LENGTH;
}

export function editSentence(
  draft: TranscriptDraft,
  editedIndex: number,
  changes: Partial<Sentence>,
): TranscriptDraft {
  const sentences = draft.sentences.map((sentence, index) =>
    index === editedIndex ? { ...sentence, ...changes } : sentence,
  );
  return { ...draft, sentences };
}

/** Emptied sentences are left out. */
export function listDraftSentences(draft: TranscriptDraft): Sentence[] {
  return draft.sentences
    .filter((sentence) => sentence.text.trim() !== '')
    .map(({ text, startMs, endMs, isExcluded }) => ({ text, startMs, endMs, isExcluded }));
}

function mergeSentence(edited: DraftSentence, current: DraftSentence): DraftSentence {
  const isConflicting =
    hasEditedText(edited) && current.text !== edited.original?.text && current.text !== edited.text;
  return {
    ...current,
    text: hasEditedText(edited) ? edited.text : current.text,
    isExcluded: hasEditedExclusion(edited) ? edited.isExcluded : current.isExcluded,
    conflictingText: isConflicting ? current.text : null,
  };
}

/**
 * Applies the edits of `draft` to the story's current revision. Sentences are matched by time.
 * An edited sentence that the revision no longer has is inserted, so no typed text is lost.
 */
export function rebaseDraft(draft: TranscriptDraft, story: DraftSource): TranscriptDraft {
  const sentences = story.sentences.map(createDraftSentence);
  for (const edited of draft.sentences.filter(isSentenceEdited)) {
    const index = sentences.findIndex(
      (sentence) =>
        sentence.startMs === edited.startMs &&
        sentence.endMs === edited.endMs &&
        !isSentenceEdited(sentence),
    );
    const current = sentences[index];
    if (current) sentences[index] = mergeSentence(edited, current);
    else sentences.push({ ...edited, original: null });
  }
  sentences.sort((left, right) => left.startMs - right.startMs);
  return { baseRevisionId: story.revisionId, sentences };
}
