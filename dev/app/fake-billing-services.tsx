import type { AccountServices } from '@oftentold/mobile/src/infrastructure/platform/account-services';
import type { CoreServices } from '@oftentold/mobile/src/infrastructure/platform/core-services';
import { BillingPanel } from './billing-panel';
import { FakeBilling } from './fake-billing';

export function createFakeBillingServices(
  core: CoreServices,
): Pick<AccountServices, 'billing' | 'PlanFooter'> {
  const billing = new FakeBilling(core);
  return { billing, PlanFooter: () => <BillingPanel billing={billing} /> };
}
