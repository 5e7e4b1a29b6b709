import { AMBIGUOUS_NAMES, GIVEN_NAMES, WORD_LIKE_NAMES } from '../people/given-names';
import { KINSHIP_TERMS } from '../people/kinship-terms';
import { POSSESSIVE, SENTENCE_END, type Token, type TokenRange } from '../text/token';
import { getOriginalText, isSentenceStart, type Transcript } from '../text/transcript';
import { CALENDAR_WORDS, FUNCTION_WORDS, isProperNoun } from '../text/vocabulary';

export const MAX_TITLE_LENGTH = 60;

/** The teller's words without fillers, with years in digits and capitals restored on names. */
export function formatWords(transcript: Transcript, { startIndex, endIndex }: TokenRange): string {
  let text = '';
  for (const [offset, token] of transcript.tokens.slice(startIndex, endIndex).entries()) {
    const previousToken = transcript.tokens[startIndex + offset - 1];
    const gap =
      transcript.sentenceTexts[token.sentenceIndex]?.slice(
        previousToken?.endOffset,
        token.startOffset,
      ) ?? '';
    const separator = /^(?:-|\. |)$/.test(gap) ? gap : ' ';
    text +=
      (offset === 0 ? '' : separator) +
      formatWord(token, isSentenceStart(transcript, startIndex + offset));
  }
  return text;
}

function formatWord(token: Token, startsSentence: boolean): string {
  const { word, text } = token;
  if (word === 'i') return 'I';
  if (/^\d{4}s?$/.test(word)) return word;
  if (startsSentence && FUNCTION_WORDS.has(word)) return text.toLowerCase();
  if (token.isCased || word === POSSESSIVE || FUNCTION_WORDS.has(word) || KINSHIP_TERMS.has(word))
    return text;
  const needsCapital =
    CALENDAR_WORDS.has(word) ||
    AMBIGUOUS_NAMES.has(word) ||
    isProperNoun(word) ||
    (GIVEN_NAMES.has(word) && !WORD_LIKE_NAMES.has(word));
  return needsCapital ? capitalizeText(text) : text;
}

export function formatFirstSentence(transcript: Transcript): string {
  const endIndex = transcript.tokens.findIndex(({ word }) => word === SENTENCE_END);
  const range = { startIndex: 0, endIndex };
  return transcript.tokens[0]?.isCased
    ? getOriginalText(transcript, range)
    : formatWords(transcript, range);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
