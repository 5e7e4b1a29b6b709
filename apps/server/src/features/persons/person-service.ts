import {
  ApiError,
  canDeletePerson,
  DEFAULT_PERSON_FIELDS,
  findYearError,
  listRelatives,
  MAX_PERSONS_PER_FAMILY,
  normalizePersonFields,
  type Person,
  type PersonChanges,
  type PersonFields,
} from '@oftentold/contracts';
import dayjs from 'dayjs';
import type { Clock } from '../../infrastructure/clock';
import type { MemberActor } from '../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { applySelfLink } from './person-link-service';
import { replacePersonPhoto, writePersonPhoto } from './person-photo';
import { replaceStoryReferences } from './person-reference-repository';
import {
  countPersons,
  deletePersonRow,
  hasToldStories,
  lockPersonForDeletion,
  type PersonRow,
  requireLockedPersonRow,
  requirePersonRow,
  updatePersonFields,
  upsertUneditedPerson,
} from './person-repository';
import { listRelations } from './relation-repository';
import { applyRelativeChanges } from './relation-service';
import {
  enqueueAffectedStoryRefiling,
  hasFilingChange,
  refileStoriesSuggesting,
  refileToldStories,
} from './story-refiling-service';
import { changeTree, signPersonPhoto } from './tree-service';

export function requireVersion(person: PersonRow, expectedVersion: number): void {
  if (person.version === expectedVersion) return;
  throw new ApiError(
    'version_conflict',
    `personId ${person.id} has version ${person.version}, not ${expectedVersion}`,
  );
}

function requirePossibleYears({ birthYear, deathYear }: PersonFields, clock: Clock): void {
  // The next year starts up to 14 hours earlier in the user's time zone.
  const latestYear = dayjs(clock.getNow()).add(1, 'day').year();
  const errorCode = findYearError({ birthYear, deathYear }, latestYear);
  if (!errorCode) return;
  throw new ApiError(errorCode, `birthYear ${birthYear} and deathYear ${deathYear} are impossible`);
}

/** A retry after a lost response can carry newer values, which replace those of the first attempt. */
export async function createPerson(
  dependencies: ServerDependencies,
  actor: MemberActor,
  input: PersonChanges & Pick<Person, 'id' | 'displayName'>,
): Promise<Person> {
  const { familyId, userId } = actor;
  const { addedRelatives } = input;
  const key = { familyId, personId: input.id };
  const fields = normalizePersonFields({ ...DEFAULT_PERSON_FIELDS, ...input });
  requirePossibleYears(fields, dependencies.clock);
  const photo = input.photoBase64 ? await writePersonPhoto(dependencies, input.photoBase64) : null;

  const personRow = await changeTree(dependencies.database, familyId, async (transaction) => {
    const row = { ...fields, id: input.id, familyId, createdBy: userId };
    const isStored = await upsertUneditedPerson(transaction, row);
    const person = await requirePersonRow(transaction, key);
    if (!isStored) return person;

    if ((await countPersons(transaction, familyId)) > MAX_PERSONS_PER_FAMILY) {
      throw new ApiError(
        'limit_exceeded',
        `familyId ${familyId} has reached MAX_PERSONS_PER_FAMILY ${MAX_PERSONS_PER_FAMILY}`,
      );
    }
    if (addedRelatives?.length) {
      // Removing them first makes a repeated request succeed.
      const changes = { removedRelatives: addedRelatives, addedRelatives };
      await applyRelativeChanges(transaction, familyId, person, changes);
    }
    if (input.isSelf) await applySelfLink(transaction, actor, person, true);
    if (photo) await replacePersonPhoto(transaction, actor, person.id, photo);
    await refileStoriesSuggesting(transaction, familyId, [fields]);
    await enqueueAffectedStoryRefiling(transaction, familyId, [person.id]);
    return requirePersonRow(transaction, key);
  });
  return signPersonPhoto(dependencies, actor, personRow);
}

export async function updatePerson(
  dependencies: ServerDependencies,
  actor: MemberActor,
  personId: string,
  changes: PersonChanges & Pick<Person, 'version'>,
): Promise<Person> {
  const { familyId } = actor;
  const { photoBase64, isSelf } = changes;
  const photo = photoBase64 ? await writePersonPhoto(dependencies, photoBase64) : null;

  const personRow = await changeTree(dependencies.database, familyId, async (transaction) => {
    const person = await requireLockedPersonRow(transaction, { familyId, personId });
    requireVersion(person, changes.version);
    const fields = normalizePersonFields({ ...person, ...changes });
    requirePossibleYears(fields, dependencies.clock);

    await applyRelativeChanges(transaction, familyId, { ...fields, id: person.id }, changes);
    await updatePersonFields(transaction, person.id, fields);
    if (isSelf !== undefined) await applySelfLink(transaction, actor, person, isSelf);
    if (photoBase64 !== undefined) await replacePersonPhoto(transaction, actor, person.id, photo);
    await refileStoriesSuggesting(transaction, familyId, [fields]);
    if (fields.birthYear !== person.birthYear) await refileToldStories(transaction, person.id);
    if (hasFilingChange(person, fields)) {
      await enqueueAffectedStoryRefiling(transaction, familyId, [person.id]);
    }
    return requirePersonRow(transaction, { familyId, personId });
  });
  return signPersonPhoto(dependencies, actor, personRow);
}

export function deletePerson(
  { database }: ServerDependencies,
  actor: MemberActor,
  personId: string,
): Promise<void> {
  const { familyId } = actor;
  return changeTree(database, familyId, async (transaction) => {
    const person = await lockPersonForDeletion(transaction, { familyId, personId });
    if (await hasToldStories(transaction, person.id)) {
      throw new ApiError('person_has_stories', `personId ${personId} is the teller of a story`);
    }
    if (!canDeletePerson(actor, person)) {
      throw new ApiError('not_permitted', `personId ${personId} is linked to another member`);
    }
    const relatives = listRelatives(person.id, await listRelations(transaction, familyId));
    const relativeIds = relatives.map((relative) => relative.personId);
    await enqueueAffectedStoryRefiling(transaction, familyId, relativeIds);
    await replaceStoryReferences(transaction, { familyId, personId: person.id }, null);
    await deletePersonRow(transaction, person.id);
  });
}
