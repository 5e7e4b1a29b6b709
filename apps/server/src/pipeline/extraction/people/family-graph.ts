import type { FilingInput, FilingPerson } from '../../filing';

export type KinshipStep = 'parent' | 'child' | 'spouse' | 'former_spouse' | 'sibling';

export interface FamilyGraph {
  tellerPersonId: string;
  personById: Map<string, FilingPerson>;
  /** The ids that are reached from `personId` by taking each step in turn. */
  followPath(personId: string, path: KinshipStep[]): string[];
}

export function createFamilyGraph({
  tellerPersonId,
  persons,
  relations,
}: FilingInput): FamilyGraph {
  const edges = {
    parent: new Map<string, string[]>(),
    child: new Map<string, string[]>(),
    spouse: new Map<string, string[]>(),
    former_spouse: new Map<string, string[]>(),
  };
  const addEdge = (step: keyof typeof edges, fromId: string, toId: string): void => {
    const targetIds = edges[step].get(fromId);
    if (targetIds) targetIds.push(toId);
    else edges[step].set(fromId, [toId]);
  };
  for (const { kind, fromPersonId, toPersonId, isFormer } of relations) {
    const spouseStep = isFormer ? 'former_spouse' : 'spouse';
    addEdge(kind === 'parent' ? 'child' : spouseStep, fromPersonId, toPersonId);
    addEdge(kind === 'parent' ? 'parent' : spouseStep, toPersonId, fromPersonId);
  }

  const listAdjacentIds = (personId: string, step: KinshipStep): string[] =>
    step === 'sibling'
      ? followPath(personId, ['parent', 'child'])
      : (edges[step].get(personId) ?? []);
  const followPath = (personId: string, path: KinshipStep[]): string[] => {
    let personIds = [personId];
    for (const step of path)
      personIds = [...new Set(personIds.flatMap((id) => listAdjacentIds(id, step)))];
    return personIds.filter((id) => id !== personId);
  };

  const personById = new Map(persons.map((person) => [person.id, person]));
  return { tellerPersonId, personById, followPath };
}
