import { ApiError, isFamilyPlan, PLANS, type Seats } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { type MemberActor, requireMembership } from '../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { lockUser } from '../auth/user-repository';
import { findSubscription, listMemberUserIds } from './billing-repository';
import { getOwnerUserId, listSeats, saveSeat } from './seat-repository';
import { getActiveSubscription } from './subscription-rules';
import { resumeStoriesAwaitingQuota } from './subscription-service';

async function getFamilySeatCount(
  database: Database,
  ownerUserId: string,
  now: Date,
): Promise<number> {
  const subscription = await findSubscription(database, ownerUserId);
  const planId = subscription && getActiveSubscription(subscription, now)?.plan;
  return planId && isFamilyPlan(planId) ? PLANS[planId].seatCount : 0;
}

export async function getSeats(
  { database, clock }: ServerDependencies,
  familyId: string,
): Promise<Seats> {
  const ownerUserId = await getOwnerUserId(database, familyId);
  const seatCount = await getFamilySeatCount(database, ownerUserId, clock.getNow());
  if (seatCount === 0) return { seatCount, assignedSeatCount: 0, holderUserIds: [] };

  const seats = (await listSeats(database, ownerUserId)).filter(
    (seat) => seat.seatIndex < seatCount,
  );
  const allHolderUserIds = [ownerUserId, ...seats.map((seat) => seat.userId)];
  const memberUserIds = await listMemberUserIds(database, familyId);
  return {
    seatCount,
    assignedSeatCount: allHolderUserIds.length,
    holderUserIds: allHolderUserIds.filter((userId) => memberUserIds.includes(userId)),
  };
}

/** Usage is recorded per seat index, so the next holder of a seat gets what is left of it. */
export async function assignSeat(
  { database, clock }: ServerDependencies,
  owner: MemberActor,
  userId: string,
): Promise<void> {
  const { familyId, userId: purchaserUserId } = owner;
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, purchaserUserId);
    await requireMembership(transaction, { userId, familyId });
    const seatCount = await getFamilySeatCount(transaction, purchaserUserId, clock.getNow());
    if (seatCount === 0)
      throw new ApiError('family_plan_required', 'The owner has no active family plan');

    const seats = await listSeats(transaction, purchaserUserId);
    const hasSeat = seats.some((seat) => seat.userId === userId && seat.seatIndex < seatCount);
    if (hasSeat || userId === purchaserUserId) return;

    const memberSeatIndexes = Array.from({ length: seatCount - 1 }, (_value, index) => index + 1);
    const seatIndex = memberSeatIndexes.find(
      (index) => !seats.some((seat) => seat.seatIndex === index),
    );
    if (seatIndex === undefined)
      throw new ApiError('seats_full', `All ${seatCount} seats are assigned`);
    await saveSeat(transaction, { purchaserUserId, seatIndex, familyId, userId });
    await resumeStoriesAwaitingQuota(transaction, userId);
  });
}
