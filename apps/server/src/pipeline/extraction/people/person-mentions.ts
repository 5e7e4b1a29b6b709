import type { FilingPerson } from '../../filing';
import type { Transcript } from '../text/transcript';
import type { FamilyGraph, KinshipStep } from './family-graph';
import { resolveKinship } from './kinship-rule';
import { findNames, type NameIndex } from './name-rule';
import type { PersonMention } from './person-mention';
import { narrowCandidates } from './relatives';

const IMMEDIATE_FAMILY_STEPS: KinshipStep[] = [
  'parent',
  'child',
  'spouse',
  'former_spouse',
  'sibling',
];

/** Every reference to a person, in order of position. */
export function findPersonMentions(
  transcript: Transcript,
  graph: FamilyGraph,
  nameIndex: NameIndex,
): PersonMention[] {
  const nameMentions = findNames(transcript, nameIndex);
  const mentions = resolveKinship({ transcript, graph, nameIndex, nameMentions });
  const identifiedIds = new Set(
    mentions.flatMap(({ candidates }) =>
      candidates.length === 1 ? candidates.map(({ id }) => id) : [],
    ),
  );
  const immediateFamilyIds = new Set(
    IMMEDIATE_FAMILY_STEPS.flatMap((step) => graph.followPath(graph.tellerPersonId, [step])),
  );
  const teller = graph.personById.get(graph.tellerPersonId);

  // A bare "Tom" is the Tom whom the story identifies elsewhere, or else the one whom the teller knew.
  const filters = [
    ({ id }: FilingPerson): boolean => identifiedIds.has(id),
    ({ id }: FilingPerson): boolean => id !== graph.tellerPersonId,
    ({ deathYear }: FilingPerson): boolean => (deathYear ?? Infinity) >= (teller?.birthYear ?? 0),
  ];
  return mentions.map((mention) => {
    if (!mention.isName || mention.candidates.length < 2) return mention;
    const candidates = filters.reduce(narrowCandidates, mention.candidates);
    const sortedCandidates = candidates.toSorted(
      (first, second) =>
        Number(immediateFamilyIds.has(second.id)) - Number(immediateFamilyIds.has(first.id)),
    );
    return { ...mention, candidates: sortedCandidates };
  });
}
