import { type NameSpan, type Sentence, splitAtParagraphBreaks } from '@oftentold/contracts';

/** At most half a phone screen, so that the spoken sentence is visible when its paragraph is. */
const PARAGRAPH_LIMITS = { minLength: 120, maxLength: 280 };

/** A run of a sentence's text. `personId` is set when the run names a Person. */
export interface TextRun {
  text: string;
  personId: string | null;
}

interface ParagraphSentence extends Sentence {
  index: number;
  runs: TextRun[];
}

export interface Paragraph {
  firstSentenceIndex: number;
  sentences: ParagraphSentence[];
}

export function splitIntoRuns(text: string, nameSpans: NameSpan[]): TextRun[] {
  const runs: TextRun[] = [];
  let offset = 0;
  for (const span of [...nameSpans].sort((left, right) => left.startIndex - right.startIndex)) {
    if (span.startIndex < offset) continue;
    runs.push({ text: text.slice(offset, span.startIndex), personId: null });
    runs.push({ text: text.slice(span.startIndex, span.endIndex), personId: span.personId });
    offset = span.endIndex;
  }
  runs.push({ text: text.slice(offset), personId: null });
  return runs.filter((run) => run.text !== '');
}

export function groupIntoParagraphs(sentences: Sentence[], nameSpans: NameSpan[]): Paragraph[] {
  const spansBySentence = sentences.map((): NameSpan[] => []);
  nameSpans.forEach((span) => spansBySentence[span.sentenceIndex]?.push(span));
  const indexedSentences = sentences.map((sentence, index) => ({
    ...sentence,
    index,
    runs: splitIntoRuns(sentence.text, spansBySentence[index] ?? []),
  }));
  return splitAtParagraphBreaks(indexedSentences, PARAGRAPH_LIMITS).map((paragraphSentences) => ({
    firstSentenceIndex: paragraphSentences[0]?.index ?? 0,
    sentences: paragraphSentences,
  }));
}

/** Returns the last sentence that has started at `recordingPositionMs`, or null before the first. */
export function findSentenceIndex(
  sentences: Sentence[],
  recordingPositionMs: number,
): number | null {
  const nextIndex = sentences.findIndex((sentence) => sentence.startMs > recordingPositionMs);
  const index = (nextIndex === -1 ? sentences.length : nextIndex) - 1;
  return index < 0 ? null : index;
}

export function findParagraphIndex(
  paragraphs: Paragraph[],
  sentenceIndex: number | null,
): number | null {
  if (sentenceIndex === null) return null;
  const index = paragraphs.findIndex(
    ({ firstSentenceIndex, sentences }) => sentenceIndex < firstSentenceIndex + sentences.length,
  );
  return index === -1 ? null : index;
}
