import { routes } from '@oftentold/contracts';
import { describe, expect, it, vi } from 'vitest';
import { addPerson } from '../../test/account-fixtures';
import { createFakeExtractor } from '../../test/fake-extractor';
import { createFakeGeocoder, LISBON } from '../../test/fake-geocoder';
import { createFakeTranscriber } from '../../test/fake-transcriber';
import { runJobsWithRetries, uploadStory } from '../../test/pipeline-fixtures';
import { useTestServer } from '../../test/use-test-server';
import type { Extractor } from './extraction/extractor';

const server = useTestServer();

const YEAR_1965 = { yearStart: 1965, yearEnd: 1965, isApproximate: false };
const residenceGeocoder = createFakeGeocoder([
  { ...LISBON, residence: { yearFrom: 1962, yearTo: 1970 } },
]);

async function createReadyStory(overrides = {}) {
  const story = await uploadStory(server);
  await server.runJobs(overrides);
  return story;
}

/** Applies `edit` during the first extraction. The title repeats the input's first sentence. */
function createInterruptedExtractor(edit: () => Promise<unknown>): Extractor {
  const editOnce = vi.fn().mockImplementationOnce(edit);
  return {
    async extractStory(input) {
      await editOnce();
      return createFakeExtractor({ title: input.sentences[0].text }).extractStory(input);
    },
  };
}

function listResidences(storyId: string) {
  return server.database
    .selectFrom('personPlaces')
    .select(['personId', 'yearFrom', 'yearTo'])
    .where('sourceStoryId', '=', storyId)
    .execute();
}

describe('reprocessing', () => {
  it('acceptance 10: keeps the year 1965 that a user set', async () => {
    const { updateStory, reprocessStory, getStory } = await createReadyStory();
    await updateStory({ date: YEAR_1965 });

    await reprocessStory();
    await server.runJobs();

    expect(await getStory()).toMatchObject({
      status: 'ready',
      yearStart: 1965,
      dateSource: 'user',
    });
  });

  it('keeps a story undated that a user made undated', async () => {
    const { updateStory, reprocessStory, getStory } = await createReadyStory();
    await updateStory({ date: null });

    await reprocessStory();
    await server.runJobs();

    expect((await getStory()).yearStart).toBeNull();
  });

  it("keeps the user's title", async () => {
    const { getStory } = await uploadStory(server, { title: 'The big move' });

    await server.runJobs();

    expect((await getStory()).title).toBe('The big move');
  });

  it('keeps an added place and does not restore a removed one or its residence', async () => {
    const { storyId, updateStory, reprocessStory, getStory } = await createReadyStory({
      geocoder: residenceGeocoder,
    });
    const [lisbon] = (await getStory()).places;
    await updateStory({ removedPlaceIds: [lisbon.id], addedPlaces: [{ name: 'Hill Farm' }] });

    await reprocessStory();
    await server.runJobs({ geocoder: residenceGeocoder });

    expect((await getStory()).places).toMatchObject([{ name: 'Hill Farm' }]);
    expect(await listResidences(storyId)).toEqual([]);
  });

  it('keeps an edited role and does not restore a removed person', async () => {
    const { family, updateStory, reprocessStory, getStory } = await uploadStory(server);
    const benId = await addPerson(server, family, { displayName: 'Ben' });
    const tomId = await addPerson(server, family, { displayName: 'Tom' });
    const extractor = createFakeExtractor({
      persons: [
        { personId: benId, role: 'mentioned' },
        { personId: tomId, role: 'mentioned' },
      ],
    });
    await server.runJobs({ extractor });
    await updateStory({
      removedPersonIds: [tomId],
      addedPersons: [{ personId: benId, role: 'present' }],
    });

    await reprocessStory();
    await server.runJobs({ extractor });

    expect((await getStory()).persons).toEqual([{ personId: benId, role: 'present' }]);
  });

  it('does not restore a dismissed suggestion', async () => {
    const extractor = createFakeExtractor({
      personSuggestions: [{ name: 'Ben', candidatePersonIds: [] }],
    });
    const { updateStory, reprocessStory, getStory } = await createReadyStory({ extractor });
    await updateStory({ dismissedSuggestionNames: ['Ben'] });

    await reprocessStory();
    await server.runJobs({ extractor });

    expect((await getStory()).personSuggestions).toEqual([]);
  });

  it('removes a place that the new filing no longer finds', async () => {
    const { reprocessStory, getStory } = await createReadyStory();

    await reprocessStory();
    await server.runJobs({ geocoder: createFakeGeocoder([]) });

    expect((await getStory()).places).toEqual([]);
  });

  it("keeps a corrected transcript and stores the engine's output as another revision", async () => {
    const { owner, params, updateTranscript, reprocessStory } = await createReadyStory();
    await updateTranscript('Corrected.');

    await reprocessStory();
    await server.runJobs({ transcriber: createFakeTranscriber('Heard again.') });

    const { revisions } = await owner.callRoute(routes.listTranscriptRevisions, { params });
    expect(revisions.slice(0, 2)).toMatchObject([
      { excerpt: 'Heard again.', isCurrent: false },
      { excerpt: 'Corrected.', isCurrent: true },
    ]);
  });

  it('keeps an engine revision that a user restored', async () => {
    const story = await createReadyStory({ transcriber: createFakeTranscriber('Original.') });
    const { revisionId } = await story.getStory();
    await story.updateTranscript('Corrected.');
    await story.owner.callRoute(routes.restoreTranscriptRevision, {
      params: { ...story.params, revisionId },
    });

    await story.reprocessStory();
    await server.runJobs({ transcriber: createFakeTranscriber('Heard again.') });

    expect((await story.getStory()).sentences).toMatchObject([{ text: 'Original.' }]);
  });
});

describe('an edit that arrives during filing', () => {
  it('wins for the date', async () => {
    const { updateStory, getStory } = await uploadStory(server);

    await server.runJobs({
      extractor: createInterruptedExtractor(() => updateStory({ date: YEAR_1965 })),
    });

    expect(await getStory()).toMatchObject({ status: 'ready', yearStart: 1965 });
  });

  it('has the corrected transcript filed', async () => {
    const { updateTranscript, getStory } = await uploadStory(server);

    await server.runJobs({
      extractor: createInterruptedExtractor(() => updateTranscript('Corrected.')),
    });

    expect(await getStory()).toMatchObject({
      status: 'ready',
      title: 'Corrected.',
      isRefiling: false,
    });
  });

  it('gives the residence to the new teller', async () => {
    const { family, storyId, updateStory } = await uploadStory(server);
    const benId = await addPerson(server, family, { displayName: 'Ben' });
    const extractor = createInterruptedExtractor(() => updateStory({ tellerPersonId: benId }));

    await server.runJobs({ extractor, geocoder: residenceGeocoder });

    expect(await listResidences(storyId)).toEqual([
      { personId: benId, yearFrom: 1962, yearTo: 1970 },
    ]);
  });
});

describe('refiling', () => {
  it('runs extraction without transcription after a transcript edit', async () => {
    const { updateTranscript, getStory } = await createReadyStory();
    const transcriber = createFakeTranscriber();
    await updateTranscript('Corrected.');

    await server.runJobs({ transcriber, extractor: createFakeExtractor({ title: 'New title' }) });

    expect(await getStory()).toMatchObject({ title: 'New title', isRefiling: false });
    expect(transcriber.requestCount).toBe(0);
  });

  it('keeps the earlier filing and ends when every attempt fails', async () => {
    const { updateTranscript, getStory } = await createReadyStory();
    await updateTranscript('Corrected.');

    await runJobsWithRetries(server, {
      extractor: { extractStory: () => Promise.reject(new Error('Refused')) },
    });

    expect(await getStory()).toMatchObject({ status: 'ready', yearStart: 1962, isRefiling: false });
  });
});

describe('a title made from the setting', () => {
  const overrides = { extractor: createFakeExtractor({ isTitleWeak: true }) };

  it('follows a corrected year', async () => {
    const { updateStory, getStory } = await createReadyStory(overrides);

    await updateStory({ date: YEAR_1965 });
    await server.runJobs(overrides);

    expect((await getStory()).title).toBe('Lisbon, 1965');
  });

  it('follows a corrected place', async () => {
    const { updateStory, getStory } = await createReadyStory(overrides);
    const removedPlaceIds = (await getStory()).places.map((place) => place.id);

    await updateStory({ removedPlaceIds, addedPlaces: [{ name: 'Belém' }] });
    await server.runJobs(overrides);

    expect((await getStory()).title).toBe('Belém, 1962');
  });
});
