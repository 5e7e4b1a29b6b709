import { createEndPattern, createPhrasePattern, createWordGap } from '../text/patterns';
import { findMatches, getWordsBefore, type Transcript } from '../text/transcript';
import { expandTwoDigitYear } from './century';
import type { DateCandidate, DateContext } from './date-candidate';

export const DECADE_PART = '(?<part>early|mid|middle|late|(?:start|beginning|middle|end) of the)';

const DECADE_PATTERN = createPhrasePattern(
  `(?:(?:back )?(?:in|during) )?(?:the )?(?:${DECADE_PART} )?(?<decade>(?:1[89]|20)?\\d0)s`,
);
const NOT_A_DECADE_PATTERN = createEndPattern(`
  (?:my|his|her|their|our|your)(?: early| mid| late)?(?: \\d0s (?:or|and)| to)?|
  (?:temperatures?|degrees|hot|heat|scores?|scored|marks|grades) ${createWordGap(3)}[^ .]+|high|low|upper`);

/** The first and last year of a decade's part, counted from the start of the decade. */
export function getDecadePartOffsets(part = ''): [number, number] {
  if (/^(early|start|beginning)/.test(part)) return [0, 3];
  if (part.startsWith('mid')) return [4, 6];
  return part === '' ? [0, 9] : [7, 9];
}

/** "the sixties", "the early '60s", "the 1950's". */
export function findDecades(transcript: Transcript, context: DateContext): DateCandidate[] {
  return findMatches(transcript, DECADE_PATTERN).flatMap(({ groups, ...range }) => {
    if (NOT_A_DECADE_PATTERN.test(getWordsBefore(transcript, range.startIndex))) return [];
    const spokenDecade = Number(groups.decade);
    if (spokenDecade === 1800) return [];
    const decade =
      spokenDecade >= 100 ? spokenDecade : expandTwoDigitYear(spokenDecade + 9, context, 1960) - 9;
    const [startOffset, endOffset] = getDecadePartOffsets(groups.part);
    return {
      ...range,
      yearStart: decade + startOffset,
      yearEnd: decade + endOffset,
      isApproximate: true,
      weight: range.endIndex - range.startIndex > 1 ? 0.8 : 0.4,
    };
  });
}
