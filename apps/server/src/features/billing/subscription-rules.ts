import { type PlanId, PLANS } from '@oftentold/contracts';
import { getBillingPeriod } from './billing-periods';

export interface Subscription {
  plan: PlanId;
  startedAt: Date;
  expiresAt: Date | null;
  pendingPlan: PlanId | null;
  pendingPlanStartsAt: Date | null;
}

export interface PlanChange {
  planId: PlanId;
  purchasedAt: Date;
  expiresAt: Date | null;
}

const NO_PENDING_PLAN = { pendingPlan: null, pendingPlanStartsAt: null };

/** Returns the subscription with a due downgrade applied, or null when it has lapsed. */
export function getActiveSubscription(subscription: Subscription, now: Date): Subscription | null {
  const { expiresAt, pendingPlan, pendingPlanStartsAt } = subscription;
  if (expiresAt && expiresAt <= now) return null;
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

function getLaterExpiry(first: Date | null, second: Date | null): Date | null {
  if (!first || !second) return null;
  return first > second ? first : second;
}

/** An upgrade is immediate and keeps the period, and so its usage. A downgrade waits for renewal. */
export function applyPurchase(
  current: Subscription | undefined,
  change: PlanChange,
  now: Date,
): Subscription {
  const active = current && getActiveSubscription(current, now);
  if (!active) {
    return {
      plan: change.planId,
      startedAt: change.purchasedAt,
      expiresAt: change.expiresAt,
      ...NO_PENDING_PLAN,
    };
  }

  const expiresAt = getLaterExpiry(active.expiresAt, change.expiresAt);
  if (isDowngrade(active.plan, change.planId)) {
    const pendingPlanStartsAt = getBillingPeriod(active.startedAt, now).end;
    return { ...active, expiresAt, pendingPlan: change.planId, pendingPlanStartsAt };
  }
  return { ...active, expiresAt, plan: change.planId, ...NO_PENDING_PLAN };
}

/** An operator's grant replaces the plan and its expiry at once, and keeps a running period. */
export function applyGrant(
  current: Subscription | undefined,
  change: PlanChange,
  now: Date,
): Subscription {
  const active = current && getActiveSubscription(current, now);
  const startedAt = active?.startedAt ?? change.purchasedAt;
  return { plan: change.planId, startedAt, expiresAt: change.expiresAt, ...NO_PENDING_PLAN };
}
