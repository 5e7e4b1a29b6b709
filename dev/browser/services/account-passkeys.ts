import { passkeyAssertionSchema, passkeyAttestationSchema } from '@oftentold/contracts';
import type { PasskeyAuthenticator } from '@oftentold/mobile/src/infrastructure/platform/account-services';

/** Resolves to the credential's JSON form, or to null when the user cancels. */
async function serializeCredential(ceremony: Promise<Credential | null>): Promise<unknown> {
  try {
    const credential = await ceremony;
    return credential instanceof PublicKeyCredential ? credential.toJSON() : null;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

export function createBrowserPasskeyAuthenticator(): PasskeyAuthenticator {
  return {
    isSupported: () => 'PublicKeyCredential' in window,
    getDeviceName: () => 'Browser',
    async createCredential(options) {
      const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
      const credential = await serializeCredential(navigator.credentials.create({ publicKey }));
      return passkeyAttestationSchema.nullable().parse(credential);
    },
    async getCredential(options) {
      const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
      const credential = await serializeCredential(navigator.credentials.get({ publicKey }));
      return passkeyAssertionSchema.nullable().parse(credential);
    },
  };
}
