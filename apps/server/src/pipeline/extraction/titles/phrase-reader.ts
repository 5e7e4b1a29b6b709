import { createStartPattern, createWordSet } from '../text/patterns';
import { POSSESSIVE, type Token } from '../text/token';
import { getWord, type Transcript } from '../text/transcript';
import {
  CALENDAR_WORDS,
  DETERMINERS,
  FACILITY_NOUN,
  FUNCTION_WORDS,
  isDictionaryWord,
  IRREGULAR_VERB_FORMS,
  isProperNoun,
  PREPOSITIONS,
} from '../text/vocabulary';
import { GENERIC_NOUNS } from './event-verbs';

const MAX_NOUN_WORD_COUNT = 4;
const MAX_COMPLEMENT_WORD_COUNT = 7;
const TITLE_DETERMINERS = createWordSet('a an the my our');
const PARTICLES = createWordSet('back out up down over off away home');
const ATTACHING_PREPOSITIONS = createWordSet(
  'in at on to from of with for into across through called named',
);
const LY_NOUNS = createWordSet('family italy sicily assembly rally lily belly jelly supply july');

const ING_NOUNS = createWordSet(
  'landing wedding building meeting training crossing pudding ring spring',
);
const FACILITY_PATTERN = createStartPattern(FACILITY_NOUN);

/** Without punctuation, an ordinary word after a name probably belongs to the next sentence. */
function startsNextSentence(transcript: Transcript, index: number): boolean {
  const word = getWord(transcript, index);
  if (transcript.tokens[index]?.isCased || !isProperNoun(getWord(transcript, index - 1)))
    return false;
  return !isProperNoun(word) && !FACILITY_PATTERN.test(word);
}

/** Includes the dialect spelling "farmin". */
function isGerund({ tokens }: Transcript, index: number): boolean {
  const token = tokens[index];
  if (!token || token.isCapitalized) return false;
  const { word } = token;
  return (
    word.endsWith('ing') ||
    (word.endsWith('in') && !isDictionaryWord(word) && isDictionaryWord(`${word}g`))
  );
}

function isNounWord(token: Token | undefined, followsDeterminer: boolean): boolean {
  if (!token || FUNCTION_WORDS.has(token.word) || !/^\p{L}/u.test(token.word)) return false;
  if (CALENDAR_WORDS.has(token.word)) return followsDeterminer || token.word === 'christmas';
  if (token.isCapitalized) return true;
  if (IRREGULAR_VERB_FORMS.has(token.word)) return false;
  if (token.word.endsWith('ly')) return LY_NOUNS.has(token.word) || followsDeterminer;
  return followsDeterminer || !/...(?<!e)(?:ed)$|^(?:died|used)$/.test(token.word);
}

/** The end of the noun phrase at `startIndex` ("my Dad's farm"), or null if it is vague or absent. */
function readNounPhrase(transcript: Transcript, startIndex: number): number | null {
  const { tokens } = transcript;
  const hasDeterminer = TITLE_DETERMINERS.has(getWord(transcript, startIndex));
  const nounIndex = startIndex + (hasDeterminer ? 1 : 0);
  if (hasDeterminer && tokens[startIndex]?.hasPauseAfter) return null;

  let index = nounIndex;
  while (isNounWord(tokens[index], hasDeterminer && index === nounIndex)) {
    const isTrailingParticiple =
      index > nounIndex &&
      /ing$/.test(getWord(transcript, index)) &&
      !isNounWord(tokens[index + 1], false);
    if (
      isTrailingParticiple &&
      !tokens[index]?.isCapitalized &&
      !ING_NOUNS.has(getWord(transcript, index))
    )
      break;
    if (index > nounIndex && startsNextSentence(transcript, index)) break;
    index += 1;
    if (tokens[index - 1]?.hasPauseAfter) break;
    if (getWord(transcript, index) === POSSESSIVE && isNounWord(tokens[index + 1], true))
      index += 1;
  }
  const head = getWord(transcript, index - 1);
  const isSpecific =
    index > nounIndex && index - nounIndex <= MAX_NOUN_WORD_COUNT && !GENERIC_NOUNS.has(head);
  if (!isSpecific || (/ed$/.test(head) && head.length > 4 && !tokens[index - 1]?.isCapitalized))
    return null;
  if (getWord(transcript, index) === POSSESSIVE && tokens[index - 1]?.isCapitalized)
    return index + 1;
  // "The top of" cannot stand without what follows.
  const needsComplement = getWord(transcript, index) === 'of' && !tokens[index - 1]?.hasPauseAfter;
  return needsComplement ? readNounPhrase(transcript, index + 1) : index;
}

/** A noun phrase and, if it fits, the prepositional phrase after it: "my first job in town". */
export function readExtendedNounPhrase(
  transcript: Transcript,
  startIndex: number,
  maxEndIndex: number,
): number | null {
  const endIndex = readNounPhrase(transcript, startIndex);
  if (endIndex === null || endIndex > maxEndIndex) return null;
  const preposition = getWord(transcript, endIndex);
  if (transcript.tokens[endIndex - 1]?.hasPauseAfter || !ATTACHING_PREPOSITIONS.has(preposition))
    return endIndex;
  const extendedEndIndex = readNounPhrase(transcript, endIndex + 1);
  const isInfinitive =
    preposition === 'to' &&
    !DETERMINERS.has(getWord(transcript, endIndex + 1)) &&
    transcript.tokens[endIndex + 1]?.isCased &&
    !transcript.tokens[endIndex + 1]?.isCapitalized;
  return extendedEndIndex !== null && extendedEndIndex <= maxEndIndex && !isInfinitive
    ? extendedEndIndex
    : endIndex;
}

/** The end of what follows a verb: "back to Leeds", "how to swim", "the Navy". */
export function readComplement(transcript: Transcript, startIndex: number): number | null {
  let index = startIndex;
  if (PARTICLES.has(getWord(transcript, index)) || getWord(transcript, index) === 'how') index += 1;
  if (PREPOSITIONS.has(getWord(transcript, index)) || getWord(transcript, index) === 'as')
    index += 1;
  const hasPause = transcript.tokens
    .slice(startIndex - 1, index)
    .some((token) => token.hasPauseAfter);
  // "Started farming" would give "Starting farming".
  if (hasPause || [startIndex, index].some((wordIndex) => isGerund(transcript, wordIndex)))
    return null;

  const maxEndIndex = startIndex + MAX_COMPLEMENT_WORD_COUNT;
  const endIndex = readExtendedNounPhrase(transcript, index, maxEndIndex);
  if (endIndex === null) return null;
  // In "learned to drive a tractor" the word after "to" is a verb, which keeps its object.
  const hasObject =
    getWord(transcript, index - 1) === 'to' &&
    endIndex === index + 1 &&
    TITLE_DETERMINERS.has(getWord(transcript, endIndex)) &&
    !transcript.tokens[index]?.hasPauseAfter;
  return (hasObject ? readExtendedNounPhrase(transcript, endIndex, maxEndIndex) : null) ?? endIndex;
}
