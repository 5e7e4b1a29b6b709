import { open } from 'node:fs/promises';

export const SPEECH_SAMPLE_RATE = 16_000;
export const SPEECH_SAMPLES_PER_MS = SPEECH_SAMPLE_RATE / 1000;
export const SPEECH_FORMAT = { sampleRate: SPEECH_SAMPLE_RATE, channelCount: 1 };
export const PCM_FULL_SCALE = 32_768;

const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;
const WAV_HEADER_SIZE_BYTES = 44;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Reads a range of a headerless 16 kHz mono file. Samples beyond its end are zero. */
export async function readSpeechSamples(path: string, range: TimeRange): Promise<Int16Array> {
  const samples = new Int16Array((range.endMs - range.startMs) * SPEECH_SAMPLES_PER_MS);
  const position = range.startMs * SPEECH_SAMPLES_PER_MS * BYTES_PER_SAMPLE;
  await using file = await open(path);
  await file.read(samples, 0, samples.byteLength, position);
  return samples;
}

export function sliceSpeechSamples(samples: Int16Array, range: TimeRange): Int16Array {
  return samples.subarray(
    range.startMs * SPEECH_SAMPLES_PER_MS,
    range.endMs * SPEECH_SAMPLES_PER_MS,
  );
}

export function encodeSpeechWav(parts: Int16Array[]): Buffer {
  const data = parts.map((part) => Buffer.from(part.buffer, part.byteOffset, part.byteLength));
  const dataSizeBytes = data.reduce((total, part) => total + part.length, 0);
  const header = Buffer.alloc(WAV_HEADER_SIZE_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_SIZE_BYTES - 8 + dataSizeBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // Integer PCM
  header.writeUInt16LE(SPEECH_FORMAT.channelCount, 22);
  header.writeUInt32LE(SPEECH_SAMPLE_RATE, 24);
  header.writeUInt32LE(SPEECH_SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataSizeBytes, 40);
  return Buffer.concat([header, ...data]);
}

export function findPeakAmplitude(samples: Int16Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}
