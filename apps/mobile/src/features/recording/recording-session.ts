import { MAX_SEGMENTS_PER_RECORDING } from '@oftentold/contracts';
import { createStore } from 'zustand/vanilla';
import type { FileStore } from '../../infrastructure/platform/core-services';
import type {
  SegmentCapture,
  SegmentRecorder,
} from '../../infrastructure/platform/recording-services';
import { type Draft, type RecordingSegment, type StopReason, sumDurationMs } from './draft';
import type { DraftStore } from './draft-store';
import { type DurationLimit, LOW_STORAGE_BYTES, MIN_FREE_BYTES } from './recording-limits';
import { SilenceDetector } from './silence-detector';
import { WaveformBuilder } from './waveform';
import { WriteStallDetector } from './write-stall-detector';

const STORAGE_CHECK_INTERVAL_MS = 2000;
/** A file that the platform ended at the limit can measure slightly less than the limit. */
const LIMIT_TOLERANCE_MS = 1500;

export interface SessionState {
  status: 'starting' | 'recording' | 'paused' | 'interrupted' | 'start_failed' | 'stopped';
  /** The recorded duration, as the recorder reports it. It excludes pauses and interruptions. */
  durationMs: number;
  levelDb: number | null;
  isSilent: boolean;
  isStorageLow: boolean;
  isWriteStalled: boolean;
  stopReason: StopReason | null;
}

interface SessionDependencies {
  draftStore: DraftStore;
  fileStore: FileStore;
  createId(): string;
  reportError(error: unknown): void;
}

interface OpenSegment {
  segment: RecordingSegment;
  capture: SegmentCapture;
  recorder: SegmentRecorder;
  stallDetector: WriteStallDetector;
}

/**
 * The recorder's state machine. Each pause or interruption closes a segment, and the manifest names
 * a file before its first byte is written. Operations run one at a time and never reject.
 */
export class RecordingSession {
  readonly store = createStore<SessionState>(() => ({
    status: 'starting',
    durationMs: 0,
    levelDb: null,
    isSilent: false,
    isStorageLow: false,
    isWriteStalled: false,
    stopReason: null,
  }));

  private readonly silenceDetector = new SilenceDetector();
  private readonly waveformBuilder = new WaveformBuilder();
  private readonly closedSegments: RecordingSegment[] = [];
  private openSegment: OpenSegment | null = null;
  private nextStorageCheckAtMs = 0;
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(
    readonly draft: Draft,
    readonly limit: DurationLimit,
    private readonly dependencies: SessionDependencies,
  ) {}

  /** Starts or resumes the recording in a new segment. */
  startCapture(recorder: SegmentRecorder): Promise<void> {
    return this.runOperation(async () => {
      if (!this.openSegment) await this.startSegment(recorder);
    });
  }

  pauseRecording(): Promise<void> {
    return this.runOperation(async () => {
      if (!this.openSegment) return;
      await this.closeSegment();
      this.store.setState({ status: 'paused' });
    });
  }

  stopRecording(): Promise<void> {
    return this.runOperation(() => this.finishRecording('user'));
  }

  /** For a loss of the device that the capture's status does not show. */
  handleInterruption(): Promise<void> {
    return this.runOperation(async () => {
      if (this.openSegment) await this.handleCaptureEnd();
      else if (this.store.getState().status === 'starting') {
        this.store.setState({ status: 'start_failed' });
      }
    });
  }

  /** Reads the recorder's status and applies the limits. iOS sends no event for an interruption. */
  pollStatus(): Promise<void> {
    return this.runOperation(async () => {
      if (!this.openSegment) return;
      const { capture, recorder } = this.openSegment;
      const { isCapturing, levelDb, durationMs: segmentDurationMs } = capture.getStatus();
      if (!isCapturing) return this.handleCaptureEnd();

      const durationMs = sumDurationMs(this.closedSegments) + segmentDurationMs;
      if (levelDb !== null) this.waveformBuilder.addLevel(durationMs, levelDb);
      const silence = levelDb === null ? null : this.silenceDetector.addLevel(durationMs, levelDb);
      this.store.setState({ durationMs, levelDb, isSilent: silence?.isSilent ?? false });

      if (durationMs >= this.limit.maxDurationSec * 1000) {
        return this.finishRecording(this.limit.reason);
      }
      if (durationMs >= this.nextStorageCheckAtMs) {
        this.nextStorageCheckAtMs = durationMs + STORAGE_CHECK_INTERVAL_MS;
        if (!(await this.checkFreeStorage())) return this.finishRecording('storage_full');
        await this.checkFileGrowth(this.openSegment, segmentDurationMs);
      }
      if (silence?.shouldRestartCapture && capture.canRecoverByRestart) {
        await this.closeSegment();
        await this.startSegment(recorder);
      }
    });
  }

  private runOperation(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation
      .then(() => (this.store.getState().status === 'stopped' ? undefined : operation()))
      .catch(this.dependencies.reportError);
    return this.lastOperation;
  }

  private getRemainingMs(): number {
    return this.limit.maxDurationSec * 1000 - sumDurationMs(this.closedSegments);
  }

  private async checkFreeStorage(): Promise<boolean> {
    const freeBytes = await this.dependencies.fileStore.getFreeBytes();
    this.store.setState({ isStorageLow: freeBytes < LOW_STORAGE_BYTES });
    return freeBytes >= MIN_FREE_BYTES;
  }

  /** It only warns, because a platform that buffers its writes must not end a recording. */
  private async checkFileGrowth(openSegment: OpenSegment, positionMs: number): Promise<void> {
    // Android extends a video file in large steps, and a video's duration comes from its encoder.
    if (this.draft.mediaType === 'video') return;
    const sizeBytes = await this.dependencies.fileStore.getSize(openSegment.segment.path);
    this.store.setState(openSegment.stallDetector.addFileSize(positionMs, sizeBytes ?? 0));
  }

  private async startSegment(recorder: SegmentRecorder): Promise<void> {
    if (this.getRemainingMs() <= 0) return this.finishRecording(this.limit.reason);
    if (this.closedSegments.length >= MAX_SEGMENTS_PER_RECORDING) {
      return this.finishRecording('segment_limit');
    }
    try {
      if (!(await this.checkFreeStorage())) return await this.finishRecording('storage_full');
      const capture = await recorder.prepareSegment(this.getRemainingMs() / 1000);
      const { path, contentType } = capture;
      const segment = { id: this.dependencies.createId(), path, contentType, durationMs: null };
      this.openSegment = { segment, capture, recorder, stallDetector: new WriteStallDetector() };
      const segments = [...this.closedSegments, segment];
      await this.dependencies.draftStore.writeDraft({ ...this.draft, segments });
      await capture.startCapture();
      this.store.setState({ status: 'recording' });
    } catch (error) {
      this.dependencies.reportError(error);
      this.store.setState({ status: 'start_failed' });
      await this.closeSegment();
    }
  }

  private async handleCaptureEnd(): Promise<void> {
    await this.closeSegment();
    if (this.getRemainingMs() <= LIMIT_TOLERANCE_MS) return this.finishRecording(this.limit.reason);
    if (!(await this.checkFreeStorage())) return this.finishRecording('storage_full');
    if (this.draft.mediaType === 'video') return this.finishRecording('interruption');
    this.store.setState({ status: 'interrupted' });
  }

  private async closeSegment(): Promise<void> {
    if (!this.openSegment) return;
    const { segment, capture } = this.openSegment;
    const { draftStore, fileStore, reportError } = this.dependencies;
    const status = capture.getStatus();
    this.openSegment = null;
    this.closedSegments.push(segment);

    // A recorder that fails to stop has still written a file.
    await capture.stopCapture().catch(reportError);
    const reportedMs = status.isCapturing ? status.durationMs : null;
    const measured = await draftStore.measureSegment({ ...segment, durationMs: reportedMs });
    if (measured) {
      segment.durationMs = measured.durationMs;
    } else {
      this.closedSegments.pop();
      await fileStore.removePath(segment.path);
    }
    const durationMs = sumDurationMs(this.closedSegments);
    this.store.setState({ durationMs, levelDb: null, isSilent: false, isWriteStalled: false });
    await this.updateManifest(null);
  }

  /** A failure loses nothing, because the previous manifest already names every file. */
  private async updateManifest(stopReason: StopReason | null): Promise<void> {
    const { draftStore, reportError } = this.dependencies;
    const waveform = this.waveformBuilder.peaks;
    const draft = { ...this.draft, stopReason, waveform, segments: this.closedSegments };
    await draftStore.writeDraft(draft).catch(reportError);
  }

  private async finishRecording(stopReason: StopReason): Promise<void> {
    await this.closeSegment().catch(this.dependencies.reportError);
    await this.updateManifest(stopReason);
    this.store.setState({ status: 'stopped', stopReason });
  }
}
