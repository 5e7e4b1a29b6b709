import { expect, it } from 'vitest';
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
