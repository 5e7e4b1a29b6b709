import type { Person, PersonFields, Relative } from './persons';
import { type RelationErrorCode, type RelationFields, RelationGraph } from './relation-graph';

const MAX_LIFESPAN_YEARS = 130;

export const DEFAULT_PERSON_FIELDS: Omit<PersonFields, 'displayName'> = {
  aliases: [],
  birthYear: null,
  deathYear: null,
  gender: null,
  isDeceased: false,
  soundsLike: null,
  language: null,
};

export type YearErrorCode =
  'birth_year_in_future' | 'death_year_in_future' | 'death_before_birth' | 'lifespan_too_long';

export function findYearError(
  { birthYear, deathYear }: Pick<Person, 'birthYear' | 'deathYear'>,
  currentYear: number,
): YearErrorCode | null {
  if (birthYear !== null && birthYear > currentYear) return 'birth_year_in_future';
  if (deathYear !== null && deathYear > currentYear) return 'death_year_in_future';
  if (birthYear === null || deathYear === null) return null;
  if (deathYear < birthYear) return 'death_before_birth';
  return deathYear - birthYear > MAX_LIFESPAN_YEARS ? 'lifespan_too_long' : null;
}

/** Drops aliases that repeat a name, ignoring case, and marks a person with a `deathYear` deceased. */
export function normalizePersonFields(fields: PersonFields): PersonFields {
  const { displayName, birthYear, deathYear, gender, soundsLike, language } = fields;
  const lowerCaseNames = [displayName, ...fields.aliases].map((name) => name.toLowerCase());
  const aliases = fields.aliases.filter(
    (alias, index) => lowerCaseNames.indexOf(alias.toLowerCase()) === index + 1,
  );
  const isDeceased = fields.isDeceased || deathYear !== null;
  return { displayName, aliases, birthYear, deathYear, gender, isDeceased, soundsLike, language };
}

export function convertToRelation(personId: string, relative: Relative): RelationFields {
  const isParent = relative.role === 'parent';
  return {
    fromPersonId: isParent ? relative.personId : personId,
    toPersonId: isParent ? personId : relative.personId,
    kind: isParent || relative.role === 'child' ? 'parent' : 'spouse',
    isFormer: relative.role === 'former_spouse',
  };
}

/** Returns the other end of `relation`, or null when `personId` is not one of its ends. */
export function convertToRelative(personId: string, relation: RelationFields): Relative | null {
  const isSource = relation.fromPersonId === personId;
  if (!isSource && relation.toPersonId !== personId) return null;

  const relativeId = isSource ? relation.toPersonId : relation.fromPersonId;
  if (relation.kind === 'parent') {
    return { personId: relativeId, role: isSource ? 'child' : 'parent' };
  }
  return { personId: relativeId, role: relation.isFormer ? 'former_spouse' : 'spouse' };
}

export function listRelatives(personId: string, relations: RelationFields[]): Relative[] {
  return relations.flatMap((relation) => convertToRelative(personId, relation) ?? []);
}

export function includesRelative(relatives: Relative[], { personId, role }: Relative): boolean {
  return relatives.some((relative) => relative.personId === personId && relative.role === role);
}

export interface RelativesInput {
  person: Pick<Person, 'id' | 'birthYear'>;
  /** The complete list that `person` would have. */
  relatives: Relative[];
  tree: { persons: Pick<Person, 'id' | 'birthYear'>[]; relations: RelationFields[] };
}

export interface RelativeError {
  code: RelationErrorCode;
  relative: Relative;
}

/**
 * Returns the first relative that `person` cannot have. Birth years are compared only for a new
 * relative or a changed `birthYear`, so that an imported inconsistency does not block other edits.
 */
export function findRelativeError({
  person,
  relatives,
  tree,
}: RelativesInput): RelativeError | null {
  const birthYears = new Map(tree.persons.map(({ id, birthYear }) => [id, birthYear]));
  const hasNewBirthYear = birthYears.get(person.id) !== person.birthYear;
  birthYears.set(person.id, person.birthYear);
  const storedRelatives = listRelatives(person.id, tree.relations);
  const retainedRelations = tree.relations.filter((relation) => {
    const relative = convertToRelative(person.id, relation);
    return relative === null || includesRelative(relatives, relative);
  });
  const graph = new RelationGraph(retainedRelations);

  for (const [index, relative] of relatives.entries()) {
    const isRepeated = includesRelative(relatives.slice(0, index), relative);
    if (isRepeated) return { code: 'relation_duplicate', relative };

    const relation = convertToRelation(person.id, relative);
    const isNew = !includesRelative(storedRelatives, relative);
    const code = isNew ? graph.findError(relation) : null;
    if (code) return { code, relative };
    if (isNew) graph.addRelation(relation);

    const parentBirthYear = birthYears.get(relation.fromPersonId) ?? -Infinity;
    const childBirthYear = birthYears.get(relation.toPersonId) ?? Infinity;
    const isParentNotOlder = relation.kind === 'parent' && parentBirthYear >= childBirthYear;
    if (isParentNotOlder && (isNew || hasNewBirthYear)) {
      return { code: 'parent_not_older', relative };
    }
  }
  return null;
}
