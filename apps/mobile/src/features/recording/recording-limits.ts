import {
  type Entitlement,
  fitsRemainingQuota,
  MAX_VIDEO_DURATION_SEC,
  type MediaType,
} from '@oftentold/contracts';
import type { UploadManifest } from '../uploads/upload-manifest';

export const LOW_STORAGE_BYTES = 250 * 1024 ** 2;
/** Recording stops here, while there is still space to close the file and write the manifests. */
export const MIN_FREE_BYTES = 20 * 1024 ** 2;

const LIMIT_WARNING_MINUTES = [1, 5];

export interface DurationLimit {
  maxDurationSec: number;
  reason: 'quota_limit' | 'video_limit';
}

export function getDurationLimit(mediaType: MediaType, remainingSec: number): DurationLimit {
  return mediaType === 'video' && remainingSec > MAX_VIDEO_DURATION_SEC
    ? { maxDurationSec: MAX_VIDEO_DURATION_SEC, reason: 'video_limit' }
    : { maxDurationSec: remainingSec, reason: 'quota_limit' };
}

/** Returns the lowest warning threshold, in minutes, that `remainingSec` has reached. */
export function getWarningMinutes(remainingSec: number): number | null {
  return LIMIT_WARNING_MINUTES.find((minutes) => remainingSec <= minutes * 60) ?? null;
}

/**
 * The last known balance minus the queued recordings that the server has yet to charge. A recording
 * that the plan cannot cover waits for a renewal, so it takes nothing from this period.
 */
export function calculateAvailableSec(
  entitlement: Pick<Entitlement, 'remainingSec' | 'video'>,
  uploads: Pick<UploadManifest, 'target' | 'isRegistered'>[],
): number {
  let availableSec = entitlement.remainingSec;
  for (const { target, isRegistered } of uploads) {
    if (target.kind !== 'recording' || isRegistered) continue;
    const isMediaTypeAllowed = target.mediaType === 'audio' || entitlement.video;
    if (isMediaTypeAllowed && fitsRemainingQuota(target.durationSec, availableSec)) {
      availableSec = Math.max(0, availableSec - target.durationSec);
    }
  }
  return availableSec;
}
