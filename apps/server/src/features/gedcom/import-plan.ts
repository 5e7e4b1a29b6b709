import { createHash, randomUUID } from 'node:crypto';
import { type RelationFields, RelationGraph } from '@oftentold/contracts';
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

function planRelations(
  existingRelations: RelationFields[],
  relations: RelationFields[],
): Pick<ImportPlan, 'newRelations' | 'skippedRelationCount'> {
  const graph = new RelationGraph(existingRelations);
  const newRelations: RelationFields[] = [];
  let skippedRelationCount = 0;
  for (const relation of relations) {
    const errorCode = graph.findError(relation);
    if (errorCode === null) {
      graph.addRelation(relation);
      newRelations.push(relation);
    } else if (errorCode !== 'relation_duplicate') {
      skippedRelationCount += 1;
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
