import {
  ApiError,
  canDeletePerson,
  convertToRelation,
  convertToRelative,
  DEFAULT_PERSON_FIELDS,
  findRelativeError,
  findYearError,
  includesRelative,
  listRelatives,
  normalizePersonFields,
  type Person,
  type PersonChanges,
  type PersonClaim,
  planPersonMerge,
} from '@oftentold/contracts';
import { type HandlerInput, type Handlers, requireEntity } from './handler';
import { addMediaFile, signMediaFile } from './media-files';
import { addPerson, addRelation } from './seed';
import { defineStateSlice, type InFamily, type ServerState } from './state';

type StoredPerson = InFamily<Person>;
type Actor = HandlerInput<'getTree'>['actor'];

export const getPersonClaims = defineStateSlice(() => new Set<InFamily<PersonClaim>>());

function deleteClaims(state: ServerState, isMatch: (claim: InFamily<PersonClaim>) => boolean) {
  const claims = getPersonClaims(state);
  [...claims].filter(isMatch).forEach((claim) => claims.delete(claim));
}

function convertToPerson(state: ServerState, person: StoredPerson): Person {
  const stories = state.stories.filter(
    ({ tellerPersonId, deletedAt }) => tellerPersonId === person.id && !deletedAt,
  );
  return { ...person, storyCount: stories.length };
}

function hasToldStories(state: ServerState, personId: string) {
  return state.stories.some(({ tellerPersonId }) => tellerPersonId === personId);
}

function requireVersion(person: Person, version: number) {
  if (person.version !== version) throw new ApiError('version_conflict', `version ${version}`);
}

function linkUser(state: ServerState, person: StoredPerson, userId: string) {
  for (const other of state.persons) {
    if (other.familyId === person.familyId && other.linkedUserId === userId)
      other.linkedUserId = null;
  }
  person.linkedUserId = userId;
  deleteClaims(state, (claim) => claim.userId === userId || claim.personId === person.id);
}

function applySelfLink(state: ServerState, actor: Actor, person: StoredPerson, isSelf: boolean) {
  const { userId, role, user } = actor;
  deleteClaims(
    state,
    (claim) => claim.userId === userId && (isSelf || claim.personId === person.id),
  );
  if (person.linkedUserId === userId) {
    if (!isSelf) person.linkedUserId = null;
  } else if (isSelf && role !== 'owner' && hasToldStories(state, person.id)) {
    const { familyId, id: personId } = person;
    getPersonClaims(state).add({ familyId, personId, userId, userDisplayName: user.displayName });
  } else if (isSelf) {
    linkUser(state, person, userId);
  }
}

/** Validates all of `changes`, and returns a function that stores them on a person. */
function prepareChanges(
  state: ServerState,
  actor: Actor,
  current: Omit<StoredPerson, 'photo' | 'storyCount' | 'version'>,
  changes: PersonChanges,
) {
  const { id, familyId, linkedUserId } = current;
  const { addedRelatives = [], removedRelatives = [], photoBase64, isSelf } = changes;
  const fields = normalizePersonFields({ ...current, ...changes });
  const yearError = findYearError(fields, state.getNow().getFullYear());
  if (yearError) throw new ApiError(yearError, 'birthYear and deathYear are impossible');

  addedRelatives.forEach(({ personId }) => requireEntity(state.persons, familyId, personId));
  const relations = state.relations.filter((relation) => {
    const relative = convertToRelative(id, relation);
    return !relative || !includesRelative(removedRelatives, relative);
  });
  const error = findRelativeError({
    person: { id, birthYear: fields.birthYear },
    relatives: [...listRelatives(id, relations), ...addedRelatives],
    tree: { persons: state.persons, relations },
  });
  if (error) throw new ApiError(error.code, `Invalid relative of ${id}`, error.relative);
  if (isSelf && linkedUserId && linkedUserId !== actor.userId) {
    throw new ApiError('person_already_linked', `personId ${id} is linked to another member`);
  }

  return (person: StoredPerson) => {
    Object.assign(person, fields);
    state.relations = relations;
    addedRelatives.forEach((relative) =>
      addRelation(state, familyId, convertToRelation(id, relative)),
    );
    if (isSelf !== undefined) applySelfLink(state, actor, person, isSelf);
    if (photoBase64 === null) person.photo = null;
    if (photoBase64) {
      const file = addMediaFile(state, familyId, 'image/jpeg', Buffer.from(photoBase64, 'base64'));
      person.photo = signMediaFile(state, file);
    }
    return convertToPerson(state, person);
  };
}

function removePerson(state: ServerState, personId: string) {
  state.persons = state.persons.filter(({ id }) => id !== personId);
  state.relations = state.relations.filter((relation) => !convertToRelative(personId, relation));
  deleteClaims(state, (claim) => claim.personId === personId);
}

export const personHandlers: Handlers = {
  getTree: ({ state, actor, params: { familyId } }) => ({
    persons: state.persons
      .filter((person) => person.familyId === familyId)
      .map((person) => convertToPerson(state, person)),
    relations: state.relations.filter((relation) => relation.familyId === familyId),
    claims: [...getPersonClaims(state)].filter(
      (claim) =>
        claim.familyId === familyId && (actor.role === 'owner' || claim.userId === actor.userId),
    ),
  }),

  createPerson({ state, actor, params: { familyId }, body }) {
    const { id, displayName } = body;
    const isRepeated = state.persons.some((person) => person.id === id);
    const existing = isRepeated ? requireEntity(state.persons, familyId, id) : undefined;
    if (existing && existing.version > 1) return convertToPerson(state, existing);

    const emptyPerson = { ...DEFAULT_PERSON_FIELDS, id, familyId, displayName, linkedUserId: null };
    const changes = { ...body, removedRelatives: body.addedRelatives };
    const storeChanges = prepareChanges(state, actor, emptyPerson, changes);
    return storeChanges(existing ?? addPerson(state, familyId, { id }));
  },

  updatePerson({ state, actor, params, body }) {
    const person = requireEntity(state.persons, params.familyId, params.personId);
    requireVersion(person, body.version);
    const storeChanges = prepareChanges(state, actor, person, body);
    person.version += 1;
    return storeChanges(person);
  },

  deletePerson({ state, actor, params }) {
    const { id, linkedUserId } = requireEntity(state.persons, params.familyId, params.personId);
    if (hasToldStories(state, id)) throw new ApiError('person_has_stories', `personId ${id}`);
    if (!canDeletePerson(actor, { linkedUserId })) {
      throw new ApiError('not_permitted', `personId ${id} is linked to another member`);
    }
    removePerson(state, id);
    return {};
  },

  mergePersons({ state, params: { familyId, personId }, body }) {
    const target = requireEntity(state.persons, familyId, personId);
    const duplicate = requireEntity(state.persons, familyId, body.duplicatePersonId);
    if (target === duplicate) throw new ApiError('invalid_request', 'The person ids are equal');
    requireVersion(target, body.version);
    requireVersion(duplicate, body.duplicateVersion);
    const { errorCode, fields, linkedUserId, addedRelatives } = planPersonMerge(
      target,
      duplicate,
      state.relations,
    );
    if (errorCode) throw new ApiError(errorCode, `${duplicate.id} cannot merge into ${target.id}`);

    for (const story of state.stories) {
      if (story.tellerPersonId === duplicate.id) story.tellerPersonId = target.id;
    }
    removePerson(state, duplicate.id);
    addedRelatives.forEach((relative) =>
      addRelation(state, familyId, convertToRelation(target.id, relative)),
    );
    const photo = target.photo ?? duplicate.photo;
    Object.assign(target, fields, { linkedUserId, photo, version: target.version + 1 });
    return convertToPerson(state, target);
  },

  resolvePersonClaim({ state, params: { familyId, personId, userId }, body }) {
    const person = requireEntity(state.persons, familyId, personId);
    const claims = getPersonClaims(state);
    const claim = [...claims].find(
      (entry) => entry.personId === personId && entry.userId === userId,
    );
    if (!claim) throw new ApiError('not_found', `userId ${userId} has no claim`);
    claims.delete(claim);
    if (body.isApproved) linkUser(state, person, userId);
    return {};
  },

  unlinkPerson({ state, params }) {
    requireEntity(state.persons, params.familyId, params.personId).linkedUserId = null;
    return {};
  },
};
