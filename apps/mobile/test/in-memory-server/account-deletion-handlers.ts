import { ApiError, type FamilyDeletionPreview } from '@oftentold/contracts';
import {
  endMembership,
  getStoredFamily,
  getUserName,
  listMembers,
  replaceOwner,
} from './family-handlers';
import type { Handlers } from './handler';
import type { ServerState } from './state';

function previewFamily(
  state: ServerState,
  familyId: string,
  userId: string,
): FamilyDeletionPreview {
  const family = getStoredFamily(state, familyId);
  const members = listMembers(state, familyId);
  const role = members.find((member) => member.userId === userId)?.role;
  const memberStatus = role && members.length === 1 ? 'sole_member' : (role ?? 'former_member');
  const stories = state.stories.filter(
    (story) =>
      story.familyId === familyId &&
      !story.deletedAt &&
      (memberStatus === 'sole_member' || story.recordedByUserId === userId),
  );
  return {
    familyId,
    memberStatus,
    familyName: family.name,
    ownerName: getUserName(state, family.ownerUserId)!,
    successorCandidates: memberStatus === 'owner' ? members.slice(1) : [],
    storyCounts: state.persons
      .map(({ id, displayName }) => ({
        tellerPersonId: id,
        tellerName: displayName,
        storyCount: stories.filter((story) => story.tellerPersonId === id).length,
      }))
      .filter(({ storyCount }) => storyCount > 0),
  };
}

function previewFamilies(state: ServerState, userId: string): FamilyDeletionPreview[] {
  return state.families
    .map(({ id }) => previewFamily(state, id, userId))
    .filter(
      ({ memberStatus, storyCounts }) => memberStatus !== 'former_member' || storyCounts.length > 0,
    );
}

export const accountDeletionHandlers: Handlers = {
  previewAccountDeletion: ({ state, actor }) => ({
    families: previewFamilies(state, actor.userId),
  }),

  deleteAccount({ state, actor: { userId }, body }) {
    for (const { familyId, memberStatus } of previewFamilies(state, userId)) {
      if (memberStatus === 'sole_member') {
        state.families = state.families.filter(({ id }) => id !== familyId);
        state.memberships = state.memberships.filter((entry) => entry.familyId !== familyId);
        state.stories = state.stories.filter((story) => story.familyId !== familyId);
        continue;
      }
      if (memberStatus === 'owner') {
        const successor = body.successors.find((entry) => entry.familyId === familyId);
        if (!successor)
          throw new ApiError('successor_required', `familyId ${familyId} has no successor`);
        replaceOwner(state, familyId, successor.userId);
      }
      const ownStories = state.stories.filter(
        (story) => story.familyId === familyId && story.recordedByUserId === userId,
      );
      for (const story of ownStories)
        story.recordedByUserId = getStoredFamily(state, familyId).ownerUserId;
      if (body.storyDisposition === 'delete')
        state.stories = state.stories.filter((story) => !ownStories.includes(story));
      if (memberStatus !== 'former_member') endMembership(state, familyId, userId);
    }
    state.users = state.users.filter(({ id }) => id !== userId);
    return {};
  },
};
