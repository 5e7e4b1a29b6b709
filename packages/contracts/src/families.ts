import { z } from 'zod';
import { userSchema } from './auth';
import { createTextSchema, idSchema } from './common';
import { defineRoute } from './route';

export const membershipRoleSchema = z.enum(['owner', 'member']);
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

export const accountSchema = z.object({ user: userSchema, families: z.array(familySchema) });
export type Account = z.infer<typeof accountSchema>;

export const familyErrors = {} as const;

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
    body: z.object({ name: createTextSchema(1, 80) }),
    response: familySchema,
  }),
};
