import { UNLIKELY_POPULATION } from '../../geocoding/geocoder';
import { GIVEN_NAMES } from '../people/given-names';
import { HONORIFIC } from '../people/name-context';
import { createEndPattern, createStartPattern } from '../text/patterns';
import type { TokenRange } from '../text/token';
import {
  getJoinedWordsAfter,
  getWord,
  getWords,
  getWordsAfter,
  getWordsBefore,
  isSentenceStart,
  type Transcript,
} from '../text/transcript';
import { FACILITY_NOUN, isDictionaryWord } from '../text/vocabulary';
import { isNameWord } from './name-ranges';
import type { PlaceCue } from './place-cues';
import { ARTICLE_PLACE_PATTERN, NON_PLACE_WORDS, WORD_LIKE_PLACES } from './place-words';

const LOCAL_FACILITY_PATTERN = createStartPattern(
  '(?:district |general |base |public |high |primary |railway |train |air force )?(?:hospital|infirmary|school|station|airport|harbou?r|docks|university|cathedral|council|show|base|field)|high',
);
const FACILITY_PATTERN = createStartPattern(`${FACILITY_NOUN}|county|state`);
const PERSON_PREFIX_PATTERN = createEndPattern(
  `${HONORIFIC}|president|governor|senator|general|captain|colonel|judge|professor|king|queen|prince|lord|lady|sir|saint|st|hurricane|named|uss|hms|hmas|ss|destroyer|cruiser|battleship|liner|steamer|lake|camp|fort|mount`,
);

/** Minimum population by cue: for a distinctive name, and for one that is also a word or a given name. */
const MIN_POPULATIONS: Record<PlaceCue, [number, number]> = {
  residence: [0, 2_000],
  setting: [0, 10_000],
  background: [0, 10_000],
  weak: [5_000, 100_000],
  incidental: [5_000, 100_000],
  none: [50_000, 1_000_000],
};
const MIN_UNCASED_POPULATION = 2_000;
const MIN_WORD_LIKE_POPULATION = 20_000;
const MIN_FACILITY_POPULATION = 8_000;

/** "Penrith Hospital" is in Penrith, whereas "Oxford Street" is not in Oxford. */
export function isLocalFacility(transcript: Transcript, range: TokenRange): boolean {
  return LOCAL_FACILITY_PATTERN.test(getJoinedWordsAfter(transcript, range));
}

/** How populous a location must be for these words to be taken as its name. */
export function calculateMinPopulation(
  transcript: Transcript,
  range: TokenRange,
  cue: PlaceCue,
): number {
  const name = getWords(transcript, range);
  const words = name.split(' ');
  const firstToken = transcript.tokens[range.startIndex];
  const hasArticle = getWord(transcript, range.startIndex - 1) === 'the';
  if (ARTICLE_PLACE_PATTERN.test(name) && hasArticle) return 0;
  if (NON_PLACE_WORDS.has(name) || name === 'states' || isPartOfOtherName(transcript, range))
    return UNLIKELY_POPULATION;

  const hasCaseEvidence =
    firstToken?.isCapitalized === true && !isSentenceStart(transcript, range.startIndex);
  const isCommonWords = words.every(isDictionaryWord);
  const isWordLikePlace = WORD_LIKE_PLACES.has(name);
  if (isCommonWords && !hasCaseEvidence && words.length === 1) {
    const isCued = ['residence', 'setting', 'background'].includes(cue);
    return isWordLikePlace && isCued && !hasArticle
      ? MIN_WORD_LIKE_POPULATION
      : UNLIKELY_POPULATION;
  }

  const isDistinctive =
    words.length > 1 ? hasCaseEvidence || !isCommonWords : !isCommonWords && !GIVEN_NAMES.has(name);
  const [distinctiveMinimum, ambiguousMinimum] = MIN_POPULATIONS[cue];
  return Math.max(
    isDistinctive || isWordLikePlace ? distinctiveMinimum : ambiguousMinimum,
    hasCaseEvidence || cue === 'residence' ? 0 : MIN_UNCASED_POPULATION,
    isLocalFacility(transcript, range) ? MIN_FACILITY_POPULATION : 0,
    hasArticle ? MIN_POPULATIONS.weak[1] : 0,
    name.length <= 3 && !firstToken?.isCapitalized ? MIN_POPULATIONS.none[1] : 0,
  );
}

/** The words are part of a person's, street's or organisation's name. */
function isPartOfOtherName(transcript: Transcript, range: TokenRange): boolean {
  const previousToken = transcript.tokens[range.startIndex - 1];
  if (previousToken && !previousToken.hasPauseAfter) {
    if (PERSON_PREFIX_PATTERN.test(getWordsBefore(transcript, range.startIndex))) return true;
    if (GIVEN_NAMES.has(previousToken.word) && isNameWord(previousToken)) return true;
    const isDirection = /^(?:north|south|east|west)(?:ern)?$|^(?:central|old|greater)$/.test(
      previousToken.word,
    );
    const isInsideName = previousToken.isCased && isNameWord(previousToken) && !isDirection;
    if (isInsideName && !isSentenceStart(transcript, range.startIndex - 1)) return true;
  }
  const nextToken = transcript.tokens[range.endIndex];
  if (transcript.tokens[range.endIndex - 1]?.hasPauseAfter || isLocalFacility(transcript, range))
    return false;
  if (nextToken?.isCased) return isNameWord(nextToken) || nextToken.word === 'county';
  return FACILITY_PATTERN.test(getWordsAfter(transcript, range.endIndex));
}
