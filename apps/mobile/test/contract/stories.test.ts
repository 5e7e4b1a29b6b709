import { routes } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import type { ContractServer, StorySeed } from './contract-server';
import { describeContract } from './describe-contract';

async function createStoryFixture(server: ContractServer, seed: Partial<StorySeed> = {}) {
  const family = await server.createFamily();
  const { familyId, owner } = family;
  const adaId = await server.addPerson(family, { displayName: 'Ada', birthYear: 1940 });
  const benId = await server.addPerson(family, { displayName: 'Ben' });
  const storyId = await server.addStory(family, {
    tellerPersonId: adaId,
    yearStart: 1962,
    placeName: 'Lisbon',
    sentenceTexts: ['We came down in the summer.', 'Then Bem carried the trunk.'],
    ...seed,
  });
  const params = { familyId, storyId };
  const getStory = (id = storyId) =>
    owner.callRoute(routes.getStory, { params: { familyId, storyId: id } });
  const getBook = (personId: string) =>
    owner.callRoute(routes.getBook, { params: { familyId, personId } });
  const story = await getStory();

  function correctSecondSentence(text: string) {
    const sentences = [story.sentences[0]!, { ...story.sentences[1]!, text }];
    const body = { baseRevisionId: story.revisionId, sentences };
    return owner.callRoute(routes.updateTranscript, { params, body });
  }

  const { callRoute } = owner;
  return {
    family,
    adaId,
    benId,
    story,
    params,
    callRoute,
    getStory,
    getBook,
    correctSecondSentence,
  };
}

describeContract('stories', (server) => {
  it('orders a book by yearStart with undated stories last', async () => {
    const { family, adaId, getBook } = await createStoryFixture(server);
    await server.addStory(family, { tellerPersonId: adaId });
    await server.addStory(family, { tellerPersonId: adaId, yearStart: 1951 });

    const book = await getBook(adaId);

    expect(book.stories.map((story) => story.chapterDecade)).toEqual([1950, 1960, null]);
  });

  it('lists a story in the book of a person whom it mentions', async () => {
    const { family, adaId, benId, getBook } = await createStoryFixture(server);
    const id = await server.addStory(family, {
      tellerPersonId: adaId,
      mentionedPersonIds: [benId],
    });

    expect(await getBook(benId)).toMatchObject({ stories: [], mentioningStories: [{ id }] });
  });

  it('ranks a same-moment link before weaker links', async () => {
    const { family, benId, params, callRoute } = await createStoryFixture(server);
    await server.addStory(family, { tellerPersonId: benId, yearStart: 1962 });
    await server.addStory(family, { tellerPersonId: benId, yearStart: 1990, placeName: 'Lisbon' });
    await server.addStory(family, { tellerPersonId: benId, yearStart: 1962, placeName: 'Lisbon' });

    const { links } = await callRoute(routes.listLinkedStories, { params, query: {} });

    expect(links).toMatchObject([
      { isSameMoment: true, reason: 'place' },
      { isSameMoment: false, reason: 'place', sharedPlaceName: 'Lisbon' },
      { isSameMoment: false, reason: 'year' },
    ]);
  });

  it('names the other tellers of the same moment in a book', async () => {
    const { family, adaId, benId, getBook } = await createStoryFixture(server);
    await server.addStory(family, { tellerPersonId: benId, yearStart: 1962, placeName: 'Lisbon' });

    expect((await getBook(adaId)).stories).toMatchObject([{ sameMomentTellerIds: [benId] }]);
  });

  it('returns the playback file as the clip of an unsplit story', async () => {
    const { params, callRoute } = await createStoryFixture(server);

    const media = await callRoute(routes.getStoryMedia, { params });
    const clip = await callRoute(routes.createStoryClip, { params });

    expect(media).toMatchObject({ startMs: 0, endMs: null, files: [{ id: clip.id }] });
  });

  it('applies a correction of the date, places and persons', async () => {
    const { benId, story, params, callRoute } = await createStoryFixture(server);

    const updatedStory = await callRoute(routes.updateStory, {
      params,
      body: {
        version: story.version,
        date: { yearStart: 1975, yearEnd: 1975 },
        addedPlaces: [{ name: 'Quinta da Avó' }],
        removedPlaceIds: [story.places[0]!.id],
        addedPersons: [{ personId: benId, role: 'present' }],
      },
    });

    expect(updatedStory).toMatchObject({
      chapterDecade: 1970,
      dateSource: 'user',
      places: [{ name: 'Quinta da Avó', lat: null }],
      persons: [{ personId: benId, role: 'present' }],
      version: story.version + 1,
    });
  });

  it('rejects a stale version with version_conflict', async () => {
    const { story, params, callRoute } = await createStoryFixture(server);
    const input = { params, body: { version: story.version, title: 'The trunk' } };
    await callRoute(routes.updateStory, input);

    await expect(callRoute(routes.updateStory, input)).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });

  it('reports processing when a story is reprocessed', async () => {
    const { params, callRoute } = await createStoryFixture(server);

    expect(await callRoute(routes.reprocessStory, { params })).toMatchObject({
      status: 'processing',
    });
  });

  it('moves a deleted story to the deleted list', async () => {
    const { story, params, callRoute, getStory } = await createStoryFixture(server);

    await callRoute(routes.deleteStory, { params });

    await expect(getStory()).rejects.toMatchObject({ code: 'not_found' });
    expect(await callRoute(routes.listDeletedStories, { params })).toMatchObject({
      stories: [{ id: story.id, canRestore: true }],
    });
  });

  it('restores a deleted story', async () => {
    const { story, params, callRoute, getStory } = await createStoryFixture(server);
    await callRoute(routes.deleteStory, { params });

    await callRoute(routes.restoreStory, { params });

    expect(await getStory()).toMatchObject({ id: story.id });
  });

  it('refuses deletion by a member who neither recorded nor told the story', async () => {
    const { family, params } = await createStoryFixture(server);
    const member = await server.addMember(family);

    await expect(member.callRoute(routes.deleteStory, { params })).rejects.toMatchObject({
      code: 'not_permitted',
    });
  });

  it('refuses a member who makes themselves the teller', async () => {
    const { family, params } = await createStoryFixture(server);
    const member = await server.addMember(family);
    const tellerPersonId = await server.addPerson(family, { linkedUserId: member.userId });

    const request = member.callRoute(routes.updateStory, {
      params,
      body: { version: 1, tellerPersonId },
    });

    await expect(request).rejects.toMatchObject({ code: 'not_permitted' });
  });

  it("suggests the family's places by prefix", async () => {
    const { params, callRoute } = await createStoryFixture(server);

    const suggestions = await callRoute(routes.searchPlaces, { params, query: { text: 'lis' } });

    expect(suggestions).toMatchObject({
      familyPlaces: [{ name: 'Lisbon' }],
      countryNames: { PT: 'Portugal' },
    });
  });

  it('keeps the automatic revision beside a correction', async () => {
    const { params, callRoute, correctSecondSentence } = await createStoryFixture(server);
    await correctSecondSentence('Then it rained.');

    const { revisions } = await callRoute(routes.listTranscriptRevisions, { params });

    expect(revisions).toMatchObject([
      { source: 'user', isCurrent: true },
      { source: 'ai', isCurrent: false },
    ]);
  });

  it('rejects a stale baseRevisionId with version_conflict', async () => {
    const { correctSecondSentence } = await createStoryFixture(server);
    await correctSecondSentence('Then it rained.');

    await expect(correctSecondSentence('Then it snowed.')).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });

  it('restores the sentences of an earlier revision', async () => {
    const { story, callRoute, getStory, ...fixture } = await createStoryFixture(server);
    const params = { ...fixture.params, revisionId: story.revisionId! };
    await fixture.correctSecondSentence('Then it rained.');

    const revision = await callRoute(routes.getTranscriptRevision, { params });
    await callRoute(routes.restoreTranscriptRevision, { params });

    expect(revision.sentences).toEqual(story.sentences);
    expect((await getStory()).sentences).toEqual(story.sentences);
  });

  it('offers a name correction with the other stories that contain the name', async () => {
    const { family, adaId, benId, correctSecondSentence } = await createStoryFixture(server);
    const id = await server.addStory(family, {
      tellerPersonId: adaId,
      sentenceTexts: ['Bem sang.'],
    });

    const { nameCorrections } = await correctSecondSentence('Then Ben carried the trunk.');

    expect(nameCorrections).toMatchObject([
      { personId: benId, heardAs: 'Bem', correctName: 'Ben', otherStories: [{ id }] },
    ]);
  });

  it('applies a name correction to the chosen stories', async () => {
    const { benId, story, params, callRoute, getStory } = await createStoryFixture(server);
    const correction = { personId: benId, heardAs: 'Bem', correctName: 'Ben' };

    await callRoute(routes.applyNameCorrection, {
      params,
      body: { ...correction, shouldSaveAlias: true, storyIds: [story.id] },
    });

    expect((await getStory()).sentences[1]?.text).toBe('Then Ben carried the trunk.');
  });

  it('splits a story into two adjacent ranges', async () => {
    const { story, params, callRoute, getStory } = await createStoryFixture(server);
    const body = { baseRevisionId: story.revisionId!, sentenceIndex: 1 };

    const { newStoryId } = await callRoute(routes.splitStory, { params, body });

    const [firstStory, secondStory] = [await getStory(), await getStory(newStoryId)];
    expect(secondStory.media.startMs).toBe(firstStory.media.endMs);
    expect([firstStory.sentences, secondStory.sentences]).toEqual([
      [story.sentences[0]],
      [story.sentences[1]],
    ]);
  });
});
