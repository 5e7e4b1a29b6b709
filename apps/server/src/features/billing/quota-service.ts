import {
  ApiError,
  ENCODER_OVERSHOOT_SEC,
  fitsRemainingQuota,
  type MediaType,
} from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { getBillingPeriod } from './billing-periods';
import {
  findUsageEntry,
  lockHeldSubscriptions,
  saveUsageEntry,
  sumUsageSec,
  type UsageEntry,
} from './billing-repository';
import { type Allowance, findAllowance } from './entitlement-service';

export interface Charge {
  userId: string;
  recordingId: string;
  durationSec: number;
  mediaType: MediaType;
  now: Date;
}

export interface ChargeCorrection extends Omit<Charge, 'durationSec'> {
  measuredDurationSec: number;
}

function createUsageEntry(
  { seat, period }: Allowance,
  { recordingId, durationSec, mediaType, now }: Charge,
): UsageEntry {
  // A store's clock can be ahead of ours, which puts `now` before the first period.
  const chargedAt = now < period.start ? period.start : now;
  return {
    recordingId,
    purchaserUserId: seat.purchaserUserId,
    seatIndex: seat.seatIndex,
    durationSec,
    mediaType,
    chargedAt,
  };
}

/** Call it in a transaction. A recording that has been charged before is not charged again. */
export async function chargeRecording(transaction: Database, charge: Charge): Promise<void> {
  const { userId, recordingId, durationSec, mediaType, now } = charge;
  await lockHeldSubscriptions(transaction, userId);
  if (await findUsageEntry(transaction, recordingId)) return;

  const allowance = await findAllowance(transaction, userId, now);
  if (!allowance)
    throw new ApiError('plan_required', `userId ${userId} has no active plan or seat`);
  if (mediaType === 'video' && !allowance.video) {
    throw new ApiError(
      'video_plan_required',
      `plan ${allowance.seat.plan} excludes mediaType video`,
    );
  }
  const { remainingSec } = allowance;
  if (!fitsRemainingQuota(durationSec, remainingSec)) {
    const message = `durationSec ${durationSec} exceeds remainingSec ${remainingSec}`;
    throw new ApiError('quota_exceeded', message, { remainingSec });
  }
  await saveUsageEntry(transaction, createUsageEntry(allowance, charge));
}

/** A charge made at the time of saving remains valid after a lapse or a renewal. */
function isCoveredByEntry(
  entry: UsageEntry,
  { measuredDurationSec, mediaType }: ChargeCorrection,
): boolean {
  const isMediaTypeCovered = mediaType === 'audio' || entry.mediaType === 'video';
  return isMediaTypeCovered && measuredDurationSec <= entry.durationSec + ENCODER_OVERSHOOT_SEC;
}

/** Checks the period in which `entry` was charged, which can have ended during the upload. */
async function fitsChargedPeriod(
  transaction: Database,
  entry: UsageEntry,
  { seat, monthlyMinutes }: Allowance,
  measuredDurationSec: number,
): Promise<boolean> {
  const isSameSeat =
    entry.purchaserUserId === seat.purchaserUserId && entry.seatIndex === seat.seatIndex;
  if (!isSameSeat || entry.chargedAt < seat.startedAt) return false;
  const period = getBillingPeriod(seat.startedAt, entry.chargedAt);
  const otherUsedSec = (await sumUsageSec(transaction, seat, period)) - entry.durationSec;
  return fitsRemainingQuota(measuredDurationSec, monthlyMinutes * 60 - otherUsedSec);
}

/**
 * Replaces the declared duration and media type with the measured ones, in a transaction. Returns
 * false, and changes nothing, when the user's plan cannot cover them.
 */
export async function correctCharge(
  transaction: Database,
  correction: ChargeCorrection,
): Promise<boolean> {
  const { userId, recordingId, measuredDurationSec, mediaType, now } = correction;
  await lockHeldSubscriptions(transaction, userId);
  const entry = await findUsageEntry(transaction, recordingId);
  // The entry is deleted with the purchaser's account. The recording is not charged a second time.
  if (!entry) return true;

  if (isCoveredByEntry(entry, correction)) {
    await saveUsageEntry(transaction, { ...entry, durationSec: measuredDurationSec });
    return true;
  }

  const allowance = await findAllowance(transaction, userId, now);
  if (!allowance || (mediaType === 'video' && !allowance.video)) return false;
  if (await fitsChargedPeriod(transaction, entry, allowance, measuredDurationSec)) {
    await saveUsageEntry(transaction, { ...entry, durationSec: measuredDurationSec, mediaType });
    return true;
  }
  if (!fitsRemainingQuota(measuredDurationSec, allowance.remainingSec)) return false;

  await saveUsageEntry(
    transaction,
    createUsageEntry(allowance, { ...correction, durationSec: measuredDurationSec }),
  );
  return true;
}
