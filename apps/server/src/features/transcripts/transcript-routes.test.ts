import { MAX_SENTENCE_LENGTH, routes } from '@oftentold/contracts';
import { beforeEach, describe, expect, it } from 'vitest';
import { addPerson, createFamily, type TestFamily } from '../../../test/account-fixtures';
import { addStory, createSentences } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';

const ENGINE_TEXTS = ['shove on met us', 'then we moved', 'it rained'];
const CORRECTED_TEXTS = ['Siobhán met us.', 'Then we moved.', 'It rained.'];
const server = useTestServer();
let family: TestFamily;
let tellerPersonId: string;
let siobhanId: string;
let params: { familyId: string; storyId: string };

beforeEach(async () => {
  family = await createFamily(server);
  tellerPersonId = await addPerson(server, family);
  siobhanId = await addPerson(server, family, { displayName: 'Siobhán' });
  const storyId = await addStory(server, family, {
    tellerPersonId,
    sentenceTexts: ENGINE_TEXTS,
    isRoughDraft: true,
  });
  params = { familyId: family.familyId, storyId };
});

const getStory = (storyId = params.storyId) =>
  family.owner.callRoute(routes.getStory, { params: { ...params, storyId } });
const listTexts = async (storyId?: string) =>
  (await getStory(storyId)).sentences.map((sentence) => sentence.text);

async function correctTranscript(baseRevisionId?: string | null) {
  const body = {
    baseRevisionId: baseRevisionId ?? (await getStory()).revisionId,
    sentences: createSentences(CORRECTED_TEXTS),
  };
  return family.owner.callRoute(routes.updateTranscript, { params, body });
}

async function restoreOldestRevision(storyId: string) {
  const storyParams = { ...params, storyId };
  const { revisions } = await family.owner.callRoute(routes.listTranscriptRevisions, {
    params: storyParams,
  });
  await family.owner.callRoute(routes.restoreTranscriptRevision, {
    params: { ...storyParams, revisionId: revisions.at(-1)!.id },
  });
}

async function splitStory(sentenceIndex: number) {
  const body = { baseRevisionId: (await getStory()).revisionId!, sentenceIndex };
  return (await family.owner.callRoute(routes.splitStory, { params, body })).newStoryId;
}

describe('updateTranscript', () => {
  it('stores the correction as the current transcript', async () => {
    await correctTranscript();

    expect(await listTexts()).toEqual(CORRECTED_TEXTS);
  });

  it('drops the unpaired surrogate of a truncated emoji', async () => {
    const sentences = createSentences(['It rained 🌧\ud83d']);
    const body = { baseRevisionId: (await getStory()).revisionId, sentences };

    await family.owner.callRoute(routes.updateTranscript, { params, body });

    expect(await listTexts()).toEqual(['It rained 🌧']);
  });

  it('ends the rough draft state', async () => {
    await correctTranscript();

    expect((await getStory()).isRoughDraft).toBe(false);
  });

  it('returns 409 when another revision has become current', async () => {
    const { revisionId } = await getStory();
    await correctTranscript();

    await expect(correctTranscript(revisionId)).rejects.toMatchObject({ code: 'version_conflict' });
  });

  it("keeps the engine's output as a revision that can be restored", async () => {
    await correctTranscript();
    await restoreOldestRevision(params.storyId);

    expect(await listTexts()).toEqual(ENGINE_TEXTS);
  });

  it('offers a corrected name with the other stories that have the same error', async () => {
    const otherStoryId = await addStory(server, family, {
      tellerPersonId,
      sentenceTexts: ['I told Shove on.'],
    });
    await addStory(server, family, { tellerPersonId, sentenceTexts: ['We had to shove onward.'] });

    expect((await correctTranscript()).nameCorrections).toMatchObject([
      { personId: siobhanId, heardAs: 'shove on', otherStories: [{ id: otherStoryId }] },
    ]);
  });
});

describe('applyNameCorrection', () => {
  function applyCorrection(options: { shouldSaveAlias: boolean; storyIds: string[] }) {
    const body = { personId: siobhanId, heardAs: 'shove on', correctName: 'Siobhán', ...options };
    return family.owner.callRoute(routes.applyNameCorrection, { params, body });
  }

  it('replaces the name in the chosen stories', async () => {
    await applyCorrection({ shouldSaveAlias: false, storyIds: [params.storyId] });

    expect((await listTexts())[0]).toBe('Siobhán met us');
  });

  it('skips a story that was deleted after the correction was offered', async () => {
    const storyId = await addStory(server, family, { tellerPersonId, sentenceTexts: ENGINE_TEXTS });
    await family.owner.callRoute(routes.deleteStory, { params: { ...params, storyId } });

    const result = await applyCorrection({
      shouldSaveAlias: false,
      storyIds: [params.storyId, storyId],
    });

    expect(result).toEqual({ correctedStoryCount: 1 });
  });

  it('refuses to make a sentence longer than MAX_SENTENCE_LENGTH', async () => {
    const sentenceTexts = ['shove on '.padEnd(MAX_SENTENCE_LENGTH, 'a')];
    const storyId = await addStory(server, family, { tellerPersonId, sentenceTexts });
    const body = {
      personId: siobhanId,
      heardAs: 'shove on',
      correctName: 'Siobhán Murphy',
      shouldSaveAlias: false,
      storyIds: [storyId],
    };

    await expect(
      family.owner.callRoute(routes.applyNameCorrection, { params, body }),
    ).rejects.toMatchObject({ code: 'limit_exceeded' });
  });

  it('saves the alias once', async () => {
    await applyCorrection({ shouldSaveAlias: true, storyIds: [] });
    await applyCorrection({ shouldSaveAlias: true, storyIds: [] });
    const person = await server.database
      .selectFrom('persons')
      .select('aliases')
      .where('id', '=', siobhanId)
      .executeTakeFirst();

    expect(person?.aliases).toEqual(['shove on']);
  });
});

describe('splitStory', () => {
  it('divides the sentences between the two stories', async () => {
    const newStoryId = await splitStory(1);

    expect([await listTexts(), await listTexts(newStoryId)]).toEqual([
      ['shove on met us'],
      ['then we moved', 'it rained'],
    ]);
  });

  it('divides the recording in the pause before the sentence', async () => {
    const newStoryId = await splitStory(1);

    expect([(await getStory()).media, (await getStory(newStoryId)).media]).toMatchObject([
      { startMs: 0, endMs: 4500 },
      { startMs: 4500, endMs: null },
    ]);
  });

  it('divides earlier revisions too', async () => {
    await correctTranscript();
    const newStoryId = await splitStory(2);
    await restoreOldestRevision(newStoryId);

    expect(await listTexts(newStoryId)).toEqual(['it rained']);
  });

  it('files the new story on its own', async () => {
    const newStoryId = await splitStory(1);
    await server.runJobs();

    expect(await getStory(newStoryId)).toMatchObject({
      status: 'ready',
      isRefiling: false,
      yearStart: 1962,
    });
  });

  it('makes an edit of the undivided transcript a conflict', async () => {
    const { revisionId } = await getStory();
    await splitStory(1);

    await expect(correctTranscript(revisionId)).rejects.toMatchObject({ code: 'version_conflict' });
  });

  it('refuses a sentenceIndex past the last sentence', async () => {
    await expect(splitStory(3)).rejects.toMatchObject({ code: 'invalid_request' });
  });
});
