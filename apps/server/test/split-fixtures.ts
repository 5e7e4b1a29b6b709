import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { routes } from '@oftentold/contracts';
import { decodeAudio } from '../src/infrastructure/media/audio-decoder';
import {
  encodeSpeechWav,
  findPeakAmplitude,
  SPEECH_FORMAT,
  sliceSpeechSamples,
} from '../src/infrastructure/media/speech-audio';
import { withTemporaryDirectory } from '../src/infrastructure/temporary-directory';
import { createSilence, createWhiteNoise } from './media-fixtures';
import { uploadStory } from './pipeline-fixtures';
import type { TestServer } from './test-server';

const MIN_AUDIBLE_AMPLITUDE = 100;

/** Splits a recording of 6 s at 3 s. By default it has sound from 0 to 2 s and from 5 to 6 s. */
export async function createSplitRecording(
  server: TestServer,
  recording: Parameters<typeof uploadStory>[1] = {},
) {
  const { family, owner, params, getStory } = await uploadStory(server, {
    files: [encodeSpeechWav([createWhiteNoise(2), createSilence(3), createWhiteNoise(1)])],
    contentType: 'audio/wav',
    durationSec: 6,
    ...recording,
  });
  await server.runJobs();
  const sentences = [
    { text: 'First.', startMs: 0, endMs: 2_000, isExcluded: false },
    { text: 'Second.', startMs: 4_000, endMs: 6_000, isExcluded: false },
  ];
  const { revisionId } = await owner.callRoute(routes.updateTranscript, {
    params,
    body: { baseRevisionId: (await getStory()).revisionId, sentences },
  });
  const body = { baseRevisionId: revisionId, sentenceIndex: 1 };
  const { newStoryId } = await owner.callRoute(routes.splitStory, { params, body });
  await server.runJobs();
  return { family, owner, firstParams: params, secondParams: { ...params, storyId: newStoryId } };
}

/** Decodes `file` and lists the seconds whose middle is audible. */
export function listAudibleSeconds(file: Buffer): Promise<number[]> {
  return withTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'media');
    await writeFile(filePath, file);
    const peaks: number[] = [];
    for await (const samples of decodeAudio(filePath, SPEECH_FORMAT)) {
      peaks.push(findPeakAmplitude(sliceSpeechSamples(samples, { startMs: 200, endMs: 800 })));
    }
    return peaks.flatMap((peak, second) => (peak > MIN_AUDIBLE_AMPLITUDE ? [second] : []));
  });
}
