import type { AccountServices } from '@oftentold/mobile/src/infrastructure/platform/account-services';
import type { CoreServices } from '@oftentold/mobile/src/infrastructure/platform/core-services';
import { createFakeBillingServices } from '../../app/fake-billing-services';
import { createBrowserPasskeyAuthenticator } from './account-passkeys';

export function createBrowserAccountServices(core: CoreServices): AccountServices {
  return { ...createFakeBillingServices(core), passkeys: createBrowserPasskeyAuthenticator() };
}
