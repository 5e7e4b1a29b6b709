import { routes } from '@oftentold/contracts';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createFakeTranscriber } from '../../../apps/server/test/fake-transcriber';
import { type Backend, startBackend } from '../../../e2e/support/backend';
import { DEMO_STORIES, type DemoStoryKey } from './demo-family';
import { type DemoFamily, seedDemoFamily } from './seed-demo-family';

let backend: Backend;
let family: DemoFamily;

beforeAll(async () => {
  backend = await startBackend('http://localhost', createFakeTranscriber());
  await backend.stopWorker();
  family = await seedDemoFamily(backend);
});
afterAll(() => backend.close());

function getStoryParams(key: DemoStoryKey) {
  return { familyId: family.familyId, storyId: family.storyIds[key] };
}

function getStory(key: DemoStoryKey) {
  return family.reader.callRoute(routes.getStory, { params: getStoryParams(key) });
}

it.each([
  ['river', 1940, 'Porto'],
  ['trunk', 1960, 'Lisbon'],
  ['bakery', 1960, 'Lisbon'],
  ['carnations', 1970, 'Lisbon'],
  ['flight', 1990, 'Toronto'],
  ['soup', null, undefined],
  ['shoulders', 1970, 'Lisbon'],
  ['wedding', 1980, 'Sintra'],
  ['lateGroom', 1980, 'Sintra'],
  ['nets', 1970, 'Aveiro'],
  ['night', 1990, 'Coimbra'],
  ['parcel', 2010, 'Edinburgh'],
] as const)('files %s in decade %s at %s', async (key, expectedDecade, expectedPlaceName) => {
  const { status, chapterDecade, places } = await getStory(key);

  expect([status, chapterDecade, places[0]?.name]).toEqual([
    'ready',
    expectedDecade,
    expectedPlaceName,
  ]);
});

it('has audio that was generated from the current sentences', async () => {
  for (const [key, { sentences }] of Object.entries(DEMO_STORIES)) {
    const story = await getStory(key as DemoStoryKey);
    expect(story.sentences.map(({ text }) => text)).toEqual(sentences);
  }
});

it('links the two accounts of the wedding as the same moment', async () => {
  const { links } = await family.reader.callRoute(routes.listLinkedStories, {
    params: getStoryParams('wedding'),
    query: {},
  });

  expect(links[0]).toMatchObject({ isSameMoment: true, story: { id: family.storyIds.lateGroom } });
});
