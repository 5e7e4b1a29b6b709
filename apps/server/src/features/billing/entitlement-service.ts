import {
  calculateRemainingQuota,
  type Entitlement,
  NO_ENTITLEMENT,
  type Plan,
  PLANS,
} from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { type BillingPeriod, getBillingPeriod } from './billing-periods';
import { type HeldSeat, listHeldSeats, listMemberUserIds, sumUsageSec } from './billing-repository';
import { getActiveSubscription } from './subscription-rules';

/** A seat that can record now, with its usage in the current period. */
export interface Allowance extends Plan {
  seat: HeldSeat;
  period: BillingPeriod;
  usedSec: number;
  remainingSec: number;
}

/** A seat beyond the seat count of a downgraded plan stays assigned, but cannot record. */
async function listActiveSeats(
  database: Database,
  holderUserIds: string[],
  now: Date,
): Promise<HeldSeat[]> {
  const seats = await listHeldSeats(database, holderUserIds);
  return seats.flatMap((seat) => {
    const subscription = getActiveSubscription(seat, now);
    const isActive = subscription && seat.seatIndex < PLANS[subscription.plan].seatCount;
    return isActive ? [{ ...seat, ...subscription }] : [];
  });
}

/** A user with several seats uses the one with the most minutes, and their own among equals. */
export async function findAllowance(
  database: Database,
  userId: string,
  now: Date,
): Promise<Allowance | undefined> {
  const seats = await listActiveSeats(database, [userId], now);
  const [seat] = seats.toSorted(
    (first, second) => PLANS[second.plan].monthlyMinutes - PLANS[first.plan].monthlyMinutes,
  );
  if (!seat) return undefined;

  const plan = PLANS[seat.plan];
  const period = getBillingPeriod(seat.startedAt, now);
  const usedSec = await sumUsageSec(database, seat, period);
  return {
    ...plan,
    seat,
    period,
    usedSec,
    remainingSec: calculateRemainingQuota({ ...plan, usedSec }),
  };
}

export async function getEntitlement(
  database: Database,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const allowance = await findAllowance(database, userId, now);
  if (!allowance) return NO_ENTITLEMENT;

  const { seat, period, monthlyMinutes, video, remainingSec } = allowance;
  return {
    plan: seat.plan,
    seatOf: seat.seatIndex === 0 ? null : seat.purchaserUserId,
    monthlyMinutes,
    video,
    usedSec: monthlyMinutes * 60 - remainingSec,
    remainingSec,
    periodStart: period.start.toISOString(),
    periodEnd: period.end.toISOString(),
    pendingPlan: seat.pendingPlan,
  };
}

/** Lists the family's members who have an active plan or seat. */
export async function listRecorderUserIds(
  database: Database,
  familyId: string,
  now: Date,
): Promise<string[]> {
  const seats = await listActiveSeats(database, await listMemberUserIds(database, familyId), now);
  return [...new Set(seats.map((seat) => seat.holderUserId))];
}
