import { planIdSchema, type PlanId } from '@oftentold/contracts';
import type {
  AccountServices,
  Billing,
  PasskeyAuthenticator,
  StorePurchase,
} from '../../src/infrastructure/platform/account-services';

const PRICES: Record<PlanId, string> = {
  keepsake: '€7.99',
  legacy: '€14.99',
  family_keepsake: '€19.99',
  family_legacy: '€34.99',
};

const CREDENTIAL = { id: 'Y3JlZGVudGlhbA', rawId: 'Y3JlZGVudGlhbA', type: 'public-key' } as const;

function createFakeBilling(): Billing {
  let storePurchase: StorePurchase | null = null;
  return {
    getPlans: async () =>
      planIdSchema.options.map((planId) => ({ planId, localizedPrice: PRICES[planId] })),
    async purchase(planId) {
      storePurchase = { planId, purchaseToken: planId };
      return { status: 'purchased', purchase: storePurchase };
    },
    restore: async () =>
      storePurchase ? { status: 'restored', purchase: storePurchase } : { status: 'not_found' },
    currentEntitlement: async () => storePurchase,
  };
}

function createFakePasskeyAuthenticator(): PasskeyAuthenticator {
  return {
    isSupported: () => true,
    getDeviceName: () => 'iPhone',
    createCredential: async () => ({
      ...CREDENTIAL,
      response: { clientDataJSON: 'AA', attestationObject: 'AA' },
    }),
    getCredential: async () => ({
      ...CREDENTIAL,
      response: { clientDataJSON: 'AA', authenticatorData: 'AA', signature: 'AA' },
    }),
  };
}

/** Every operation succeeds. A test replaces a method with `jest.spyOn` for another outcome. */
export function createFakeAccountServices(): AccountServices {
  return { billing: createFakeBilling(), passkeys: createFakePasskeyAuthenticator() };
}
