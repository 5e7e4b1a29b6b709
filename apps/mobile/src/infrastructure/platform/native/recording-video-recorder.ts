import { Platform } from 'react-native';
import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera';
import type { CoreServices } from '../core-services';
import type { SegmentCapture, SegmentRecorder } from '../recording-services';

const FINALIZE_TIMEOUT_MS = 15_000;

// iOS writes a movie fragment every 10 s, so a killed .mov is readable up to the last fragment. The
// same fragments in an .mp4 lose the audio track. Android always writes .mp4.
export const VIDEO_FILE_TYPE = Platform.OS === 'ios' ? 'mov' : 'mp4';

function createCapture(recorder: Recorder, path: string): SegmentCapture {
  let isCapturing = false;
  let finalization: Promise<void> = Promise.resolve();

  return {
    path,
    contentType: VIDEO_FILE_TYPE === 'mov' ? 'video/quicktime' : 'video/mp4',

    start() {
      return new Promise((resolveStart, rejectStart) => {
        finalization = new Promise((resolveFinalization) => {
          // A call or a full disk arrives as an error, and the file up to that point is valid.
          const handleEnd = (): void => {
            isCapturing = false;
            resolveFinalization();
          };
          isCapturing = true;
          recorder.startRecording(handleEnd, handleEnd).then(resolveStart, (error: unknown) => {
            handleEnd();
            rejectStart(error);
          });
        });
      });
    },

    getStatus() {
      // iOS reports NaN until the first frame.
      return { isCapturing, durationMs: (recorder.recordedDuration || 0) * 1000, levelDb: null };
    },

    async stop() {
      if (!isCapturing) return;
      await recorder.stopRecording();
      // stopRecording resolves before the file is finalized.
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, FINALIZE_TIMEOUT_MS);
        void finalization.then(() => {
          clearTimeout(timer);
          resolve();
        });
      });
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
