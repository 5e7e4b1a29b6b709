import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
  PlanId,
} from '@oftentold/contracts';
import type { ComponentType } from 'react';

export interface PlanOffer {
  planId: PlanId;
  /** The monthly price in the store's currency and the device's format. */
  localizedPrice: string;
}

export interface StorePurchase {
  planId: PlanId;
  /** Grants nothing until the server has verified it. */
  purchaseToken: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' | 'failed' | 'unavailable' };

export type RestoreResult =
  | { status: 'restored'; purchase: StorePurchase }
  | { status: 'not_found' | 'failed' | 'unavailable' };

export interface Billing {
  /** Resolves to an empty array when purchases are unavailable. */
  getPlans(): Promise<PlanOffer[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** The store's active subscription, with the token of its latest renewal. Shows no store UI. */
  currentEntitlement(): Promise<StorePurchase | null>;
}

/** Both ceremonies resolve to null when the user cancels or has no matching passkey. */
export interface PasskeyAuthenticator {
  isSupported(): boolean;
  getDeviceName(): string;
  createCredential(options: PasskeyCreationOptions): Promise<PasskeyAttestation | null>;
  getCredential(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null>;
}

export interface AccountServices {
  billing: Billing;
  passkeys: PasskeyAuthenticator;
  /** Extra content that an entry point places at the end of the Welcome screen. */
  WelcomeFooter?: ComponentType;
  /** Extra content that an entry point places at the end of the Plan screen. */
  PlanFooter?: ComponentType;
}
