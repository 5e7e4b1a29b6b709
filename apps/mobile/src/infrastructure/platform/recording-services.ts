import type { SegmentContentType } from '@oftentold/contracts';
import type { ComponentType } from 'react';
import type { Permission } from './permission';

export const VOICE_BITS_PER_SECOND = 64_000;
export const VIDEO_BITS_PER_SECOND = 2_500_000;
/** The level that a recorder reports when every sample is zero. */
export const DIGITAL_SILENCE_DB = -160;

interface CaptureStatus {
  /** False once the system has paused or ended the capture. `durationMs` is then unreliable. */
  isCapturing: boolean;
  durationMs: number;
  /** The input level in dBFS. Null when the recorder has no meter. */
  levelDb: number | null;
}

/** The capture of one file. It starts once and stops once. */
export interface SegmentCapture {
  /** A `FileStore` path. It is known before `startCapture`, so the manifest can name it first. */
  path: string;
  contentType: SegmentContentType;
  /** True when a new capture can end digital silence. */
  canRecoverByRestart?: boolean;
  /** Rejects unless the device is capturing. */
  startCapture(): Promise<void>;
  getStatus(): CaptureStatus;
  /** Closes the file and releases the device. It is valid in every state. */
  stopCapture(): Promise<void>;
}

export interface SegmentRecorder {
  /** The platform ends the capture at `maxDurationSec`, also while JavaScript is suspended. */
  prepareSegment(maxDurationSec: number): Promise<SegmentCapture>;
}

export type CameraPosition = 'front' | 'back';

export interface CameraPreviewProps {
  position: CameraPosition;
  /** Called each time the camera becomes able to record. */
  onReady?(recorder: SegmentRecorder): void;
  /** Called when the camera fails, or when a call or another app takes it. */
  onInterrupted?(): void;
}

export interface RecordingServices {
  microphonePermission: Permission;
  cameraPermission: Permission;
  voiceRecorder: SegmentRecorder;
  /** Fills its parent with the camera's picture. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}
