import { MAX_STORY_RESULT_COUNT, routes } from '@oftentold/contracts';
import { beforeEach, expect, it } from 'vitest';
import { addPerson, createFamily, type TestFamily } from '../../../test/account-fixtures';
import { addStory, PORTO, type StoryFixture } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { MAX_FREQUENCY_RANKED_COUNT } from './search-repository';

const server = useTestServer();
let family: TestFamily;
let tellerPersonId: string;

beforeEach(async () => {
  family = await createFamily(server);
  tellerPersonId = await addPerson(server, family, { displayName: 'Ada' });
});

function addToldStory(fixture: Partial<StoryFixture>) {
  return addStory(server, family, { tellerPersonId, ...fixture });
}

function searchFamily(text: string) {
  const params = { familyId: family.familyId };
  return family.owner.callRoute(routes.searchFamily, { params, query: { text } });
}

async function searchStoryIds(text: string) {
  return (await searchFamily(text)).stories.map(({ story }) => story.id);
}

it.each([
  { sentence: 'We ate in São João.', text: 'sao joao', expectedMatch: 'São' },
  { sentence: 'We ate in Sao Joao.', text: 'SÃO', expectedMatch: 'Sao' },
  { sentence: 'She left Łódź.', text: 'lodz', expectedMatch: 'Łódź' },
  { sentence: 'It was on our Straße.', text: 'strasse', expectedMatch: 'Straße' },
  { sentence: 'The bakery closed.', text: 'bak', expectedMatch: 'bakery' },
  { sentence: 'We met O’Brien.', text: "o'brien", expectedMatch: 'O' },
  { sentence: 'It rained.Then it snowed.', text: 'then', expectedMatch: 'Then' },
  { sentence: 'He wrote <home> on it.', text: 'home', expectedMatch: 'home' },
  { sentence: 'Мы жили в Одессе.', text: 'одесс', expectedMatch: 'Одессе' },
  { sentence: '我们住在上海。', text: '上海', expectedMatch: '上海' },
])('finds "$text" in "$sentence"', async ({ sentence, text, expectedMatch }) => {
  await addToldStory({ title: 'x', sentenceTexts: [sentence] });

  const { stories } = await searchFamily(text);

  expect(stories[0].snippet.find((part) => part.isMatch)?.text).toBe(expectedMatch);
});

it('matches words across the teller, a person, a place and the year', async () => {
  const benId = await addPerson(server, family, { displayName: 'Ben' });
  const storyId = await addToldStory({
    places: [PORTO],
    yearStart: 1955,
    mentionedPersonIds: [benId],
  });
  await addToldStory({ places: [PORTO], yearStart: 1970, mentionedPersonIds: [benId] });

  expect(await searchStoryIds('ada ben porto 1955')).toEqual([storyId]);
});

it('ranks a title match above a transcript match', async () => {
  const transcriptMatchId = await addToldStory({ sentenceTexts: ['The ferry was late.'] });
  const titleMatchId = await addToldStory({ title: 'The ferry' });

  expect(await searchStoryIds('ferry')).toEqual([titleMatchId, transcriptMatchId]);
});

it('ranks a title match first when the word is too common to rank by frequency', async () => {
  for (let index = 0; index < MAX_FREQUENCY_RANKED_COUNT; index += 1) {
    await addToldStory({ yearStart: 1950, sentenceTexts: ['The ferry was late.'] });
  }
  const titleMatchId = await addToldStory({ yearStart: 1990, title: 'The ferry' });

  expect((await searchStoryIds('ferry'))[0]).toBe(titleMatchId);
});

it('finds a person by an alias without its accent', async () => {
  const personId = await addPerson(server, family, { displayName: 'Rosa', aliases: ['Avó'] });

  expect((await searchFamily('avo')).personIds).toEqual([personId]);
});

it('omits a deleted story and its place', async () => {
  await addToldStory({ title: 'Porto', places: [PORTO], deletedAt: new Date() });

  expect(await searchFamily('porto')).toMatchObject({ stories: [], places: [] });
});

it('omits a place that a user removed from the story', async () => {
  const storyId = await addToldStory({ places: [PORTO] });
  await server.database
    .updateTable('storyPlaces')
    .set({ source: 'user', isRemoved: true })
    .where('storyId', '=', storyId)
    .execute();

  expect(await searchFamily('porto')).toMatchObject({ stories: [], places: [] });
});

it("omits another family's stories, people and places", async () => {
  const otherFamily = await createFamily(server);
  const otherTellerId = await addPerson(server, otherFamily, { displayName: 'Porto' });
  await addStory(server, otherFamily, {
    tellerPersonId: otherTellerId,
    title: 'Porto',
    places: [PORTO],
  });

  const results = await searchFamily('porto');

  expect(results).toEqual({ personIds: [], places: [], stories: [], totalStoryCount: 0 });
});

it.each(['!', "' | ' & :* \\", '%_', '🙂'])('returns no result for the text %s', async (text) => {
  await addToldStory({});

  expect(await searchFamily(text)).toMatchObject({ personIds: [], stories: [] });
});

it('counts the matches beyond MAX_STORY_RESULT_COUNT', async () => {
  for (let index = 0; index <= MAX_STORY_RESULT_COUNT; index++) await addToldStory({});

  const { stories, totalStoryCount } = await searchFamily('trunk');

  expect({ shownCount: stories.length, totalStoryCount }).toEqual({
    shownCount: 50,
    totalStoryCount: 51,
  });
});
