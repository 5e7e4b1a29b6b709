import { joinSentences, splitAtParagraphBreaks, type TimedSentence } from '@oftentold/contracts';

const PARAGRAPH_LIMITS = { minLength: 240, maxLength: 720 };

export function splitIntoParagraphs<Item extends TimedSentence>(sentences: Item[]): Item[][] {
  return splitAtParagraphBreaks(sentences, PARAGRAPH_LIMITS);
}

export function groupIntoParagraphs(sentences: TimedSentence[]): string[] {
  return splitIntoParagraphs(sentences).map(joinSentences);
}
