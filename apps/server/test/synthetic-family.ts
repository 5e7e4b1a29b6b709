import type { RelationFields } from '@oftentold/contracts';

export interface SyntheticFamily {
  persons: { id: string; birthYear: number }[];
  relations: RelationFields[];
}

const GENERATION_YEARS = 24;

/**
 * Returns `personCount` descendants of one founder and their partners, the same on every call. Every
 * 4th descendant stays single, every 7th marries twice, and every 9th partner has parents in the tree.
 */
export function createSyntheticFamily(
  personCount: number,
  createId = (index: number): string => `person-${index}`,
): SyntheticFamily {
  const family: SyntheticFamily = { persons: [], relations: [] };

  function addPerson(birthYear: number): SyntheticFamily['persons'][number] {
    const person = { id: createId(family.persons.length), birthYear };
    family.persons.push(person);
    return person;
  }

  function addRelation(
    kind: RelationFields['kind'],
    fromPersonId: string,
    toPersonId: string,
    isFormer = false,
  ): void {
    family.relations.push({ kind, fromPersonId, toPersonId, isFormer });
  }

  const descendants = [addPerson(1800)];
  for (const [index, descendant] of descendants.entries()) {
    if (family.persons.length >= personCount) break;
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

  const persons = family.persons.slice(0, personCount);
  const personIds = new Set(persons.map(({ id }) => id));
  const relations = family.relations.filter(
    ({ fromPersonId, toPersonId }) => personIds.has(fromPersonId) && personIds.has(toPersonId),
  );
  return { persons, relations };
}
