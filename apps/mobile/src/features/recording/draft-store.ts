import { MAX_VIDEO_DURATION_SEC } from '@oftentold/contracts';
import type { FileStore } from '../../infrastructure/platform/core-services';
import {
  VIDEO_BITS_PER_SECOND,
  VOICE_BITS_PER_SECOND,
} from '../../infrastructure/platform/recording-services';
import {
  createManifestStore,
  type ManifestStore,
} from '../../infrastructure/storage/manifest-store';
import { createUploadManifestStore, type UploadManifest } from '../uploads/upload-manifest';
import type { UploadQueue } from '../uploads/upload-queue';
import { type Draft, draftSchema, type RecordingSegment, sumDurationMs } from './draft';
import { probeMedia } from './media-probe';

interface MeasuredSegment extends RecordingSegment {
  sizeBytes: number;
  durationMs: number;
  /** False when the container could not be read. `durationMs` is then estimated from the size. */
  isReadable: boolean;
}

export interface MeasuredDraft extends Draft {
  segments: MeasuredSegment[];
  durationSec: number;
  hasSoundlessVideo: boolean;
}

/** The fields that a user can change in Review. */
export type DraftDetails = Pick<Draft, 'title' | 'tellerPersonId' | 'promptId' | 'promptText'>;

/** One user's recordings between the first byte and Keep or Discard. */
export class DraftStore {
  private readonly drafts: ManifestStore<Draft>;
  private readonly uploads: ManifestStore<UploadManifest>;

  constructor(
    private readonly fileStore: FileStore,
    userId: string,
  ) {
    this.drafts = createManifestStore(fileStore, `recordings/${userId}`, draftSchema);
    this.uploads = createUploadManifestStore(fileStore, userId);
  }

  writeDraft(draft: Draft): Promise<void> {
    return this.drafts.writeManifest(draft);
  }

  /** Does nothing after the draft has been saved or discarded. */
  async updateDraft(id: string, changes: DraftDetails): Promise<void> {
    const draft = await this.drafts.readManifest(id);
    if (draft) await this.drafts.writeManifest({ ...draft, ...changes });
  }

  /** Lists the drafts that hold media and are not in the upload queue, newest first. */
  async listDrafts(): Promise<Draft[]> {
    const drafts: Draft[] = [];
    for (const draft of await this.drafts.listManifests()) {
      if ((await this.hasMedia(draft)) && !(await this.uploads.readManifest(draft.id)))
        drafts.push(draft);
    }
    return drafts.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  }

  /** Returns null when the draft holds no media or is in the upload queue. It writes nothing. */
  async loadDraft(id: string): Promise<MeasuredDraft | null> {
    const draft = await this.drafts.readManifest(id);
    if (!draft || (await this.uploads.readManifest(id))) return null;

    const segments: MeasuredSegment[] = [];
    for (const segment of draft.segments) {
      const measuredSegment = await this.measureSegment(segment);
      if (measuredSegment) segments.push(measuredSegment);
    }
    if (segments.length === 0) return null;

    const durationSec = Math.max(1, Math.round(sumDurationMs(segments) / 1000));
    const isVideo = draft.mediaType === 'video';
    return {
      ...draft,
      segments,
      durationSec: Math.min(durationSec, isVideo ? MAX_VIDEO_DURATION_SEC : Infinity),
      hasSoundlessVideo: isVideo && (await this.hasSoundlessSegment(segments)),
    };
  }

  /** Returns null for a missing or empty file. An unreadable one is kept for the server to try. */
  async measureSegment(segment: RecordingSegment): Promise<MeasuredSegment | null> {
    const sizeBytes = await this.fileStore.getSize(segment.path);
    if (!sizeBytes) return null;

    const durationMs =
      segment.durationMs ??
      (await probeMedia(this.fileStore, { path: segment.path, sizeBytes }))?.durationMs;
    if (durationMs !== undefined) return { ...segment, sizeBytes, durationMs, isReadable: true };

    const isVideo = segment.contentType.startsWith('video/');
    const bytesPerMs = (isVideo ? VIDEO_BITS_PER_SECOND : VOICE_BITS_PER_SECOND) / 8000;
    return { ...segment, sizeBytes, durationMs: sizeBytes / bytesPerMs, isReadable: false };
  }

  /** Hands the files to the queue. The draft's manifest goes last, so one manifest always exists. */
  async saveRecording(draft: MeasuredDraft, uploadQueue: UploadQueue): Promise<void> {
    const { id, familyId, tellerPersonId, mediaType, durationSec, promptId, promptText } = draft;
    const title = draft.title.trim() || null;
    await uploadQueue.enqueueUpload({
      id,
      familyId,
      files: draft.segments,
      target: {
        kind: 'recording',
        tellerPersonId,
        mediaType,
        durationSec,
        title,
        promptId,
        promptText,
      },
    });
    // The save has succeeded. A manifest left behind is hidden by the upload, and purged after it.
    await this.drafts.removeManifest(id).catch(() => {});
  }

  async discardRecording(id: string): Promise<void> {
    const draft = await this.drafts.readManifest(id);
    // A save that failed halfway can have written one copy of the upload's manifest.
    await this.uploads.removeManifest(id);
    for (const segment of draft?.segments ?? []) await this.fileStore.removePath(segment.path);
    await this.drafts.removeManifest(id);
  }

  /** Removes manifests whose files are all empty or gone. Call it only while nothing is recording. */
  async purgeEmptyDrafts(): Promise<void> {
    for (const draft of await this.drafts.listManifests()) {
      if (!(await this.hasMedia(draft))) await this.drafts.removeManifest(draft.id);
    }
  }

  /** A camera records on without sound while a call holds the microphone, and has no level meter. */
  private async hasSoundlessSegment(segments: MeasuredSegment[]): Promise<boolean> {
    for (const segment of segments) {
      const media = await probeMedia(this.fileStore, segment);
      if (media && !media.hasSound) return true;
    }
    return false;
  }

  private async hasMedia({ segments }: Draft): Promise<boolean> {
    const sizes = await Promise.all(segments.map(({ path }) => this.fileStore.getSize(path)));
    return sizes.some(Boolean);
  }
}
