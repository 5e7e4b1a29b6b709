import { z } from 'zod';
import { userSchema } from './auth';
import {
  createTextSchema,
  emptyResponseSchema,
  familyParamsSchema,
  idSchema,
  timestampSchema,
} from './common';
import { defineRoute } from './route';

export const MAX_FAMILIES_PER_USER = 20;
export const MAX_NAME_LENGTH = 80;

export const familyNameSchema = createTextSchema(1, MAX_NAME_LENGTH);
export const userNameSchema = createTextSchema(1, MAX_NAME_LENGTH);

const membershipRoleSchema = z.enum(['owner', 'member']);
export type MembershipRole = z.infer<typeof membershipRoleSchema>;

/** A family as one of its members sees it. */
export const familySchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerUserId: idSchema,
  role: membershipRoleSchema,
  /** The Person linked to the caller in this family. */
  personId: idSchema.nullable(),
});
export type Family = z.infer<typeof familySchema>;

const accountSchema = z.object({ user: userSchema, families: z.array(familySchema) });
export type Account = z.infer<typeof accountSchema>;

const memberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  role: membershipRoleSchema,
  personId: idSchema.nullable(),
  joinedAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const familyErrors = {
  /** The owner has to transfer ownership before their membership can end. */
  owner_cannot_leave: 409,
  too_many_families: 422,
} as const;

export const familyRoutes = {
  getAccount: defineRoute({
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'Get the caller and their families',
    response: accountSchema,
  }),
  createFamily: defineRoute({
    method: 'POST',
    path: '/families',
    access: 'user',
    summary: 'Create an empty family owned by the caller',
    body: z.object({ name: familyNameSchema }),
    response: familySchema,
  }),
  renameUser: defineRoute({
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: "Change the caller's display name",
    body: z.object({ displayName: userNameSchema }),
    response: emptyResponseSchema,
  }),
  renameFamily: defineRoute({
    method: 'PATCH',
    path: '/families/:familyId',
    access: 'owner',
    summary: "Change the family's name",
    params: familyParamsSchema,
    body: z.object({ name: familyNameSchema }),
    response: emptyResponseSchema,
  }),
  listMembers: defineRoute({
    method: 'GET',
    path: '/families/:familyId/members',
    access: 'member',
    summary: "List the family's members, the owner first",
    params: familyParamsSchema,
    response: z.object({ members: z.array(memberSchema) }),
  }),
  removeMember: defineRoute({
    method: 'DELETE',
    path: '/families/:familyId/members/:userId',
    access: 'owner',
    summary: 'Remove a member. Their stories stay in the family',
    params: familyParamsSchema.extend({ userId: idSchema }),
    response: emptyResponseSchema,
  }),
  leaveFamily: defineRoute({
    method: 'DELETE',
    path: '/families/:familyId/membership',
    access: 'member',
    summary: "End the caller's membership. Their stories stay in the family",
    params: familyParamsSchema,
    response: emptyResponseSchema,
  }),
  transferOwnership: defineRoute({
    method: 'PUT',
    path: '/families/:familyId/owner',
    access: 'owner',
    summary: 'Make another member the owner',
    params: familyParamsSchema,
    body: z.object({ userId: idSchema }),
    response: emptyResponseSchema,
  }),
};
