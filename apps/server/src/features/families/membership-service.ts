import { ApiError } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { deleteFamilySeats } from '../billing/seat-repository';
import { enqueueGapDetection } from '../prompts/prompt-jobs';
import { enqueueAbandonedRecordingSearch } from '../stories/story-jobs';
import {
  deleteMember,
  lockFamily,
  type MembershipKey,
  transferStoriesToOwner,
  updateOwner,
} from './family-repository';
import { getUserFamily } from './family-service';

/** Checks the role again under the lock, because ownership can change after a request is authorized. */
export async function lockOwnedFamily(
  transaction: Database,
  { familyId, userId }: MembershipKey,
): Promise<void> {
  const { ownerUserId } = await lockFamily(transaction, familyId);
  if (ownerUserId !== userId) {
    throw new ApiError('not_permitted', `userId ${userId} no longer owns familyId ${familyId}`);
  }
}

async function endMembership(transaction: Database, membership: MembershipKey): Promise<void> {
  const { role, personId } = await getUserFamily(transaction, membership);
  if (role === 'owner') {
    throw new ApiError(
      'owner_cannot_leave',
      `userId ${membership.userId} owns familyId ${membership.familyId}`,
    );
  }
  await transferStoriesToOwner(transaction, membership, personId);
  await deleteMember(transaction, membership);
  await enqueueGapDetection(transaction, membership.familyId);
  await enqueueAbandonedRecordingSearch(transaction);
}

/** The caller holds the family lock. The previous owner's seats do not pass to the new owner. */
export async function replaceOwner(transaction: Database, successor: MembershipKey): Promise<void> {
  const { role } = await getUserFamily(transaction, successor);
  if (role === 'owner') return;
  await deleteFamilySeats(transaction, successor.familyId);
  await updateOwner(transaction, successor);
}

export function leaveFamily(database: Database, membership: MembershipKey): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockFamily(transaction, membership.familyId);
    await endMembership(transaction, membership);
  });
}

export function removeMember(
  database: Database,
  owner: MembershipKey,
  memberUserId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockOwnedFamily(transaction, owner);
    await endMembership(transaction, { familyId: owner.familyId, userId: memberUserId });
  });
}

export function transferOwnership(
  database: Database,
  owner: MembershipKey,
  successorUserId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockOwnedFamily(transaction, owner);
    await replaceOwner(transaction, { familyId: owner.familyId, userId: successorUserId });
  });
}
