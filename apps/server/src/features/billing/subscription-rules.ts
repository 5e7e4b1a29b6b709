import { type PlanId, PLANS } from '@oftentold/contracts';
import { getBillingPeriod } from './billing-periods';

export interface Subscription {
  plan: PlanId;
  startedAt: Date;
  expiresAt: Date | null;
  pendingPlan: PlanId | null;
  pendingPlanStartsAt: Date | null;
  /** A plan that outlasts the purchase that replaced it, and so applies again from `expiresAt`. */
  fallbackPlan: PlanId | null;
  fallbackExpiresAt: Date | null;
}

interface PlanChange {
  planId: PlanId;
  purchasedAt: Date;
  expiresAt: Date | null;
}

const NO_PENDING_PLAN = { pendingPlan: null, pendingPlanStartsAt: null };
const NO_FALLBACK_PLAN = { fallbackPlan: null, fallbackExpiresAt: null };

function createSubscription(plan: PlanId, startedAt: Date, expiresAt: Date | null): Subscription {
  return { plan, startedAt, expiresAt, ...NO_PENDING_PLAN, ...NO_FALLBACK_PLAN };
}

/** Returns the subscription with a due downgrade or fallback applied, or null when it has lapsed. */
export function getActiveSubscription(subscription: Subscription, now: Date): Subscription | null {
  const { startedAt, expiresAt, pendingPlan, pendingPlanStartsAt } = subscription;
  if (expiresAt && expiresAt <= now) {
    const { fallbackPlan, fallbackExpiresAt } = subscription;
    if (!fallbackPlan) return null;
    return getActiveSubscription(
      createSubscription(fallbackPlan, startedAt, fallbackExpiresAt),
      now,
    );
  }
  if (pendingPlan && pendingPlanStartsAt && pendingPlanStartsAt <= now) {
    return { ...subscription, plan: pendingPlan, ...NO_PENDING_PLAN };
  }
  return subscription;
}

/** Plans are ranked by the minutes of all their seats together. */
function isDowngrade(currentPlanId: PlanId, nextPlanId: PlanId): boolean {
  const getTotalMinutes = (planId: PlanId): number =>
    PLANS[planId].monthlyMinutes * PLANS[planId].seatCount;
  return getTotalMinutes(nextPlanId) < getTotalMinutes(currentPlanId);
}

/** A purchase never inherits the later expiry of the plan that it replaces, such as a grant. */
function applyPurchaseExpiry(active: Subscription, expiresAt: Date): Subscription {
  if (active.expiresAt && active.expiresAt <= expiresAt) return { ...active, expiresAt };
  // `active` is an earlier purchase with a later expiry, and already has a plan to fall back to.
  if (active.fallbackPlan) return active;
  return { ...active, expiresAt, fallbackPlan: active.plan, fallbackExpiresAt: active.expiresAt };
}

/** An upgrade is immediate and keeps the period, and so its usage. A downgrade waits for renewal. */
export function applyPurchase(
  current: Subscription | undefined,
  { planId, purchasedAt, expiresAt }: PlanChange & { expiresAt: Date },
  now: Date,
): Subscription {
  const active = current && getActiveSubscription(current, now);
  if (!active) return createSubscription(planId, purchasedAt, expiresAt);

  const subscription = applyPurchaseExpiry(active, expiresAt);
  if (isDowngrade(active.plan, planId)) {
    const pendingPlanStartsAt = getBillingPeriod(active.startedAt, now).end;
    return { ...subscription, pendingPlan: planId, pendingPlanStartsAt };
  }
  return { ...subscription, plan: planId, ...NO_PENDING_PLAN };
}

/** An operator's grant replaces the plan and its expiry at once, and keeps a running period. */
export function applyGrant(
  current: Subscription | undefined,
  { planId, purchasedAt, expiresAt }: PlanChange,
  now: Date,
): Subscription {
  const active = current && getActiveSubscription(current, now);
  return createSubscription(planId, active?.startedAt ?? purchasedAt, expiresAt);
}

export function applyRevocation({ plan, startedAt }: Subscription, now: Date): Subscription {
  return createSubscription(plan, startedAt, now);
}
