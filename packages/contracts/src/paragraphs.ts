import type { Sentence } from './transcripts';

const PARAGRAPH_PAUSE_MS = 1_200;

export type TimedSentence = Pick<Sentence, 'text' | 'startMs' | 'endMs'>;

/** In characters. A paragraph shorter than `minLength` always takes the next sentence. */
export interface ParagraphLimits {
  minLength: number;
  maxLength: number;
}

/** Starts a paragraph after a long pause, or when the previous one would exceed `maxLength`. */
export function splitAtParagraphBreaks<Item extends TimedSentence>(
  sentences: Item[],
  { minLength, maxLength }: ParagraphLimits,
): Item[][] {
  const paragraphs: Item[][] = [];
  let paragraphLength = 0;
  let previousEndMs = 0;

  for (const sentence of sentences) {
    const isAfterPause = sentence.startMs - previousEndMs >= PARAGRAPH_PAUSE_MS;
    const isFull = paragraphLength + sentence.text.length > maxLength;
    const canBreak = paragraphLength >= minLength;
    if (paragraphs.length === 0 || (canBreak && (isAfterPause || isFull))) {
      paragraphs.push([]);
      paragraphLength = 0;
    }
    paragraphs.at(-1)?.push(sentence);
    paragraphLength += sentence.text.length;
    previousEndMs = sentence.endMs;
  }
  return paragraphs;
}
