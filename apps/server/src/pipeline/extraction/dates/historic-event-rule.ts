import {
  createEndPattern,
  createPhrasePattern,
  createStartPattern,
  createWordGap,
} from '../text/patterns';
import type { TokenRange } from '../text/token';
import {
  countWords,
  findMatches,
  getWordsAfter,
  getWordsBefore,
  type Transcript,
} from '../text/transcript';
import type { DateCandidate, DateContext } from './date-candidate';
import { hasFirstPersonSubject } from './date-subject';
import {
  AMERICAN_CIVIL_WAR,
  FIRST_WORLD_WAR,
  type HistoricEvent,
  OTHER_EVENTS,
  SECOND_WORLD_WAR,
  WARS,
} from './historic-events';

interface EventMention extends TokenRange {
  event: HistoricEvent;
}

const EVENT_PATTERNS = [...WARS, ...OTHER_EVENTS].map((event) => ({
  event,
  pattern: createPhrasePattern(event[0]),
}));
const UNNAMED_WAR_PATTERN = createPhrasePattern(`
  (?<=(?:the|de) )(?:world |last )?war(?: years| days)?
  (?! (?:of|on|in|between|memorial|office|department|effort|i|ii|1|2)(?![^ ]))|
  (?<=(?:the|de) )(?:world )?war(?= (?:i|in) (?!korea|viet))|war ?time|(?<=(?:when|after|before) )war`);

const ARTICLE = '(?: the| de| that)?';
const END_PREFIX_PATTERN = createEndPattern(
  `(?:the )?(?:end|close|last (?:year|days|months)) of${ARTICLE}`,
);
const START_PREFIX_PATTERN = createEndPattern(`(?:the )?(?:start|beginning|outbreak) of${ARTICLE}`);
const AFTER_PREFIX_PATTERN = createEndPattern(
  `(?:(?<count>\\d+) years? |just |right |soon |shortly )?(?:after|atter|following)${ARTICLE}`,
);
const BEFORE_PREFIX_PATTERN = createEndPattern(
  `(?:(?<count>\\d+) years? |just |right |shortly )?(?:before|befo|fore|prior to)${ARTICLE}`,
);
const DURING_PREFIX_PATTERN = createEndPattern(`
  (?:during|durin|in|at|for|around|through|throughout|(?:time|middle|height|days?|night|morning|year|years) of|
  (?:it|that|this) was|then came|along came|watch(?:ed|ing)|remember(?: much of| a lot about)?|work(?:ed|ing)(?: on)?|there for)${ARTICLE}|
  (?:when|while|until|till|the (?:day|night|morning|year|week|summer))(?: ${createWordGap(2)}(?!of )[^ .]+)??`);
const START_PATTERN = createStartPattern(
  '(?:had )?(?:broke out|started|began|came(?: along| on)?|come(?: along| on)?|hit|struck|was declared|set in)',
);
const END_PATTERN = createStartPattern('(?:had )?(?:ended|finished|closed|was over|was ended)');
const ONGOING_PATTERN = createStartPattern('was (?:still )?(?:on|going on|raging)');

/** "I was born just after the war". */
const MAX_AFTERMATH_YEARS = 5;

const ANCHORED_WEIGHT = 0.75;
const ADJACENT_WEIGHT = 0.6;
const UNANCHORED_WEIGHT = 0.25;

/** "during the war", "the day Kennedy was shot", "two years after the Depression". */
export function findHistoricEvents(transcript: Transcript, context: DateContext): DateCandidate[] {
  const namedMentions = EVENT_PATTERNS.flatMap(({ event, pattern }) =>
    findMatches(transcript, pattern).map(({ startIndex, endIndex }) => ({
      startIndex,
      endIndex,
      event,
    })),
  ).filter(({ event }) => event !== AMERICAN_CIVIL_WAR || (context.birthYear ?? 2000) < 1925);
  const event = chooseUnnamedWar(namedMentions, context.birthYear);
  const unnamedMentions = findMatches(transcript, UNNAMED_WAR_PATTERN).map(
    ({ startIndex, endIndex }) => ({ startIndex, endIndex, event }),
  );
  // What a teller did "during the war" was not in a war that ended before their birth.
  const isImpossible = (mention: EventMention): boolean =>
    mention.event[2] < (context.birthYear ?? -Infinity) - MAX_AFTERMATH_YEARS &&
    hasFirstPersonSubject(transcript, mention);
  return [...namedMentions, ...unnamedMentions]
    .filter((mention) => !isImpossible(mention))
    .map((mention) => createEventCandidate(transcript, mention));
}

/** "The war" is one that the teller names and lived through, or else that of their generation. */
function chooseUnnamedWar(mentions: EventMention[], birthYear: number | null): HistoricEvent {
  const namedWar = mentions.find(
    ({ event }) => WARS.includes(event) && event[1] >= (birthYear ?? SECOND_WORLD_WAR[1]),
  );
  if (namedWar) return namedWar.event;
  if (birthYear === null || birthYear >= 1905) return SECOND_WORLD_WAR;
  return birthYear <= AMERICAN_CIVIL_WAR[2] ? AMERICAN_CIVIL_WAR : FIRST_WORLD_WAR;
}

function createEventCandidate(transcript: Transcript, mention: EventMention): DateCandidate {
  const [, firstYear, lastYear] = mention.event;
  const wordsBefore = getWordsBefore(transcript, mention.startIndex);
  const wordsAfter = getWordsAfter(transcript, mention.endIndex);
  const startVerb = START_PATTERN.exec(wordsAfter);
  const endVerb = END_PATTERN.exec(wordsAfter);
  const verb = startVerb ?? endVerb ?? ONGOING_PATTERN.exec(wordsAfter);
  const createCandidate = (
    prefix: RegExpExecArray | null,
    [yearStart, yearEnd]: [number, number],
    weight: number,
  ): DateCandidate => ({
    startIndex: mention.startIndex - countWords(prefix?.[0]),
    endIndex: mention.endIndex + countWords(verb?.[0]),
    yearStart,
    yearEnd,
    isApproximate: true,
    weight,
  });

  const beforePrefix = BEFORE_PREFIX_PATTERN.exec(wordsBefore);
  if (beforePrefix) {
    const year = (endVerb ? lastYear : firstYear) - Number(beforePrefix.groups?.count ?? 1);
    return createCandidate(beforePrefix, [year, year], ADJACENT_WEIGHT);
  }
  const afterPrefix = AFTER_PREFIX_PATTERN.exec(wordsBefore);
  if (afterPrefix) {
    const year = (startVerb ? firstYear : lastYear) + Number(afterPrefix.groups?.count ?? 0);
    return createCandidate(afterPrefix, [year, year + 1], ADJACENT_WEIGHT);
  }
  const duringPrefix = DURING_PREFIX_PATTERN.exec(wordsBefore);
  const startPrefix = START_PREFIX_PATTERN.exec(wordsBefore);
  if (startPrefix ?? startVerb) {
    return createCandidate(startPrefix ?? duringPrefix, [firstYear, firstYear], ANCHORED_WEIGHT);
  }
  const endPrefix = END_PREFIX_PATTERN.exec(wordsBefore);
  if (endPrefix ?? endVerb) {
    return createCandidate(endPrefix ?? duringPrefix, [lastYear, lastYear], ANCHORED_WEIGHT);
  }
  // An event that begins in a decade's last year belongs to the chapter that holds most of it.
  const mainYear = firstYear % 10 === 9 && lastYear - firstYear > 2 ? firstYear + 1 : firstYear;
  const weight = (duringPrefix ?? verb) ? ANCHORED_WEIGHT : UNANCHORED_WEIGHT;
  return createCandidate(duringPrefix, [mainYear, lastYear], weight);
}
