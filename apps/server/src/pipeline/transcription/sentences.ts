import type { TimedText } from './transcriber';

const MAX_SENTENCE_WORD_COUNT = 80;
const SENTENCE_END_PATTERN = /[.?!。？！؟।]["'”’»)]*$/u;
const ABBREVIATION_PATTERN = /^(?:Mr|Mrs|Ms|Dr|St|Mt|Ft|Rev|Fr|Sgt|Capt|Prof|[A-HJ-Z])\.$/u;
const SENTENCE_PAUSE_MS = 600;
const LONG_SENTENCE_WORD_COUNT = 20;
const LONG_SENTENCE_PAUSE_MS = 100;

/** `words` is the sentence so far, and `nextWord` follows it. */
type BoundaryRule = (words: TimedText[], nextWord: TimedText) => boolean;

/** Each word's text includes the space before it, as some languages have none. */
export function groupIntoSentences(words: TimedText[], isBoundary: BoundaryRule): TimedText[] {
  const groups: TimedText[][] = [];
  for (const word of words) {
    const group = groups.at(-1);
    if (group && group.length < MAX_SENTENCE_WORD_COUNT && !isBoundary(group, word))
      group.push(word);
    else groups.push([word]);
  }
  return groups.map(joinWords).filter((sentence) => sentence.text !== '');
}

export function isPunctuationBoundary(words: TimedText[], nextWord: TimedText): boolean {
  const lastText = words.at(-1)?.text.trim() ?? '';
  const continuesSentence = /^(?:\s*\p{Ll}|\d)/u.test(nextWord.text);
  return (
    SENTENCE_END_PATTERN.test(lastText) &&
    !ABBREVIATION_PATTERN.test(lastText) &&
    !continuesSentence
  );
}

export function isPauseBoundary(words: TimedText[], nextWord: TimedText): boolean {
  const pauseMs = nextWord.startMs - (words.at(-1)?.endMs ?? 0);
  const isLong = words.length >= LONG_SENTENCE_WORD_COUNT;
  return pauseMs >= (isLong ? LONG_SENTENCE_PAUSE_MS : SENTENCE_PAUSE_MS);
}

function joinWords(words: TimedText[]): TimedText {
  return {
    text: words
      .map((word) => word.text)
      .join('')
      .trim(),
    startMs: Math.min(...words.map((word) => word.startMs)),
    endMs: Math.max(...words.map((word) => word.endMs)),
  };
}
