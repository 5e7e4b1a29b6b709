import type { FilingPerson } from '../../filing';
import { createPhrasePattern } from '../text/patterns';
import {
  findMatches,
  getOriginalText,
  getWords,
  type PhraseMatch,
  type Transcript,
} from '../text/transcript';
import type { FamilyGraph } from './family-graph';
import { findKinshipOwner, type KinshipOwner } from './kinship-owner';
import { KINSHIP_TERMS, KINSHIP_WORD, type KinshipTerm } from './kinship-terms';
import type { NameIndex } from './name-rule';
import type { PersonMention } from './person-mention';
import { listRelatives, narrowByModifiers, narrowCandidates } from './relatives';

interface KinshipContext {
  transcript: Transcript;
  graph: FamilyGraph;
  nameIndex: NameIndex;
  nameMentions: PersonMention[];
}

// A transcript without apostrophes has "dads" for "Dad's".
const KINSHIP_PATTERN = createPhrasePattern(
  `(?<term>${KINSHIP_WORD})|(?<possessive>(?<=my )(?:mother|father|husband|wife|grandmother|grandfather)|mum|mom|dad|daddy|mama|papa|grandma|grandpa)s`,
);
const NAMING_PATTERN = /^(?:|was|is|named|called|'s name (?:was|is)|whose name was)$/;
const MAX_NAMING_WORD_COUNT = 3;

/**
 * Resolves kinship words through the tree. Returns them with `nameMentions`, in which a name that
 * follows a kinship word ("my brother Tom") is narrowed to that relative.
 */
export function resolveKinship(context: KinshipContext): PersonMention[] {
  const { transcript, graph } = context;
  const mentions = new Set(context.nameMentions);
  const mentionByEndIndex = new Map(
    context.nameMentions.map((mention) => [mention.endIndex, mention]),
  );
  const nameByStartIndex = new Map(
    context.nameMentions.map((mention) => [mention.startIndex, mention]),
  );

  for (const match of findMatches(transcript, KINSHIP_PATTERN)) {
    const word = match.groups.term ?? match.groups.possessive ?? '';
    const term = KINSHIP_TERMS.get(word);
    if (!term || nameByStartIndex.has(match.startIndex)) continue;
    const name = findFollowingName(transcript, match, nameByStartIndex);
    const owner = findKinshipOwner(transcript, match, term) ?? createTitleOwner(match, name);
    const ownerId = owner && getOwnerId(graph, owner, mentionByEndIndex);
    if (!owner || !ownerId) continue;

    const relatives = listRelatives(graph, ownerId, term);
    const namedRelatives = name?.candidates.filter((person) => relatives.includes(person)) ?? [];
    if (name && namedRelatives.length > 0) {
      mentions.delete(name);
      mentions.add({ ...name, candidates: namedRelatives });
      continue;
    }
    if (name && isDifferentPerson(transcript, match, name, term)) continue;

    const candidates = chooseRelatives(context, { word, term, ownerId, owner }, relatives);
    const range = {
      startIndex: owner.kind === 'teller' ? owner.startIndex : match.startIndex,
      endIndex: match.endIndex,
    };
    const mention = {
      ...range,
      label: getOriginalText(transcript, match),
      isName: false,
      candidates,
    };
    mentionByEndIndex.set(match.endIndex, mention);
    if (!term.isCollective) mentions.add(mention);
    else for (const person of candidates) mentions.add({ ...mention, candidates: [person] });
  }
  return [...mentions].toSorted((first, second) => first.startIndex - second.startIndex);
}

function findFollowingName(
  transcript: Transcript,
  match: PhraseMatch,
  nameByStartIndex: Map<number, PersonMention>,
): PersonMention | undefined {
  for (let wordCount = 0; wordCount <= MAX_NAMING_WORD_COUNT; wordCount += 1) {
    const gapRange = { startIndex: match.endIndex, endIndex: match.endIndex + wordCount };
    const name = nameByStartIndex.get(gapRange.endIndex);
    if (name && NAMING_PATTERN.test(getWords(transcript, gapRange))) return name;
  }
  return undefined;
}

/** "Aunt Rose" and "Brother Joseph" are the teller's relatives without a "my". */
function createTitleOwner(
  match: PhraseMatch,
  name: PersonMention | undefined,
): KinshipOwner | null {
  if (name?.startIndex !== match.endIndex) return null;
  return { kind: 'teller', startIndex: match.startIndex, modifiers: '' };
}

/** "My brother Tom" is not the tree's only brother, Bill. In "I told Mum Tom was ill" both count. */
function isDifferentPerson(
  transcript: Transcript,
  match: PhraseMatch,
  name: PersonMention,
  term: KinshipTerm,
): boolean {
  const isParent = term.paths.some((path) => path.join() === 'parent');
  const isAdjacent = name.startIndex === match.endIndex;
  const isListed =
    transcript.tokens[match.endIndex - 1]?.hasPauseAfter === true && name.candidates.length > 0;
  return isAdjacent && !isParent && !isListed;
}

function getOwnerId(
  graph: FamilyGraph,
  owner: KinshipOwner,
  mentionByEndIndex: Map<number, PersonMention>,
): string | undefined {
  if (owner.kind === 'teller') return graph.tellerPersonId;
  const possessors = mentionByEndIndex.get(owner.startIndex)?.candidates ?? [];
  return possessors.length === 1 ? possessors[0]?.id : undefined;
}

interface KinshipPhrase {
  word: string;
  term: KinshipTerm;
  owner: KinshipOwner;
  ownerId: string;
}

function chooseRelatives(
  { graph, nameIndex, nameMentions }: KinshipContext,
  { word, term, owner, ownerId }: KinshipPhrase,
  relatives: FilingPerson[],
): FilingPerson[] {
  if (term.isCollective) return relatives;
  const aliasedPersons = nameIndex.get(word) ?? [];
  if (relatives.length === 0 && owner.kind === 'teller') {
    // The tree lacks the relation, but someone is known as "Nan". The teller's spouse is "Dad" only to others.
    const spouseIds = graph.followPath(ownerId, ['spouse']);
    return aliasedPersons.filter(({ id }) => id !== ownerId && !spouseIds.includes(id));
  }
  const filters = [
    (person: FilingPerson): boolean => aliasedPersons.includes(person),
    (person: FilingPerson): boolean => term.gender !== null && person.gender === term.gender,
    (person: FilingPerson): boolean =>
      nameMentions.some(({ candidates }) => candidates.includes(person)),
  ];
  return filters.reduce(
    narrowCandidates,
    narrowByModifiers(graph, ownerId, owner.modifiers, relatives),
  );
}
