import {
  type AccountDeletion,
  ApiError,
  type FamilyDeletionPreview,
  type Member,
} from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { deleteSignInState } from '../auth/auth-repository';
import { deleteUser, lockUser } from '../auth/user-repository';
import {
  deleteFamily,
  listMembers,
  lockFamily,
  type MembershipKey,
  transferStoriesToOwner,
} from '../families/family-repository';
import { replaceOwner } from '../families/membership-service';
import { enqueueGapDetection } from '../prompts/prompt-jobs';
import { enqueueAbandonedRecordingSearch } from '../stories/story-jobs';
import {
  type AffectedFamily,
  countStoriesByTeller,
  deleteExports,
  deleteRecordedStories,
  listAffectedFamilies,
} from './account-deletion-repository';

function getMemberStatus(members: Member[], userId: string): FamilyDeletionPreview['memberStatus'] {
  const member = members.find((candidate) => candidate.userId === userId);
  if (!member) return 'former_member';
  return members.length === 1 ? 'sole_member' : member.role;
}

async function previewFamily(
  database: Database,
  userId: string,
  family: AffectedFamily,
): Promise<FamilyDeletionPreview> {
  const members = await listMembers(database, family.familyId);
  const memberStatus = getMemberStatus(members, userId);
  const recordedByUserId = memberStatus === 'sole_member' ? null : userId;
  return {
    ...family,
    memberStatus,
    successorCandidates:
      memberStatus === 'owner' ? members.filter((member) => member.userId !== userId) : [],
    storyCounts: await countStoriesByTeller(database, {
      familyId: family.familyId,
      recordedByUserId,
    }),
  };
}

async function removeUserFromFamily(
  transaction: Database,
  membership: MembershipKey,
  deletion: AccountDeletion,
): Promise<void> {
  const { familyId, userId } = membership;
  await lockFamily(transaction, familyId);
  const members = await listMembers(transaction, familyId);
  const memberStatus = getMemberStatus(members, userId);
  const successor = deletion.successors.find((entry) => entry.familyId === familyId);

  // A successor who has left since the preview must not turn a transfer of ownership into deleting the family.
  if (memberStatus === 'sole_member' && !successor) return deleteFamily(transaction, familyId);
  if (memberStatus === 'sole_member' || memberStatus === 'owner') {
    const isOtherMember = members.some(
      (member) => member.role === 'member' && member.userId === successor?.userId,
    );
    if (!successor || !isOtherMember) {
      throw new ApiError(
        'successor_required',
        `successors names no other member of familyId ${familyId}`,
      );
    }
    await replaceOwner(transaction, successor);
  }

  if (deletion.storyDisposition === 'transfer') {
    await transferStoriesToOwner(transaction, membership, null);
  } else {
    const deletedStoryCount = await deleteRecordedStories(transaction, membership);
    // Archives and printed books hold copies of the deleted stories.
    if (deletedStoryCount > 0) await deleteExports(transaction, familyId);
  }
  await enqueueGapDetection(transaction, familyId);
}

export async function previewAccountDeletion(
  database: Database,
  userId: string,
): Promise<FamilyDeletionPreview[]> {
  const families = await listAffectedFamilies(database, userId);
  return Promise.all(families.map((family) => previewFamily(database, userId, family)));
}

export function deleteAccount(
  database: Database,
  userId: string,
  deletion: AccountDeletion,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    for (const { familyId } of await listAffectedFamilies(transaction, userId)) {
      await removeUserFromFamily(transaction, { familyId, userId }, deletion);
    }
    await deleteSignInState(transaction, email);
    await deleteUser(transaction, userId);
    await enqueueAbandonedRecordingSearch(transaction);
  });
}
