import { ApiError, type GedcomSummary, MAX_GEDCOM_PERSON_COUNT } from '@oftentold/contracts';
import type { HandlerInput, Handlers } from './handler';
import { addPerson, addRelation } from './seed';
import { defineStateSlice } from './state';

type ImportInput = HandlerInput<'importGedcom'>;

const getPersonIdsByImportKey = defineStateSlice(() => new Map<string, string>());

function listValues(record: string, tagPattern: string): string[] {
  const matches = record.matchAll(new RegExp(`^1 (?:${tagPattern}) (.+)$`, 'gm'));
  return [...matches].map(([, value]) => value);
}

function readRelations(familyRecord: string) {
  const parents = listValues(familyRecord, 'HUSB|WIFE');
  const parentRelations = listValues(familyRecord, 'CHIL').flatMap((to) =>
    parents.map((from) => ({ from, to, kind: 'parent' as const })),
  );
  const [from, to] = parents;
  return to ? [{ from, to, kind: 'spouse' as const }, ...parentRelations] : parentRelations;
}

/** Reads only the names and relations of a well-formed UTF-8 file. */
function parseFile(fileBase64: string) {
  const text = Buffer.from(fileBase64, 'base64').toString().trim();
  if (!text.startsWith('0 HEAD')) throw new ApiError('gedcom_wrong_file_type', 'No HEAD record');
  if (!text.endsWith('0 TRLR')) throw new ApiError('gedcom_truncated', 'No TRLR record');

  const records = text.split(/^0 /m);
  const persons = records
    .filter((record) => /^@\S+@ INDI/.test(record))
    .map((record) => ({
      pointer: record.split(' ')[0],
      displayName: listValues(record, 'NAME')[0]?.replaceAll('/', '').trim() ?? 'Unknown',
    }));
  if (persons.length === 0) throw new ApiError('gedcom_without_persons', 'No INDI record');
  if (persons.length > MAX_GEDCOM_PERSON_COUNT) {
    throw new ApiError('gedcom_too_many_persons', `personCount is ${persons.length}`);
  }
  const relations = records.filter((record) => /^@\S+@ FAM/.test(record)).flatMap(readRelations);
  return { persons, relations };
}

function planImport({ state, params: { familyId }, body }: ImportInput) {
  const { persons, relations } = parseFile(body.fileBase64);
  const personIdsByKey = getPersonIdsByImportKey(state);
  const keysByPointer = new Map(
    persons.map(({ pointer, displayName }) => [pointer, `${familyId} ${pointer} ${displayName}`]),
  );
  const findPersonId = (pointer: string) => personIdsByKey.get(keysByPointer.get(pointer)!);

  const validRelations = relations.filter(({ from, to }) => from !== to);
  const newPersons = persons.filter(({ pointer }) => !findPersonId(pointer));
  const newRelations = validRelations.filter(
    ({ from, to }) =>
      !state.relations.some(
        ({ fromPersonId, toPersonId }) =>
          fromPersonId === findPersonId(from) && toPersonId === findPersonId(to),
      ),
  );
  const summary: GedcomSummary = {
    personCount: persons.length,
    newPersonCount: newPersons.length,
    newRelationCount: newRelations.length,
    skippedRelationCount: relations.length - validRelations.length,
    displayNames: persons.map(({ displayName }) => displayName),
  };

  function applyImport(): GedcomSummary {
    for (const { pointer, displayName } of newPersons) {
      const person = addPerson(state, familyId, { displayName });
      personIdsByKey.set(keysByPointer.get(pointer)!, person.id);
    }
    for (const { from, to, kind } of newRelations) {
      const ids = { fromPersonId: findPersonId(from)!, toPersonId: findPersonId(to)! };
      addRelation(state, familyId, { ...ids, kind });
    }
    return summary;
  }
  return { summary, applyImport };
}

export const gedcomHandlers: Handlers = {
  previewGedcomImport: (input) => planImport(input).summary,
  importGedcom: (input) => planImport(input).applyImport(),
};
