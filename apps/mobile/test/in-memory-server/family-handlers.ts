import { ApiError, type Family, type Member } from '@oftentold/contracts';
import { withdrawSeat } from './billing-handlers';
import type { Handlers } from './handler';
import { addFamily } from './seed';
import type { ServerState } from './state';

export function getStoredFamily(state: ServerState, familyId: string) {
  return state.families.find(({ id }) => id === familyId)!;
}

export function getUserName(state: ServerState, userId: string | null): string | null {
  return state.users.find(({ id }) => id === userId)?.displayName ?? null;
}

function findLinkedPerson(state: ServerState, familyId: string, userId: string) {
  return state.persons.find(
    (person) => person.familyId === familyId && person.linkedUserId === userId,
  );
}

export function listUserFamilies(state: ServerState, userId: string): Family[] {
  return state.memberships
    .filter((membership) => membership.userId === userId)
    .map(({ familyId, role }) => ({
      ...getStoredFamily(state, familyId),
      role,
      personId: findLinkedPerson(state, familyId, userId)?.id ?? null,
    }));
}

export function requireUserFamily(state: ServerState, familyId: string, userId: string): Family {
  const family = listUserFamilies(state, userId).find(({ id }) => id === familyId);
  if (!family) throw new ApiError('not_found', `userId ${userId} is not in familyId ${familyId}`);
  return family;
}

export function listMembers(state: ServerState, familyId: string): Member[] {
  return state.memberships
    .filter((membership) => membership.familyId === familyId)
    .map(({ userId, role }) => ({
      userId,
      role,
      displayName: getUserName(state, userId)!,
      personId: findLinkedPerson(state, familyId, userId)?.id ?? null,
      joinedAt: state.getNow().toISOString(),
    }))
    .sort((first, second) => Number(second.role === 'owner') - Number(first.role === 'owner'));
}

export function replaceOwner(state: ServerState, familyId: string, userId: string): void {
  requireUserFamily(state, familyId, userId);
  getStoredFamily(state, familyId).ownerUserId = userId;
  for (const membership of state.memberships.filter((entry) => entry.familyId === familyId)) {
    membership.role = membership.userId === userId ? 'owner' : 'member';
    withdrawSeat(state, membership.userId);
  }
}

export function endMembership(state: ServerState, familyId: string, userId: string): void {
  const { role, personId, ownerUserId } = requireUserFamily(state, familyId, userId);
  if (role === 'owner') throw new ApiError('owner_cannot_leave', `userId ${userId} is the owner`);

  for (const story of state.stories) {
    const isRecordedByMember = story.familyId === familyId && story.recordedByUserId === userId;
    if (isRecordedByMember && story.tellerPersonId !== personId)
      story.recordedByUserId = ownerUserId;
  }
  const linkedPerson = findLinkedPerson(state, familyId, userId);
  if (linkedPerson) linkedPerson.linkedUserId = null;
  withdrawSeat(state, userId);
  state.memberships = state.memberships.filter(
    (entry) => entry.familyId !== familyId || entry.userId !== userId,
  );
}

export const familyHandlers: Handlers = {
  getAccount: ({ state, actor }) => ({
    user: actor.user,
    families: listUserFamilies(state, actor.userId),
  }),

  renameUser({ actor, body }) {
    actor.user.displayName = body.displayName;
    return {};
  },

  createFamily: ({ state, actor, body }) =>
    requireUserFamily(state, addFamily(state, actor.userId, body.name).id, actor.userId),

  renameFamily({ state, params, body }) {
    getStoredFamily(state, params.familyId).name = body.name;
    return {};
  },

  listMembers: ({ state, params }) => ({ members: listMembers(state, params.familyId) }),

  removeMember({ state, params }) {
    endMembership(state, params.familyId, params.userId);
    return {};
  },

  leaveFamily({ state, params, actor }) {
    endMembership(state, params.familyId, actor.userId);
    return {};
  },

  transferOwnership({ state, params, body }) {
    replaceOwner(state, params.familyId, body.userId);
    return {};
  },
};
