import { createPhrasePattern } from '../text/patterns';
import { findMatches, type Transcript } from '../text/transcript';
import { SEASON } from '../text/vocabulary';
import { type DateCandidate, type DateContext, MAX_AGE } from './date-candidate';

const YEARS_AGO_PATTERN = createPhrasePattern(`
  (?:about |nearly |almost |over )?(?<count>\\d\\d?|a couple(?: of)?|a)(?: or \\d+| odd| some)?
  [ ](?:years?|summers?|winters?|springs?|autumns?|christmases) ago`);
const LAST_YEAR_PATTERN = createPhrasePattern(
  `(?<!(?:the|my|our|his|her|their|that|very|your|'s) )last (?:year|${SEASON})(?! of| at| in (?:high )?school)`,
);

/** "two summers ago", "last Christmas": counted back from the day of the recording. */
export function findRelativeDates(transcript: Transcript, context: DateContext): DateCandidate[] {
  const recordedYear = context.recordedAt.getUTCFullYear();
  // An old tape that was imported: its "ago" does not count from `recordedAt`.
  if (recordedYear > context.latestYear) return [];
  if (context.birthYear !== null && recordedYear - context.birthYear > MAX_AGE) return [];

  const matches = [YEARS_AGO_PATTERN, LAST_YEAR_PATTERN].flatMap((pattern) =>
    findMatches(transcript, pattern),
  );
  return matches.map(({ startIndex, endIndex, groups }) => {
    const year = recordedYear - parseCount(groups.count);
    return {
      startIndex,
      endIndex,
      yearStart: year,
      yearEnd: year,
      isApproximate: true,
      weight: 0.55,
    };
  });
}

function parseCount(count = 'a'): number {
  if (count === 'a') return 1;
  return count.startsWith('a couple') ? 2 : Number(count);
}
