import { z } from 'zod';
import { sessionSchema } from './auth';
import { createTextSchema, emptyResponseSchema, idSchema, timestampSchema } from './common';
import { defineRoute } from './route';

export const MAX_PASSKEYS_PER_USER = 20;

// Base64url. Some platforms keep the padding.
const encodedBytesSchema = z
  .string()
  .max(32_768)
  .regex(/^[\w-]+={0,2}$/);
const credentialTypeSchema = z.literal('public-key');
const requirementSchema = z.enum(['required', 'preferred', 'discouraged']);

/** The members of WebAuthn's `PublicKeyCredentialCreationOptionsJSON` that the server sets. */
export const passkeyCreationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: requirementSchema,
    requireResidentKey: z.boolean(),
    userVerification: requirementSchema,
  }),
  timeout: z.int(),
});
export type PasskeyCreationOptions = z.infer<typeof passkeyCreationOptionsSchema>;

/** The members of WebAuthn's `PublicKeyCredentialRequestOptionsJSON` that the server sets. */
export const passkeyRequestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: requirementSchema,
  timeout: z.int(),
});
export type PasskeyRequestOptions = z.infer<typeof passkeyRequestOptionsSchema>;

const credentialSchema = z.object({
  id: encodedBytesSchema,
  rawId: encodedBytesSchema,
  type: credentialTypeSchema,
});

export const passkeyAttestationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: encodedBytesSchema, attestationObject: encodedBytesSchema }),
});
export type PasskeyAttestation = z.infer<typeof passkeyAttestationSchema>;

export const passkeyAssertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: encodedBytesSchema,
    authenticatorData: encodedBytesSchema,
    signature: encodedBytesSchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

const passkeySchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeyErrors = {
  passkey_invalid: 400,
  /** The credential is not registered, for example because it was removed from the account. */
  passkey_unknown: 400,
  too_many_passkeys: 422,
} as const;

export const passkeyRoutes = {
  startPasskeyRegistration: defineRoute({
    method: 'POST',
    path: '/auth/passkey/registration/options',
    access: 'user',
    summary: 'Get the options for creating a passkey',
    response: z.object({ challengeId: idSchema, options: passkeyCreationOptionsSchema }),
  }),
  finishPasskeyRegistration: defineRoute({
    method: 'POST',
    path: '/auth/passkey/registration/verify',
    access: 'user',
    summary: 'Verify and store a new passkey',
    body: z.object({
      challengeId: idSchema,
      credential: passkeyAttestationSchema,
      deviceName: createTextSchema(1, 80),
    }),
    response: passkeySchema,
  }),
  startPasskeySignIn: defineRoute({
    method: 'POST',
    path: '/auth/passkey/authentication/options',
    access: 'public',
    summary: 'Get the options for signing in with a discoverable passkey',
    response: z.object({ challengeId: idSchema, options: passkeyRequestOptionsSchema }),
  }),
  finishPasskeySignIn: defineRoute({
    method: 'POST',
    path: '/auth/passkey/authentication/verify',
    access: 'public',
    summary: 'Exchange a passkey assertion for a session',
    body: z.object({ challengeId: idSchema, credential: passkeyAssertionSchema }),
    response: sessionSchema,
  }),
  listPasskeys: defineRoute({
    method: 'GET',
    path: '/auth/passkey/credentials',
    access: 'user',
    summary: "List the caller's passkeys, oldest first",
    response: z.object({ passkeys: z.array(passkeySchema) }),
  }),
  deletePasskey: defineRoute({
    method: 'DELETE',
    path: '/auth/passkey/credentials/:passkeyId',
    access: 'user',
    summary: "Remove one of the caller's passkeys",
    params: z.object({ passkeyId: idSchema }),
    response: emptyResponseSchema,
  }),
};
