import {
  ApiError,
  type Entitlement,
  isFamilyPlan,
  NO_ENTITLEMENT,
  planIdSchema,
  PLANS,
  type Seats,
} from '@oftentold/contracts';
import type { Handlers } from './handler';
import { grantPlan } from './seed';
import type { ServerState } from './state';

function getEntitlement(state: ServerState, userId: string): Entitlement {
  return state.entitlementsByUserId.get(userId) ?? NO_ENTITLEMENT;
}

function getSeats(state: ServerState, familyId: string): Seats {
  const { ownerUserId } = state.families.find(({ id }) => id === familyId)!;
  const { plan, seatOf } = getEntitlement(state, ownerUserId);
  if (plan === 'none' || seatOf || !isFamilyPlan(plan))
    return { seatCount: 0, assignedSeatCount: 0, holderUserIds: [] };

  const seatHolders = [...state.entitlementsByUserId].filter(
    ([, entitlement]) => entitlement.seatOf === ownerUserId,
  );
  const holderUserIds = [ownerUserId, ...seatHolders.map(([userId]) => userId)];
  return {
    seatCount: PLANS[plan].seatCount,
    assignedSeatCount: holderUserIds.length,
    holderUserIds,
  };
}

export function withdrawSeat(state: ServerState, userId: string): void {
  if (getEntitlement(state, userId).seatOf) state.entitlementsByUserId.delete(userId);
}

/** A valid purchase token is the id of a plan, as the fake `Billing` issues it. */
export const billingHandlers: Handlers = {
  getEntitlement: ({ state, actor }) => getEntitlement(state, actor.userId),

  redeemPurchase({ state, actor: { userId }, body }) {
    const planId = planIdSchema.safeParse(body.purchaseToken).data;
    if (!planId) throw new ApiError('purchase_invalid', 'purchaseToken failed verification');
    if (isFamilyPlan(planId) && !state.families.some(({ ownerUserId }) => ownerUserId === userId)) {
      throw new ApiError('family_plan_requires_owner', `planId ${planId} requires an owner`);
    }
    grantPlan(state, userId, planId, getEntitlement(state, userId).usedSec);
    return getEntitlement(state, userId);
  },

  getSeats: ({ state, params }) => getSeats(state, params.familyId),

  assignSeat({ state, actor, params: { familyId, userId } }) {
    const { seatCount, holderUserIds } = getSeats(state, familyId);
    if (seatCount === 0) throw new ApiError('family_plan_required', 'The owner has no family plan');
    if (holderUserIds.includes(userId)) return {};
    if (holderUserIds.length >= seatCount)
      throw new ApiError('seats_full', `All ${seatCount} seats are assigned`);

    const ownerEntitlement = getEntitlement(state, actor.userId);
    const remainingSec = ownerEntitlement.monthlyMinutes * 60;
    state.entitlementsByUserId.set(userId, {
      ...ownerEntitlement,
      seatOf: actor.userId,
      usedSec: 0,
      remainingSec,
    });
    return {};
  },

  withdrawSeat({ state, params }) {
    withdrawSeat(state, params.userId);
    return {};
  },
};
