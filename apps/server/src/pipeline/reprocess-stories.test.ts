import { routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { addPerson } from '../../test/account-fixtures';
import { createFailingTranscriber, createFakeTranscriber } from '../../test/fake-transcriber';
import { runJobsWithRetries, uploadStory } from '../../test/pipeline-fixtures';
import { useTestServer } from '../../test/use-test-server';
import { reprocessStories } from './reprocess-stories';

const server = useTestServer();
const roughTranscriber = Object.assign(createFakeTranscriber('rough words'), {
  isRoughDraft: true,
});

it('replaces a rough draft', async () => {
  const { family, getStory } = await uploadStory(server);
  await server.runJobs({ transcriber: roughTranscriber });

  await reprocessStories(server.database, { familyId: family.familyId });
  await server.runJobs({ transcriber: createFakeTranscriber('Accurate words.') });

  expect(await getStory()).toMatchObject({
    isRoughDraft: false,
    sentences: [{ text: 'Accurate words.' }],
  });
});

it('skips a story from an accurate engine', async () => {
  const { family } = await uploadStory(server);
  await server.runJobs();

  expect(await reprocessStories(server.database, { familyId: family.familyId })).toBe(0);
});

it('retries a failed story with includeFailed', async () => {
  const { family, getStory } = await uploadStory(server);
  await runJobsWithRetries(server, { transcriber: createFailingTranscriber() });

  await reprocessStories(server.database, { familyId: family.familyId, includeFailed: true });
  await server.runJobs();

  expect((await getStory()).status).toBe('ready');
});

describe('an edited rough draft', () => {
  /** Each of the two sentences lasts one second. */
  async function createDraft() {
    const story = await uploadStory(server);
    const transcriber = createFakeTranscriber('shove on met as. we had two shove on.');
    await server.runJobs({ transcriber: Object.assign(transcriber, { isRoughDraft: true }) });
    const personId = await addPerson(server, story.family, { displayName: 'Siobhán' });
    return {
      ...story,
      correctName: (heardAs: string) =>
        story.owner.callRoute(routes.applyNameCorrection, {
          params: story.params,
          body: {
            personId,
            heardAs,
            correctName: 'Siobhán',
            shouldSaveAlias: false,
            storyIds: [story.storyId],
          },
        }),
      async reprocessAs(text: string) {
        await reprocessStories(server.database, { familyId: story.family.familyId });
        await server.runJobs({ transcriber: createFakeTranscriber(text) });
        return (await story.getStory()).sentences;
      },
    };
  }

  it('is replaced after a name correction', async () => {
    const draft = await createDraft();
    await draft.correctName('shove on');

    await draft.reprocessAs('Siobhán met us.');

    expect(await draft.getStory()).toMatchObject({
      isRoughDraft: false,
      sentences: [{ text: 'Siobhán met us.' }],
    });
  });

  it('keeps a name correction where the new engine repeats the error', async () => {
    const draft = await createDraft();
    await draft.correctName('shove on');

    const sentences = await draft.reprocessAs('Shove on met us.');

    expect(sentences).toMatchObject([{ text: 'Siobhán met us.' }]);
  });

  it('does not apply a name correction at another time of the recording', async () => {
    const draft = await createDraft();
    await draft.correctName('two');

    const sentences = await draft.reprocessAs('Two men met us. We had two.');

    expect(sentences).toMatchObject([{ text: 'Two men met us.' }, { text: 'We had Siobhán.' }]);
  });

  it('keeps the exclusion of a sentence', async () => {
    const { owner, params, getStory, reprocessAs } = await createDraft();
    const { revisionId: baseRevisionId, sentences } = await getStory();
    sentences[1].isExcluded = true;
    await owner.callRoute(routes.updateTranscript, { params, body: { baseRevisionId, sentences } });

    expect(await reprocessAs('She met us. We had to go.')).toMatchObject([
      { text: 'She met us.', isExcluded: false },
      { text: 'We had to go.', isExcluded: true },
    ]);
  });

  it('stays current when a user has retyped words', async () => {
    const draft = await createDraft();
    await draft.updateTranscript('Typed words.');

    expect(await draft.reprocessAs('Accurate words.')).toMatchObject([{ text: 'Typed words.' }]);
  });
});
