import { z } from 'zod';

export const planIdSchema = z.enum(['keepsake', 'legacy', 'family_keepsake', 'family_legacy']);
export type PlanId = z.infer<typeof planIdSchema>;

export interface Plan {
  /** Per seat. */
  monthlyMinutes: number;
  /** Includes the purchaser. */
  seatCount: number;
  video: boolean;
}

export const PLANS: Record<PlanId, Plan> = {
  keepsake: { monthlyMinutes: 300, seatCount: 1, video: false },
  legacy: { monthlyMinutes: 900, seatCount: 1, video: true },
  family_keepsake: { monthlyMinutes: 300, seatCount: 5, video: false },
  family_legacy: { monthlyMinutes: 900, seatCount: 6, video: true },
};

/** An encoder can write this much audio after it is told to stop. It is accepted beyond a limit. */
export const ENCODER_OVERSHOOT_SEC = 2;

export function isFamilyPlan(planId: PlanId): boolean {
  return PLANS[planId].seatCount > 1;
}

export function calculateRemainingQuota(usage: {
  monthlyMinutes: number;
  usedSec: number;
}): number {
  return Math.max(0, usage.monthlyMinutes * 60 - usage.usedSec);
}

export function fitsRemainingQuota(durationSec: number, remainingSec: number): boolean {
  return remainingSec > 0 && durationSec <= remainingSec + ENCODER_OVERSHOOT_SEC;
}
