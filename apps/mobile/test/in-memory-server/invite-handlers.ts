import {
  ApiError,
  getInviteStatus,
  type Invite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
} from '@oftentold/contracts';
import dayjs from 'dayjs';
import { randomInt, randomUUID } from 'node:crypto';
import {
  getStoredFamily,
  getUserName,
  listUserFamilies,
  requireUserFamily,
} from './family-handlers';
import { type Handlers, requireEntity } from './handler';
import { addMembership } from './seed';
import { defineStateSlice, type ServerState } from './state';

interface StoredInvite {
  id: string;
  familyId: string;
  code: string;
  personId: string | null;
  expiresAt: Date;
  usedAt: Date | null;
  usedBy: string | null;
}

const getInvites = defineStateSlice((): StoredInvite[] => []);

export function addInvite(
  state: ServerState,
  familyId: string,
  fields: Partial<StoredInvite> = {},
): StoredInvite {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  const invite = {
    id: randomUUID(),
    familyId,
    code: Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join(''),
    personId: null,
    expiresAt: dayjs(state.getNow()).add(INVITE_LIFETIME_DAYS, 'day').toDate(),
    usedAt: null,
    usedBy: null,
    ...fields,
  };
  getInvites(state).unshift(invite);
  return invite;
}

function convertToInvite(state: ServerState, invite: StoredInvite): Invite {
  return {
    ...invite,
    url: `https://api.oftentold.example/join?code=${invite.code}`,
    status: getInviteStatus(invite, state.getNow()),
    personName: state.persons.find(({ id }) => id === invite.personId)?.displayName ?? null,
    usedByName: getUserName(state, invite.usedBy),
    expiresAt: invite.expiresAt.toISOString(),
  };
}

function requireInvite(state: ServerState, code: string): StoredInvite {
  const invite = getInvites(state).find((entry) => entry.code === code);
  if (!invite) throw new ApiError('invite_invalid', 'code names no invite');
  return invite;
}

function requirePendingInvite(state: ServerState, invite: StoredInvite): void {
  const status = getInviteStatus(invite, state.getNow());
  if (status !== 'pending')
    throw new ApiError(`invite_${status}`, `The invite has status ${status}`);
}

export const inviteHandlers: Handlers = {
  listInvites: ({ state, params }) => ({
    invites: getInvites(state)
      .filter(({ familyId }) => familyId === params.familyId)
      .map((invite) => convertToInvite(state, invite)),
  }),

  createInvite({ state, params: { familyId }, body: { personId } }) {
    if (personId && requireEntity(state.persons, familyId, personId).linkedUserId) {
      throw new ApiError('invite_person_linked', `personId ${personId} is linked to a user`);
    }
    return convertToInvite(state, addInvite(state, familyId, { personId }));
  },

  revokeInvite({ state, params }) {
    const invites = getInvites(state);
    const invite = requireEntity(invites, params.familyId, params.inviteId);
    if (invite.usedAt) throw new ApiError('invite_used', 'The invite has status used');
    invites.splice(invites.indexOf(invite), 1);
    return {};
  },

  previewInvite({ state, actor, body }) {
    const invite = requireInvite(state, body.code);
    if (invite.usedBy !== actor.userId) requirePendingInvite(state, invite);
    const family = getStoredFamily(state, invite.familyId);
    return {
      familyName: family.name,
      ownerName: getUserName(state, family.ownerUserId)!,
      personName: convertToInvite(state, invite).personName,
    };
  },

  redeemInvite({ state, actor: { userId }, body }) {
    const invite = requireInvite(state, body.code);
    const joinedFamily = listUserFamilies(state, userId).find(({ id }) => id === invite.familyId);
    if (joinedFamily && invite.usedBy === userId) return joinedFamily;
    requirePendingInvite(state, invite);
    if (joinedFamily) throw new ApiError('already_member', `userId ${userId} is already a member`);

    Object.assign(invite, { usedAt: state.getNow(), usedBy: userId });
    addMembership(state, invite.familyId, userId);
    const person = state.persons.find(({ id }) => id === invite.personId);
    if (person) person.linkedUserId ??= userId;
    return requireUserFamily(state, invite.familyId, userId);
  },
};
