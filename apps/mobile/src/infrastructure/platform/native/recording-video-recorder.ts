import { Platform } from 'react-native';
import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera';
import type { CoreServices } from '../core-services';
import type { SegmentCapture, SegmentRecorder } from '../recording-services';

const START_TIMEOUT_MS = 10_000;
const FINALIZE_TIMEOUT_MS = 15_000;

// iOS writes a movie fragment every 10 s, so a killed .mov is readable up to the last fragment. The
// same fragments in an .mp4 lose the audio track. Android always writes .mp4.
export const VIDEO_FILE_TYPE = Platform.OS === 'ios' ? 'mov' : 'mp4';

function waitWithTimeout(promise: Promise<void>, timeoutMs: number, name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutError = new Error(`${name} exceeded timeoutMs ${timeoutMs}`);
    const timer = setTimeout(() => reject(timeoutError), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function createCapture(recorder: Recorder, path: string): SegmentCapture {
  let isCapturing = false;
  let resolveFinalization = (): void => {};
  const finalization = new Promise<void>((resolve) => (resolveFinalization = resolve));

  // A call or a full disk arrives as an error, and the file up to that point is valid.
  function handleEnd(): void {
    isCapturing = false;
    resolveFinalization();
  }

  return {
    path,
    contentType: VIDEO_FILE_TYPE === 'mov' ? 'video/quicktime' : 'video/mp4',

    async startCapture() {
      isCapturing = true;
      const startResult = recorder.startRecording(handleEnd, handleEnd);
      startResult.catch(handleEnd);
      // startRecording never settles when the camera delivers no first frame.
      await waitWithTimeout(startResult, START_TIMEOUT_MS, 'startRecording');
    },

    getStatus() {
      // iOS reports NaN until the first frame.
      return { isCapturing, durationMs: (recorder.recordedDuration || 0) * 1000, levelDb: null };
    },

    async stopCapture() {
      if (!isCapturing) return;
      // stopRecording resolves before the file is finalized.
      const stopResult = recorder.stopRecording().then(() => finalization);
      await waitWithTimeout(stopResult, FINALIZE_TIMEOUT_MS, 'stopRecording');
    },
  };
}

export function createVideoRecorder(
  videoOutput: Pick<CameraVideoOutput, 'createRecorder'>,
  { fileStore, createId }: Pick<CoreServices, 'fileStore' | 'createId'>,
): SegmentRecorder {
  return {
    async prepareSegment(maxDurationSec) {
      const path = `videos/${createId()}.${VIDEO_FILE_TYPE}`;
      // vision-camera takes a file system path, not a URI.
      const filePath = decodeURIComponent((await fileStore.getUri(path)).replace(/^file:\/\//, ''));
      const recorder = await videoOutput.createRecorder({ filePath, maxDuration: maxDurationSec });
      return createCapture(recorder, path);
    },
  };
}
