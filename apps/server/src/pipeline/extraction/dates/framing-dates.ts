import { createEndPattern, createPhrasePattern, createWordGap } from '../text/patterns';
import { findMatches, getWords, getWordsBefore, type Transcript } from '../text/transcript';
import type { DateCandidate, DateContext } from './date-candidate';
import { hasFirstPersonSubject } from './date-subject';

const RECORDING_DATE_PREFIX_PATTERN = createEndPattern(
  `(?:today(?: 's date)? is|todays date is|the date (?:today )?is|recording this)(?: ${createWordGap(5)}[^ .]+)?`,
);
const PRESENT_TENSE_PREFIX_PATTERN = createEndPattern(
  `(?:it (?:'s|is)|its|this is|today 's)(?: ${createWordGap(5)}[^ .]+)?`,
);

export const BIRTH_PREFIX_PATTERN = createEndPattern(
  `(?:i was|\\.) born(?: ${createWordGap(6)}[^ .]+)?`,
);
const MAX_INTRODUCTION_TOKEN_COUNT = 25;
const MIN_YEARS_AFTER_BIRTH = 10;

const CHILDHOOD_PATTERN = createPhrasePattern(`
  (?:when (?:i was|we were)|as) (?:just |only |still )?(?:an? )?(?:little |small |young |wee )?
  (?:boys?|girls?|kids?|child|children|lads?|lass)|
  when (?:i was|we were) (?:very )?(?:little|small)|growing up|in my childhood`);
const MAX_CHILDHOOD_AGE = 19;
const ENDING_PATTERN = createPhrasePattern(`
  died|passed (?:away|on)|closed|shut|demolished|(?:pulled|knocked|tore|torn) (?:it )?down|
  sold|retired|(?:went|been) back|ago|last year`);
const MAX_ENDING_VERB_DISTANCE = 4;
const MIN_BODY_TOKEN_COUNT = 35;
const MAX_EPILOGUE_TOKEN_COUNT = 25;

/** "Today is the third of May 2026". "It's 1962 and I'm on the boat" is a story in the present tense. */
function isRecordingDate(
  transcript: Transcript,
  { startIndex, yearStart }: DateCandidate,
  { recordedAt }: DateContext,
): boolean {
  const wordsBefore = getWordsBefore(transcript, startIndex);
  return (
    RECORDING_DATE_PREFIX_PATTERN.test(wordsBefore) ||
    (yearStart === recordedAt.getUTCFullYear() && PRESENT_TENSE_PREFIX_PATTERN.test(wordsBefore))
  );
}

/** "I was born in 1931. When I was twenty-two…", with no further period after that one. */
function isIntroduction(
  transcript: Transcript,
  candidate: DateCandidate,
  laterCandidates: DateCandidate[],
): boolean {
  if (!BIRTH_PREFIX_PATTERN.test(getWordsBefore(transcript, candidate.startIndex))) return false;
  const [nextCandidate] = laterCandidates;
  return (
    nextCandidate !== undefined &&
    nextCandidate.startIndex - candidate.endIndex <= MAX_INTRODUCTION_TOKEN_COUNT &&
    nextCandidate.yearStart - candidate.yearStart >= MIN_YEARS_AFTER_BIRTH &&
    hasFirstPersonSubject(transcript, nextCandidate) &&
    laterCandidates.every(
      ({ yearStart }) => Math.abs(yearStart - nextCandidate.yearStart) < MIN_YEARS_AFTER_BIRTH,
    )
  );
}

/** A last remark that dates an ending ("She died in 1979"), or adult life after a childhood story. */
function isEpilogue(
  transcript: Transcript,
  { startIndex, endIndex, yearStart }: DateCandidate,
  { birthYear }: DateContext,
): boolean {
  const isAtEnd =
    startIndex >= MIN_BODY_TOKEN_COUNT &&
    transcript.tokens.length - endIndex <= MAX_EPILOGUE_TOKEN_COUNT;
  if (!isAtEnd) return false;

  const clause = getWords(transcript, {
    startIndex: startIndex - MAX_ENDING_VERB_DISTANCE,
    endIndex,
  });
  if (clause.search(ENDING_PATTERN) >= 0) return true;
  const isAfterChildhood = birthYear !== null && yearStart > birthYear + MAX_CHILDHOOD_AGE;
  const [childhood] = findMatches(transcript, CHILDHOOD_PATTERN);
  return isAfterChildhood && childhood !== undefined && childhood.startIndex < MIN_BODY_TOKEN_COUNT;
}

/** Drops the dates that introduce or conclude a story. `candidates` are in order of position. */
export function removeFramingDates(
  transcript: Transcript,
  candidates: DateCandidate[],
  context: DateContext,
): DateCandidate[] {
  const bodyCandidates = candidates.filter(
    (candidate) =>
      !isRecordingDate(transcript, candidate, context) &&
      !isEpilogue(transcript, candidate, context),
  );
  const birth = bodyCandidates.find((candidate, index) =>
    isIntroduction(transcript, candidate, bodyCandidates.slice(index + 1)),
  );
  // The words "I was born" are a second candidate for the same year.
  return bodyCandidates.filter(({ yearStart }) => yearStart !== birth?.yearStart);
}
