import type { Billing } from '../account-services';

/** The app has no store adapter. Operators grant plans with the `grant-plan` command. */
export function createUnavailableBilling(): Billing {
  return {
    getPlans: async () => [],
    purchase: async () => ({ status: 'unavailable' }),
    restore: async () => ({ status: 'unavailable' }),
    currentEntitlement: async () => null,
  };
}
