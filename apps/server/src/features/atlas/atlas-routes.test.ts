import { type Location, type Residence, routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { addPerson, createFamily } from '../../../test/account-fixtures';
import { addStory, LISBON, PORTO, type StoryFixture } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { findOrCreatePlace } from '../places/place-service';

const server = useTestServer();
const FARM: Location = {
  name: 'Quinta Velha',
  kind: 'town',
  gazetteerId: null,
  regionName: null,
  countryCode: null,
  lat: null,
  lng: null,
};

async function createFixture() {
  const family = await createFamily(server);
  const { familyId, owner } = family;
  const personId = await addPerson(server, family);
  const getPlaceId = (location: Location) => findOrCreatePlace(server.database, familyId, location);
  const addStoryAt = (fixture: Partial<StoryFixture>) =>
    addStory(server, family, { tellerPersonId: personId, places: [LISBON], ...fixture });

  return {
    family,
    personId,
    getPlaceId,
    addStoryAt,
    async addResidenceStory(residence: Residence, fixture: Partial<StoryFixture> = {}) {
      const sourceStoryId = await addStoryAt(fixture);
      await server.database
        .insertInto('personPlaces')
        .values({ ...residence, personId, placeId: await getPlaceId(LISBON), sourceStoryId })
        .execute();
    },
    async editResidence(body: Residence) {
      await owner.callRoute(routes.updateResidence, {
        params: { familyId, personId, placeId: await getPlaceId(LISBON) },
        body,
      });
    },
    movePlace: (placeId: string) =>
      owner.callRoute(routes.updatePlacePosition, {
        params: { familyId, placeId },
        body: { lat: 40, lng: -8 },
      }),
    listPlaces: async () =>
      (await owner.callRoute(routes.getAtlas, { params: { familyId, personId } })).places,
  };
}

describe('getAtlas', () => {
  it('gives a place the span of its stories', async () => {
    const { addStoryAt, listPlaces } = await createFixture();
    await addStoryAt({ yearStart: 1970, yearEnd: 1972 });
    await addStoryAt({ yearStart: 1962 });

    expect(await listPlaces()).toMatchObject([
      {
        name: 'Lisbon',
        yearFrom: 1962,
        yearTo: 1972,
        isResidence: false,
        stories: [{ yearStart: 1962 }, { yearStart: 1970 }],
      },
    ]);
  });

  it('orders places by year, undated last', async () => {
    const { addStoryAt, listPlaces } = await createFixture();
    await addStoryAt({ places: [FARM] });
    await addStoryAt({ yearStart: 1962 });
    await addStoryAt({ yearStart: 1948, places: [PORTO] });

    expect((await listPlaces()).map((place) => place.name)).toEqual([
      'Porto',
      'Lisbon',
      'Quinta Velha',
    ]);
  });

  it('merges the years of residence that stories give', async () => {
    const { addResidenceStory, listPlaces } = await createFixture();
    await addResidenceStory({ yearFrom: 1958, yearTo: null }, { yearStart: 1962 });
    await addResidenceStory({ yearFrom: null, yearTo: 1966 });

    expect(await listPlaces()).toMatchObject([{ yearFrom: 1958, yearTo: 1966, isResidence: true }]);
  });

  it('leaves the end open when a later stay follows a departure', async () => {
    const { addResidenceStory, listPlaces } = await createFixture();
    await addResidenceStory({ yearFrom: null, yearTo: 1950 });
    await addResidenceStory({ yearFrom: 1970, yearTo: null });

    expect(await listPlaces()).toMatchObject([{ yearFrom: 1970, yearTo: null }]);
  });

  it('ignores a deleted story and the residence that it gave', async () => {
    const { addResidenceStory, listPlaces } = await createFixture();
    await addResidenceStory({ yearFrom: 1958, yearTo: 1966 }, { deletedAt: new Date() });

    expect(await listPlaces()).toEqual([]);
  });

  it('ignores a place that a user removed from the story', async () => {
    const { addResidenceStory, getPlaceId, listPlaces } = await createFixture();
    await addResidenceStory({ yearFrom: 1958, yearTo: 1966 });
    await server.database
      .updateTable('storyPlaces')
      .set({ source: 'user', isRemoved: true })
      .where('placeId', '=', await getPlaceId(LISBON))
      .execute();

    expect(await listPlaces()).toEqual([]);
  });

  it("includes another teller's story in which the person was present", async () => {
    const { family, personId, addStoryAt, listPlaces } = await createFixture();
    const storyId = await addStoryAt({ tellerPersonId: await addPerson(server, family) });
    await server.database
      .insertInto('storyPersons')
      .values({ storyId, personId, role: 'present', source: 'ai' })
      .execute();

    expect(await listPlaces()).toMatchObject([{ stories: [{ id: storyId }] }]);
  });

  it("omits another teller's story that only mentions the person", async () => {
    const { family, personId, addStoryAt, listPlaces } = await createFixture();
    await addStoryAt({
      tellerPersonId: await addPerson(server, family),
      mentionedPersonIds: [personId],
    });

    expect(await listPlaces()).toEqual([]);
  });

  it('returns not_found for a person of another family', async () => {
    const [{ family }, { personId }] = [await createFixture(), await createFixture()];

    await expect(
      family.owner.callRoute(routes.getAtlas, { params: { familyId: family.familyId, personId } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('updateResidence', () => {
  it('overrides what stories said and any earlier edit', async () => {
    const { addResidenceStory, editResidence, listPlaces } = await createFixture();
    await addResidenceStory({ yearFrom: 1950, yearTo: 1990 });
    await editResidence({ yearFrom: 1955, yearTo: 1980 });

    await editResidence({ yearFrom: 1960, yearTo: 1965 });

    expect(await listPlaces()).toMatchObject([{ yearFrom: 1960, yearTo: 1965, isResidence: true }]);
  });

  it('falls back to the span of the stories when both years are null', async () => {
    const { addResidenceStory, editResidence, listPlaces } = await createFixture();
    await addResidenceStory({ yearFrom: 1950, yearTo: 1990 }, { yearStart: 1962 });

    await editResidence({ yearFrom: null, yearTo: null });

    expect(await listPlaces()).toMatchObject([
      { yearFrom: 1962, yearTo: 1962, isResidence: false },
    ]);
  });

  it('refuses yearTo before yearFrom', async () => {
    const { editResidence } = await createFixture();

    await expect(editResidence({ yearFrom: 1970, yearTo: 1960 })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});

describe('updatePlacePosition', () => {
  it('positions a place without coordinates', async () => {
    const { addStoryAt, getPlaceId, movePlace, listPlaces } = await createFixture();
    await addStoryAt({ places: [FARM] });

    await movePlace(await getPlaceId(FARM));

    expect(await listPlaces()).toMatchObject([{ lat: 40, lng: -8 }]);
  });

  it('refuses to move a gazetteer place', async () => {
    const { getPlaceId, movePlace } = await createFixture();

    await expect(movePlace(await getPlaceId(LISBON))).rejects.toMatchObject({
      code: 'place_position_fixed',
    });
  });

  it('returns not_found for a place of another family', async () => {
    const [{ movePlace }, { getPlaceId }] = [await createFixture(), await createFixture()];

    await expect(movePlace(await getPlaceId(FARM))).rejects.toMatchObject({ code: 'not_found' });
  });
});
