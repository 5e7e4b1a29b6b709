// Rebuilds audio/ from the sentences in demo-family.ts. It needs flite and ffmpeg on PATH:
// npx tsx dev/server/demo/generate-audio.ts
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { withTemporaryDirectory } from '../../../apps/server/src/infrastructure/temporary-directory';
import type { TimedText } from '../../../apps/server/src/pipeline/transcription/transcriber';
import { DEMO_STORIES, type DemoPersonKey, type DemoStory } from './demo-family';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'audio');
const SAMPLE_RATE = 16_000;
const BYTES_PER_MS = (SAMPLE_RATE * 2) / 1000;
const PAUSE = Buffer.alloc(400 * BYTES_PER_MS);
const PCM_ARGUMENTS = ['-f', 's16le', '-ar', String(SAMPLE_RATE), '-ac', '1'];

// flite has one female voice, so pitch and pace tell the three women apart.
const VOICES: Partial<Record<DemoPersonKey, { name: string; pitchHz: number; stretch: number }>> = {
  ada: { name: 'slt', pitchHz: 155, stretch: 1.2 },
  rosa: { name: 'slt', pitchHz: 175, stretch: 1.08 },
  clara: { name: 'slt', pitchHz: 200, stretch: 1 },
  tomas: { name: 'rms', pitchHz: 100, stretch: 1 },
};

function synthesizeSentence(teller: DemoPersonKey, text: string, directory: string): Buffer {
  const voice = VOICES[teller];
  if (!voice) throw new Error(`VOICES has no entry for teller ${teller}`);
  const wavPath = path.join(directory, 'sentence.wav');
  const asciiText = text.normalize('NFD').replace(/\p{Diacritic}/gu, '');
  execFileSync('flite', [
    ...['-voice', voice.name, '-t', asciiText, '-o', wavPath],
    ...['--setf', `int_f0_target_mean=${voice.pitchHz}`],
    ...['--setf', `duration_stretch=${voice.stretch}`],
  ]);
  return execFileSync('ffmpeg', ['-v', 'error', '-i', wavPath, ...PCM_ARGUMENTS, '-']);
}

function writeStoryAudio(key: string, story: DemoStory, directory: string): TimedText[] {
  let samples = Buffer.alloc(0);
  const timedTexts = story.sentences.map((text) => {
    const startMs = Math.round(samples.length / BYTES_PER_MS);
    samples = Buffer.concat([samples, synthesizeSentence(story.teller, text, directory), PAUSE]);
    return { text, startMs, endMs: Math.round((samples.length - PAUSE.length) / BYTES_PER_MS) };
  });
  const outputPath = path.join(OUTPUT_DIRECTORY, `${key}.ogg`);
  const opusArguments = ['-c:a', 'libopus', '-b:a', '16k', '-bitexact'];
  execFileSync(
    'ffmpeg',
    ['-v', 'error', '-y', ...PCM_ARGUMENTS, '-i', '-', ...opusArguments, outputPath],
    { input: samples },
  );
  return timedTexts;
}

await withTemporaryDirectory(async (directory) => {
  const entries = Object.entries(DEMO_STORIES).map(([key, story]) => [
    key,
    writeStoryAudio(key, story, directory),
  ]);
  const json = JSON.stringify(Object.fromEntries(entries), null, 2);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'transcripts.json'), `${json}\n`);
});
