import type { RelationFields } from '@oftentold/contracts';

interface SyntheticTree {
  persons: { id: string; birthYear: number }[];
  relations: RelationFields[];
}

const GENERATION_YEARS = 24;

/**
 * Returns `personCount` descendants of one founder and their partners, the same on every call. Every
 * 4th descendant stays single, every 7th marries twice, and every 9th partner has parents in the tree.
 */
export function createSyntheticTree(
  personCount: number,
  createId = (index: number): string => `person-${index}`,
): SyntheticTree {
  const tree: SyntheticTree = { persons: [], relations: [] };

  function addPerson(birthYear: number): SyntheticTree['persons'][number] {
    const person = { id: createId(tree.persons.length), birthYear };
    tree.persons.push(person);
    return person;
  }

  function addRelation(
    kind: RelationFields['kind'],
    fromPersonId: string,
    toPersonId: string,
    isFormer = false,
  ): void {
    tree.relations.push({ kind, fromPersonId, toPersonId, isFormer });
  }

  const descendants = [addPerson(1800)];
  for (const [index, descendant] of descendants.entries()) {
    if (tree.persons.length >= personCount) break;
    const marriageCount = index % 4 === 3 ? 0 : index % 7 === 6 ? 2 : 1;
    for (let marriageIndex = 0; marriageIndex < marriageCount; marriageIndex++) {
      const partner = addPerson(descendant.birthYear + 1);
      addRelation('spouse', descendant.id, partner.id, marriageIndex < marriageCount - 1);
      if (index % 9 === 8) {
        addRelation('parent', addPerson(partner.birthYear - GENERATION_YEARS).id, partner.id);
        addRelation('parent', addPerson(partner.birthYear - GENERATION_YEARS).id, partner.id);
      }
      for (let childIndex = 0; childIndex < 4 - (index % 3); childIndex++) {
        const child = addPerson(descendant.birthYear + GENERATION_YEARS + childIndex * 2);
        addRelation('parent', descendant.id, child.id);
        addRelation('parent', partner.id, child.id);
        descendants.push(child);
      }
    }
  }

  const persons = tree.persons.slice(0, personCount);
  const personIds = new Set(persons.map(({ id }) => id));
  const relations = tree.relations.filter(
    ({ fromPersonId, toPersonId }) => personIds.has(fromPersonId) && personIds.has(toPersonId),
  );
  return { persons, relations };
}
