import type { YearRange } from '../../filing';
import {
  MIN_SETTING_SCORE,
  type PlaceMention,
  UNLIKELY_POPULATION,
} from '../../geocoding/geocoder';
import type { DateCandidate } from '../dates/date-candidate';
import { createStartPattern } from '../text/patterns';
import { collectIndexes, SENTENCE_END, type TokenRange } from '../text/token';
import {
  getOriginalText,
  getWord,
  getWords,
  getWordsAfter,
  type Transcript,
} from '../text/transcript';
import { FACILITY_NOUN, isDictionaryWord } from '../text/vocabulary';
import { calculateMinPopulation, isLocalFacility } from './name-plausibility';
import { isNameWord, listNameRanges } from './name-ranges';
import { classifyPlaceCue, type PlaceCue } from './place-cues';
import { ARTICLE_PLACE_PATTERN, STATE_BY_ABBREVIATION } from './place-words';

const SETTING_SCORES: Record<PlaceCue, number> = {
  residence: 3,
  setting: 2,
  background: 1.5,
  weak: 1.5,
  none: 1,
  incidental: 0,
};
const FACILITY_SCORE = 1.5;
const MAX_RESIDENCE_DATE_DISTANCE = 8;
const FACILITY_NAME_PATTERN = new RegExp(`(?:^| )${FACILITY_NOUN}$`);
const AREA_NOUN_PATTERN = createStartPattern('area|district|region|suburbs|countryside');
const MODIFIED_NOUN_PATTERN = createStartPattern(
  "'s|border|coast|office|plant|motors?|papers?|newspaper|team|accent|style|train|bus|boat|government|embassy",
);

/** `excludedRanges` hold words that other rules have identified, such as people's names. */
export function findPlaceMentions(
  transcript: Transcript,
  excludedRanges: TokenRange[],
  dates: DateCandidate[],
): PlaceMention[] {
  const cueByEndIndex = new Map<number, PlaceCue>();
  return listNameRanges(transcript, collectIndexes(excludedRanges)).map((range) => {
    const ownCue = classifyPlaceCue(transcript, range);
    const cue = ownCue === 'none' ? inheritListCue(transcript, range, cueByEndIndex) : ownCue;
    const minPopulation = calculateMinPopulation(transcript, range, cue);
    const isProperName =
      transcript.tokens[range.startIndex]?.isCased ||
      !isDictionaryWord(getWord(transcript, range.endIndex - 1));
    if (minPopulation < UNLIKELY_POPULATION && isProperName && cue !== 'none')
      cueByEndIndex.set(range.endIndex, cue);
    const settingScore = calculateSettingScore(transcript, range, cue);
    return {
      ...range,
      name: getName(transcript, range),
      minPopulation,
      settingScore,
      isCertain:
        ownCue === 'residence' &&
        minPopulation < UNLIKELY_POPULATION &&
        settingScore >= MIN_SETTING_SCORE &&
        isWholeWrittenName(transcript, range),
      residence:
        ownCue === 'residence' && settingScore > 0
          ? findResidenceYears(transcript, range, dates)
          : null,
    };
  });
}

/** In "we went to Rome, Naples and Bari" each name shares the first one's cue. */
function inheritListCue(
  transcript: Transcript,
  { startIndex }: TokenRange,
  cueByEndIndex: Map<number, PlaceCue>,
): PlaceCue {
  const hasConjunction = /^(?:and|or|then)$/.test(getWord(transcript, startIndex - 1));
  return cueByEndIndex.get(startIndex - (hasConjunction ? 1 : 0)) ?? 'none';
}

function calculateSettingScore(transcript: Transcript, range: TokenRange, cue: PlaceCue): number {
  const sentenceKind = transcript.tokens[range.startIndex]?.sentenceKind;
  if (sentenceKind === 'denied_question') return 0;
  const isIndirect = sentenceKind === 'question' || isAttributive(transcript, range);
  const maxScore = isLocalFacility(transcript, range) ? FACILITY_SCORE : Infinity;
  return Math.min(SETTING_SCORES[cue], isIndirect ? SETTING_SCORES.none : maxScore);
}

/** "The Boston train", "Leeds's team": the name describes something that may be anywhere. */
function isAttributive(transcript: Transcript, range: TokenRange): boolean {
  const wordsAfter = getWordsAfter(transcript, range.endIndex);
  if (AREA_NOUN_PATTERN.test(wordsAfter) || isLocalFacility(transcript, range)) return false;
  const hasArticle = getWord(transcript, range.startIndex - 1) === 'the';
  if (hasArticle && !ARTICLE_PLACE_PATTERN.test(getWords(transcript, range))) return true;
  return (
    !transcript.tokens[range.endIndex - 1]?.hasPauseAfter && MODIFIED_NOUN_PATTERN.test(wordsAfter)
  );
}

function getName(transcript: Transcript, range: TokenRange): string {
  const previousToken = transcript.tokens[range.startIndex - 1];
  const followsTown = previousToken?.isCapitalized && previousToken.hasPauseAfter;
  const stateName = followsTown
    ? STATE_BY_ABBREVIATION.get(getWords(transcript, range))
    : undefined;
  const text = getOriginalText(transcript, range);
  return stateName ?? (/^(?:\p{L}\.)+$/u.test(text) ? text.replaceAll('.', '') : text);
}

function isWholeWrittenName(transcript: Transcript, range: TokenRange): boolean {
  const lastToken = transcript.tokens[range.endIndex - 1];
  const words = getWords(transcript, range);
  const isNameContinued =
    !lastToken?.hasPauseAfter &&
    (isNameWord(transcript.tokens[range.endIndex]) || getWord(transcript, range.endIndex) === "'s");
  return (
    lastToken?.isCased === true &&
    lastToken.isCapitalized &&
    !isNameContinued &&
    !/ (?:and|on) /.test(words) &&
    !FACILITY_NAME_PATTERN.test(words)
  );
}

/** The years come from the nearest date in the same sentence. */
function findResidenceYears(
  transcript: Transcript,
  range: TokenRange,
  dates: DateCandidate[],
): YearRange {
  const date = dates.find((candidate) => {
    const gapRange = {
      startIndex: Math.min(candidate.endIndex, range.endIndex),
      endIndex: Math.max(candidate.startIndex, range.startIndex),
    };
    const isNear = gapRange.endIndex - gapRange.startIndex <= MAX_RESIDENCE_DATE_DISTANCE;
    return isNear && !getWords(transcript, gapRange).includes(SENTENCE_END);
  });
  if (!date) return { yearFrom: null, yearTo: null };
  const prefix = getWords(transcript, {
    startIndex: date.startIndex - 1,
    endIndex: date.startIndex + 1,
  });
  if (/\b(?:until|till|til)\b/.test(prefix)) return { yearFrom: null, yearTo: date.yearEnd };
  return { yearFrom: date.yearStart, yearTo: date.yearEnd > date.yearStart ? date.yearEnd : null };
}
