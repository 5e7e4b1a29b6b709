import { addMonths } from '../../apps/server/src/features/billing/billing-periods';
import type { PurchaseVerifier } from '../../apps/server/src/features/billing/purchase-verifier';
import { parseFakePurchaseToken } from '../app/fake-purchase-token';

/** Accepts the tokens of `FakeBilling`. Each one pays for a month. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyPurchase(purchaseToken) {
    const purchase = parseFakePurchaseToken(purchaseToken);
    return purchase && { ...purchase, expiresAt: addMonths(purchase.purchasedAt, 1) };
  },
};
