import {
  findPeakAmplitude,
  readSpeechSamples,
  sliceSpeechSamples,
  type TimeRange,
} from '../../infrastructure/media/speech-audio';

/** Bounds memory use and the work that a restart repeats. Each chunk loads the model again. */
const MAX_CHUNK_DURATION_MS = 5 * 60_000;

const BOUNDARY_SEARCH_DURATION_MS = 20_000;
const BOUNDARY_WINDOW_DURATION_MS = 400;

interface AudioChunk extends TimeRange {
  samples: Int16Array;
}

/** Yields consecutive chunks of `range`. Each ends at a low-amplitude window, so that no word is cut. */
export async function* readAudioChunks(
  speechAudioPath: string,
  range: TimeRange,
): AsyncGenerator<AudioChunk> {
  let startMs = range.startMs;
  while (startMs < range.endMs) {
    const maxEndMs = Math.min(range.endMs, startMs + MAX_CHUNK_DURATION_MS);
    const samples = await readSpeechSamples(speechAudioPath, { startMs, endMs: maxEndMs });
    const endMs = maxEndMs === range.endMs ? maxEndMs : startMs + findMinAmplitudeMs(samples);
    yield {
      startMs,
      endMs,
      samples: sliceSpeechSamples(samples, { startMs: 0, endMs: endMs - startMs }),
    };
    startMs = endMs;
  }
}

function findMinAmplitudeMs(samples: Int16Array): number {
  const searchStartMs = MAX_CHUNK_DURATION_MS - BOUNDARY_SEARCH_DURATION_MS;
  const windowCount = BOUNDARY_SEARCH_DURATION_MS / BOUNDARY_WINDOW_DURATION_MS;
  const peaks = Array.from({ length: windowCount }, (_, index) => {
    const startMs = searchStartMs + index * BOUNDARY_WINDOW_DURATION_MS;
    return findPeakAmplitude(
      sliceSpeechSamples(samples, { startMs, endMs: startMs + BOUNDARY_WINDOW_DURATION_MS }),
    );
  });
  return (
    searchStartMs + (peaks.lastIndexOf(Math.min(...peaks)) + 0.5) * BOUNDARY_WINDOW_DURATION_MS
  );
}
