import type { Gender, RelationFields } from '@oftentold/contracts';
import { LITERAL_NAME_TAG } from './gedcom-names';
import type { GedcomPerson } from './gedcom-tree';

const HEADER_LINES = [
  '0 HEAD',
  '1 SOUR OFTENTOLD',
  '2 NAME Oftentold',
  '1 SUBM @U1@',
  '1 GEDC',
  '2 VERS 5.5.1',
  '2 FORM LINEAGE-LINKED',
  '1 CHAR UTF-8',
  '0 @U1@ SUBM',
  '1 NAME Oftentold',
];
const SEXES_BY_GENDER: Record<Gender, string> = { female: 'F', male: 'M', other: 'X' };

interface FamilyRecord {
  parentIds: string[];
  childIds: string[];
  isDivorced: boolean;
}

function escapeValue(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ').replaceAll('@', '@@');
}

/** Marks the last word as the surname. */
function listNameLines(name: string): string[] {
  const text = escapeValue(name);
  const nameLine = `1 NAME ${text.replaceAll('/', ' ').replace(/ (\S+)$/, ' /$1/')}`;
  return text.includes('/') ? [nameLine, `2 ${LITERAL_NAME_TAG} ${text}`] : [nameLine];
}

function listPersonLines({
  id,
  displayName,
  aliases,
  gender,
  birthYear,
  deathYear,
  isDeceased,
}: GedcomPerson): string[] {
  return [
    ...listNameLines(displayName),
    ...aliases.flatMap((alias) => [...listNameLines(alias), '2 TYPE aka']),
    `1 SEX ${gender ? SEXES_BY_GENDER[gender] : 'U'}`,
    ...(birthYear ? ['1 BIRT', `2 DATE ${String(birthYear).padStart(3, '0')}`] : []),
    ...(deathYear ? ['1 DEAT', `2 DATE ${String(deathYear).padStart(3, '0')}`] : []),
    ...(isDeceased && !deathYear ? ['1 DEAT Y'] : []),
    `1 _UID ${id}`,
  ];
}

/** Parents who are not spouses get a family each, because a shared FAM record means that they are. */
function listFamilyRecords(relations: RelationFields[]): FamilyRecord[] {
  const familiesByKey = new Map<string, FamilyRecord>();
  const getKey = (parentIds: string[]): string => parentIds.toSorted().join();
  const parentIdsByChildId = new Map<string, string[]>();
  for (const { fromPersonId, toPersonId, kind, isFormer } of relations) {
    if (kind === 'spouse') {
      const parentIds = [fromPersonId, toPersonId];
      familiesByKey.set(getKey(parentIds), { parentIds, childIds: [], isDivorced: isFormer });
    } else {
      parentIdsByChildId.set(toPersonId, [
        ...(parentIdsByChildId.get(toPersonId) ?? []),
        fromPersonId,
      ]);
    }
  }

  for (const [childId, allParentIds] of parentIdsByChildId) {
    for (const parentId of allParentIds) {
      const spouseId = allParentIds.find((otherId) =>
        familiesByKey.has(getKey([parentId, otherId])),
      );
      const parentIds = spouseId ? [parentId, spouseId] : [parentId];
      const family = familiesByKey.get(getKey(parentIds)) ?? {
        parentIds,
        childIds: [],
        isDivorced: false,
      };
      if (!family.childIds.includes(childId)) family.childIds.push(childId);
      familiesByKey.set(getKey(parentIds), family);
    }
  }
  return [...familiesByKey.values()];
}

/** Returns GEDCOM 5.5.1 text, to be saved as UTF-8. */
export function formatGedcom(persons: GedcomPerson[], relations: RelationFields[]): string {
  const recordsById = new Map(
    persons.map((person, index) => [
      person.id,
      { pointer: `@I${index + 1}@`, gender: person.gender, lines: listPersonLines(person) },
    ]),
  );
  const familyLines = listFamilyRecords(relations).flatMap(
    ({ parentIds, childIds, isDivorced }, index) => {
      const familyPointer = `@F${index + 1}@`;
      const [firstParent, secondParent] = parentIds.flatMap((id) => recordsById.get(id) ?? []);
      const children = childIds.flatMap((id) => recordsById.get(id) ?? []);
      const isFirstParentWife = firstParent?.gender === 'female' || secondParent?.gender === 'male';
      const [husband, wife] = isFirstParentWife
        ? [secondParent, firstParent]
        : [firstParent, secondParent];

      for (const parent of [husband, wife]) parent?.lines.push(`1 FAMS ${familyPointer}`);
      for (const child of children) child.lines.push(`1 FAMC ${familyPointer}`);
      return [
        `0 ${familyPointer} FAM`,
        ...(husband ? [`1 HUSB ${husband.pointer}`] : []),
        ...(wife ? [`1 WIFE ${wife.pointer}`] : []),
        ...children.map((child) => `1 CHIL ${child.pointer}`),
        ...(isDivorced ? ['1 DIV Y'] : []),
      ];
    },
  );

  const personLines = [...recordsById.values()].flatMap(({ pointer, lines }) => [
    `0 ${pointer} INDI`,
    ...lines,
  ]);
  return [...HEADER_LINES, ...personLines, ...familyLines, '0 TRLR', ''].join('\r\n');
}
