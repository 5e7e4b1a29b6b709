import { routes } from '@oftentold/contracts';
import { expect, it, onTestFinished, vi } from 'vitest';
import { downloadArchive } from '../../../../test/archive-fixtures';
import { createSplitRecording, listAudibleSeconds } from '../../../../test/split-fixtures';
import { useTestServer } from '../../../../test/use-test-server';

const server = useTestServer();

/** Runs `action` after the export has read its snapshot, and before it reads any media. */
function runBeforeFirstRead(action: () => Promise<unknown>) {
  const { storage } = server.dependencies;
  const withLocalFile = storage.withLocalFile.bind(storage);
  const spy = vi.spyOn(storage, 'withLocalFile').mockImplementationOnce(async (key, use) => {
    await action();
    return withLocalFile(key, use);
  });
  onTestFinished(() => spy.mockRestore());
}

it('gives each part a playable file with its own audio', async () => {
  const { family } = await createSplitRecording(server);

  const { document, files } = await downloadArchive(server, family);

  const playbackFiles = document.stories.map((story) => files.get(story.playbackPath!)!);
  expect(await Promise.all(playbackFiles.map(listAudibleSeconds))).toEqual([[0, 1], [2]]);
});

it('stores the original once for both parts', async () => {
  const { family } = await createSplitRecording(server);

  const [firstStory, secondStory] = (await downloadArchive(server, family)).document.stories;

  expect(firstStory?.originalPaths).toHaveLength(1);
  expect(secondStory).toMatchObject({
    originalPaths: firstStory?.originalPaths,
    originalStartMs: 3_000,
  });
});

it("times the second part's cues from its own start", async () => {
  const { family } = await createSplitRecording(server);

  const { document, readText } = await downloadArchive(server, family);

  expect(readText(document.stories[1]!.webVttPath!)).toBe(
    'WEBVTT\n\n00:00:01.000 --> 00:00:03.000\nSecond.\n',
  );
});

it('holds no audio of a deleted part', async () => {
  const { family, firstParams: params } = await createSplitRecording(server);
  await family.owner.callRoute(routes.deleteStory, { params });

  const { files } = await downloadArchive(server, family);

  const audioFiles = [...files].filter(([filePath]) => /\.(m4a|wav)$/.test(filePath));
  expect(await Promise.all(audioFiles.map(([, bytes]) => listAudibleSeconds(bytes)))).toEqual([
    [2],
  ]);
});

it.each(['first', 'second'] as const)(
  'completes when the %s part is deleted during the export',
  async (partName) => {
    const recording = await createSplitRecording(server);
    const params = partName === 'first' ? recording.firstParams : recording.secondParams;
    runBeforeFirstRead(() => recording.owner.callRoute(routes.deleteStory, { params }));

    const { document } = await downloadArchive(server, recording.family);

    expect(document.stories).toHaveLength(2);
  },
);
