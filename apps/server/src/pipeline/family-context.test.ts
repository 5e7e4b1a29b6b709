import { routes } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import { createFakeExtractor } from '../../test/fake-extractor';
import { createFakeGeocoder, LISBON } from '../../test/fake-geocoder';
import { readFixture } from '../../test/media-fixtures';
import { uploadStory } from '../../test/pipeline-fixtures';
import { uploadRecording } from '../../test/upload-fixtures';
import { useTestServer } from '../../test/use-test-server';

const server = useTestServer();
const extractor = createFakeExtractor({ date: null });

/** Files a story in which the teller lived in Lisbon from 1962 to 1970, then a second story. */
async function fileSecondStory(overrides = {}) {
  const { family, owner, tellerPersonId, getStory } = await uploadStory(server);
  const residence = { yearFrom: 1962, yearTo: 1970 };
  await server.runJobs({ geocoder: createFakeGeocoder([{ ...LISBON, residence }]) });
  const storyId = await uploadRecording(server, family, {
    tellerPersonId,
    files: [readFixture('audio/tone.aac')],
  });
  await server.runJobs(overrides);
  const params = { familyId: family.familyId, storyId };
  const story = await owner.callRoute(routes.getStory, { params });
  return { owner, params, story, lisbon: (await getStory()).places[0] };
}

async function removeInheritedPlace() {
  const { owner, params, story, lisbon } = await fileSecondStory({ extractor });
  const body = { version: story.version, removedPlaceIds: [lisbon.id] };
  return { owner, params, story: await owner.callRoute(routes.updateStory, { params, body }) };
}

it("reuses the place of the family's other story", async () => {
  const { story, lisbon } = await fileSecondStory();

  expect(story.places).toEqual([lisbon]);
});

it("gives an undated story the teller's range of residence", async () => {
  const { story } = await fileSecondStory({ extractor });

  expect(story).toMatchObject({ yearStart: 1962, yearEnd: 1970, isDateApproximate: true });
});

it('dates an undated story when a user adds the place of residence', async () => {
  const overrides = { extractor, geocoder: createFakeGeocoder([]) };
  const { owner, params, story, lisbon } = await fileSecondStory(overrides);
  const body = { version: story.version, addedPlaces: [{ placeId: lisbon.id }] };

  await owner.callRoute(routes.updateStory, { params, body });
  await server.runJobs(overrides);

  expect(await owner.callRoute(routes.getStory, { params })).toMatchObject({
    yearStart: 1962,
    yearEnd: 1970,
  });
});

it('removes the inherited date when a user removes the place', async () => {
  const { story } = await removeInheritedPlace();

  expect(story).toMatchObject({ yearStart: null, dateEvidence: null });
});

it('inherits no date from a removed place when the story is reprocessed', async () => {
  const { owner, params } = await removeInheritedPlace();

  await owner.callRoute(routes.reprocessStory, { params });
  await server.runJobs({ extractor });

  expect(await owner.callRoute(routes.getStory, { params })).toMatchObject({
    status: 'ready',
    yearStart: null,
  });
});
