import { routes } from '@oftentold/contracts';
import { beforeEach, describe, expect, it } from 'vitest';
import { addPerson, createFamily, type TestFamily } from '../../../test/account-fixtures';
import { addStory, LISBON, PORTO, type StoryFixture } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();
let family: TestFamily;
let adaId: string;
let benId: string;

beforeEach(async () => {
  family = await createFamily(server);
  adaId = await addPerson(server, family, { displayName: 'Ada' });
  benId = await addPerson(server, family, { displayName: 'Ben' });
});

const addAdaStory = (fields: Partial<StoryFixture> = {}) =>
  addStory(server, family, { tellerPersonId: adaId, ...fields });
const addBenStory = (fields: Partial<StoryFixture> = {}) =>
  addStory(server, family, { tellerPersonId: benId, ...fields });
const getBook = (personId: string) =>
  family.owner.callRoute(routes.getBook, { params: { familyId: family.familyId, personId } });
const listLinks = (storyId: string) =>
  family.owner.callRoute(routes.listLinkedStories, {
    params: { familyId: family.familyId, storyId },
    query: {},
  });

describe('getBook', () => {
  it('orders stories by year with undated ones last', async () => {
    await addAdaStory();
    await addAdaStory({ yearStart: 1971 });
    await addAdaStory({ yearStart: 1962 });

    expect((await getBook(adaId)).stories.map((story) => story.chapterDecade)).toEqual([
      1960,
      1970,
      null,
    ]);
  });

  it('lists a mention apart from told stories', async () => {
    const storyId = await addBenStory({ mentionedPersonIds: [adaId] });

    expect(await getBook(adaId)).toMatchObject({
      stories: [],
      mentioningStories: [{ id: storyId }],
    });
  });

  it('omits a deleted story', async () => {
    await addAdaStory({ deletedAt: server.clock.getNow() });

    expect((await getBook(adaId)).stories).toEqual([]);
  });

  it('names the other tellers of the same moment', async () => {
    await addAdaStory({ yearStart: 1962, places: [LISBON] });
    await addBenStory({ yearStart: 1962, places: [LISBON] });

    expect((await getBook(adaId)).stories[0]?.sameMomentTellerIds).toEqual([benId]);
  });

  it('names a teller whose year range overlaps in one year', async () => {
    await addAdaStory({ yearStart: 1960, yearEnd: 1962, mentionedPersonIds: [benId] });
    await addBenStory({ yearStart: 1962, yearEnd: 1964 });

    expect((await getBook(adaId)).stories[0]?.sameMomentTellerIds).toEqual([benId]);
  });

  it('names no teller of the same place in another year', async () => {
    await addAdaStory({ yearStart: 1962, places: [LISBON] });
    await addBenStory({ yearStart: 1963, places: [LISBON] });

    expect((await getBook(adaId)).stories[0]?.sameMomentTellerIds).toEqual([]);
  });

  it.each([
    {
      kind: 'a short transcript',
      text: 'She said "no" \\ 不.',
      expectedExcerpt: 'She said "no" \\ 不.',
    },
    {
      kind: 'whole words',
      text: 'ferryman '.repeat(30),
      expectedExcerpt: `${'ferryman '.repeat(17).trim()}…`,
    },
    {
      kind: '160 characters without a space',
      text: '海'.repeat(200),
      expectedExcerpt: `${'海'.repeat(160)}…`,
    },
  ])('uses $kind as the excerpt', async ({ text, expectedExcerpt }) => {
    await addAdaStory({ sentenceTexts: [text] });

    expect((await getBook(adaId)).stories[0]?.excerpt).toBe(expectedExcerpt);
  });

  it('sends exactly the fields of the response schema', async () => {
    await addAdaStory({ yearStart: 1962, places: [LISBON], mentionedPersonIds: [benId] });
    await addBenStory({ yearStart: 1962, places: [LISBON], mentionedPersonIds: [adaId] });
    const params = { familyId: family.familyId, personId: adaId };

    const body = await (await family.owner.sendRequest(routes.getBook, { params })).json();

    expect(body).toEqual(routes.getBook.response.parse(body));
  });

  it("returns 404 for another family's person", async () => {
    const foreignPersonId = await addPerson(server, await createFamily(server));

    await expect(getBook(foreignPersonId)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('listLinkedStories', () => {
  it('ranks the same moment above a shared place, a shared person and a shared year', async () => {
    const rosaId = await addPerson(server, family, { displayName: 'Rosa' });
    const storyId = await addAdaStory({
      yearStart: 1962,
      places: [LISBON],
      mentionedPersonIds: [rosaId],
    });
    await addBenStory({ yearStart: 1962, places: [PORTO] });
    await addBenStory({ yearStart: 1980, mentionedPersonIds: [rosaId] });
    await addBenStory({ yearStart: 1990, places: [LISBON] });
    await addBenStory({ yearStart: 1962, places: [LISBON] });

    expect((await listLinks(storyId)).links).toMatchObject([
      { isSameMoment: true, reason: 'place', sharedPlaceName: 'Lisbon' },
      { isSameMoment: false, reason: 'place', sharedPlaceName: 'Lisbon' },
      { isSameMoment: false, reason: 'person', sharedPersonId: rosaId },
      { isSameMoment: false, reason: 'year' },
    ]);
  });

  it('treats a story of the same year by a mentioned person as the same moment', async () => {
    const storyId = await addAdaStory({ yearStart: 1962, mentionedPersonIds: [benId] });
    await addBenStory({ yearStart: 1962 });

    expect((await listLinks(storyId)).links).toMatchObject([
      { isSameMoment: true, reason: 'person' },
    ]);
  });

  it('does not link every story by a mentioned person', async () => {
    const storyId = await addAdaStory({ yearStart: 1962, mentionedPersonIds: [benId] });
    await addBenStory({ yearStart: 1990 });

    expect((await listLinks(storyId)).links).toEqual([]);
  });

  it('does not treat a whole decade as the same moment', async () => {
    const storyId = await addAdaStory({ yearStart: 1962, places: [LISBON] });
    await addBenStory({ yearStart: 1960, yearEnd: 1969, places: [LISBON] });

    expect((await listLinks(storyId)).links).toMatchObject([{ isSameMoment: false }]);
  });

  it("omits the teller's own stories", async () => {
    const storyId = await addAdaStory({ yearStart: 1962, places: [LISBON] });
    await addAdaStory({ yearStart: 1962, places: [LISBON] });

    expect((await listLinks(storyId)).links).toEqual([]);
  });

  it('omits a deleted story', async () => {
    const storyId = await addAdaStory({ yearStart: 1962 });
    await addBenStory({ yearStart: 1962, deletedAt: server.clock.getNow() });

    expect((await listLinks(storyId)).links).toEqual([]);
  });

  it('returns ten links and the total count', async () => {
    const storyId = await addAdaStory({ yearStart: 1962 });
    for (let index = 0; index < 12; index += 1) await addBenStory({ yearStart: 1962 });
    const { links, totalCount } = await listLinks(storyId);

    expect([links.length, totalCount]).toEqual([10, 12]);
  });
});
