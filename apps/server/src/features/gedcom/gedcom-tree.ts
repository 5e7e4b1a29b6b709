import {
  ApiError,
  type Gender,
  type PersonFields,
  type RelationFields,
} from '@oftentold/contracts';
import { readGedcomNames } from './gedcom-names';
import {
  type GedcomRecord,
  getChildValue,
  listChildren,
  readGedcomRecords,
} from './gedcom-records';
import { parseGedcomYear } from './gedcom-years';

const MAX_LIVING_AGE = 120;
const GENDERS_BY_SEX: Record<string, Gender> = { F: 'female', M: 'male', X: 'other' };

export type GedcomPerson = Omit<PersonFields, 'soundsLike' | 'language'> & {
  /** In a parsed file, the record's cross-reference, such as `@I1@`. */
  id: string;
};

export interface GedcomTree {
  persons: (GedcomPerson & { uid: string })[];
  relations: RelationFields[];
}

/** "DEAT N" and "DIV N" state that the event has not happened. */
function hasEvent(record: GedcomRecord, tags: string[]): boolean {
  return tags.some((tag) => listChildren(record, tag).some((event) => event.value?.trim() !== 'N'));
}

/** Returns the first usable year among the events, in the order of `tags`. */
function readEventYear(
  individual: GedcomRecord,
  tags: string[],
  currentYear: number,
): number | null {
  const years = tags
    .flatMap((tag) => listChildren(individual, tag))
    .map((event) => parseGedcomYear(getChildValue(event, 'DATE')));
  return years.find((year) => year !== null && year <= currentYear) ?? null;
}

function readPerson(individual: GedcomRecord, currentYear: number): GedcomTree['persons'][number] {
  const birthYear = readEventYear(individual, ['BIRT', 'CHR'], currentYear);
  const deathYear = readEventYear(individual, ['DEAT', 'BURI'], currentYear);
  return {
    id: individual.pointer ?? '',
    uid: getChildValue(individual, '_UID') || getChildValue(individual, 'UID'),
    ...readGedcomNames(individual),
    birthYear,
    deathYear: deathYear !== null && deathYear >= (birthYear ?? 0) ? deathYear : null,
    gender: GENDERS_BY_SEX[getChildValue(individual, 'SEX').charAt(0).toUpperCase()] ?? null,
    isDeceased:
      deathYear !== null ||
      hasEvent(individual, ['DEAT', 'BURI', 'CREM']) ||
      (birthYear ?? currentYear) < currentYear - MAX_LIVING_AGE,
  };
}

function readRelations(family: GedcomRecord, personIds: Set<string>): RelationFields[] {
  const listPersonIds = (tag: string): string[] =>
    listChildren(family, tag)
      .map((child) => child.value?.trim() ?? '')
      .filter((id) => personIds.has(id));
  const parentIds = [...listPersonIds('HUSB'), ...listPersonIds('WIFE')].slice(0, 2);
  const relations: RelationFields[] = listPersonIds('CHIL').flatMap((toPersonId) =>
    parentIds.map((fromPersonId) => ({
      fromPersonId,
      toPersonId,
      kind: 'parent',
      isFormer: false,
    })),
  );

  const [fromPersonId, toPersonId] = parentIds;
  if (!fromPersonId || !toPersonId) return relations;
  return [
    { fromPersonId, toPersonId, kind: 'spouse', isFormer: hasEvent(family, ['DIV', 'ANUL']) },
    ...relations,
  ];
}

/** Throws an `ApiError` that names the cause when `content` cannot be imported. */
export function parseGedcomTree(content: Buffer, currentYear: number): GedcomTree {
  const records = readGedcomRecords(content);
  const persons = records
    .filter((record) => record.tag === 'INDI' && record.pointer)
    .map((record) => readPerson(record, currentYear));
  const personIds = new Set(persons.map((person) => person.id));
  if (personIds.size < persons.length)
    throw new ApiError('gedcom_malformed', 'Two INDI records have the same cross-reference');

  const relations = records
    .filter((record) => record.tag === 'FAM')
    .flatMap((family) => readRelations(family, personIds));
  return { persons, relations };
}
