import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { addPerson, addStory, createSentences } from '../../../test/in-memory-server/seed';
import { pressButton, typeText } from '../../../test/interactions';
import { createSignedInApp } from '../../../test/render-app';

const FIELD_LABEL = 'Search the stories';

async function openSearch() {
  const app = createSignedInApp();
  const teller = addPerson(app.state, app.familyId, { displayName: 'Tomás' });
  const place = {
    id: randomUUID(),
    name: 'Évora',
    kind: 'town' as const,
    gazetteerId: null,
    regionName: null,
    countryCode: null,
    lat: null,
    lng: null,
  };
  const story = addStory(app.state, app.familyId, {
    tellerPersonId: teller.id,
    title: 'The long walk',
    places: [place],
    sentences: createSentences(['We left at dawn.', 'The ferry had gone.']),
  });
  await app.launch('/search');
  return { ...app, teller, story };
}

it('opens a story at the matching sentence', async () => {
  const app = await openSearch();
  await typeText(FIELD_LABEL, 'ferry');

  await pressButton(/The long walk.*The ferry had gone/);

  expect(app.getSearchParams()).toEqual({ storyId: app.story.id, sentenceIndex: '1' });
});

it("opens a person's book", async () => {
  const app = await openSearch();
  await typeText(FIELD_LABEL, 'tomas');

  await pressButton(/^Tomás, 1 story/);

  expect(app.getPathname()).toBe(`/book/${app.teller.id}`);
});

it("lists a place's stories", async () => {
  await openSearch();
  await typeText(FIELD_LABEL, 'evora');

  await pressButton(/^Évora/);

  expect(await screen.findByRole('heading', { name: 'Évora' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^The long walk/ })).toBeOnTheScreen();
});

it('names the text that found nothing', async () => {
  await openSearch();

  await typeText(FIELD_LABEL, 'zeppelin');

  expect(await screen.findByText(/matches “zeppelin”/)).toBeOnTheScreen();
});

it('sends one request for text that is typed without a pause', async () => {
  const app = await openSearch();

  for (const text of ['f', 'fe', 'ferry']) await typeText(FIELD_LABEL, text);
  await screen.findByRole('button', { name: /The long walk/ });

  expect(app.server.calledRouteNames.filter((name) => name === 'searchFamily')).toHaveLength(1);
});

it('returns to the introduction when the text is cleared', async () => {
  await openSearch();
  await typeText(FIELD_LABEL, 'ferry');
  await screen.findByRole('button', { name: /The long walk/ });

  await typeText(FIELD_LABEL, ' ');

  expect(screen.getByRole('heading', { name: 'Find anything that was said' })).toBeOnTheScreen();
});

it('runs a search that failed offline when the network returns', async () => {
  const app = await openSearch();
  await screen.findByLabelText(FIELD_LABEL);
  await app.setOnline(false);
  await typeText(FIELD_LABEL, 'ferry');
  await screen.findByRole('heading', { name: 'Search needs a connection' });

  await app.setOnline(true);

  expect(await screen.findByRole('button', { name: /The long walk/ })).toBeOnTheScreen();
});
