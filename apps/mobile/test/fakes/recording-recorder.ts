import type { SegmentContentType } from '@oftentold/contracts';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { SegmentCapture } from '../../src/infrastructure/platform/recording-services';

export const MEDIA_FIXTURES_DIRECTORY = join(__dirname, '../../../server/test/fixtures');

// From the ADTS header: the sampling frequency index and the 13-bit frame length.
const ADTS_SAMPLE_RATES = [96, 88.2, 64, 48, 44.1, 32, 24, 22.05, 16, 12, 11.025, 8];
const ADTS_STREAM = readFileSync(join(MEDIA_FIXTURES_DIRECTORY, 'audio/tone.aac'));
const FRAME_DURATION_MS = 1024 / ADTS_SAMPLE_RATES[(ADTS_STREAM[2] >> 2) & 0xf];
const FRAME = ADTS_STREAM.subarray(0, (ADTS_STREAM.readUIntBE(3, 3) >> 5) & 0x1fff);

/** Returns a decodable ADTS stream. Its last frame is cut off, as it is in a file being written. */
export function createAdtsBytes(durationMs: number): Uint8Array {
  const sizeBytes = Math.floor((durationMs / FRAME_DURATION_MS) * FRAME.length);
  return new Uint8Array(Buffer.alloc(sizeBytes, FRAME));
}

/** A microphone or camera that writes to `files` as a test calls `captureMedia`. */
export function createFakeRecorder(
  files: Map<string, Uint8Array>,
  contentType: SegmentContentType = 'audio/aac',
) {
  let segment = { path: '', durationMs: 0, maxDurationMs: 0 };

  const recorder = {
    isCapturing: false,
    isAvailable: true,
    canRecoverByRestart: true,
    /** While false, the duration advances and the file does not grow. */
    isWriting: true,
    levelDb: contentType === 'audio/aac' ? -20 : null,
    /** The duration that has been written, by path. */
    capturedMsByPath: new Map<string, number>(),

    getOpenPath: (): string | null => (recorder.isCapturing ? segment.path : null),

    captureMedia(durationMs: number) {
      if (!recorder.isCapturing) return;
      segment.durationMs = Math.min(segment.durationMs + durationMs, segment.maxDurationMs);
      recorder.capturedMsByPath.set(segment.path, segment.durationMs);
      if (recorder.isWriting) files.set(segment.path, createAdtsBytes(segment.durationMs));
      if (segment.durationMs === segment.maxDurationMs) recorder.isCapturing = false;
    },

    /** Ends the capture without an event, as a call does. */
    interruptCapture() {
      recorder.isCapturing = false;
    },

    async prepareSegment(maxDurationSec: number): Promise<SegmentCapture> {
      if (!recorder.isAvailable) throw new Error('The capture device is in use');
      const path = `captures/${randomUUID()}`;
      segment = { path, durationMs: 0, maxDurationMs: maxDurationSec * 1000 };
      return {
        path,
        contentType,
        canRecoverByRestart: recorder.canRecoverByRestart,
        startCapture: async () => void (recorder.isCapturing = true),
        stopCapture: async () => void (recorder.isCapturing = false),
        getStatus: () => ({
          isCapturing: recorder.isCapturing,
          durationMs: recorder.isCapturing ? segment.durationMs : 0,
          levelDb: recorder.levelDb,
        }),
      };
    },
  };
  return recorder;
}
