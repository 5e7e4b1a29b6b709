import { createEndPattern, createStartPattern, createWordGap } from '../text/patterns';
import type { SentenceKind } from '../text/token';
import { getWords, getWordsAfter, getWordsBefore, type Transcript } from '../text/transcript';
import { PAST_PERFECT } from '../text/vocabulary';
import { type DateCandidate, type DateContext, MAX_AGE } from './date-candidate';

const SENTENCE_FACTORS: Record<SentenceKind, number> = {
  statement: 1,
  confirmed_question: 0.8,
  question: 0.3,
  denied_question: 0,
};

/** Words before a date that mark it as incidental, with the factor for its weight. */
const INCIDENTAL_PREFIXES: [RegExp, number][] = [
  [
    createEndPattern(
      `(?<!(?:i|we|he|she|they|dad|father) )(?:built|founded|established|invented|published|written|dates|dated|dating)(?: ${createWordGap(1)}back)?`,
    ),
    0.4,
  ],
  [createEndPattern('(?:goes|went|going|go) (?:right |way )?back to(?: the)?'), 0.5],
  [
    createEndPattern(
      '(?:songs?|music|records|hits|films?|movies?|clothes|furniture|styles?|something|ones) (?:from|of|out of)',
    ),
    0.4,
  ],
  [createEndPattern(`(?:he|she|they) (?:said|says|would say|used to say)(?: to me)?`), 0.55],
  [createEndPattern('like|unlike|than|compared (?:to|with)|not|wasnt'), 0.35],
  [
    createEndPattern(
      `(?:too young|too old|wasnt born|wasnt alive|(?:read|heard|learned|stories|book|film|movie) about)(?: ${createWordGap(3)}[^ .]+)?`,
    ),
    0.3,
  ],
  [
    createEndPattern(
      `(?:later|eventually|finally|since then|now|today|nowadays)(?: ${createWordGap(3)}[^ .]+)?`,
    ),
    0.7,
  ],
  [createEndPattern(`(?:who|which) ${createWordGap(4)}[^ .]+`), 0.7],
  [createEndPattern(`${PAST_PERFECT}(?: ${createWordGap(3)}[^ .]+)?`), 0.55],
  [createEndPattern(`(?:it|he|she|they) had been ${createWordGap(7)}[^ .]+`), 0.5],
  [createEndPattern('(?<!i )(?:was|were) born(?: [^ .]+){0,3}'), 0.75],
  [createEndPattern('(?:died|passed away|dead)(?: [^ .]+){0,2}'), 0.55],
];
/** These give the boundary of a period, which may be far from the story's events. */
const BOUNDARY_PATTERN = /(?:^| )(?:since|until|till|til)(?: |$)/;
const BOUNDARY_FACTOR = 0.65;
const BEFORE_BIRTH_FACTOR = 0.7;

const CORRECTION_PATTERN = createStartPattern(`
  (?:\\. )?(?:i think |oh |or |well |\\. )*
  (?:no|sorry|i mean|i meant|actually|rather|wait|make that|i tell a lie|excuse me|hang on)`);
const MAX_CORRECTION_DISTANCE = 10;

/** Drops impossible dates and lowers the weight of those that the context weakens. */
export function applyContextWeights(
  transcript: Transcript,
  candidates: DateCandidate[],
  context: DateContext,
): DateCandidate[] {
  const latestYear = Math.min(context.latestYear, (context.birthYear ?? Infinity) + MAX_AGE);
  return candidates
    .filter((candidate) => candidate.yearStart <= latestYear)
    .toSorted((first, second) => first.startIndex - second.startIndex)
    .map((candidate, index, sortedCandidates) => ({
      ...candidate,
      yearEnd: Math.min(candidate.yearEnd, latestYear),
      weight: isCorrected(transcript, candidate, sortedCandidates[index + 1])
        ? 0
        : candidate.weight * calculateContextFactor(transcript, candidate, context),
    }))
    .filter((candidate) => candidate.weight > 0);
}

function calculateContextFactor(
  transcript: Transcript,
  candidate: DateCandidate,
  { birthYear }: DateContext,
): number {
  const { startIndex } = candidate;
  const wordsBefore = getWordsBefore(transcript, startIndex);
  const prefixFactors = INCIDENTAL_PREFIXES.filter(([pattern]) => pattern.test(wordsBefore)).map(
    ([, factor]) => factor,
  );
  const prefix = getWords(transcript, { startIndex: startIndex - 1, endIndex: startIndex + 1 });
  const isBeforeBirth = birthYear !== null && candidate.yearEnd < birthYear;
  return (
    SENTENCE_FACTORS[transcript.tokens[startIndex]?.sentenceKind ?? 'statement'] *
    Math.min(1, ...prefixFactors, BOUNDARY_PATTERN.test(prefix) ? BOUNDARY_FACTOR : 1) *
    (isBeforeBirth ? BEFORE_BIRTH_FACTOR : 1)
  );
}

/** "In 1958, no, 1962": the teller replaces `candidate` with the date that follows it. */
function isCorrected(
  transcript: Transcript,
  candidate: DateCandidate,
  nextCandidate: DateCandidate | undefined,
): boolean {
  return (
    nextCandidate !== undefined &&
    nextCandidate.startIndex - candidate.endIndex <= MAX_CORRECTION_DISTANCE &&
    CORRECTION_PATTERN.test(getWordsAfter(transcript, candidate.endIndex))
  );
}
