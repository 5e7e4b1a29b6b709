import { passkeyAssertionSchema, passkeyAttestationSchema } from '@oftentold/contracts';
import { Platform } from 'react-native';
import * as Passkeys from 'react-native-passkeys';
import type { PasskeyAuthenticator } from '../account-services';

// iOS names its exception UserCancelledException. Android's message is UserCancelled or NoCredentials.
const CANCELLATION_PATTERN = /user[_ ]?cancelled|NoCredentials/i;

function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return CANCELLATION_PATTERN.test(`${error.name} ${code} ${error.message}`);
}

async function runCeremony<Credential>(
  ceremony: () => Promise<Credential | null>,
): Promise<Credential | null> {
  try {
    return await ceremony();
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

function getDeviceName(): string {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return Platform.OS === 'android' ? Platform.constants.Model : Platform.OS;
}

export function createNativePasskeyAuthenticator(): PasskeyAuthenticator {
  return {
    isSupported: () => Passkeys.isSupported(),
    getDeviceName,
    async createCredential(options) {
      const credential = await runCeremony(() => Passkeys.create(options));
      return passkeyAttestationSchema.nullable().parse(credential);
    },
    async getCredential(options) {
      const credential = await runCeremony(() => Passkeys.get(options));
      return passkeyAssertionSchema.nullable().parse(credential);
    },
  };
}
