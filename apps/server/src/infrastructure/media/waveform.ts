import { findPeakAmplitude, PCM_FULL_SCALE, readSpeechSamples } from './speech-audio';

const MAX_LEVEL_COUNT = 1000;
const MIN_LEVEL_DURATION_MS = 50;
// Levels are relative to the loudest peak, but not below this, so that hiss stays flat.
const MIN_REFERENCE_AMPLITUDE = PCM_FULL_SCALE / 20;

/** Returns one byte per peak level, from 0 to 100, evenly spaced over `durationMs`. */
export async function calculateWaveform(
  speechAudioPath: string,
  durationMs: number,
): Promise<Buffer> {
  const levelCount = Math.min(MAX_LEVEL_COUNT, Math.ceil(durationMs / MIN_LEVEL_DURATION_MS));
  const peaks: number[] = [];
  for (let index = 0; index < levelCount; index += 1) {
    const samples = await readSpeechSamples(speechAudioPath, {
      startMs: Math.floor((index * durationMs) / levelCount),
      endMs: Math.floor(((index + 1) * durationMs) / levelCount),
    });
    peaks.push(findPeakAmplitude(samples));
  }
  const referenceAmplitude = Math.max(MIN_REFERENCE_AMPLITUDE, ...peaks);
  return Buffer.from(peaks.map((peak) => Math.round((100 * peak) / referenceAmplitude)));
}
