import { describe, expect, it } from 'vitest';
import { planPersonMerge } from './person-merge';
import {
  DEFAULT_PERSON_FIELDS,
  findRelativeError,
  findYearError,
  listRelatives,
} from './person-rules';
import type { Relative } from './persons';
import type { RelationFields } from './relation-graph';

function createParentRelation(fromPersonId: string, toPersonId: string): RelationFields {
  return { fromPersonId, toPersonId, kind: 'parent', isFormer: false };
}

const relations: RelationFields[] = [
  createParentRelation('ada', 'rosa'),
  createParentRelation('rosa', 'clara'),
  { fromPersonId: 'ben', toPersonId: 'ada', kind: 'spouse', isFormer: false },
];

describe('findYearError', () => {
  it.each([
    [2031, null, 'birth_year_in_future'],
    [null, 2031, 'death_year_in_future'],
    [1940, 1939, 'death_before_birth'],
    [1840, 1971, 'lifespan_too_long'],
    [1940, 1940, null],
    [2030, null, null],
  ])('maps birthYear %s and deathYear %s to %s', (birthYear, deathYear, expectedCode) => {
    expect(findYearError({ birthYear, deathYear }, 2030)).toBe(expectedCode);
  });
});

describe('findRelativeError', () => {
  const persons = [
    { id: 'ada', birthYear: 1940 },
    { id: 'rosa', birthYear: 1964 },
    { id: 'rui', birthYear: 1970 },
  ];
  const storedRelatives = listRelatives('ada', relations);

  function findErrorCode(relatives: Relative[], birthYear = 1940, tree = { persons, relations }) {
    return findRelativeError({ person: { id: 'ada', birthYear }, relatives, tree })?.code;
  }

  it.each<[Relative, string | undefined]>([
    [{ personId: 'ada', role: 'spouse' }, 'relation_to_self'],
    [{ personId: 'rosa', role: 'child' }, 'relation_duplicate'],
    [{ personId: 'ben', role: 'former_spouse' }, 'relation_duplicate'],
    [{ personId: 'rosa', role: 'parent' }, 'relation_cycle'],
    [{ personId: 'clara', role: 'parent' }, 'relation_cycle'],
    [{ personId: 'rui', role: 'parent' }, 'parent_not_older'],
    [{ personId: 'rui', role: 'child' }, undefined],
  ])('maps the added relative %j to %s', (relative, expectedCode) => {
    expect(findErrorCode([...storedRelatives, relative])).toBe(expectedCode);
  });

  it('ignores a cycle through a relation that the same change removes', () => {
    expect(findErrorCode([{ personId: 'clara', role: 'parent' }])).toBeUndefined();
  });

  it("refuses a changed birthYear that is not before a child's", () => {
    expect(findErrorCode(storedRelatives, 1964)).toBe('parent_not_older');
  });

  it('accepts stored years that are inconsistent but unchanged', () => {
    const tree = { relations, persons: [{ id: 'ada', birthYear: 1990 }, ...persons.slice(1)] };

    expect(findErrorCode(storedRelatives, 1990, tree)).toBeUndefined();
  });
});

describe('planPersonMerge', () => {
  function createPerson(id: string, fields = {}) {
    return { ...DEFAULT_PERSON_FIELDS, id, displayName: id, linkedUserId: null, ...fields };
  }

  it("fills only the target's missing fields", () => {
    const duplicate = createPerson('adelaide', { birthYear: 1941, gender: 'female' });

    const { fields } = planPersonMerge(createPerson('ada', { birthYear: 1940 }), duplicate, []);

    expect(fields).toMatchObject({ birthYear: 1940, gender: 'female', aliases: ['adelaide'] });
  });

  it('skips a relative that the target already has', () => {
    const allRelations = [
      ...relations,
      createParentRelation('adelaide', 'rosa'),
      createParentRelation('adelaide', 'rui'),
    ];

    const plan = planPersonMerge(createPerson('ada'), createPerson('adelaide'), allRelations);

    expect(plan.addedRelatives).toEqual([{ personId: 'rui', role: 'child' }]);
  });

  it.each(['rosa', 'clara'])('refuses to merge descendant %s into an ancestor', (descendantId) => {
    expect(
      planPersonMerge(createPerson('ada'), createPerson(descendantId), relations).errorCode,
    ).toBe('relation_cycle');
  });

  it('refuses two persons who are linked to members', () => {
    const plan = planPersonMerge(
      createPerson('ada', { linkedUserId: 'first' }),
      createPerson('adelaide', { linkedUserId: 'second' }),
      [],
    );

    expect(plan.errorCode).toBe('person_already_linked');
  });

  it('refuses years that are impossible together', () => {
    const plan = planPersonMerge(
      createPerson('ada', { birthYear: 1940 }),
      createPerson('adelaide', { deathYear: 1918 }),
      [],
    );

    expect(plan.errorCode).toBe('death_before_birth');
  });
});
