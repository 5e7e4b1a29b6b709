import { joinSentences, type Sentence } from '@oftentold/contracts';

const MIN_PARAGRAPH_LENGTH = 240;
const MAX_PARAGRAPH_LENGTH = 720;
const PARAGRAPH_PAUSE_MS = 1_200;

type TimedSentence = Pick<Sentence, 'text' | 'startMs' | 'endMs'>;

/** Starts a paragraph after a long pause, or when the previous one would exceed its length. */
export function splitIntoParagraphs<Item extends TimedSentence>(sentences: Item[]): Item[][] {
  const paragraphs: Item[][] = [];
  let paragraphLength = 0;
  let previousEndMs = 0;

  for (const sentence of sentences) {
    const isAfterPause = sentence.startMs - previousEndMs >= PARAGRAPH_PAUSE_MS;
    const isFull = paragraphLength + sentence.text.length > MAX_PARAGRAPH_LENGTH;
    const canBreak = paragraphLength >= MIN_PARAGRAPH_LENGTH;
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

export function groupIntoParagraphs(sentences: TimedSentence[]): string[] {
  return splitIntoParagraphs(sentences).map(joinSentences);
}
