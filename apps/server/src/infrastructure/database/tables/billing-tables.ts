import type { MediaType, PlanId } from '@oftentold/contracts';
import type { Generated } from 'kysely';

export interface BillingTables {
  entitlements: {
    userId: string;
    plan: PlanId;
    startedAt: Date;
    expiresAt: Date | null;
    pendingPlan: PlanId | null;
    pendingPlanStartsAt: Date | null;
    fallbackPlan: PlanId | null;
    fallbackExpiresAt: Date | null;
  };
  purchases: { id: string; userId: string | null; createdAt: Generated<Date> };
  seats: { purchaserUserId: string; seatIndex: number; familyId: string; userId: string };
  usageEntries: {
    recordingId: string;
    purchaserUserId: string;
    seatIndex: number;
    durationSec: number;
    mediaType: MediaType;
    chargedAt: Date;
  };
}
