import type { NameSpan, Sentence } from '@oftentold/contracts';

const MIN_PARAGRAPH_LENGTH = 120;
/** About half a phone screen, so that the spoken sentence is visible when its paragraph is. */
const MAX_PARAGRAPH_LENGTH = 280;
const PARAGRAPH_PAUSE_MS = 1_200;

/** A run of a sentence's text. `personId` is set when the run names a Person. */
export interface TextRun {
  text: string;
  personId: string | null;
}

export interface ParagraphSentence extends Sentence {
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

/** Starts a paragraph after a long pause, or when the previous one has reached its length. */
export function groupIntoParagraphs(sentences: Sentence[], nameSpans: NameSpan[]): Paragraph[] {
  const spansBySentence = sentences.map((): NameSpan[] => []);
  nameSpans.forEach((span) => spansBySentence[span.sentenceIndex]?.push(span));
  const paragraphs: Paragraph[] = [];
  let paragraphLength = 0;

  sentences.forEach((sentence, index) => {
    const pauseMs = sentence.startMs - (sentences[index - 1]?.endMs ?? 0);
    const isFull = paragraphLength + sentence.text.length > MAX_PARAGRAPH_LENGTH;
    const canBreak = paragraphLength >= MIN_PARAGRAPH_LENGTH;
    if (index === 0 || (canBreak && (isFull || pauseMs >= PARAGRAPH_PAUSE_MS))) {
      paragraphs.push({ firstSentenceIndex: index, sentences: [] });
      paragraphLength = 0;
    }
    const runs = splitIntoRuns(sentence.text, spansBySentence[index] ?? []);
    paragraphs.at(-1)?.sentences.push({ ...sentence, index, runs });
    paragraphLength += sentence.text.length;
  });
  return paragraphs;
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
