export const SENTENCE_END = '.';
export const POSSESSIVE = "'s";

/** How a sentence is used. A question is confirmed or denied by the first word of the answer. */
export type SentenceKind = 'statement' | 'question' | 'confirmed_question' | 'denied_question';

export interface Token {
  /** Lower case, without accents or apostrophes. Numbers are digits: `1962`, `60s`. */
  word: string;
  /** The characters from `startOffset` to `endOffset` of the sentence. */
  text: string;
  sentenceIndex: number;
  startOffset: number;
  endOffset: number;
  isCapitalized: boolean;
  /** The sentence has written case and punctuation, so a lower-case word is not a name. */
  isCased: boolean;
  /** A comma, dash, bracket or quotation mark follows. */
  hasPauseAfter: boolean;
  sentenceKind: SentenceKind;
}

/** Token indexes, end exclusive. */
export interface TokenRange {
  startIndex: number;
  endIndex: number;
}

export function isOverlapping(first: TokenRange, second: TokenRange): boolean {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}

export function collectIndexes(ranges: TokenRange[]): Set<number> {
  const indexes = new Set<number>();
  for (const { startIndex, endIndex } of ranges) {
    for (let index = startIndex; index < endIndex; index += 1) indexes.add(index);
  }
  return indexes;
}
