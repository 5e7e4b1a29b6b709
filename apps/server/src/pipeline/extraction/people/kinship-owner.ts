import { createEndPattern, createStartPattern, createAlternation } from '../text/patterns';
import {
  countWords,
  getJoinedWordsAfter,
  getJoinedWordsBefore,
  getWordsBefore,
  type PhraseMatch,
  type Transcript,
} from '../text/transcript';
import { isDictionaryWord } from '../text/vocabulary';
import { KINSHIP_WORD, type KinshipTerm } from './kinship-terms';

/** Whose relative a kinship word names, and where the phrase starts. */
export interface KinshipOwner {
  /** `previous`: the person named just before, as in "Tom's wife". */
  kind: 'teller' | 'previous';
  startIndex: number;
  modifiers: string;
}

const MODIFIERS = `(?<modifiers>(?: ${createAlternation(`
  own dear dearest darling beloved poor late old older oldest elder eldest young younger youngest
  big little baby kid twin only first second third other middle next favourite favorite good sweet
  lovely wonderful future then former new real widowed maternal paternal married unmarried blessed
  sick aged elderly very present current`)}){0,3})`;
const TELLER_PATTERN = createEndPattern(`(?:my|our|mah)${MODIFIERS}`);
const DIALECT_TELLER_PATTERN = createEndPattern('(?:\\.|and|but|so|with|when) me');
const IMPLIED_OWNER_PATTERN = createEndPattern('the (?:wife|missus)|both parents');
const INTERVIEWER_PATTERN = createEndPattern(`your${MODIFIERS}`);
const POSSESSION_VERB_PATTERN = createEndPattern(
  `(?<=(?:i|we|ive|weve) (?:only |also )?(?:had|have|got|have got) )(?:an?|1)${MODIFIERS}`,
);
const POSSESSOR_PATTERN = createEndPattern(`'s${MODIFIERS}`);
const COORDINATION_PATTERN = createEndPattern(
  `(?<owner>my|our|his|her|their|your|'s|a|the|no) (?:\\w+ )?(?:${KINSHIP_WORD}s? (?:and )?){0,3}${KINSHIP_WORD}s? (?:and|or|nor)`,
);
const COMMON_NOUN_PREFIX_PATTERN = createEndPattern(`
  (?:his|her|their|your|its|whose|an?|the|no|any|every|another|as|1)${MODIFIERS}|
  (?:an?|their|whose|your) (?!(?:day|night|time|year|week|while|lot|bit) )[^ .]+(?<!ed| and| but| when| that| so)|
  host|foster|god|step|grand|den|house|single|holy|heavenly|reverend|founding|expectant|surrogate|adoptive`);
const COMMON_NOUN_SUFFIX_PATTERN = createStartPattern(
  "tongue|country|nature|earth|superior|teresa|christmas|time|figure|sam|ship|of (?:the|a|\\d+|pearl|all)|'s day|and child",
);

export function findKinshipOwner(
  transcript: Transcript,
  match: PhraseMatch,
  term: KinshipTerm,
): KinshipOwner | null {
  const wordsBefore = getWordsBefore(transcript, match.startIndex);
  const isStatement = transcript.tokens[match.startIndex]?.sentenceKind === 'statement';
  const createOwner = (
    kind: KinshipOwner['kind'],
    prefix: RegExpExecArray | null,
  ): KinshipOwner => ({
    kind,
    startIndex: match.startIndex - countWords(prefix?.[0]),
    modifiers: prefix?.groups?.modifiers ?? '',
  });

  const possessor = POSSESSOR_PATTERN.exec(wordsBefore);
  if (possessor) return createOwner('previous', possessor);
  // In a question "your mother" is the teller's, and "my mother" is the interviewer's.
  const determiner = isStatement
    ? (TELLER_PATTERN.exec(wordsBefore) ?? POSSESSION_VERB_PATTERN.exec(wordsBefore))
    : INTERVIEWER_PATTERN.exec(wordsBefore);
  if (determiner) return createOwner('teller', determiner);
  if (!isStatement) return null;

  const coordinatedOwner = COORDINATION_PATTERN.exec(wordsBefore)?.groups?.owner;
  if (coordinatedOwner) {
    return ['my', 'our'].includes(coordinatedOwner) ? createOwner('teller', null) : null;
  }
  const isImplied =
    DIALECT_TELLER_PATTERN.test(wordsBefore) ||
    IMPLIED_OWNER_PATTERN.test(`${wordsBefore} ${match.groups.term}`) ||
    ((term.isFormOfAddress || isWrittenAsName(transcript, match)) &&
      isUsedAsName(transcript, match));
  return isImplied ? createOwner('teller', null) : null;
}

/** "Sister and I", but not "Sister Agnes". */
function isWrittenAsName({ tokens }: Transcript, match: PhraseMatch): boolean {
  const isCapitalized = tokens[match.startIndex]?.isCapitalized === true;
  const isTitle = tokens[match.endIndex]?.isCapitalized === true;
  return (
    isCapitalized && !isTitle && /^(?:wife|husband|sister|brother)$/.test(match.groups.term ?? '')
  );
}

/** "Mother said", but not "a mother", "his mother" or "Father Brown". */
function isUsedAsName(transcript: Transcript, match: PhraseMatch): boolean {
  return (
    !COMMON_NOUN_PREFIX_PATTERN.test(getJoinedWordsBefore(transcript, match)) &&
    !COMMON_NOUN_SUFFIX_PATTERN.test(getJoinedWordsAfter(transcript, match)) &&
    !isClericalTitle(transcript, match) &&
    !isStateAbbreviation(transcript, match)
  );
}

function isClericalTitle({ tokens }: Transcript, { groups, endIndex }: PhraseMatch): boolean {
  const nextToken = tokens[endIndex];
  if (!nextToken || tokens[endIndex - 1]?.hasPauseAfter) return false;
  const isName = nextToken.isCased
    ? nextToken.isCapitalized && nextToken.word !== 'i'
    : !isDictionaryWord(nextToken.word);
  return isName && (groups.term === 'father' || groups.term === 'mother');
}

/** "Erie, Pa." */
function isStateAbbreviation({ tokens }: Transcript, { groups, startIndex }: PhraseMatch): boolean {
  const previousToken = tokens[startIndex - 1];
  if (!previousToken?.isCapitalized || !previousToken.hasPauseAfter) return false;
  return !isDictionaryWord(previousToken.word) && (groups.term === 'ma' || groups.term === 'pa');
}
