import type {
  AccountDeletion,
  FamilyDeletionPreview,
  StoryDisposition,
} from '@oftentold/contracts';

export type StoryCounts = FamilyDeletionPreview['storyCounts'];

/** The stories that `storyDisposition` applies to. A sole member's are deleted with the family. */
export function listTransferableStoryCounts(families: FamilyDeletionPreview[]): StoryCounts {
  return families
    .filter(({ memberStatus }) => memberStatus !== 'sole_member')
    .flatMap(({ storyCounts }) => storyCounts);
}

export function countDeletedStories(
  families: FamilyDeletionPreview[],
  storyDisposition: StoryDisposition,
): number {
  return families
    .filter(({ memberStatus }) => memberStatus === 'sole_member' || storyDisposition === 'delete')
    .flatMap(({ storyCounts }) => storyCounts)
    .reduce((total, { storyCount }) => total + storyCount, 0);
}

/** Returns null while an owned family lacks a successor who is still a member. */
export function listSuccessors(
  families: FamilyDeletionPreview[],
  successorIdsByFamilyId: Record<string, string>,
): AccountDeletion['successors'] | null {
  const ownedFamilies = families.filter(({ memberStatus }) => memberStatus === 'owner');
  const successors = ownedFamilies.flatMap(({ familyId, successorCandidates }) =>
    successorCandidates
      .filter(({ userId }) => userId === successorIdsByFamilyId[familyId])
      .map(({ userId }) => ({ familyId, userId })),
  );
  return successors.length === ownedFamilies.length ? successors : null;
}
