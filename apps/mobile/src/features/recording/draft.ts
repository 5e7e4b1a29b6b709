import {
  idSchema,
  mediaTypeSchema,
  segmentContentTypeSchema,
  timestampSchema,
} from '@oftentold/contracts';
import { z } from 'zod';

const stopReasonSchema = z.enum([
  'user',
  'imported',
  'quota_limit',
  'video_limit',
  'segment_limit',
  'storage_full',
  'interruption',
]);
export type StopReason = z.infer<typeof stopReasonSchema>;

const segmentSchema = z.object({
  id: idSchema,
  /** A `FileStore` path. */
  path: z.string(),
  contentType: segmentContentTypeSchema,
  /** Null while the segment is open, and after the app was killed during it. */
  durationMs: z.number().nullable(),
});
export type RecordingSegment = z.infer<typeof segmentSchema>;

/** The manifest of a recording that has been neither saved nor discarded. */
export const draftSchema = z.object({
  version: z.literal(1),
  id: idSchema,
  familyId: idSchema,
  tellerPersonId: idSchema,
  mediaType: mediaTypeSchema,
  promptId: idSchema.nullable(),
  promptText: z.string().nullable(),
  title: z.string(),
  createdAt: timestampSchema,
  /** Null during the recording, and after the app was killed during it. */
  stopReason: stopReasonSchema.nullable(),
  segments: z.array(segmentSchema),
  /** Peaks from 0 to 100. Empty for a video, an import and a recovered recording. */
  waveform: z.array(z.int()),
});
export type Draft = z.infer<typeof draftSchema>;

/** The choices that a user makes on the Record tab. */
export type RecordingSetup = Pick<
  Draft,
  'familyId' | 'tellerPersonId' | 'mediaType' | 'promptId' | 'promptText'
>;

export function createDraft(id: string, setup: RecordingSetup): Draft {
  return {
    ...setup,
    version: 1,
    id,
    title: '',
    createdAt: new Date().toISOString(),
    stopReason: null,
    segments: [],
    waveform: [],
  };
}

export function sumDurationMs(segments: Pick<RecordingSegment, 'durationMs'>[]): number {
  return segments.reduce((total, segment) => total + (segment.durationMs ?? 0), 0);
}
