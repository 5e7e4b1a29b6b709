import { MAX_SENTENCE_LENGTH, type Sentence } from '@oftentold/contracts';
import { listPhraseReplacements, replacePhrase } from './name-corrections';

/** A rough draft before and after its name corrections and exclusions. The indexes correspond. */
interface DraftEdits {
  originalSentences: Sentence[];
  editedSentences: Sentence[];
}

function calculateOverlapMs(first: Sentence, second: Sentence): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

function correctNames(sentence: Sentence, edits: DraftEdits): string {
  const replacements = edits.editedSentences.flatMap((edited, index) => {
    const original = edits.originalSentences[index];
    const isSimultaneous = calculateOverlapMs(sentence, edited) > 0;
    return original && isSimultaneous ? listPhraseReplacements(original.text, edited.text) : [];
  });
  // Each is applied once, because a name can contain the words that it replaces.
  const namesByHeardAs = new Map(replacements.map((item) => [item.heardAs, item.correctName]));
  const text = [...namesByHeardAs].reduce(
    (correctedText, [heardAs, name]) => replacePhrase(correctedText, heardAs, name),
    sentence.text,
  );
  return text.length > MAX_SENTENCE_LENGTH ? sentence.text : text;
}

function isMostlyExcluded(sentence: Sentence, { editedSentences }: DraftEdits): boolean {
  const excludedMs = editedSentences
    .filter((edited) => edited.isExcluded)
    .reduce((sum, edited) => sum + calculateOverlapMs(sentence, edited), 0);
  return excludedMs > (sentence.endMs - sentence.startMs) / 2;
}

/** Repeats a rough draft's edits in another transcript, at the same times of the recording. */
export function applyDraftEdits(sentences: Sentence[], edits: DraftEdits): Sentence[] {
  return sentences.map((sentence) => ({
    ...sentence,
    text: correctNames(sentence, edits),
    isExcluded: isMostlyExcluded(sentence, edits),
  }));
}
