import { foldText } from '../../../features/gazetteer/name-key';
import type { FilingPerson } from '../../filing';
import { createEndPattern } from '../text/patterns';
import type { TokenRange } from '../text/token';
import {
  getOriginalText,
  getWord,
  getWords,
  getWordsBefore,
  isSentenceStart,
  type Transcript,
} from '../text/transcript';
import { CALENDAR_WORDS, FUNCTION_WORDS, isDictionaryWord } from '../text/vocabulary';
import { AMBIGUOUS_NAMES, GIVEN_NAMES, WORD_LIKE_NAMES } from './given-names';
import { KINSHIP_TERMS } from './kinship-terms';
import { classifyNameContext, HONORIFIC } from './name-context';
import type { PersonMention } from './person-mention';

export type NameIndex = Map<string, FilingPerson[]>;

const MAX_NAME_WORD_COUNT = 5;
const LEADING_TITLE_PATTERN = new RegExp(
  `^(?:${HONORIFIC}|aunt|auntie|aunty|uncle|cousin|grandma|grandpa|granny|nana|great|little|big|old) `,
);
const HONORIFIC_PREFIX_PATTERN = createEndPattern(HONORIFIC);

/** Indexes persons by every form of their names, as normalized words. */
export function createNameIndex(persons: FilingPerson[]): NameIndex {
  const nameIndex: NameIndex = new Map();
  for (const person of persons) {
    for (const form of listNameForms(person)) {
      const namedPersons = nameIndex.get(form);
      if (namedPersons) namedPersons.push(person);
      else nameIndex.set(form, [person]);
    }
  }
  return nameIndex;
}

function listNameForms({ displayName, aliases, gender }: FilingPerson): Set<string> {
  const fullName = foldText(displayName);
  const words = fullName.replace(LEADING_TITLE_PATTERN, '').split(' ');
  const aliasForms = aliases.map(foldText);
  const givenNames = [words[0] ?? '', ...aliasForms].filter((name) => name.length > 1);
  const forms = [fullName, ...givenNames];
  if (words.length > 1) {
    const titles = { female: ['mrs', 'miss'], male: ['mr'], other: [] }[gender ?? 'other'];
    forms.push(...[...givenNames, ...titles].map((name) => `${name} ${words.at(-1)}`));
  }
  return new Set(forms);
}

/** Finds the names of the tree's persons, and likely names of people who are not in it. */
export function findNames(transcript: Transcript, nameIndex: NameIndex): PersonMention[] {
  const mentions: PersonMention[] = [];
  const confirmedNames = new Set<string>();
  const unconfirmedMentions: PersonMention[] = [];
  let nextIndex = 0;
  for (const index of transcript.tokens.keys()) {
    if (index < nextIndex) continue;
    const mention =
      matchKnownName(transcript, index, nameIndex) ?? matchUnknownName(transcript, index);
    if (!mention) continue;
    const context = classifyNameContext(transcript, mention);
    if (context === 'other') continue;
    nextIndex = mention.endIndex;
    if (context === 'person' || isUnambiguousName(transcript, mention)) {
      confirmedNames.add(getWords(transcript, mention));
      mentions.push(mention);
    } else if (transcript.tokens[index]?.isCapitalized && !isSentenceStart(transcript, index)) {
      unconfirmedMentions.push(mention);
    }
  }
  const repeatedMentions = unconfirmedMentions.filter((mention) =>
    confirmedNames.has(getWords(transcript, mention)),
  );
  return [...mentions, ...repeatedMentions].toSorted(
    (first, second) => first.startIndex - second.startIndex,
  );
}

function matchKnownName(
  transcript: Transcript,
  startIndex: number,
  nameIndex: NameIndex,
): PersonMention | null {
  const first = transcript.tokens[startIndex];
  if (!first || (first.isCased && !first.isCapitalized && isDictionaryWord(first.word)))
    return null;
  for (let wordCount = MAX_NAME_WORD_COUNT; wordCount > 0; wordCount -= 1) {
    const range = { startIndex, endIndex: startIndex + wordCount };
    const words = getWords(transcript, range);
    const candidates = nameIndex.get(words);
    // Whom "Mum" or "Nan" means depends on the teller, so the kinship rule resolves those aliases.
    if (!candidates || KINSHIP_TERMS.get(words)?.isFormOfAddress) continue;
    if (isPartOfLongerName(transcript, range)) return null;
    return { ...range, label: getOriginalText(transcript, range), isName: true, candidates };
  }
  return null;
}

/** "George Washington" is not the family's George, but "my brother George Miller" is. */
function isPartOfLongerName(transcript: Transcript, range: TokenRange): boolean {
  if (range.endIndex - range.startIndex > 1) return false;
  if (KINSHIP_TERMS.has(getWord(transcript, range.startIndex - 1))) return false;
  const previousToken = transcript.tokens[range.startIndex - 1];
  const followsGivenName =
    previousToken?.isCapitalized &&
    !previousToken.hasPauseAfter &&
    GIVEN_NAMES.has(previousToken.word);
  return followsGivenName === true || isSurname(transcript, range.endIndex);
}

function isSurname({ tokens }: Transcript, index: number): boolean {
  const token = tokens[index];
  if (!token || tokens[index - 1]?.hasPauseAfter) return false;
  return (
    token.isCased &&
    token.isCapitalized &&
    !FUNCTION_WORDS.has(token.word) &&
    !KINSHIP_TERMS.has(token.word)
  );
}

function matchUnknownName(transcript: Transcript, startIndex: number): PersonMention | null {
  const token = transcript.tokens[startIndex];
  if (!token || KINSHIP_TERMS.has(token.word) || (token.isCased && !token.isCapitalized))
    return null;
  const previousToken = transcript.tokens[startIndex - 1];
  const isIntroduced =
    /(?:^| )(?:my|our) (?:\w+ )?\w+$|(?:aunt|auntie|aunty|uncle|cousin)$/.test(
      getWordsBefore(transcript, startIndex),
    ) && KINSHIP_TERMS.has(previousToken?.word ?? '');
  const isLikelyName = token.isCapitalized
    ? !FUNCTION_WORDS.has(token.word) || CALENDAR_WORDS.has(token.word)
    : !isDictionaryWord(token.word);
  const isGivenName =
    GIVEN_NAMES.has(token.word) && (token.isCapitalized || !FUNCTION_WORDS.has(token.word));
  if (!isGivenName && !(isIntroduced && isLikelyName)) return null;
  if (!isIntroduced && HONORIFIC_PREFIX_PATTERN.test(previousToken?.word ?? '')) return null;
  const range = {
    startIndex,
    endIndex: startIndex + (isSurname(transcript, startIndex + 1) ? 2 : 1),
  };
  return { ...range, label: getOriginalText(transcript, range), isName: true, candidates: [] };
}

/** A name that needs no support from its context, since it is not also a word or a place. */
function isUnambiguousName(transcript: Transcript, mention: PersonMention): boolean {
  const token = transcript.tokens[mention.startIndex];
  if (!token) return false;
  const isFullName = mention.endIndex - mention.startIndex > 1;
  if (!isFullName && AMBIGUOUS_NAMES.has(token.word)) return false;
  if (
    mention.candidates.length === 0 &&
    /^(?:to|at|from|of)$/.test(getWord(transcript, mention.startIndex - 1))
  ) {
    return false;
  }
  const isWordLike = GIVEN_NAMES.has(token.word)
    ? WORD_LIKE_NAMES.has(token.word)
    : isDictionaryWord(token.word);
  if (isFullName || !isWordLike) return true;
  return token.isCapitalized && !isSentenceStart(transcript, mention.startIndex);
}
