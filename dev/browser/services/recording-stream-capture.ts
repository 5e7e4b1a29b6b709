import {
  DIGITAL_SILENCE_DB,
  type SegmentCapture,
  VIDEO_BITS_PER_SECOND,
  VOICE_BITS_PER_SECOND,
} from '@oftentold/mobile/src/infrastructure/platform/recording-services';
import { getFileHandle } from './file-store';

const CHUNK_DURATION_MS = 1000;

/** The browser's voice processing would suppress quiet speech and vary its gain. */
export const AUDIO_CONSTRAINTS: MediaTrackConstraints = {
  channelCount: 1,
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function appendToFile(path: string, chunk: Blob): Promise<void> {
  const handle = await getFileHandle(path, true);
  const position = (await handle.getFile()).size;
  const writable = await handle.createWritable({ keepExistingData: true });
  await writable.write({ type: 'write', position, data: chunk });
  await writable.close();
}

function createLevelMeter(stream: MediaStream): {
  getLevelDb(): number;
  closeMeter(): Promise<void>;
} {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  return {
    getLevelDb() {
      analyser.getFloatTimeDomainData(samples);
      const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
      return Math.max(DIGITAL_SILENCE_DB, 10 * Math.log10(meanSquare));
    },
    closeMeter: () => context.close(),
  };
}

/** Records `stream` as WebM and appends it to the file each second. Stopping also ends the stream. */
export function createStreamCapture(stream: MediaStream, maxDurationSec: number): SegmentCapture {
  const isVideo = stream.getVideoTracks().length > 0;
  const path = `captures/${crypto.randomUUID()}.webm`;
  const meter = isVideo ? null : createLevelMeter(stream);
  const recorder = new MediaRecorder(stream, {
    mimeType: isVideo ? 'video/webm;codecs=vp8,opus' : 'audio/webm;codecs=opus',
    audioBitsPerSecond: VOICE_BITS_PER_SECOND,
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
  });

  let lastWrite = Promise.resolve();
  let startedAtMs: number | null = null;
  let limitTimer: ReturnType<typeof setTimeout> | undefined;
  const stopEvent = new Promise((resolve) => recorder.addEventListener('stop', resolve));
  recorder.addEventListener('dataavailable', ({ data }) => {
    lastWrite = lastWrite.then(() => appendToFile(path, data)).catch(() => recorder.stop());
  });

  return {
    path,
    contentType: isVideo ? 'video/webm' : 'audio/webm',

    async startCapture() {
      recorder.start(CHUNK_DURATION_MS);
      startedAtMs = performance.now();
      limitTimer = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
    },

    getStatus: () => ({
      isCapturing: recorder.state === 'recording',
      durationMs: startedAtMs === null ? 0 : performance.now() - startedAtMs,
      levelDb: meter?.getLevelDb() ?? null,
    }),

    async stopCapture() {
      clearTimeout(limitTimer);
      recorder.stop();
      if (startedAtMs !== null) await stopEvent;
      await lastWrite;
      stopStream(stream);
      await meter?.closeMeter();
    },
  };
}
