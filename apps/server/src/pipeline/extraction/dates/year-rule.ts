import { createEndPattern, createPhrasePattern, createStartPattern } from '../text/patterns';
import type { TokenRange } from '../text/token';
import {
  countWords,
  findMatches,
  getWord,
  getWordsAfter,
  getWordsBefore,
  type PhraseMatch,
  type Transcript,
} from '../text/transcript';
import { FUNCTION_WORDS, MONTH, SEASON, UNIT } from '../text/vocabulary';
import { expandTwoDigitYear } from './century';
import { type DateCandidate, type DateContext, MAX_AGE } from './date-candidate';
import { countSubjectGenerations } from './date-subject';

const YEAR = '(?<year>(?:1[789]|20)\\d\\d|\\d\\d|(?:oh|o) \\d)';
const HEDGE =
  '(?:about|around|round|maybe|probably|roughly|approximately|like|say|circa|nearly|almost)';
const DAY = '(?:the )?(?:[1-3]?\\d(?:st|nd|rd|th)?|(?:[23]0 )?(?:first|second|third|[a-z]+th))';

const YEAR_PATTERN = createPhrasePattern(YEAR);
const RANGE_END_PATTERN = createStartPattern(
  `(?<link>to|till|til|until|through|and|or) (?:${HEDGE} )?(?:${MONTH} (?:of )?)?${YEAR}(?! (?:${UNIT}|years?)(?![^ ]))`,
);
const CALENDAR_PREFIX = `(?:the )?(?:${MONTH}(?: ${DAY})?|${SEASON}|(?:end|beginning|start|middle|part|class|storm|flood|floods|blizzard|drought|freeze|fires?|panic|crash|strike|election) of|early|late|mid|year)(?: of)?`;
const PREFIX_PATTERN = createEndPattern(`
  (?:(?:back in|in|on|from|between|during|by|since|until|till|til|before|after) )?
  (?:${HEDGE} )?(?:${CALENDAR_PREFIX})|
  (?:back in|in|from|between|during|by|since|until|till|til|before|after)(?: ${HEDGE})?|${HEDGE}`);
const TWO_DIGIT_PREFIX_PATTERN = createEndPattern(`
  (?:in|since|until|till|til)(?: ${HEDGE})?|${CALENDAR_PREFIX}|
  (?:(?:that|this|it) (?:was|wouldve been|would have been|would be|must have been)|(?:itd|thatd) be)(?: ${HEDGE})?`);
const TWO_DIGIT_RANGE_PREFIX_PATTERN = createEndPattern('from|between|\\.');
const ROUND_YEAR_PREFIX_PATTERN = createEndPattern(
  `(?:in|since|until|till|before|after|from|by|was|along)(?: ${HEDGE})?|${CALENDAR_PREFIX}`,
);
const DATE_PREPOSITION_PATTERN = createEndPattern(`in|since|until|till|during|${CALENDAR_PREFIX}`);
const IN_PREFIX_PATTERN = createEndPattern('(?<!\\d )in');
const HEDGE_PATTERN = new RegExp(`\\b${HEDGE}\\b`);

const LABEL_PREFIX_PATTERN = createEndPattern(`
  [$£€]|number(?: was| is)?|room|flight|route|highway|box|unit|apartment|extension|model|squadron|local|
  at|cost|costs|paid|pay|earned|worth|owed|population of|population was|altitude of`);
const QUANTITY_PATTERN = createStartPattern(
  `${UNIT}|years?|below|of (?:us|them|those|these)|in the shade|outside|a (?:week|month|year|day)`,
);
const STREET_PATTERN = createStartPattern(`
  (?:(?!(?:the|an?|on|in|to|we|i|and|my|our|at|that|when|\\w+ed) )[a-z0-9]+ ){1,3}
  (?:street|st|road|rd|avenue|ave|lane|drive|boulevard|terrace|crescent)`);
const MODEL_PREFIX_PATTERN = createEndPattern('an?|old|new|my|his|her|our|their');
const TEMPERATURE_PREFIX_PATTERN = createEndPattern(
  `(?:hot|heat|warm|cold|freezing|thermometer|temperature|fever) (?:[^ ]+ ){0,5}it was(?: ${HEDGE})?`,
);
const PAST_VERB_PATTERN = /^(?:\w+ed|went|came|got|took|left|began)$/;

const MAX_RANGE_YEARS = 60;
const MAX_DAY_OF_MONTH = 31;
const YEARS_PER_GENERATION = 25;

/** "1962", "nineteen oh eight", "the summer of '62", "from 1956 to '59". */
export function findYears(transcript: Transcript, context: DateContext): DateCandidate[] {
  const candidates: DateCandidate[] = [];
  const matches = findMatches(transcript, YEAR_PATTERN).filter((match) =>
    isYear(transcript, match),
  );
  const fullYear = matches.map(parseYear).find((year) => year >= 100) ?? null;
  for (const match of matches) {
    if (match.startIndex < (candidates.at(-1)?.endIndex ?? 0)) continue;
    const spokenYear = parseYear(match);
    const subjectContext = {
      ...context,
      latestYear: getSubjectLatestYear(transcript, match, context),
    };
    const year =
      spokenYear < 100 ? expandTwoDigitYear(spokenYear, subjectContext, fullYear) : spokenYear;
    candidates.push(createCandidate(transcript, match, year));
  }
  return candidates;
}

/** "Grandad came over in '24" is not 2024 when the teller was born in 1950. */
function getSubjectLatestYear(
  transcript: Transcript,
  match: TokenRange,
  { birthYear, latestYear }: DateContext,
): number {
  const generationCount = countSubjectGenerations(transcript, match);
  if (birthYear === null || generationCount === 0) return latestYear;
  return Math.min(latestYear, birthYear - generationCount * YEARS_PER_GENERATION + MAX_AGE);
}

function parseYear({ groups }: { groups?: PhraseMatch['groups'] }): number {
  return Number(groups?.year?.replace(/\D/g, ''));
}

function isYear(transcript: Transcript, match: PhraseMatch): boolean {
  const wordsBefore = getWordsBefore(transcript, match.startIndex);
  const wordsAfter = getWordsAfter(transcript, match.endIndex);
  const token = transcript.tokens[match.endIndex - 1];
  if (/^['’‘]/.test(token?.text ?? '')) return true;
  if (LABEL_PREFIX_PATTERN.test(wordsBefore)) return false;

  const isFullYear = parseYear(match) >= 100;
  if (isFullYear && DATE_PREPOSITION_PATTERN.test(wordsBefore) && parseYear(match) % 100 !== 0)
    return true;
  if (
    !token?.hasPauseAfter &&
    (QUANTITY_PATTERN.test(wordsAfter) || STREET_PATTERN.test(wordsAfter))
  ) {
    return false;
  }
  if (!isFullYear) return isTwoDigitYear(transcript, match);
  return parseYear(match) % 100 !== 0 || ROUND_YEAR_PREFIX_PATTERN.test(wordsBefore);
}

/** Without an apostrophe, two digits are a year only after a word that introduces a date. */
function isTwoDigitYear(transcript: Transcript, match: PhraseMatch): boolean {
  const wordsBefore = getWordsBefore(transcript, match.startIndex);
  if (TEMPERATURE_PREFIX_PATTERN.test(wordsBefore)) return false;
  const canBeDayOfMonth =
    /^\d\d$/.test(match.groups.year ?? '') && parseYear(match) <= MAX_DAY_OF_MONTH;
  // A small number may be a day of the month or a count, except in "back in twenty-nine".
  const isTwentiesYear = parseYear(match) > 20 && IN_PREFIX_PATTERN.test(wordsBefore);
  if (canBeDayOfMonth && !isTwentiesYear)
    return wordsBefore.endsWith(' of') && TWO_DIGIT_PREFIX_PATTERN.test(wordsBefore);

  const wordsAfter = getWordsAfter(transcript, match.endIndex);
  if (wordsAfter.startsWith('was the year')) return true;
  if (RANGE_END_PATTERN.test(wordsAfter) && TWO_DIGIT_RANGE_PREFIX_PATTERN.test(wordsBefore))
    return parseYear(match) % 5 !== 0;
  const nextWord = getWord(transcript, match.endIndex);
  const endsPhrase =
    transcript.tokens[match.endIndex - 1]?.hasPauseAfter === true ||
    FUNCTION_WORDS.has(nextWord) ||
    PAST_VERB_PATTERN.test(nextWord) ||
    !nextWord.endsWith('s');
  return endsPhrase && TWO_DIGIT_PREFIX_PATTERN.test(wordsBefore);
}

/** "A 1957 Chevy" dates the car. "The 1947 flood" dates the story, unless something else does. */
function getYearWeight(transcript: Transcript, { startIndex, endIndex }: TokenRange): number {
  if (MODEL_PREFIX_PATTERN.test(getWordsBefore(transcript, startIndex))) return 0.3;
  const isAttributive =
    getWord(transcript, startIndex - 1) === 'the' &&
    !FUNCTION_WORDS.has(getWord(transcript, endIndex));
  return isAttributive ? 0.65 : 1;
}

function createCandidate(transcript: Transcript, match: TokenRange, year: number): DateCandidate {
  const wordsBefore = getWordsBefore(transcript, match.startIndex);
  const prefix = PREFIX_PATTERN.exec(wordsBefore)?.[0] ?? '';
  const candidate = {
    startIndex: match.startIndex - countWords(prefix),
    endIndex: match.endIndex,
    yearStart: year,
    yearEnd: year,
    isApproximate: HEDGE_PATTERN.test(prefix),
    weight: getYearWeight(transcript, match),
  };
  return extendRange(transcript, candidate);
}

function extendRange(transcript: Transcript, candidate: DateCandidate): DateCandidate {
  const rangeEnd = RANGE_END_PATTERN.exec(getWordsAfter(transcript, candidate.endIndex));
  if (!rangeEnd) return candidate;
  const isAlternative = rangeEnd.groups?.link === 'or';
  const spokenYear = parseYear(rangeEnd);
  const earliestYear = candidate.yearStart - (isAlternative ? 10 : 0);
  const otherYear =
    spokenYear >= 100
      ? spokenYear
      : earliestYear + ((spokenYear - (earliestYear % 100) + 100) % 100);
  if (otherYear < earliestYear || otherYear - candidate.yearStart > MAX_RANGE_YEARS)
    return candidate;
  return {
    ...candidate,
    endIndex: candidate.endIndex + countWords(rangeEnd[0]),
    yearStart: Math.min(candidate.yearStart, otherYear),
    yearEnd: Math.max(candidate.yearStart, otherYear),
    isApproximate: candidate.isApproximate || isAlternative,
  };
}
