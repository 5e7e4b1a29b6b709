import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { decodeAudio } from '../src/infrastructure/media/audio-decoder';
import {
  encodeSpeechWav,
  SPEECH_FORMAT,
  SPEECH_SAMPLE_RATE,
} from '../src/infrastructure/media/speech-audio';

/** `name` is relative to test/fixtures, such as `audio/tone.aac`. */
export function getFixturePath(name: string): string {
  return fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));
}

export function readFixture(name: string): Buffer {
  return readFileSync(getFixturePath(name));
}

export async function readFixtureSamples(name: string): Promise<Int16Array> {
  const blocks: Int16Array[] = [];
  for await (const block of decodeAudio(getFixturePath(name), SPEECH_FORMAT)) blocks.push(block);
  return Int16Array.from(blocks.flatMap((block) => [...block]));
}

export function createSilence(durationSec: number): Int16Array {
  return new Int16Array(durationSec * SPEECH_SAMPLE_RATE);
}

/** White noise from a fixed seed. */
export function createWhiteNoise(durationSec: number): Int16Array {
  let state = 1;
  return createSilence(durationSec).map(() => {
    state = (state * 48_271) % 2_147_483_647;
    return (state % 4_000) - 2_000;
  });
}

export function createSilentWav(durationSec: number): Buffer {
  return encodeSpeechWav([createSilence(durationSec)]);
}
