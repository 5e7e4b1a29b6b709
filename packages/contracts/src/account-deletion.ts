import { z } from 'zod';
import { emptyResponseSchema, idSchema } from './common';
import { MAX_FAMILIES_PER_USER } from './families';
import { defineRoute } from './route';

const familyDeletionPreviewSchema = z.object({
  familyId: idSchema,
  familyName: z.string(),
  /** Deleting the account of a `sole_member` also deletes the family. */
  memberStatus: z.enum(['sole_member', 'owner', 'member', 'former_member']),
  ownerName: z.string(),
  /** The other members when `memberStatus` is `owner`, otherwise empty. */
  successorCandidates: z.array(z.object({ userId: idSchema, displayName: z.string() })),
  /** The stories that the caller recorded. For a `sole_member`, all stories of the family. */
  storyCounts: z.array(
    z.object({ tellerPersonId: idSchema, tellerName: z.string(), storyCount: z.int() }),
  ),
});
export type FamilyDeletionPreview = z.infer<typeof familyDeletionPreviewSchema>;

export const storyDispositionSchema = z.enum(['transfer', 'delete']);
export type StoryDisposition = z.infer<typeof storyDispositionSchema>;

const accountDeletionSchema = z.object({
  storyDisposition: storyDispositionSchema,
  /** One entry for each family that the caller owns and shares with other members. */
  successors: z
    .array(z.object({ familyId: idSchema, userId: idSchema }))
    .max(MAX_FAMILIES_PER_USER),
});
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const accountDeletionErrors = {
  /** A shared family has no successor, or its successor is not one of the other members. */
  successor_required: 409,
} as const;

export const accountDeletionRoutes = {
  previewAccountDeletion: defineRoute({
    method: 'GET',
    path: '/me/deletion',
    access: 'user',
    summary: "Get the effect that deleting the caller's account has on each family",
    response: z.object({ families: z.array(familyDeletionPreviewSchema) }),
  }),
  deleteAccount: defineRoute({
    method: 'POST',
    path: '/me/deletion',
    access: 'user',
    summary: "Delete the caller's account, and transfer or delete the stories that they recorded",
    body: accountDeletionSchema,
    response: emptyResponseSchema,
  }),
};
