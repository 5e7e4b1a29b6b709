import type { AccountServices } from '../account-services';
import { createUnavailableBilling } from './account-billing';
import { createNativePasskeyAuthenticator } from './account-passkeys';

export function createNativeAccountServices(): AccountServices {
  return { billing: createUnavailableBilling(), passkeys: createNativePasskeyAuthenticator() };
}
