import { parseOrdinal } from '../text/number-words';
import {
  createEndPattern,
  createPhrasePattern,
  createStartPattern,
  createAlternation,
} from '../text/patterns';
import {
  findMatches,
  getWord,
  getWordsAfter,
  getWordsBefore,
  type PhraseMatch,
  type Transcript,
} from '../text/transcript';
import { FUNCTION_WORDS, UNIT } from '../text/vocabulary';
import type { DateCandidate, DateContext } from './date-candidate';
import { DECADE_PART, getDecadePartOffsets } from './decade-rule';

const HEDGES = `(?:${createAlternation(`
  about around round bout only just nearly almost barely maybe probably perhaps like not quite yet
  still then already all of over past going goin on turning turned aged oh say some roughly but
  scarcely hardly approximately between more moren than no close to nigh now well`)} |i (?:think|guess|reckon|suppose|believe) ){0,4}`;
const AGE_NOUN = createAlternation(
  'boy girl lad lass kid child youth youngster man woman bride teenager',
);
const AGE =
  '(?<age>\\d\\d?)(?:(?: or| to| going on)? (?<secondAge>\\d\\d?))?(?: years? (?:old|of age))?';
const FIRST_PERSON_COPULA = `(?:i (?:\\w+ly |only |just |then )?(?:was|wuz|wasnt|warnt|werent|were|turned|reached|became|got to be|had (?:just |only )?turned)|
  (?:i (?:must|would|might|couldnt|cant|could not)(?: only)? have|i (?:mustve|wouldve)|id(?: only)? have) been|
  i would be|id be|id (?:just )?turned|we were (?:both|all))`;

const FIRST_PERSON_AGE_PATTERN = createPhrasePattern(
  `(?:when )?${FIRST_PERSON_COPULA} ${HEDGES}(?:an? (?:\\w+ ){0,2}${AGE_NOUN} (?:of )?${HEDGES}|an? (?=\\d+ year old))?${AGE}`,
);
const SUBJECTLESS_AGE_PATTERN = createPhrasePattern(`
  (?:(?:at|by|from) (?:the )?(?:\\w+ )?age (?:of )?|aged |(?:as )?an? (?:\\w+ )?${AGE_NOUN} of |
  (?:when|being) (?=${HEDGES}\\d+ years)|(?<=i was (?:[^ .]+ ){1,6})(?=${HEDGES}\\d+ years old)|
  (?<=(?:school|home|married|work|working|started|joined|enlisted|retired|orphaned|army|navy|mill) )at (?=(?:1[2-9]|[2-6]\\d) (?!\\d))|at (?=\\d+ years (?:old|of age))|
  at (?=1[3-9] (?:\\.|and|but|in|to|with|that|so|because|i)(?![^ ]))|as an? (?=\\d+ year old)|
  (?<=(?:^|\\. |and |so |but ))at (?=(?:1[3-9]|[2-9]\\d) i ))${HEDGES}${AGE}`);
const OTHER_SUBJECT_PATTERN = createEndPattern(`
  (?:he|she|they|who|him|died|(?:my|his|her|their) (?:father|mother|dad|mum|mom|brother|sister|son|daughter))
  (?: (?!i |me |we )[^ .]+){0,6}`);
const OTHER_SUBJECT_AFTER_PATTERN = createStartPattern('he|she|they|who');
const FIRST_PERSON_AFTER_PATTERN = createStartPattern('i');
const NOT_AN_AGE_PATTERN = createStartPattern(`
  ${UNIT}|of|in line|
  years? (?:older|younger|in|at|with|on|there|behind|ahead|away|into|a)|and a half (?:hours|miles|months)`);

const HYPOTHETICAL_PREFIX_PATTERN = createEndPattern(
  '(?<!(?:know|sure|remember|recall) )if(?: only)?|wish(?:ed)?|as though|(?:feel|felt) like',
);
const PLURAL_NOUN_PATTERN = /^(?!years$)[a-z]+[^sui]s$/;

const ORDINAL = '(?<ordinal>(?:\\d0 )?(?:first|second|third|\\w+th|\\d+(?:st|nd|rd)))';
const BIRTHDAY_PATTERN = createPhrasePattern(
  `my ${ORDINAL} birthday|in my (?<yearOfLife>\\w+th) year(?! (?:of|at|in|as|there) )`,
);
const GRADE_PATTERN = createPhrasePattern(
  `(?:when )?i was (?:only |about )?in (?:about )?(?:the )?(?:${ORDINAL} (?:grade|class)|(?:grade|year) (?<grade>\\d\\d?))`,
);
const AGE_DECADE_PATTERN = createPhrasePattern(
  `(?:when )?i was (?:\\w+ )?in my (?:${DECADE_PART} )?(?:(?<decade>\\d0)s|teens)`,
);
const FIRST_GRADE_AGE = 6;

/** Phrases that fix the teller's age: pattern, youngest age, oldest age, weight. */
const LIFE_STAGES: [RegExp, number, number, number][] = [
  [createPhrasePattern('i was born(?:ed)?(?! again| with| to be| that way| an? )'), 0, 0, 0.7],
  [
    createPhrasePattern(
      '(?:when )?i was (?:only |just |about )*(?:a few|\\d+) (?:days|weeks|months) old',
    ),
    0,
    1,
    0.9,
  ],
  [createPhrasePattern('when i was (?:only |just |still )?a (?:tiny |little )?baby'), 0, 1, 0.6],
  [
    createPhrasePattern(
      'when i (?:first )?(?:started|began) (?:to |at )?(?:school|kindergarten)|my first day (?:at|of) school',
    ),
    5,
    6,
    0.6,
  ],
  [
    createPhrasePattern(
      'my (?:senior|last|final) year (?:of|in|at) high school|when i graduated (?:from )?high school',
    ),
    17,
    18,
    0.6,
  ],
  [createPhrasePattern('i was a (?:freshman|sophomore) in high school'), 14, 16, 0.6],
  [createPhrasePattern('i was a (?:junior|senior) in high school'), 16, 18, 0.6],
];

/** "when I was twelve", "at the age of six", "my tenth birthday", "I was in third grade". */
export function findAges(transcript: Transcript, { birthYear }: DateContext): DateCandidate[] {
  if (birthYear === null) return [];
  const candidates: DateCandidate[] = [];
  const addCandidate = (
    match: PhraseMatch,
    fromAge: number,
    toAge: number,
    weight: number,
  ): void => {
    const { startIndex, endIndex } = match;
    // In an interviewer's question, "I" is the interviewer.
    if (transcript.tokens[startIndex]?.sentenceKind !== 'statement') return;
    const years = { yearStart: birthYear + fromAge, yearEnd: birthYear + toAge };
    candidates.push({ startIndex, endIndex, ...years, isApproximate: toAge > 0, weight });
  };

  for (const match of findStatedAges(transcript)) {
    const age = Number(match.groups.age);
    const secondAge = Number(match.groups.secondAge ?? age);
    addCandidate(match, age, secondAge > age && secondAge - age <= 5 ? secondAge : age, 0.9);
  }
  for (const match of findMatches(transcript, BIRTHDAY_PATTERN)) {
    const { ordinal, yearOfLife } = match.groups;
    const age = parseOrdinal(ordinal ?? yearOfLife ?? '');
    if (age !== null) addCandidate(match, yearOfLife ? age - 1 : age, age, yearOfLife ? 0.6 : 0.9);
  }
  for (const match of findMatches(transcript, GRADE_PATTERN)) {
    const grade = parseOrdinal(match.groups.ordinal ?? '') ?? Number(match.groups.grade);
    if (grade <= 12) addCandidate(match, FIRST_GRADE_AGE + grade - 1, FIRST_GRADE_AGE + grade, 0.6);
  }
  for (const match of findMatches(transcript, AGE_DECADE_PATTERN)) {
    const [startOffset, endOffset] = getDecadePartOffsets(match.groups.part);
    const decade = Number(match.groups.decade ?? 10);
    addCandidate(match, Math.max(decade + startOffset, 13), decade + endOffset, 0.6);
  }
  for (const [pattern, fromAge, toAge, weight] of LIFE_STAGES) {
    for (const match of findMatches(transcript, pattern))
      addCandidate(match, fromAge, toAge, weight);
  }
  return candidates;
}

function findStatedAges(transcript: Transcript): PhraseMatch[] {
  const subjectlessAges = findMatches(transcript, SUBJECTLESS_AGE_PATTERN).filter((match) => {
    const wordsAfter = getWordsAfter(transcript, match.endIndex);
    if (FIRST_PERSON_AFTER_PATTERN.test(wordsAfter)) return true;
    const wordsBefore = getWordsBefore(transcript, match.startIndex);
    if (OTHER_SUBJECT_PATTERN.test(wordsBefore) || OTHER_SUBJECT_AFTER_PATTERN.test(wordsAfter))
      return false;
    return /\b(?:i|me)\b[^.]*$/.test(wordsBefore);
  });
  return [...findMatches(transcript, FIRST_PERSON_AGE_PATTERN), ...subjectlessAges].filter(
    (match) => isAge(transcript, match),
  );
}

function isAge(transcript: Transcript, { startIndex, endIndex }: PhraseMatch): boolean {
  if (HYPOTHETICAL_PREFIX_PATTERN.test(getWordsBefore(transcript, startIndex))) return false;
  if (transcript.tokens[endIndex - 1]?.hasPauseAfter) return true;
  const lastWord = getWord(transcript, endIndex - 1);
  const nextWord = getWord(transcript, endIndex);
  // "I was one happy man", "I was thirty points ahead", but "when I was ten things changed".
  const isCount =
    !FUNCTION_WORDS.has(nextWord) &&
    (lastWord === '1' ||
      (/^\d+$/.test(lastWord) &&
        PLURAL_NOUN_PATTERN.test(nextWord) &&
        getWord(transcript, startIndex) !== 'when'));
  return !isCount && !NOT_AN_AGE_PATTERN.test(getWordsAfter(transcript, endIndex));
}
