import type { PersonMention } from '../people/person-mention';
import { getWordsBefore, type Transcript } from '../text/transcript';
import { findAges } from './age-rule';
import type { DateCandidate, DateContext } from './date-candidate';
import { applyContextWeights } from './date-weights';
import { findDecades } from './decade-rule';
import { findFamilyEvents } from './family-event-rule';
import { BIRTH_PREFIX_PATTERN } from './framing-dates';
import { findHistoricEvents } from './historic-event-rule';
import { findRelativeDates } from './relative-date-rule';
import { findYears } from './year-rule';

/** Every phrase that may date the story, weighted, in order of position. */
export function listDateCandidates(
  transcript: Transcript,
  personMentions: PersonMention[],
  treeContext: DateContext,
): DateCandidate[] {
  const years = findYears(transcript, treeContext);
  const statedBirthYear = years.find(({ startIndex }) =>
    BIRTH_PREFIX_PATTERN.test(getWordsBefore(transcript, startIndex)),
  )?.yearStart;
  const context = { ...treeContext, birthYear: treeContext.birthYear ?? statedBirthYear ?? null };
  const candidates = [
    ...years,
    ...findDecades(transcript, context),
    ...findAges(transcript, context),
    ...findHistoricEvents(transcript, context),
    ...findRelativeDates(transcript, context),
    ...findFamilyEvents(transcript, personMentions),
  ];
  return applyContextWeights(transcript, candidates, context);
}
