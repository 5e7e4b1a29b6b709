import { randomInt } from 'node:crypto';
import {
  ApiError,
  type Family,
  getInviteStatus,
  type Invite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  type InvitePreview,
  MAX_PENDING_INVITES,
} from '@oftentold/contracts';
import dayjs from 'dayjs';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { consumeRateLimit } from '../auth/rate-limit';
import { lockUser } from '../auth/user-repository';
import {
  insertMember,
  listUserFamilies,
  lockFamily,
  type MembershipKey,
} from '../families/family-repository';
import { getUserFamily, requireFamilyCapacity } from '../families/family-service';
import { lockOwnedFamily } from '../families/membership-service';
import { type PersonLink, setLinkedUser } from '../persons/person-link-repository';
import { lockTree, lockTreeShared } from '../persons/person-repository';
import { enqueueGapDetection } from '../prompts/prompt-jobs';
import { createInviteUrl } from './invite-page';
import {
  deleteInvite,
  deleteInvitesExpiredBefore,
  findPersonLink,
  insertInvite,
  type InviteRow,
  listInviteRows,
  markInviteUsed,
} from './invite-repository';

/** Until its row is purged, an old code is refused as expired or used, not as unknown. */
const EXPIRED_INVITE_RETENTION_DAYS = 30;

interface InviteLookup {
  code: string;
  userId: string;
  ipAddress: string;
}

function generateInviteCode(): string {
  const pickCharacter = (): string =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

function convertToInvite({ settings, clock }: ServerDependencies, row: InviteRow): Invite {
  const { id, code, personId, personName, usedByName } = row;
  return {
    id,
    code,
    personId,
    personName,
    usedByName,
    url: createInviteUrl(settings.publicUrl, code),
    status: getInviteStatus(row, clock.getNow()),
    expiresAt: row.expiresAt.toISOString(),
  };
}

async function requireInvite(database: Database, code: string): Promise<InviteRow> {
  const [invite] = await listInviteRows(database, { code });
  if (!invite) throw new ApiError('invite_invalid', 'code names no invite');
  return invite;
}

function requirePendingInvite(invite: InviteRow, now: Date): void {
  const status = getInviteStatus(invite, now);
  if (status !== 'pending')
    throw new ApiError(`invite_${status}`, `inviteId ${invite.id} has status ${status}`);
}

async function requireUnlinkedPerson(
  transaction: Database,
  familyId: string,
  personId: string,
): Promise<void> {
  await lockTreeShared(transaction, familyId);
  const person = await findPersonLink(transaction, familyId, personId);
  if (!person)
    throw new ApiError('not_found', `personId ${personId} is not in familyId ${familyId}`);
  if (person.linkedUserId)
    throw new ApiError('invite_person_linked', `personId ${personId} is already linked to a user`);
}

/** Does nothing when another user has been linked to the Person since the invite was created. */
async function linkInvitedPerson(transaction: Database, link: PersonLink): Promise<void> {
  await lockTree(transaction, link.familyId);
  const person = await findPersonLink(transaction, link.familyId, link.personId);
  if (!person || person.linkedUserId) return;
  await setLinkedUser(transaction, link);
  await enqueueGapDetection(transaction, link.familyId);
}

async function consumeLookupLimits(
  dependencies: ServerDependencies,
  lookup: InviteLookup,
): Promise<void> {
  await consumeRateLimit(dependencies, 'inviteLookupsPerUser', lookup.userId);
  await consumeRateLimit(dependencies, 'inviteLookupsPerIpAddress', lookup.ipAddress);
}

export async function listInvites(
  dependencies: ServerDependencies,
  familyId: string,
): Promise<Invite[]> {
  const rows = await listInviteRows(dependencies.database, { familyId });
  return rows.map((row) => convertToInvite(dependencies, row));
}

export function createInvite(
  dependencies: ServerDependencies,
  owner: MembershipKey,
  personId: string | null,
): Promise<Invite> {
  const { familyId, userId } = owner;
  const now = dependencies.clock.getNow();
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockOwnedFamily(transaction, owner);
    if (personId) await requireUnlinkedPerson(transaction, familyId, personId);

    const invites = await listInviteRows(transaction, { familyId });
    const pendingInvites = invites.filter((invite) => getInviteStatus(invite, now) === 'pending');
    if (pendingInvites.length >= MAX_PENDING_INVITES) {
      throw new ApiError(
        'too_many_invites',
        `familyId ${familyId} has reached MAX_PENDING_INVITES ${MAX_PENDING_INVITES}`,
      );
    }

    const code = generateInviteCode();
    const expiresAt = dayjs(now).add(INVITE_LIFETIME_DAYS, 'day').toDate();
    await insertInvite(transaction, { code, familyId, personId, createdBy: userId, expiresAt });
    return convertToInvite(dependencies, await requireInvite(transaction, code));
  });
}

export function revokeInvite(
  database: Database,
  owner: MembershipKey,
  inviteId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockOwnedFamily(transaction, owner);
    const invites = await listInviteRows(transaction, { familyId: owner.familyId });
    const invite = invites.find(({ id }) => id === inviteId);
    if (!invite)
      throw new ApiError('not_found', `inviteId ${inviteId} is not in familyId ${owner.familyId}`);
    if (invite.usedAt) throw new ApiError('invite_used', `inviteId ${inviteId} has status used`);
    await deleteInvite(transaction, inviteId);
  });
}

export async function previewInvite(
  dependencies: ServerDependencies,
  lookup: InviteLookup,
): Promise<InvitePreview> {
  await consumeLookupLimits(dependencies, lookup);
  const invite = await requireInvite(dependencies.database, lookup.code);
  // The invitee may open their link again after joining.
  if (invite.usedBy !== lookup.userId) requirePendingInvite(invite, dependencies.clock.getNow());
  return {
    familyName: invite.familyName,
    ownerName: invite.ownerName,
    personName: invite.personName,
  };
}

export async function redeemInvite(
  dependencies: ServerDependencies,
  lookup: InviteLookup,
): Promise<Family> {
  await consumeLookupLimits(dependencies, lookup);
  const { code, userId } = lookup;
  const now = dependencies.clock.getNow();
  return dependencies.database.transaction().execute(async (transaction) => {
    const { familyId } = await requireInvite(transaction, code);
    await lockUser(transaction, userId);
    await lockFamily(transaction, familyId);
    // Read again, because another request may have used or revoked the invite before the lock was granted.
    const invite = await requireInvite(transaction, code);

    const families = await listUserFamilies(transaction, userId);
    const joinedFamily = families.find(({ id }) => id === familyId);
    if (joinedFamily && invite.usedBy === userId) return joinedFamily;
    requirePendingInvite(invite, now);
    if (joinedFamily)
      throw new ApiError('already_member', `userId ${userId} is already in familyId ${familyId}`);
    requireFamilyCapacity(families);

    await insertMember(transaction, { familyId, userId });
    await markInviteUsed(transaction, invite.id, { usedBy: userId, usedAt: now });
    if (invite.personId)
      await linkInvitedPerson(transaction, { familyId, userId, personId: invite.personId });
    return getUserFamily(transaction, { familyId, userId });
  });
}

export function purgeExpiredInvites(database: Database, now: Date): Promise<void> {
  return deleteInvitesExpiredBefore(
    database,
    dayjs(now).subtract(EXPIRED_INVITE_RETENTION_DAYS, 'day').toDate(),
  );
}
