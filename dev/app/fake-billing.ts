import type { PlanId } from '@oftentold/contracts';
import type {
  Billing,
  PlanOffer,
  PurchaseResult,
  RestoreResult,
  StorePurchase,
} from '@oftentold/mobile/src/infrastructure/platform/account-services';
import type { CoreServices } from '@oftentold/mobile/src/infrastructure/platform/core-services';
import { listFakeOffers } from './fake-prices';
import { createFakePurchaseToken, parseFakePurchaseToken } from './fake-purchase-token';

const STORAGE_KEY = 'fake-billing-purchase-token';

/** A store with one account per device. The billing panel controls it. */
export class FakeBilling implements Billing {
  private outcome: PurchaseResult['status'] = 'purchased';
  private pendingPlanId: PlanId | null = null;

  constructor(private readonly core: Pick<CoreServices, 'keyValueStorage' | 'createId'>) {}

  async getPlans(): Promise<PlanOffer[]> {
    return this.outcome === 'unavailable' ? [] : listFakeOffers();
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    this.pendingPlanId = this.outcome === 'pending' ? planId : null;
    if (this.outcome !== 'purchased') return { status: this.outcome };
    return { status: 'purchased', purchase: await this.startPaidPeriod(planId) };
  }

  async restore(): Promise<RestoreResult> {
    if (this.outcome === 'unavailable' || this.outcome === 'failed')
      return { status: this.outcome };
    const purchase = await this.currentEntitlement();
    return purchase ? { status: 'restored', purchase } : { status: 'not_found' };
  }

  async currentEntitlement(): Promise<StorePurchase | null> {
    const purchaseToken = (await this.core.keyValueStorage.getItem(STORAGE_KEY)) ?? '';
    const purchase = parseFakePurchaseToken(purchaseToken);
    return purchase && { planId: purchase.planId, purchaseToken };
  }

  getOutcome(): PurchaseResult['status'] {
    return this.outcome;
  }

  setOutcome(outcome: PurchaseResult['status']): void {
    this.outcome = outcome;
  }

  async startPaidPeriod(planId: PlanId): Promise<StorePurchase> {
    const purchaseToken = createFakePurchaseToken({
      purchaseId: this.core.createId(),
      planId,
      purchasedAt: new Date(),
    });
    await this.core.keyValueStorage.setItem(STORAGE_KEY, purchaseToken);
    return { planId, purchaseToken };
  }

  async approvePendingPurchase(): Promise<void> {
    if (this.pendingPlanId) await this.startPaidPeriod(this.pendingPlanId);
    this.pendingPlanId = null;
  }

  cancelSubscription(): Promise<void> {
    return this.core.keyValueStorage.removeItem(STORAGE_KEY);
  }
}
