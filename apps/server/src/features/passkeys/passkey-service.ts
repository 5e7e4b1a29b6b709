import {
  ApiError,
  MAX_PASSKEYS_PER_USER,
  type Passkey,
  type PasskeyAssertion,
  type PasskeyAttestation,
  type PasskeyCreationOptions,
  passkeyCreationOptionsSchema,
  type PasskeyRequestOptions,
  passkeyRequestOptionsSchema,
  type Session,
} from '@oftentold/contracts';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import type { Database } from '../../infrastructure/database/database';
import { createSession } from '../../infrastructure/http/sessions';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { consumeRateLimit } from '../auth/rate-limit';
import { convertToUser, getUser } from '../auth/user-repository';
import {
  consumeChallenge,
  findPasskey,
  insertChallenge,
  insertPasskey,
  listPasskeyRows,
  type PasskeyRow,
  updatePasskeyUsage,
} from './passkey-repository';
import { getRelyingPartyId, listAllowedOrigins } from './relying-party';

const CEREMONY_TIMEOUT_MS = 5 * 60_000;

interface CeremonyExpectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

function convertToPasskey({ id, deviceName, createdAt, lastUsedAt }: PasskeyRow): Passkey {
  return {
    id,
    deviceName,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}

function storeChallenge(
  { database, clock }: ServerDependencies,
  challenge: string,
  userId: string | null,
): Promise<string> {
  const expiresAt = new Date(clock.getNow().getTime() + CEREMONY_TIMEOUT_MS);
  return insertChallenge(database, { challenge, userId, expiresAt });
}

async function consumeExpectations(
  { database, clock, settings }: ServerDependencies,
  challengeId: string,
  userId: string | null,
): Promise<CeremonyExpectations> {
  const expectedChallenge = await consumeChallenge(database, {
    challengeId,
    userId,
    now: clock.getNow(),
  });
  if (!expectedChallenge)
    throw new ApiError('passkey_invalid', `challengeId ${challengeId} is unknown, used or expired`);
  return {
    expectedChallenge,
    expectedOrigin: listAllowedOrigins(settings),
    expectedRPID: getRelyingPartyId(settings),
  };
}

/** The library reports most refusals by throwing, and a wrong signature with `verified: false`. */
async function requireVerified<Result extends { verified: boolean }>(
  verification: Promise<Result>,
): Promise<Result & { verified: true }> {
  const result = await verification.catch((error: Error) => {
    throw new ApiError('passkey_invalid', error.message);
  });
  if (!result.verified)
    throw new ApiError('passkey_invalid', 'The signature of credential is invalid');
  return result as Result & { verified: true };
}

export async function listPasskeys(database: Database, userId: string): Promise<Passkey[]> {
  return (await listPasskeyRows(database, userId)).map(convertToPasskey);
}

export async function startPasskeyRegistration(
  dependencies: ServerDependencies,
  { userId, ipAddress }: { userId: string; ipAddress: string },
): Promise<{ challengeId: string; options: PasskeyCreationOptions }> {
  const { database, settings } = dependencies;
  await consumeRateLimit(dependencies, 'signInAttemptsPerIpAddress', ipAddress);
  const passkeys = await listPasskeyRows(database, userId);
  if (passkeys.length >= MAX_PASSKEYS_PER_USER) {
    throw new ApiError(
      'too_many_passkeys',
      `The user has reached MAX_PASSKEYS_PER_USER ${MAX_PASSKEYS_PER_USER}`,
    );
  }

  const user = await getUser(database, userId);
  const options = await generateRegistrationOptions({
    rpName: 'Oftentold',
    rpID: getRelyingPartyId(settings),
    userID: new TextEncoder().encode(user.authId),
    userName: user.email,
    userDisplayName: user.displayName,
    timeout: CEREMONY_TIMEOUT_MS,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    // A discoverable credential lets the user sign in without typing an address.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  const challengeId = await storeChallenge(dependencies, options.challenge, userId);
  return { challengeId, options: passkeyCreationOptionsSchema.parse(options) };
}

export async function finishPasskeyRegistration(
  dependencies: ServerDependencies,
  userId: string,
  {
    challengeId,
    credential,
    deviceName,
  }: { challengeId: string; credential: PasskeyAttestation; deviceName: string },
): Promise<Passkey> {
  const expectations = await consumeExpectations(dependencies, challengeId, userId);
  const { registrationInfo } = await requireVerified(
    verifyRegistrationResponse({
      ...expectations,
      response: { ...credential, clientExtensionResults: {} },
    }),
  );

  const passkey = await insertPasskey(dependencies.database, {
    userId,
    deviceName,
    credentialId: registrationInfo.credential.id,
    publicKey: Buffer.from(registrationInfo.credential.publicKey),
    signatureCount: registrationInfo.credential.counter,
    createdAt: dependencies.clock.getNow(),
  });
  if (!passkey) throw new ApiError('passkey_invalid', 'credential is already registered');
  return convertToPasskey(passkey);
}

export async function startPasskeySignIn(
  dependencies: ServerDependencies,
  ipAddress: string,
): Promise<{ challengeId: string; options: PasskeyRequestOptions }> {
  await consumeRateLimit(dependencies, 'signInAttemptsPerIpAddress', ipAddress);
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(dependencies.settings),
    userVerification: 'required',
    timeout: CEREMONY_TIMEOUT_MS,
  });
  const challengeId = await storeChallenge(dependencies, options.challenge, null);
  return { challengeId, options: passkeyRequestOptionsSchema.parse(options) };
}

export async function finishPasskeySignIn(
  dependencies: ServerDependencies,
  { challengeId, credential }: { challengeId: string; credential: PasskeyAssertion },
): Promise<Session> {
  const { database, clock } = dependencies;
  const expectations = await consumeExpectations(dependencies, challengeId, null);
  const passkey = await findPasskey(database, credential.id);
  if (!passkey) throw new ApiError('passkey_unknown', 'credential.id names no registered passkey');

  const { authenticationInfo } = await requireVerified(
    verifyAuthenticationResponse({
      ...expectations,
      response: { ...credential, clientExtensionResults: {} },
      credential: {
        id: passkey.credentialId,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: passkey.signatureCount,
      },
    }),
  );

  const now = clock.getNow();
  await updatePasskeyUsage(database, passkey.id, {
    signatureCount: authenticationInfo.newCounter,
    lastUsedAt: now,
  });
  const user = await getUser(database, passkey.userId);
  return {
    token: await createSession(database, user.id, now),
    user: convertToUser(user),
    isNewUser: false,
  };
}
