import type { FilingInput } from '../../filing';
import { markQuestion } from './questions';
import { SENTENCE_END, type Token, type TokenRange } from './token';
import { tokenizeSentence } from './tokenizer';

/** The sentences that are evidence for filing, as one sequence of tokens. */
export interface Transcript {
  sentenceTexts: string[];
  tokens: Token[];
  /** Every token's `word`, joined by single spaces. */
  words: string;
  /** Where each token starts in `words`, followed by the position after the last. */
  wordOffsets: number[];
  tokenIndexByOffset: Map<number, number>;
}

export interface PhraseMatch extends TokenRange {
  groups: Record<string, string | undefined>;
}

const CONTEXT_WORD_COUNT = 12;

export function createTranscript(sentences: FilingInput['sentences']): Transcript {
  const tokenLists = sentences.map(({ text, isExcluded }, sentenceIndex) =>
    isExcluded ? [] : tokenizeSentence(text, sentenceIndex),
  );
  const tokens = tokenLists.flatMap((sentenceTokens, sentenceIndex) =>
    markQuestion(sentenceTokens, tokenLists[sentenceIndex + 1] ?? []),
  );
  const wordOffsets = [0];
  for (const { word } of tokens) wordOffsets.push((wordOffsets.at(-1) ?? 0) + word.length + 1);
  return {
    sentenceTexts: sentences.map((sentence) => sentence.text),
    tokens,
    words: tokens.map((token) => token.word).join(' '),
    wordOffsets,
    tokenIndexByOffset: new Map(wordOffsets.map((offset, index) => [offset, index])),
  };
}

/** Positions outside the transcript read as sentence ends. */
export function getWord({ tokens }: Transcript, index: number): string {
  return tokens[index]?.word ?? SENTENCE_END;
}

export function getWords(transcript: Transcript, { startIndex, endIndex }: TokenRange): string {
  const { words, wordOffsets } = transcript;
  const startOffset = wordOffsets[Math.max(startIndex, 0)] ?? words.length;
  const endOffset = wordOffsets[endIndex] ?? words.length + 1;
  return words.slice(startOffset, Math.max(endOffset - 1, 0));
}

export function getWordsBefore(transcript: Transcript, index: number): string {
  const words = getWords(transcript, { startIndex: index - CONTEXT_WORD_COUNT, endIndex: index });
  return index < CONTEXT_WORD_COUNT ? `${SENTENCE_END} ${words}`.trimEnd() : words;
}

/** The words from `index` onwards. */
export function getWordsAfter(transcript: Transcript, index: number): string {
  return getWords(transcript, { startIndex: index, endIndex: index + CONTEXT_WORD_COUNT });
}

/** The words before `range`, or none when punctuation separates them from it. */
export function getJoinedWordsBefore(transcript: Transcript, { startIndex }: TokenRange): string {
  return transcript.tokens[startIndex - 1]?.hasPauseAfter
    ? ''
    : getWordsBefore(transcript, startIndex);
}

/** The words after `range`, or none when punctuation separates them from it. */
export function getJoinedWordsAfter(transcript: Transcript, { endIndex }: TokenRange): string {
  return transcript.tokens[endIndex - 1]?.hasPauseAfter ? '' : getWordsAfter(transcript, endIndex);
}

/** The range as it is written, up to the end of the sentence in which it starts. */
export function getOriginalText(transcript: Transcript, range: TokenRange): string {
  const firstToken = transcript.tokens[Math.max(range.startIndex, 0)];
  const lastToken = transcript.tokens[range.endIndex - 1];
  if (!firstToken || !lastToken) return '';
  const endOffset =
    lastToken.sentenceIndex === firstToken.sentenceIndex ? lastToken.endOffset : undefined;
  return (
    transcript.sentenceTexts[firstToken.sentenceIndex]?.slice(firstToken.startOffset, endOffset) ??
    ''
  );
}

export function isSentenceStart(transcript: Transcript, index: number): boolean {
  return getWord(transcript, index - 1) === SENTENCE_END;
}

/** `pattern` comes from `createPhrasePattern`. */
export function findMatches(transcript: Transcript, pattern: RegExp): PhraseMatch[] {
  return [...transcript.words.matchAll(pattern)].map((match) => {
    const startIndex = transcript.tokenIndexByOffset.get(match.index) ?? 0;
    return { startIndex, endIndex: startIndex + countWords(match[0]), groups: match.groups ?? {} };
  });
}

export function countWords(words = ''): number {
  return words.trim() === '' ? 0 : words.trim().split(' ').length;
}
