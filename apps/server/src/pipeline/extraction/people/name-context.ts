import { createEndPattern, createStartPattern, createAlternation } from '../text/patterns';
import { POSSESSIVE, type TokenRange } from '../text/token';
import {
  getJoinedWordsAfter,
  getJoinedWordsBefore,
  getWord,
  getWords,
  getWordsAfter,
  getWordsBefore,
  type Transcript,
} from '../text/transcript';
import { CALENDAR_WORDS, FACILITY_NOUN, UNIT } from '../text/vocabulary';
import { AMBIGUOUS_NAMES, STORM_NAMES } from './given-names';
import { KINSHIP_WORD } from './kinship-terms';

/** What the surrounding words say about a name: that it is a person's, that it is not, or nothing. */
type NameContext = 'person' | 'other' | 'neutral';

export const HONORIFIC = createAlternation('mr mrs ms miss mister dr doctor');
export const PERSON_VERB = createAlternation(`
  said says told asked replied shouted laughed cried smiled thought knew wanted loved liked hated
  came went took gave got drove ran walked sat stood brought bought made looked turned worked lived
  died married wrote called phoned rang helped taught decided stayed met saw played tried kept`);

const INTRODUCTION_PATTERN = createEndPattern(
  `${KINSHIP_WORD}|${HONORIFIC}|friend|neighbou?r|name (?:was|is)|(?:named|called) (?:him|her)`,
);
const PERSON_PREFIX_PATTERN = createEndPattern(
  'with|me and|told|tell|asked|ask|met|married|marry|kissed|phoned|rang|(?:said|talked|spoke|wrote) to|little|young|dear|poor',
);
const PERSON_SUFFIX_PATTERN = createStartPattern(
  `(?:always |never |just |then )?${PERSON_VERB}|and (?:i|me|her|his)|was born|
  (?:was|turned) \\d\\d?(?! ${UNIT})|used to|who|my ${KINSHIP_WORD}`,
);
const MODAL_SUFFIX_PATTERN = createStartPattern(
  "'s|was|wasnt|had|hadnt|didnt|would|wouldnt|could|couldnt",
);
const NOT_A_PERSON_PREFIX_PATTERN = createEndPattern(`
  the|an?|st|saint|san|santa|lake|mount|mt|fort|port|cape|hurricane|cyclone|storm|typhoon|
  king|queen|prince|princess|president|governor|senator|general|pope|lord|uss|hms`);
const NOT_A_PERSON_SUFFIX_PATTERN = createStartPattern(
  `${FACILITY_NOUN}|county|city|springs|beach|island|state|park|harbou?r|falls|valley|heights|bay`,
);
const PLACE_OR_MONTH_PREFIX_PATTERN = createEndPattern(`
  in|at|near|around|across|through|throughout|outside|from|of|into|until|till|since|by|
  last|next|that|this|every|early|late|mid|north|south|east|west|new|northern|southern|
  (?:move[ds]?|moving|went|go|goes|going|gone|came|come|coming|got|get|back|down|up|over|out|off|
  way|trip|drove|flew|sailed|returned|sent|transferred|posted|been|road|train|bus) to`);
const SUBJECT_PATTERN = createEndPattern(
  'i|you|we|he|she|they|it|who|that|to|my|his|her|our|their|your',
);
const DAY_OR_YEAR_PATTERN = createStartPattern('(?:of )?\\d\\S*|the \\S+(?:st|nd|rd|th)');
const LOCATIVE_PATTERN = createEndPattern('in|near');
const TOWN_PREFIX_PATTERN = createEndPattern(`
  (?:in|at|near|from|to|of) (?!(?:the|my|our|a|and|see|visit|meet) )(?:[^ .]+ )?
  (?!(?:and|when|where|but|so|then|with|because)$)[a-z]+`);
const STORM_CONTEXT_WORD_COUNT = 40;

export function classifyNameContext(transcript: Transcript, range: TokenRange): NameContext {
  const wordsBefore = getWordsBefore(transcript, range.startIndex);
  const wordsAfter = getWordsAfter(transcript, range.endIndex);
  if (INTRODUCTION_PATTERN.test(wordsBefore)) return 'person';
  const otherReadings = [isInOtherName, isPlaceOrMonth, isStormName];
  if (otherReadings.some((isReading) => isReading(transcript, range))) return 'other';
  if (PERSON_PREFIX_PATTERN.test(wordsBefore)) return 'person';

  // "I will", "to mark", "my rose": a verb or a noun that is spelled like a name.
  const isCapitalized = transcript.tokens[range.startIndex]?.isCapitalized;
  if (!isCapitalized && SUBJECT_PATTERN.test(getJoinedWordsBefore(transcript, range)))
    return 'neutral';
  if (PERSON_SUFFIX_PATTERN.test(wordsAfter)) return 'person';
  return !isAmbiguous(transcript, range) && MODAL_SUFFIX_PATTERN.test(wordsAfter)
    ? 'person'
    : 'neutral';
}

function isAmbiguous(transcript: Transcript, range: TokenRange): boolean {
  return AMBIGUOUS_NAMES.has(getWords(transcript, range));
}

/** "Lake Louise", "Anna Street". */
function isInOtherName(transcript: Transcript, range: TokenRange): boolean {
  return (
    NOT_A_PERSON_PREFIX_PATTERN.test(getJoinedWordsBefore(transcript, range)) ||
    NOT_A_PERSON_SUFFIX_PATTERN.test(getJoinedWordsAfter(transcript, range))
  );
}

/** "Moved to Georgia", "in May", "June the third", but not "in May's kitchen". */
function isPlaceOrMonth(transcript: Transcript, range: TokenRange): boolean {
  const wordsBefore = getJoinedWordsBefore(transcript, range);
  const wordsAfter = getWordsAfter(transcript, range.endIndex);
  if (wordsAfter.startsWith(POSSESSIVE)) return false;
  if (!isAmbiguous(transcript, range)) return LOCATIVE_PATTERN.test(wordsBefore);
  const isDate =
    CALENDAR_WORDS.has(getWords(transcript, range)) && DAY_OR_YEAR_PATTERN.test(wordsAfter);
  return (
    isDate ||
    PLACE_OR_MONTH_PREFIX_PATTERN.test(wordsBefore) ||
    isRegionAfterTown(transcript, range.startIndex)
  );
}

function isStormName(transcript: Transcript, { startIndex, endIndex }: TokenRange): boolean {
  if (!STORM_NAMES.has(getWord(transcript, startIndex)) || getWord(transcript, endIndex) === 'said')
    return false;
  const context = getWords(transcript, {
    startIndex: startIndex - STORM_CONTEXT_WORD_COUNT,
    endIndex: endIndex + STORM_CONTEXT_WORD_COUNT,
  });
  return /\b(?:hurricane|cyclone|typhoon|superstorm)s?\b/.test(context);
}

/** "In Athens, Georgia". */
function isRegionAfterTown(transcript: Transcript, index: number): boolean {
  const previousToken = transcript.tokens[index - 1];
  if (previousToken?.isCased && !previousToken.isCapitalized) return false;
  return TOWN_PREFIX_PATTERN.test(getWordsBefore(transcript, index));
}
