import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { routes } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import { downloadArchive } from '../../../../test/archive-fixtures';
import { createWhiteNoise, createSilence } from '../../../../test/media-fixtures';
import { uploadStory } from '../../../../test/pipeline-fixtures';
import { useTestServer } from '../../../../test/use-test-server';
import { decodeAudio } from '../../../infrastructure/media/audio-decoder';
import { encodeSpeechWav, SPEECH_FORMAT } from '../../../infrastructure/media/speech-audio';
import { withTemporaryDirectory } from '../../../infrastructure/temporary-directory';
import { isRecordingCovered } from './recording-coverage';

const server = useTestServer();

/** Splits a recording at 3 s. Only the first part has sound, from 0 to 2 s. */
async function createSplitRecording() {
  const { family, owner, params, getStory } = await uploadStory(server, {
    files: [encodeSpeechWav([createWhiteNoise(2), createSilence(4)])],
    contentType: 'audio/wav',
    durationSec: 6,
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
  await owner.callRoute(routes.splitStory, { params, body });
  await server.runJobs();
  return { family, params };
}

function hasSound(bytes: Buffer) {
  return withTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'audio');
    await writeFile(filePath, bytes);
    for await (const samples of decodeAudio(filePath, SPEECH_FORMAT)) {
      if (samples.some((sample) => Math.abs(sample) > 100)) return true;
    }
    return false;
  });
}

it('gives each part a playable file with its own audio', async () => {
  const { family } = await createSplitRecording();

  const { document, files } = await downloadArchive(server, family);

  const playbackFiles = document.stories.map((story) => files.get(story.playbackPath!)!);
  expect(await Promise.all(playbackFiles.map(hasSound))).toEqual([true, false]);
});

it('stores the original once for both parts', async () => {
  const { family } = await createSplitRecording();

  const [firstStory, secondStory] = (await downloadArchive(server, family)).document.stories;

  expect(firstStory?.originalPaths).toHaveLength(1);
  expect(secondStory).toMatchObject({
    originalPaths: firstStory?.originalPaths,
    originalStartMs: 3_000,
  });
});

it("times the second part's cues from its own start", async () => {
  const { family } = await createSplitRecording();

  const { document, readText } = await downloadArchive(server, family);

  expect(readText(document.stories[1]!.webVttPath!)).toBe(
    'WEBVTT\n\n00:00:01.000 --> 00:00:03.000\nSecond.\n',
  );
});

it('holds no audio of a deleted part', async () => {
  const { family, params } = await createSplitRecording();
  await family.owner.callRoute(routes.deleteStory, { params });

  const { files } = await downloadArchive(server, family);

  const audioFiles = [...files].filter(([filePath]) => /\.(m4a|wav)$/.test(filePath));
  expect(await Promise.all(audioFiles.map(([, bytes]) => hasSound(bytes)))).toEqual([false]);
});

it.each([
  ['first', [{ startMs: 10, endMs: null }]],
  ['last', [{ startMs: 0, endMs: 10 }]],
  [
    'middle',
    [
      { startMs: 0, endMs: 10 },
      { startMs: 20, endMs: null },
    ],
  ],
])('does not count a recording without its %s part as covered', (_partName, ranges) => {
  expect(isRecordingCovered(ranges)).toBe(false);
});
