import { createHash, randomUUID } from 'node:crypto';
import type { RelationFields } from '@oftentold/contracts';
import { foldText } from '../gazetteer/name-key';
import type { GedcomPerson, GedcomTree } from './gedcom-tree';

type NamedPerson = Pick<GedcomPerson, 'id' | 'displayName' | 'birthYear'>;

export interface ExistingTree {
  persons: NamedPerson[];
  relations: RelationFields[];
  personIdsByImportKey: Map<string, string>;
}

export interface ImportPlan {
  newPersons: GedcomPerson[];
  newImportKeys: { importKey: string; personId: string }[];
  newRelations: RelationFields[];
  skippedRelationCount: number;
}

/** Cross-references repeat between unrelated files, so the key also covers the name and years. */
function createImportKey({ id, displayName, birthYear, deathYear }: GedcomPerson): string {
  return createHash('sha256')
    .update(JSON.stringify([id, displayName, birthYear, deathYear]))
    .digest('base64url');
}

function getIdentityKey({ displayName, birthYear }: NamedPerson): string | null {
  return birthYear === null ? null : `${foldText(displayName)} ${birthYear}`;
}

/** A name and birth year that several persons share maps to null. */
function indexByIdentity(persons: NamedPerson[]): Map<string | null, string | null> {
  const idsByIdentity = new Map<string | null, string | null>([[null, null]]);
  for (const person of persons) {
    const key = getIdentityKey(person);
    idsByIdentity.set(key, idsByIdentity.has(key) ? null : person.id);
  }
  return idsByIdentity;
}

function isAncestorOrSelf(
  childIdsByParentId: Map<string, string[]>,
  ancestorId: string,
  personId: string,
): boolean {
  const reachedIds = new Set([ancestorId]);
  // Iterating a Set also visits the ids that the loop adds.
  for (const id of reachedIds) {
    if (id === personId) return true;
    for (const childId of childIdsByParentId.get(id) ?? []) reachedIds.add(childId);
  }
  return false;
}

function planRelations(
  existingRelations: RelationFields[],
  relations: RelationFields[],
): Pick<ImportPlan, 'newRelations' | 'skippedRelationCount'> {
  const relationKeys = new Set<string>();
  const childIdsByParentId = new Map<string, string[]>();
  const getKey = ({ kind, fromPersonId, toPersonId }: RelationFields): string =>
    kind === 'spouse'
      ? [fromPersonId, toPersonId].sort().join('+')
      : `${fromPersonId}>${toPersonId}`;

  function recordRelation(relation: RelationFields): void {
    const { kind, fromPersonId, toPersonId } = relation;
    relationKeys.add(getKey(relation));
    if (kind === 'parent')
      childIdsByParentId.set(fromPersonId, [
        ...(childIdsByParentId.get(fromPersonId) ?? []),
        toPersonId,
      ]);
  }
  existingRelations.forEach(recordRelation);

  const newRelations: RelationFields[] = [];
  let skippedRelationCount = 0;
  for (const relation of relations) {
    const { kind, fromPersonId, toPersonId } = relation;
    if (relationKeys.has(getKey(relation))) continue;
    if (
      kind === 'parent'
        ? isAncestorOrSelf(childIdsByParentId, toPersonId, fromPersonId)
        : fromPersonId === toPersonId
    ) {
      skippedRelationCount += 1;
    } else {
      recordRelation(relation);
      newRelations.push(relation);
    }
  }
  return { newRelations, skippedRelationCount };
}

/**
 * A record is an existing person when it was imported before, when this family exported it, or when
 * its name and birth year match exactly one person and no other record.
 */
export function planImport(existing: ExistingTree, imported: GedcomTree): ImportPlan {
  const existingIds = new Set(existing.persons.map((person) => person.id));
  const existingIdsByIdentity = indexByIdentity(existing.persons);
  const importedIdsByIdentity = indexByIdentity(imported.persons);
  const personIdsByRecordId = new Map<string, string>();
  const newPersons: GedcomPerson[] = [];
  const newImportKeys: ImportPlan['newImportKeys'] = [];

  for (const { uid, ...record } of imported.persons) {
    const importKey = createImportKey(record);
    const identityKey = getIdentityKey(record);
    const existingId =
      existing.personIdsByImportKey.get(importKey) ??
      (existingIds.has(uid)
        ? uid
        : importedIdsByIdentity.get(identityKey) && existingIdsByIdentity.get(identityKey));
    const personId = existingId ?? randomUUID();

    personIdsByRecordId.set(record.id, personId);
    if (!existingId) newPersons.push({ ...record, id: personId });
    if (!existing.personIdsByImportKey.has(importKey)) newImportKeys.push({ importKey, personId });
  }

  const relations = imported.relations.flatMap((relation) => {
    const fromPersonId = personIdsByRecordId.get(relation.fromPersonId);
    const toPersonId = personIdsByRecordId.get(relation.toPersonId);
    return fromPersonId && toPersonId ? [{ ...relation, fromPersonId, toPersonId }] : [];
  });
  return { newPersons, newImportKeys, ...planRelations(existing.relations, relations) };
}
