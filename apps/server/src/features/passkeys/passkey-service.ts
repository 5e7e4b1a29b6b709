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
import { cose, isoBase64URL } from '@simplewebauthn/server/helpers';
import type { Database } from '../../infrastructure/database/database';
import { createSession } from '../../infrastructure/http/sessions';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { consumeRateLimit } from '../auth/rate-limit';
import { convertToUser, getUser, lockUser } from '../auth/user-repository';
import { removeAttestationStatement } from './attestation';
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
/** The library's default depends on the Node.js version, which can differ between API processes. */
const ALGORITHM_IDS = [cose.COSEALG.EdDSA, cose.COSEALG.ES256, cose.COSEALG.RS256];
/** WebAuthn's limit, which the library does not check. */
const MAX_CREDENTIAL_ID_BYTES = 1023;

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
  verifyResponse: () => Promise<Result>,
): Promise<Result & { verified: true }> {
  const result = await verifyResponse().catch((error: Error) => {
    throw new ApiError('passkey_invalid', error.message);
  });
  if (!result.verified)
    throw new ApiError('passkey_invalid', 'The signature of credential is invalid');
  return result as Result & { verified: true };
}

function requirePasskeyCapacity(passkeys: PasskeyRow[]): void {
  if (passkeys.length < MAX_PASSKEYS_PER_USER) return;
  throw new ApiError(
    'too_many_passkeys',
    `The user has reached MAX_PASSKEYS_PER_USER ${MAX_PASSKEYS_PER_USER}`,
  );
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
  requirePasskeyCapacity(passkeys);

  const user = await getUser(database, userId);
  const options = await generateRegistrationOptions({
    rpName: 'Oftentold',
    rpID: getRelyingPartyId(settings),
    userID: new TextEncoder().encode(user.authId),
    userName: user.email,
    userDisplayName: user.displayName,
    timeout: CEREMONY_TIMEOUT_MS,
    supportedAlgorithmIDs: ALGORITHM_IDS,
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
  const { registrationInfo } = await requireVerified(async () =>
    verifyRegistrationResponse({
      ...expectations,
      supportedAlgorithmIDs: ALGORITHM_IDS,
      response: { ...removeAttestationStatement(credential), clientExtensionResults: {} },
    }),
  );
  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  if (isoBase64URL.toBuffer(credentialId).length > MAX_CREDENTIAL_ID_BYTES) {
    const message = `credential.id exceeds MAX_CREDENTIAL_ID_BYTES ${MAX_CREDENTIAL_ID_BYTES}`;
    throw new ApiError('passkey_invalid', message);
  }

  const passkey = await dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    requirePasskeyCapacity(await listPasskeyRows(transaction, userId));
    return insertPasskey(transaction, {
      userId,
      deviceName,
      credentialId,
      publicKey: Buffer.from(publicKey),
      signatureCount: counter,
      createdAt: dependencies.clock.getNow(),
    });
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
  const passkey = await findPasskey(database, isoBase64URL.trimPadding(credential.id));
  if (!passkey) throw new ApiError('passkey_unknown', 'credential.id names no registered passkey');

  const { authenticationInfo } = await requireVerified(() =>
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
