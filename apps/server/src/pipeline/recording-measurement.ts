import {
  ENCODER_OVERSHOOT_SEC,
  MAX_VIDEO_DURATION_SEC,
  type MediaType,
} from '@oftentold/contracts';
import { type Selectable, sql } from 'kysely';
import { correctCharge } from '../features/billing/quota-service';
import type { Database, Tables } from '../infrastructure/database/database';
import type { ProbedRecording } from '../infrastructure/media/recording-probe';
import type { ServerDependencies } from '../infrastructure/server-dependencies';
import { RejectedMediaError } from './rejected-media-error';

const MAX_VIDEO_OVERSHOOT_SEC = 30;

export type RecordingRow = Selectable<Tables['recordings']>;

interface Measurement {
  durationMs: number;
  mediaType: MediaType;
}

export function findMediaRejection(media: ProbedRecording): RejectedMediaError | null {
  if (media.segments.length === 0) {
    return new RejectedMediaError('media_unreadable', 'No segment has decodable audio or video');
  }
  if (!media.hasAudio) {
    return new RejectedMediaError('audio_track_missing', 'No video segment has decodable audio');
  }
  const overshootSec = Math.min(
    ENCODER_OVERSHOOT_SEC * media.segments.length,
    MAX_VIDEO_OVERSHOOT_SEC,
  );
  if (media.hasVideo && media.durationMs > (MAX_VIDEO_DURATION_SEC + overshootSec) * 1000) {
    const message = `durationMs ${media.durationMs} exceeds MAX_VIDEO_DURATION_SEC ${MAX_VIDEO_DURATION_SEC}`;
    return new RejectedMediaError('video_too_long', message);
  }
  return null;
}

/** Rejected media costs nothing. */
export async function cancelCharge(
  { database, clock }: ServerDependencies,
  recording: RecordingRow,
): Promise<void> {
  await database
    .transaction()
    .execute((transaction) =>
      chargeMeasurement(
        transaction,
        recording,
        { durationMs: 0, mediaType: 'audio' },
        clock.getNow(),
      ),
    );
}

/** Stores and charges the measurement. Returns false when the recorder's plan cannot cover it. */
export function saveMeasurement(
  { database, clock }: ServerDependencies,
  recording: RecordingRow,
  measurement: Measurement,
): Promise<boolean> {
  const { durationMs, mediaType } = measurement;
  return database.transaction().execute(async (transaction) => {
    const isCovered = await chargeMeasurement(transaction, recording, measurement, clock.getNow());
    await transaction
      .updateTable('recordings')
      .set({ measuredDurationMs: durationMs, mediaType, isAwaitingQuota: !isCovered })
      .where('id', '=', recording.id)
      .execute();
    await transaction
      .updateTable('stories')
      .set({ durationSec: sql`greatest(1, round((${durationMs}::integer - start_ms) / 1000.0))` })
      .where('recordingId', '=', recording.id)
      .where('endMs', 'is', null)
      .execute();
    return isCovered;
  });
}

async function chargeMeasurement(
  transaction: Database,
  { id: recordingId, chargedUserId: userId }: RecordingRow,
  { durationMs, mediaType }: Measurement,
  now: Date,
): Promise<boolean> {
  // The recorder's account is deleted, so there is no plan left to correct.
  if (userId === null) return true;
  const measuredDurationSec = durationMs === 0 ? 0 : Math.max(1, Math.round(durationMs / 1000));
  return correctCharge(transaction, { userId, recordingId, measuredDurationSec, mediaType, now });
}
