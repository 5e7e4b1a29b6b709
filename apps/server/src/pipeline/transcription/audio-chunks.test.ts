import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createSilence } from '../../../test/media-fixtures';
import { sliceSpeechSamples } from '../../infrastructure/media/speech-audio';
import { withTemporaryDirectory } from '../../infrastructure/temporary-directory';
import { readAudioChunks } from './audio-chunks';

it('ends a chunk at the pause nearest to its limit and starts the next one there', async () => {
  const samples = createSilence(320).fill(10_000);
  sliceSpeechSamples(samples, { startMs: 290_000, endMs: 290_400 }).fill(0);
  const actualRanges = [];

  await withTemporaryDirectory(async (directory) => {
    const path = join(directory, 'speech.pcm');
    await writeFile(path, samples);
    for await (const { startMs, endMs } of readAudioChunks(path, { startMs: 0, endMs: 320_000 })) {
      actualRanges.push([startMs, endMs]);
    }
  });

  expect(actualRanges).toEqual([
    [0, 290_200],
    [290_200, 320_000],
  ]);
});
