import type { PersonMention } from '../people/person-mention';
import { createEndPattern, createStartPattern } from '../text/patterns';
import { countWords, getWordsAfter, getWordsBefore, type Transcript } from '../text/transcript';
import { UNIT } from '../text/vocabulary';
import type { DateCandidate } from './date-candidate';

const PREFIX_PATTERN = createEndPattern(`
  (?:(?<count>\\d+|a|the) years? |just |right |soon |shortly )?(?<direction>before|after)|
  when|the (?:year|day|night|week|month|spring|summer|autumn|fall|winter)(?: that| when)?`);
const BIRTH_PATTERN = createStartPattern(
  '(?:was|had been|had just been) born|came along|was a baby',
);
const DEATH_PATTERN = createStartPattern('(?:had )?(?:died|passed(?: away| on)?)|was killed');
const AGE_PATTERN = createStartPattern(
  `(?:was|turned) (?:about |only |just )?(?<age>\\d\\d?)(?! ${UNIT}(?![^ ]))(?: years old)?`,
);

/** "the year Anna was born", "after my father died", "when Tom was six": dated from the tree. */
export function findFamilyEvents(
  transcript: Transcript,
  mentions: PersonMention[],
): DateCandidate[] {
  return mentions.flatMap((mention) => {
    const [person, ...otherPersons] = mention.candidates;
    if (!person || otherPersons.length > 0) return [];
    const wordsAfter = getWordsAfter(transcript, mention.endIndex);
    const birth = BIRTH_PATTERN.exec(wordsAfter);
    const death = DEATH_PATTERN.exec(wordsAfter);
    const age = AGE_PATTERN.exec(wordsAfter);
    const event = birth ?? death ?? age;
    const baseYear = death ? person.deathYear : person.birthYear;
    const prefix = PREFIX_PATTERN.exec(getWordsBefore(transcript, mention.startIndex));
    if (!event || baseYear === null || (!prefix && !birth)) return [];

    const year = baseYear + Number(age?.groups?.age ?? 0) + getYearOffset(prefix?.groups ?? {});
    return {
      startIndex: mention.startIndex - countWords(prefix?.[0]),
      endIndex: mention.endIndex + countWords(event[0]),
      yearStart: year,
      yearEnd: year,
      isApproximate: true,
      weight: prefix ? 0.85 : 0.5,
    };
  });
}

function getYearOffset({ count, direction }: Record<string, string | undefined>): number {
  if (count === undefined) return 0;
  const yearCount = /\d/.test(count) ? Number(count) : 1;
  return direction === 'before' ? -yearCount : yearCount;
}
