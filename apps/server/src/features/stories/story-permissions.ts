import type { MemberActor } from '../../infrastructure/http/authorization';

export interface StoryOwnership {
  recordedByUserId: string;
  tellerUserId: string | null;
}

/** The recorder, the linked teller and the family's owner can delete and restore a story. */
export function canDeleteStory(actor: MemberActor, story: StoryOwnership): boolean {
  return (
    actor.role === 'owner' ||
    actor.userId === story.recordedByUserId ||
    actor.userId === story.tellerUserId
  );
}
