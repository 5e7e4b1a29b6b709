import { foldText } from '../../../features/gazetteer/name-key';
import { parseSpokenNumber } from './number-words';
import { createEndPattern, createWordSet } from './patterns';
import { POSSESSIVE, SENTENCE_END, type Token } from './token';

const NUMBER = String.raw`(?:(?<![\p{L}\d])['’‘])?\d+(?:[,.:]\d+)*(?:(?:['’]?s|st|nd|rd|th)\b)?`;
const INITIALS = String.raw`(?:\p{L}\.){2,}`;
const WORD = String.raw`\p{L}[\p{L}\p{M}]*(?:['’](?!s\b)\p{L}+)*`;
const RANGE_DASH = String.raw`(?<=\d)[-–](?=['’]?\d)`;
const PUNCTUATION = String.raw`\.{2,}|[.!?,;:—…()"“”]|--| [-–]`;
const TOKEN_PATTERN = new RegExp(
  [NUMBER, INITIALS, String.raw`(?<=\p{L})['’]s\b`, WORD, '[$£€]', RANGE_DASH, PUNCTUATION].join(
    '|',
  ),
  'gu',
);

const FILLERS = createWordSet('uh um er erm uhm hmm mm');
const ABBREVIATIONS = createWordSet('mr mrs ms dr st mt ft rev prof capt col gen lt sgt jr sr');
const MAX_NUMBER_WORD_COUNT = 5;
/** "I was eighteen nineteen" gives two ages, not a year. */
const AGE_PREFIX_PATTERN = createEndPattern('(?:i|we|he|she) (?:was|were)(?: about| only| maybe)?');

/** Splits one sentence into tokens. The last token is always `SENTENCE_END`. */
export function tokenizeSentence(text: string, sentenceIndex: number): Token[] {
  const isCased = /[.,!?]/.test(text) && /\p{Lu}/u.test(text);
  const createToken = (word: string, tokenText: string, startOffset: number): Token => ({
    word,
    text: tokenText,
    sentenceIndex,
    startOffset,
    endOffset: startOffset + tokenText.length,
    isCapitalized: /^\p{Lu}/u.test(tokenText),
    isCased,
    hasPauseAfter: false,
    sentenceKind: 'statement',
  });

  const tokens: Token[] = [];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const word = normalizeWord(match[0]);
    const previousToken = tokens.at(-1);
    if (word === SENTENCE_END) {
      if (previousToken && canEndSentence(previousToken))
        tokens.push(createToken(word, match[0], match.index));
    } else if (word === '') {
      if (previousToken) previousToken.hasPauseAfter = true;
    } else if (!FILLERS.has(word)) {
      tokens.push(createToken(word, match[0], match.index));
    }
  }
  if (tokens.length > 0 && tokens.at(-1)?.word !== SENTENCE_END) {
    tokens.push(createToken(SENTENCE_END, '', text.length));
  }
  return mergeNumberWords(tokens, text);
}

/** Gives an empty string for punctuation inside a sentence. */
function normalizeWord(text: string): string {
  if (/^[a-z]{2,}$/i.test(text)) return text.toLowerCase();
  if (/^[.!?]$/.test(text)) return SENTENCE_END;
  if (/^['’]?s$/.test(text)) return POSSESSIVE;
  if (/^[$£€]$/.test(text)) return text;
  if (/\d/.test(text)) return text.replace(/['’‘]/g, '');
  return /^[-–]$/.test(text) ? 'to' : foldText(text).replaceAll(' ', '');
}

function canEndSentence(previousToken: Token): boolean {
  const isInitial =
    previousToken.isCapitalized && previousToken.text.length === 1 && previousToken.word !== 'i';
  return (
    previousToken.word !== SENTENCE_END && !ABBREVIATIONS.has(previousToken.word) && !isInitial
  );
}

function mergeNumberWords(tokens: Token[], text: string): Token[] {
  const mergedTokens: Token[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const nextTokens = tokens.slice(index, index + MAX_NUMBER_WORD_COUNT);
    const pauseIndex = nextTokens.findIndex((candidate) => candidate.hasPauseAfter);
    const words = nextTokens.slice(0, pauseIndex < 0 ? undefined : pauseIndex + 1).map(getWord);
    const followsAgePrefix = AGE_PREFIX_PATTERN.test(mergedTokens.slice(-3).map(getWord).join(' '));
    const number = parseSpokenNumber(words, !followsAgePrefix);
    const { endOffset, hasPauseAfter } = nextTokens[(number?.wordCount ?? 1) - 1] ?? token;
    const numberText = text.slice(token.startOffset, endOffset);
    mergedTokens.push(
      number
        ? { ...token, word: number.digits, text: numberText, endOffset, hasPauseAfter }
        : token,
    );
    nextIndex = index + (number?.wordCount ?? 1);
  }
  return mergedTokens;
}

function getWord(token: Token): string {
  return token.word;
}
