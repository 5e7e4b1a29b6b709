import { routes, type StoryMedia } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { readFixture } from '../../../test/media-fixtures';
import { createSplitRecording, listAudibleSeconds } from '../../../test/split-fixtures';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();

async function downloadAudibleSeconds({ files }: Pick<StoryMedia, 'files'>) {
  const response = await fetch(server.baseUrl + files[0].url);
  return listAudibleSeconds(Buffer.from(await response.arrayBuffer()));
}

describe('a story whose recording has a deleted part', () => {
  it('has silence in place of a deleted first part', async () => {
    const { owner, firstParams, secondParams } = await createSplitRecording(server);
    await owner.callRoute(routes.deleteStory, { params: firstParams });

    const media = await owner.callRoute(routes.getStoryMedia, { params: secondParams });

    expect(await downloadAudibleSeconds(media)).toEqual([5]);
  });

  it('ends before a deleted last part', async () => {
    const { owner, firstParams, secondParams } = await createSplitRecording(server);
    await owner.callRoute(routes.deleteStory, { params: secondParams });

    const { media } = await owner.callRoute(routes.getStory, { params: firstParams });

    expect(await downloadAudibleSeconds(media)).toEqual([0, 1]);
  });

  it('stays masked after the deleted part is purged', async () => {
    const { owner, firstParams, secondParams } = await createSplitRecording(server);
    await server.database.deleteFrom('stories').where('id', '=', firstParams.storyId).execute();

    const media = await owner.callRoute(routes.getStoryMedia, { params: secondParams });

    expect(await downloadAudibleSeconds(media)).toEqual([5]);
  });

  it('has a clip that starts with the story', async () => {
    const { owner, firstParams, secondParams } = await createSplitRecording(server);
    await owner.callRoute(routes.deleteStory, { params: firstParams });
    await owner.callRoute(routes.getStoryMedia, { params: secondParams });

    const clip = await owner.callRoute(routes.createStoryClip, { params: secondParams });

    expect(await downloadAudibleSeconds({ files: [clip] })).toEqual([2]);
  });

  it('has no poster from a deleted first part', async () => {
    const { owner, firstParams, secondParams } = await createSplitRecording(server, {
      plan: 'legacy',
      mediaType: 'video',
      contentType: 'video/mp4',
      files: Array(3).fill(readFixture('video/h264.mp4')),
    });
    await owner.callRoute(routes.deleteStory, { params: firstParams });

    const media = await owner.callRoute(routes.getStoryMedia, { params: secondParams });

    expect(media).toMatchObject({ poster: null, files: [{ contentType: 'video/mp4' }] });
  });
});

it('plays a restored part in full', async () => {
  const { owner, firstParams, secondParams } = await createSplitRecording(server);
  await owner.callRoute(routes.deleteStory, { params: firstParams });
  await owner.callRoute(routes.getStoryMedia, { params: secondParams });
  await owner.callRoute(routes.restoreStory, { params: firstParams });

  const media = await owner.callRoute(routes.getStoryMedia, { params: firstParams });

  expect(await downloadAudibleSeconds(media)).toEqual([0, 1, 5]);
});
