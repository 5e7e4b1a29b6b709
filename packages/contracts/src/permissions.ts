import type { MembershipRole } from './families';

export interface PermissionSubject {
  userId: string;
  role: MembershipRole;
}

export interface StoryOwnership {
  recordedByUserId: string;
  /** The user who is linked to the story's teller. */
  tellerUserId: string | null;
}

/** The recorder, the linked teller and the family's owner can delete and restore a story. */
export function canDeleteStory(
  { userId, role }: PermissionSubject,
  story: StoryOwnership,
): boolean {
  return role === 'owner' || userId === story.recordedByUserId || userId === story.tellerUserId;
}

/** A change to or from a linked teller changes who can delete the story, so it needs that permission. */
export function canChangeTeller(
  subject: PermissionSubject,
  story: StoryOwnership,
  nextTellerUserId: string | null,
): boolean {
  return story.tellerUserId === nextTellerUserId || canDeleteStory(subject, story);
}

export function canDeleteAttachment(
  subject: PermissionSubject,
  attachment: StoryOwnership & { createdBy: string | null },
): boolean {
  return attachment.createdBy === subject.userId || canDeleteStory(subject, attachment);
}

/** Only the owner can delete a person who is linked to another member. */
export function canDeletePerson(
  { userId, role }: PermissionSubject,
  { linkedUserId }: { linkedUserId: string | null },
): boolean {
  return role === 'owner' || linkedUserId === null || linkedUserId === userId;
}
