import { routes } from '@oftentold/contracts';
import { beforeEach, expect, it } from 'vitest';
import type { ContractFamily } from './contract-server';
import { describeContract } from './describe-contract';

describeContract('search', (server) => {
  let family: ContractFamily;
  let tellerPersonId: string;
  let storyId: string;

  beforeEach(async () => {
    family = await server.createFamily();
    tellerPersonId = await server.addPerson(family, { displayName: 'Tomás' });
    storyId = await server.addStory(family, {
      tellerPersonId,
      placeName: 'Porto',
      sentenceTexts: ['We left at dawn.', 'The café was shut.'],
    });
  });

  function searchFamily(text: string) {
    const params = { familyId: family.familyId };
    return family.owner.callRoute(routes.searchFamily, { params, query: { text } });
  }

  it('returns the matching sentence with the match marked', async () => {
    const { stories } = await searchFamily('CAFE');

    expect(stories).toMatchObject([
      {
        story: { id: storyId },
        sentenceIndex: 1,
        snippet: [
          { text: 'The ', isMatch: false },
          { text: 'café', isMatch: true },
          { text: ' was shut.', isMatch: false },
        ],
      },
    ]);
  });

  it('returns a person and the stories that they told', async () => {
    expect(await searchFamily('tomas')).toMatchObject({
      personIds: [tellerPersonId],
      stories: [{ story: { id: storyId }, sentenceIndex: null }],
    });
  });

  it('requires every word to match', async () => {
    expect(await searchFamily('dawn zeppelin')).toMatchObject({ stories: [], totalStoryCount: 0 });
  });

  it('lists the stories of a place that a search found', async () => {
    const [place] = (await searchFamily('port')).places;

    const response = await family.owner.callRoute(routes.listPlaceStories, {
      params: { familyId: family.familyId, placeId: place.id },
    });

    expect(response).toMatchObject({ placeName: 'Porto', stories: [{ id: storyId }] });
  });

  it('refuses blank text', async () => {
    await expect(searchFamily('  ')).rejects.toMatchObject({ code: 'invalid_request' });
  });
});
