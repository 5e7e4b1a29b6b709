import type { PlanId } from '@oftentold/contracts';

export interface VerifiedPurchase {
  /** Identifies the subscription at the store. It stays the same across renewals. */
  purchaseId: string;
  planId: PlanId;
  purchasedAt: Date;
  /** The end of the last paid period. */
  expiresAt: Date;
}

export interface PurchaseVerifier {
  /** Resolves to null when the store rejects `purchaseToken`. */
  verifyPurchase(purchaseToken: string): Promise<VerifiedPurchase | null>;
}

/** The production verifier while no store is integrated. Operators use `grant-plan`. */
export const rejectingPurchaseVerifier: PurchaseVerifier = {
  verifyPurchase: () => Promise.resolve(null),
};
