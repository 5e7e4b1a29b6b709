import { ApiError, type Entitlement, isFamilyPlan, type PlanId } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { enqueueJob } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { lockUser } from '../auth/user-repository';
import { processStoryJob } from '../stories/story-jobs';
import {
  bindPurchase,
  findSubscription,
  isFamilyOwner,
  listStoriesAwaitingQuota,
  saveSubscription,
} from './billing-repository';
import { getEntitlement } from './entitlement-service';
import type { PurchaseVerifier } from './purchase-verifier';
import {
  applyGrant,
  applyPurchase,
  applyRevocation,
  getActiveSubscription,
} from './subscription-rules';

export interface BillingDependencies extends ServerDependencies {
  purchaseVerifier: PurchaseVerifier;
}

/** Lets the pipeline check again whether the plan of one user, or of every user, covers the media. */
export async function resumeStoriesAwaitingQuota(
  database: Database,
  userId?: string,
): Promise<void> {
  for (const story of await listStoriesAwaitingQuota(database, userId)) {
    await enqueueJob(database, processStoryJob, { storyId: story.id });
  }
}

async function requirePlanAllowed(
  database: Database,
  userId: string,
  planId: PlanId,
): Promise<void> {
  if (isFamilyPlan(planId) && !(await isFamilyOwner(database, userId))) {
    throw new ApiError(
      'family_plan_requires_owner',
      `planId ${planId} requires a user who owns a family`,
    );
  }
}

export async function redeemPurchase(
  { database, clock, purchaseVerifier }: BillingDependencies,
  userId: string,
  purchaseToken: string,
): Promise<Entitlement> {
  const purchase = await purchaseVerifier.verifyPurchase(purchaseToken);
  if (!purchase) throw new ApiError('purchase_invalid', 'purchaseToken failed verification');

  const now = clock.getNow();
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    if (!(await bindPurchase(transaction, purchase.purchaseId, userId))) {
      throw new ApiError('purchase_bound_to_other_user', 'purchaseToken is bound to another user');
    }
    // Restoring an expired purchase must not change a plan that is running.
    if (purchase.expiresAt <= now) return;

    const current = await findSubscription(transaction, userId);
    if (current?.plan !== purchase.planId)
      await requirePlanAllowed(transaction, userId, purchase.planId);
    await saveSubscription(transaction, userId, applyPurchase(current, purchase, now));
    await resumeStoriesAwaitingQuota(transaction, userId);
  });
  return getEntitlement(database, userId, now);
}

export async function grantPlan(
  database: Database,
  {
    userId,
    planId,
    now,
    expiresAt = null,
  }: { userId: string; planId: PlanId; now: Date; expiresAt?: Date | null },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await requirePlanAllowed(transaction, userId, planId);
    const current = await findSubscription(transaction, userId);
    await saveSubscription(
      transaction,
      userId,
      applyGrant(current, { planId, purchasedAt: now, expiresAt }, now),
    );
    await resumeStoriesAwaitingQuota(transaction, userId);
  });
}

/** Ends the plan at `now` and keeps its seats assigned. Returns false when no plan was active. */
export async function revokePlan(database: Database, userId: string, now: Date): Promise<boolean> {
  const subscription = await findSubscription(database, userId);
  if (!subscription || !getActiveSubscription(subscription, now)) return false;
  await saveSubscription(database, userId, applyRevocation(subscription, now));
  return true;
}
