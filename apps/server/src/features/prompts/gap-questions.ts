import { getDecade } from '@oftentold/contracts';
import { isRemembrance, type LifeRecord } from './life-record';

// A question holds one year inside its decade, or names the decade as "the 1960s". Filing reads
// the question as evidence, so that an answer without a date still fills the gap.

type DatedLifeRecord = LifeRecord & { birthYear: number };

/** A year in which the person is known to have been in a place. */
interface PlaceYear {
  year: number;
  placeName: string;
}

export const DEFAULT_RECORDING_QUESTION = 'Which story have you been meaning to tell?';

const ADULT_AGE = 16;
const NUMBER_WORDS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
];

/** By age at the start of the decade. Bands are five years wide, so no life repeats a question. */
const QUESTIONS_BY_AGE = [
  'What is the first home you remember?',
  'Where did you play, and with whom?',
  'Who was your best friend at school?',
  'What did you dream of doing next?',
  'What did your first taste of independence look like?',
  'Who did you spend your days with?',
  'What did an ordinary day look like?',
  'What were you working hardest for?',
  'Who was around your table in those years?',
  'What was the biggest change of those years?',
  'What were you proudest of in those years?',
  'Which journey from those years stays with you?',
  'What did you finally have time for?',
  'Which gathering from those years stays with you?',
  'What made a good day in those years?',
  'Who did you most look forward to seeing?',
  'What has made you smile since then?',
  'Which visit since then stays with you?',
];
const OLDEST_AGE_QUESTION = 'Which day since then would you like to keep?';

function formatCount(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

function listPlaceYears({ stories, residences, birthYear }: DatedLifeRecord): PlaceYear[] {
  return [
    ...stories.map(({ yearStart, placeName }) => ({ year: yearStart, placeName })),
    ...residences.flatMap(({ yearFrom, yearTo, placeName }) => [
      { year: yearFrom, placeName },
      { year: yearTo, placeName },
    ]),
  ]
    .filter(
      (entry): entry is PlaceYear =>
        entry.placeName !== null && entry.year !== null && entry.year >= birthYear,
    )
    .sort((left, right) => left.year - right.year);
}

function findHomeName({ residences }: LifeRecord, year: number): string | undefined {
  return residences.find(
    ({ yearFrom, yearTo }) =>
      yearFrom !== null && yearTo !== null && yearFrom <= year && year <= yearTo,
  )?.placeName;
}

/** Uses what is known in the decade, or in the decades on either side. */
function createPlaceQuestion(record: DatedLifeRecord, decade: number): string | null {
  const age = decade - record.birthYear;
  const move = record.residences.find(
    ({ yearFrom }) => yearFrom !== null && getDecade(yearFrom) === decade,
  );
  if (move?.yearFrom) {
    const ageAtMove = formatCount(move.yearFrom - record.birthYear);
    return `You were ${ageAtMove} when you came to ${move.placeName} in ${move.yearFrom}. What were the first days like?`;
  }
  if (findHomeName(record, decade)) return null;

  const placeYears = listPlaceYears(record);
  const before = placeYears.filter(({ year }) => year < decade).at(-1);
  const after = placeYears.find(({ year }) => year >= decade + 10);
  const isJustAfter = before !== undefined && before.year >= decade - 10;
  if (isJustAfter && after && after.placeName !== before.placeName) {
    return `You were in ${before.placeName} in ${before.year} and ${after.placeName} by ${after.year}. What happened in between, in the ${decade}s?`;
  }
  if (age < ADULT_AGE) return null;
  if (isJustAfter) {
    return `You were in ${before.placeName} in ${before.year}, and ${age} when the ${decade}s began. What changed for you next?`;
  }
  if (after && after.year < decade + 20) {
    return `You were ${age} when the ${decade}s began, and in ${after.placeName} by ${after.year}. What led you there?`;
  }
  return null;
}

function createRemembranceQuestion(record: DatedLifeRecord, decade: number): string {
  const { displayName, birthYear } = record;
  if (decade <= birthYear) {
    return `${displayName} was born in ${birthYear}. What have you heard about those first years?`;
  }
  const homeName = findHomeName(record, decade);
  const home = homeName ? ` and living in ${homeName}` : '';
  return `${displayName} was ${formatCount(decade - birthYear)} in ${decade}${home}. What do you know of those years?`;
}

export function createDecadeQuestion(
  record: DatedLifeRecord,
  decade: number,
  currentYear: number,
): string {
  if (isRemembrance(record, currentYear)) return createRemembranceQuestion(record, decade);

  const age = decade - record.birthYear;
  if (age <= 0) {
    const question =
      age > -6 ? 'What is your earliest memory?' : 'What were you told about your arrival?';
    return `You were born in ${record.birthYear}. ${question}`;
  }
  const placeQuestion = createPlaceQuestion(record, decade);
  if (placeQuestion) return placeQuestion;

  const homeName = findHomeName(record, decade);
  const home = homeName ? ` and living in ${homeName}` : '';
  const question = QUESTIONS_BY_AGE[Math.floor(age / 5)] ?? OLDEST_AGE_QUESTION;
  return `You were ${formatCount(age)} in ${decade}${home}. ${question}`;
}

export function createVersionQuestion(tellerName: string): string {
  return `${tellerName} told this story. How do you remember it?`;
}

export function createMentionQuestion(
  record: LifeRecord,
  tellerName: string,
  currentYear: number,
): string {
  if (!isRemembrance(record, currentYear)) {
    return `${tellerName} mentions you in a story. How do you remember it?`;
  }
  const { displayName, gender, mentions } = record;
  const stories = mentions.length === 1 ? 'a story' : `${formatCount(mentions.length)} stories`;
  const pronoun = { female: 'her', male: 'him', other: 'them' }[gender ?? 'other'];
  return `${displayName} is in ${stories}. What do you remember of ${pronoun}?`;
}
