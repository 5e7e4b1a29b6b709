import {
  ENCODER_OVERSHOOT_SEC,
  type Entitlement,
  MAX_RECORDING_SIZE_BYTES,
  MAX_VIDEO_DURATION_SEC,
  SEGMENT_FILE_EXTENSIONS,
} from '@oftentold/contracts';
import type { FileStore } from '../../infrastructure/platform/core-services';
import { createDraft, type RecordingSetup } from './draft';
import type { DraftStore } from './draft-store';
import { type MediaProperties, probeMedia } from './media-probe';

/** An import is probed here first. A later import replaces what a killed app left behind. */
const STAGING_PATH = 'imports/staging';

export type ImportRefusal =
  | 'empty'
  | 'too_large'
  | 'unreadable'
  | 'no_audio'
  | 'video_plan_required'
  | 'video_too_long'
  | 'longer_than_plan';

type ImportResult = { draftId: string } | { refusal: ImportRefusal };

type PlanLimits = Pick<Entitlement, 'monthlyMinutes' | 'video'>;

interface ImportContext {
  fileStore: FileStore;
  draftStore: DraftStore;
  createId(): string;
  setup: RecordingSetup;
  entitlement: PlanLimits;
}

function findMediaRefusal(media: MediaProperties, plan: PlanLimits): ImportRefusal | null {
  const minDurationSec = media.durationMs / 1000 - ENCODER_OVERSHOOT_SEC;
  const isVideo = media.mediaType === 'video';
  if (media.durationMs === 0) return 'empty';
  if (!media.hasSound) return 'no_audio';
  if (isVideo && !plan.video) return 'video_plan_required';
  if (isVideo && minDurationSec > MAX_VIDEO_DURATION_SEC) return 'video_too_long';
  if (minDurationSec > plan.monthlyMinutes * 60) return 'longer_than_plan';
  return null;
}

async function importStagedFile(context: ImportContext): Promise<ImportResult> {
  const { fileStore, draftStore, createId, setup, entitlement } = context;
  const sizeBytes = await fileStore.getSize(STAGING_PATH);
  if (!sizeBytes) return { refusal: 'empty' };
  if (sizeBytes > MAX_RECORDING_SIZE_BYTES) return { refusal: 'too_large' };

  const media = await probeMedia(fileStore, { path: STAGING_PATH, sizeBytes });
  if (!media) return { refusal: 'unreadable' };
  const refusal = findMediaRefusal(media, entitlement);
  if (refusal) return { refusal };

  const { mediaType, contentType, durationMs } = media;
  const id = createId();
  // iOS players choose the demuxer by extension, so it comes from the content.
  const path = `imports/${id}.${SEGMENT_FILE_EXTENSIONS[contentType]}`;
  await draftStore.writeDraft({
    ...createDraft(id, { ...setup, mediaType }),
    stopReason: 'imported',
    segments: [{ id: createId(), path, contentType, durationMs }],
  });
  await fileStore.importFile(await fileStore.getUri(STAGING_PATH), path);
  return { draftId: id };
}

/** Turns an existing audio or video file into a draft. A refusal stores and charges nothing. */
export async function importRecording(
  sourceUri: string,
  context: ImportContext,
): Promise<ImportResult> {
  await context.fileStore.importFile(sourceUri, STAGING_PATH);
  try {
    return await importStagedFile(context);
  } finally {
    await context.fileStore.removePath(STAGING_PATH);
  }
}
