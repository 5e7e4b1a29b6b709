import { z } from 'zod';
import { emptyResponseSchema, idSchema, timestampSchema } from './common';
import { defineRoute } from './route';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const signInCodeSchema = z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

/** The `details` of `sign_in_locked`. */
export const signInLockSchema = z.object({ lockedUntil: timestampSchema });

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  isNewUser: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export const authErrors = {
  code_invalid: 400,
  code_expired: 400,
  sign_in_locked: 429,
  mail_delivery_failed: 503,
} as const;

export const authRoutes = {
  requestSignInCode: defineRoute({
    method: 'POST',
    path: '/auth/code/request',
    access: 'public',
    summary: 'Send a sign-in code to an e-mail address',
    body: z.object({ email: emailSchema }),
    response: z.object({ expiresAt: timestampSchema }),
  }),
  verifySignInCode: defineRoute({
    method: 'POST',
    path: '/auth/code/verify',
    access: 'public',
    summary: 'Exchange a sign-in code for a session',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: sessionSchema,
  }),
  signOut: defineRoute({
    method: 'DELETE',
    path: '/auth/session',
    access: 'user',
    summary: 'Revoke the current session',
    response: emptyResponseSchema,
  }),
};
