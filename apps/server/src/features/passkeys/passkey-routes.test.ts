import { MAX_PASSKEYS_PER_USER, routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../../../test/account-fixtures';
import {
  createSoftwareAuthenticator,
  type SoftwareAuthenticator,
} from '../../../test/software-authenticator';
import { TEST_SETTINGS } from '../../../test/test-server';
import { useTestServer } from '../../../test/use-test-server';

const FINGERPRINT = Array(32).fill('FF').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'_'.repeat(42)}8`;

const server = useTestServer({
  settings: {
    ...TEST_SETTINGS,
    iosAppIds: ['TEAM123456.example.oftentold'],
    androidPackageName: 'example.oftentold',
    androidCertificateFingerprints: [FINGERPRINT],
  },
});

async function registerPasskey(
  user: TestUser,
  origin = TEST_SETTINGS.publicUrl,
  authenticatorOptions = {},
) {
  const authenticator = createSoftwareAuthenticator(origin, authenticatorOptions);
  const { challengeId, options } = await user.callRoute(routes.startPasskeyRegistration, {});
  const body = {
    challengeId,
    credential: authenticator.createCredential(options),
    deviceName: 'iPhone',
  };
  return {
    authenticator,
    passkey: await user.callRoute(routes.finishPasskeyRegistration, { body }),
  };
}

async function createSignInBody(authenticator: SoftwareAuthenticator) {
  const { challengeId, options } = await server.anonymousClient.callRoute(
    routes.startPasskeySignIn,
    {},
  );
  return { challengeId, credential: authenticator.getCredential(options) };
}

function finishSignIn(body: Awaited<ReturnType<typeof createSignInBody>>) {
  return server.anonymousClient.callRoute(routes.finishPasskeySignIn, { body });
}

describe('passkey registration', () => {
  it('refuses an origin that is not configured', async () => {
    const registration = registerPasskey(await createUser(server), 'https://other.example');

    await expect(registration).rejects.toMatchObject({ code: 'passkey_invalid' });
  });

  it('offers EdDSA, ES256 and RS256', async () => {
    const user = await createUser(server);

    const { options } = await user.callRoute(routes.startPasskeyRegistration, {});

    expect(options.pubKeyCredParams.map(({ alg }) => alg)).toEqual([-8, -7, -257]);
  });

  it('does not evaluate an attestation statement', async () => {
    const { passkey } = await registerPasskey(await createUser(server), TEST_SETTINGS.publicUrl, {
      attestationFormat: 'android-key',
    });

    expect(passkey.deviceName).toBe('iPhone');
  });

  it('refuses a credential id of more than 1023 bytes', async () => {
    const registration = registerPasskey(await createUser(server), TEST_SETTINGS.publicUrl, {
      credentialIdBytes: 1024,
    });

    await expect(registration).rejects.toMatchObject({ code: 'passkey_invalid' });
  });

  it('refuses the one of concurrent registrations that exceeds MAX_PASSKEYS_PER_USER', async () => {
    const user = await createUser(server);

    const results = await Promise.allSettled(
      Array.from({ length: MAX_PASSKEYS_PER_USER + 1 }, () => registerPasskey(user)),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'too_many_passkeys' } },
    ]);
  });

  it("refuses another user's challenge", async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];
    const { challengeId, options } = await user.callRoute(routes.startPasskeyRegistration, {});
    const credential = createSoftwareAuthenticator(TEST_SETTINGS.publicUrl).createCredential(
      options,
    );

    const registration = otherUser.callRoute(routes.finishPasskeyRegistration, {
      body: { challengeId, credential, deviceName: 'iPhone' },
    });

    await expect(registration).rejects.toMatchObject({ code: 'passkey_invalid' });
  });

  it("does not delete another user's passkey", async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];
    const { passkey } = await registerPasskey(user);

    await otherUser.callRoute(routes.deletePasskey, { params: { passkeyId: passkey.id } });

    expect(await user.callRoute(routes.listPasskeys, {})).toEqual({ passkeys: [passkey] });
  });
});

describe('passkey sign-in', () => {
  it.each([TEST_SETTINGS.publicUrl, ANDROID_ORIGIN])(
    'signs in without an address from origin %s',
    async (origin) => {
      const user = await createUser(server);
      const { authenticator } = await registerPasskey(user, origin);

      const session = await finishSignIn(await createSignInBody(authenticator));

      expect(session.user.id).toBe(user.userId);
    },
  );

  it('signs in while code sign-in is locked', async () => {
    const user = await createUser(server);
    const { authenticator } = await registerPasskey(user);
    await server.database
      .insertInto('signInStates')
      .values({
        email: user.email,
        lockedUntil: new Date('2030-01-01'),
        updatedAt: server.clock.getNow(),
      })
      .execute();

    const session = await finishSignIn(await createSignInBody(authenticator));

    expect(session.user.id).toBe(user.userId);
  });

  it('accepts a credential id with base64 padding', async () => {
    const user = await createUser(server);
    const body = await createSignInBody((await registerPasskey(user)).authenticator);
    const id = `${body.credential.id}==`;

    const session = await finishSignIn({
      ...body,
      credential: { ...body.credential, id, rawId: id },
    });

    expect(session.user.id).toBe(user.userId);
  });

  it('refuses a replayed assertion', async () => {
    const { authenticator } = await registerPasskey(await createUser(server));
    const body = await createSignInBody(authenticator);
    await finishSignIn(body);

    await expect(finishSignIn(body)).rejects.toMatchObject({ code: 'passkey_invalid' });
  });

  it('refuses a challenge after five minutes', async () => {
    const { authenticator } = await registerPasskey(await createUser(server));
    const body = await createSignInBody(authenticator);

    server.clock.advance(5 * 60_000);

    await expect(finishSignIn(body)).rejects.toMatchObject({ code: 'passkey_invalid' });
  });

  it('refuses a signature by another key', async () => {
    const { authenticator } = await registerPasskey(await createUser(server));
    const { id } = (await createSignInBody(authenticator)).credential;
    const body = await createSignInBody(createSoftwareAuthenticator(TEST_SETTINGS.publicUrl));

    const signIn = finishSignIn({ ...body, credential: { ...body.credential, id, rawId: id } });

    await expect(signIn).rejects.toMatchObject({ code: 'passkey_invalid' });
  });

  it('refuses a deleted passkey', async () => {
    const user = await createUser(server);
    const { authenticator, passkey } = await registerPasskey(user);

    await user.callRoute(routes.deletePasskey, { params: { passkeyId: passkey.id } });

    await expect(finishSignIn(await createSignInBody(authenticator))).rejects.toMatchObject({
      code: 'passkey_unknown',
    });
  });
});

describe('association files', () => {
  it('names the configured iOS app', async () => {
    const response = await fetch(`${server.baseUrl}/.well-known/apple-app-site-association`);

    expect(await response.json()).toEqual({
      webcredentials: { apps: ['TEAM123456.example.oftentold'] },
      applinks: {
        details: [{ appIDs: ['TEAM123456.example.oftentold'], components: [{ '/': '/join' }] }],
      },
    });
  });

  it('names the configured Android app', async () => {
    const response = await fetch(`${server.baseUrl}/.well-known/assetlinks.json`);

    expect(await response.json()).toMatchObject([
      { target: { package_name: 'example.oftentold', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });
});
