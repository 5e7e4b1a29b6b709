import { z } from 'zod';
import { emptyResponseSchema, familyParamsSchema, idSchema, timestampSchema } from './common';
import { familySchema } from './families';
import { defineRoute } from './route';

/** Omits 0, 1, I, L and O, which readers confuse. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 14;
export const MAX_PENDING_INVITES = 100;

/** Upper-cases `text` and removes whitespace and every kind of dash. */
function normalizeInviteCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015\u2212-]/g, '').toUpperCase();
}

/** Splits `code` into two groups for display. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

export const inviteCodeSchema = z
  .string()
  .max(64)
  .overwrite(normalizeInviteCode)
  .length(INVITE_CODE_LENGTH)
  .regex(/^[A-Z0-9]+$/);

const inviteStatusSchema = z.enum(['pending', 'expired', 'used']);
export type InviteStatus = z.infer<typeof inviteStatusSchema>;

const inviteSchema = z.object({
  id: idSchema,
  code: z.string(),
  /** Opens the Join screen with `code` filled in. */
  url: z.string(),
  status: inviteStatusSchema,
  /** The Person that the invitee is linked to on joining. */
  personId: idSchema.nullable(),
  personName: z.string().nullable(),
  usedByName: z.string().nullable(),
  expiresAt: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

const invitePreviewSchema = z.object({
  familyName: z.string(),
  ownerName: z.string(),
  personName: z.string().nullable(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export function getInviteStatus(
  invite: { usedAt: Date | null; expiresAt: Date },
  now: Date,
): InviteStatus {
  if (invite.usedAt) return 'used';
  return invite.expiresAt <= now ? 'expired' : 'pending';
}

export const inviteErrors = {
  /** The code is unknown or was revoked. */
  invite_invalid: 404,
  invite_expired: 410,
  invite_used: 409,
  invite_person_linked: 409,
  already_member: 409,
  too_many_invites: 422,
} as const;

const inviteCodeBodySchema = z.object({ code: inviteCodeSchema });

export const inviteRoutes = {
  listInvites: defineRoute({
    method: 'GET',
    path: '/families/:familyId/invites',
    access: 'owner',
    summary: "List the family's invites, newest first",
    params: familyParamsSchema,
    response: z.object({ invites: z.array(inviteSchema) }),
  }),
  createInvite: defineRoute({
    method: 'POST',
    path: '/families/:familyId/invites',
    access: 'owner',
    summary: 'Create a single-use invite',
    params: familyParamsSchema,
    body: z.object({ personId: idSchema.nullable().default(null) }),
    response: inviteSchema,
  }),
  revokeInvite: defineRoute({
    method: 'DELETE',
    path: '/families/:familyId/invites/:inviteId',
    access: 'owner',
    summary: 'Revoke an unused invite',
    params: familyParamsSchema.extend({ inviteId: idSchema }),
    response: emptyResponseSchema,
  }),
  previewInvite: defineRoute({
    method: 'POST',
    path: '/invites/preview',
    access: 'user',
    summary: 'Get the family that a code invites to, without using the code',
    body: inviteCodeBodySchema,
    response: invitePreviewSchema,
  }),
  redeemInvite: defineRoute({
    method: 'POST',
    path: '/invites/redeem',
    access: 'user',
    summary: 'Join a family. Repeating a successful request returns the same family',
    body: inviteCodeBodySchema,
    response: familySchema,
  }),
};
