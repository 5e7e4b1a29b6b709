import {
  ApiError,
  ENCODER_OVERSHOOT_SEC,
  fitsRemainingQuota,
  type MediaType,
} from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import {
  findUsageEntry,
  lockHeldSubscriptions,
  saveUsageEntry,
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

/** What was paid for at the time of saving stays paid for, also after a lapse or a renewal. */
function isCoveredByEntry(
  entry: UsageEntry,
  { measuredDurationSec, mediaType }: ChargeCorrection,
): boolean {
  const isMediaTypeCovered = mediaType === 'audio' || entry.mediaType === 'video';
  return isMediaTypeCovered && measuredDurationSec <= entry.durationSec + ENCODER_OVERSHOOT_SEC;
}

function isChargedTo(entry: UsageEntry, { seat, period }: Allowance): boolean {
  return (
    entry.purchaserUserId === seat.purchaserUserId &&
    entry.seatIndex === seat.seatIndex &&
    entry.chargedAt >= period.start
  );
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
  const otherUsedSec = allowance.usedSec - (isChargedTo(entry, allowance) ? entry.durationSec : 0);
  if (!fitsRemainingQuota(measuredDurationSec, allowance.monthlyMinutes * 60 - otherUsedSec))
    return false;

  await saveUsageEntry(
    transaction,
    createUsageEntry(allowance, { ...correction, durationSec: measuredDurationSec }),
  );
  return true;
}
