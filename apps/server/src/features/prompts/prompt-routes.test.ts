import { randomUUID } from 'node:crypto';
import { LIBRARY_PROMPTS, MAX_OPEN_QUESTIONS_PER_MEMBER, routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  addPerson,
  createFamily,
  type TestFamily,
  type TestUser,
} from '../../../test/account-fixtures';
import { addStory } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { detectGaps } from './gap-detection';
import { findAnsweredPrompt } from './prompt-repository';

const server = useTestServer();
const libraryPrompt = LIBRARY_PROMPTS[0];

/** The owner is a recorder. `reader` has no plan and is linked to Ada. */
async function createFixture(adaFields = {}) {
  const family = await createFamily(server, { plan: 'keepsake' });
  const reader = await addMember(server, family, { displayName: 'Ada' });
  const adaId = await addPerson(server, family, { linkedUserId: reader.userId, ...adaFields });
  const params = { familyId: family.familyId };
  async function getInbox(user: TestUser) {
    await detectGaps(server.dependencies, family.familyId);
    return user.callRoute(routes.getPromptInbox, { params });
  }
  function createQuestionForAda(text = 'Who taught you to sew?') {
    return family.owner.callRoute(routes.askQuestion, {
      params,
      body: { targetPersonId: adaId, text },
    });
  }
  return { family, recorder: family.owner, reader, adaId, params, getInbox, createQuestionForAda };
}

async function addMentionOfBen(
  family: TestFamily,
  tellerPersonId: string,
  sentence = 'Ben carried the trunk.',
) {
  const benId = await addPerson(server, family, { displayName: 'Ben' });
  const storyId = await addStory(server, family, {
    tellerPersonId,
    mentionedPersonIds: [benId],
    sentenceTexts: ['We came in June.', sentence],
  });
  const nameSpans = JSON.stringify([
    { sentenceIndex: 1, startIndex: 0, endIndex: 3, personId: benId },
  ]);
  await server.database
    .updateTable('stories')
    .set({ nameSpans })
    .where('id', '=', storyId)
    .execute();
  return { benId, storyId };
}

describe('getPromptInbox', () => {
  it("addresses a linked person's prompt to that user only", async () => {
    const { recorder, reader, getInbox } = await createFixture({ birthYear: 1940 });

    expect([(await getInbox(reader)).totalCount, (await getInbox(recorder)).totalCount]).toEqual([
      1, 0,
    ]);
  });

  it("addresses an unlinked person's prompt to recorders only", async () => {
    const { recorder, reader, getInbox } = await createFixture({
      birthYear: 1940,
      linkedUserId: null,
    });

    expect([(await getInbox(reader)).totalCount, (await getInbox(recorder)).totalCount]).toEqual([
      0, 1,
    ]);
  });

  it("addresses a deceased person's prompt to recorders although the person is linked", async () => {
    const { family, adaId, recorder, reader, getInbox } = await createFixture({
      birthYear: 1940,
      deathYear: 2020,
    });
    await addStory(server, family, { tellerPersonId: adaId });

    expect((await getInbox(reader)).prompts).toEqual([]);
    expect((await getInbox(recorder)).prompts).toMatchObject([{ isRemembrance: true }]);
  });

  it('quotes the sentence that names the target', async () => {
    const { family, adaId, recorder, getInbox } = await createFixture();
    await addMentionOfBen(family, adaId);

    expect((await getInbox(recorder)).prompts).toMatchObject([
      { kind: 'gap_mention', targetName: 'Ben', quote: 'Ben carried the trunk.' },
    ]);
  });

  it('cuts a long quotation at a word boundary', async () => {
    const { family, adaId, recorder, getInbox } = await createFixture();
    await addMentionOfBen(family, adaId, `Ben${' walked'.repeat(40)}.`);

    expect((await getInbox(recorder)).prompts[0].quote).toBe(`Ben${' walked'.repeat(25)}…`);
  });

  it('hides a prompt whose source story is deleted before detection runs again', async () => {
    const { family, adaId, recorder, params, getInbox } = await createFixture();
    const { storyId } = await addMentionOfBen(family, adaId);
    await getInbox(recorder);
    await server.database
      .updateTable('stories')
      .set({ deletedAt: new Date() })
      .where('id', '=', storyId)
      .execute();

    expect((await recorder.callRoute(routes.getPromptInbox, { params })).prompts).toEqual([]);
  });

  it('hides a question while its answer is still uploading', async () => {
    const { family, adaId, reader, params, createQuestionForAda } = await createFixture();
    const { promptId } = await createQuestionForAda();
    await addStory(server, family, { tellerPersonId: adaId, promptId, status: 'uploading' });

    expect((await reader.callRoute(routes.getPromptInbox, { params })).prompts).toEqual([]);
  });

  it("lists a member's question before gap prompts", async () => {
    const { reader, getInbox, createQuestionForAda } = await createFixture({ birthYear: 1940 });
    await createQuestionForAda();

    expect((await getInbox(reader)).prompts).toMatchObject([
      { kind: 'member_question', askedByName: 'Clara' },
      { kind: 'gap_decade' },
    ]);
  });
});

describe('askQuestion', () => {
  it('lists the question for its asker while it waits', async () => {
    const { recorder, getInbox, createQuestionForAda } = await createFixture();
    await createQuestionForAda();

    expect(await getInbox(recorder)).toMatchObject({
      totalCount: 0,
      askedPrompts: [{ text: 'Who taught you to sew?' }],
    });
  });

  it('returns the same prompt when the request is repeated', async () => {
    const { createQuestionForAda } = await createFixture();

    const [first, second] = await Promise.all([createQuestionForAda(), createQuestionForAda()]);

    expect(second).toEqual(first);
  });

  it('refuses a question past MAX_OPEN_QUESTIONS_PER_MEMBER', async () => {
    const { createQuestionForAda } = await createFixture();
    for (let index = 0; index < MAX_OPEN_QUESTIONS_PER_MEMBER; index++)
      await createQuestionForAda(`Question ${index}`);

    await expect(createQuestionForAda()).rejects.toMatchObject({ code: 'limit_exceeded' });
  });

  it('returns not_found for a person of another family', async () => {
    const [{ recorder, params }, other] = [await createFixture(), await createFixture()];
    const body = { targetPersonId: other.adaId, text: 'Why?' };

    await expect(recorder.callRoute(routes.askQuestion, { params, body })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('requestStoryVersion', () => {
  it('asks the target about the story by its title', async () => {
    const { family, adaId, recorder, reader, params, getInbox } = await createFixture();
    const storyId = await addStory(server, family, {
      tellerPersonId: await addPerson(server, family, { displayName: 'Rosa' }),
    });

    await recorder.callRoute(routes.requestStoryVersion, {
      params: { ...params, storyId },
      body: { targetPersonId: adaId },
    });

    expect((await getInbox(reader)).prompts).toMatchObject([
      { text: 'Rosa told this story. How do you remember it?', quote: 'The summer trunk' },
    ]);
  });
});

describe('requestRecording', () => {
  it("moves the reader's gap prompt to the recorders", async () => {
    const { recorder, reader, params, getInbox } = await createFixture({ birthYear: 1940 });
    const [prompt] = (await getInbox(reader)).prompts;

    await reader.callRoute(routes.requestRecording, { params, body: { promptId: prompt.id } });

    expect((await getInbox(recorder)).prompts).toMatchObject([
      { id: prompt.id, recordingRequestedByName: 'Ada' },
    ]);
    expect(await getInbox(reader)).toMatchObject({
      prompts: [],
      askedPrompts: [{ id: prompt.id }],
    });
  });

  it('passes a library question on with the reader as its target', async () => {
    const { adaId, recorder, reader, params, getInbox } = await createFixture();

    await reader.callRoute(routes.requestRecording, {
      params,
      body: { promptId: libraryPrompt.id },
    });

    expect((await getInbox(recorder)).prompts).toMatchObject([
      { text: libraryPrompt.text, targetPersonId: adaId },
    ]);
  });

  it('reaches the recorders when the reader has no linked person', async () => {
    const { recorder, reader, params, getInbox } = await createFixture({ linkedUserId: null });

    await reader.callRoute(routes.requestRecording, { params, body: {} });

    expect((await getInbox(recorder)).prompts).toMatchObject([
      { targetPersonId: null, recordingRequestedByName: 'Ada' },
    ]);
  });

  it('reports a family without a recorder', async () => {
    const { familyId, owner } = await createFamily(server);

    expect(
      await owner.callRoute(routes.requestRecording, { params: { familyId }, body: {} }),
    ).toMatchObject({ hasRecorder: false });
  });
});

describe('dismissPrompt', () => {
  it('hides a library prompt for the caller only', async () => {
    const { recorder, reader, params } = await createFixture();

    await reader.callRoute(routes.dismissPrompt, {
      params: { ...params, promptId: libraryPrompt.id },
    });

    expect(
      (await reader.callRoute(routes.getLibraryProgress, { params })).dismissedPromptIds,
    ).toEqual([libraryPrompt.id]);
    expect(
      (await recorder.callRoute(routes.getLibraryProgress, { params })).dismissedPromptIds,
    ).toEqual([]);
  });

  it('refuses a prompt that is addressed to someone else', async () => {
    const { recorder, reader, params, getInbox } = await createFixture({ birthYear: 1940 });
    const [prompt] = (await getInbox(reader)).prompts;

    await expect(
      recorder.callRoute(routes.dismissPrompt, { params: { ...params, promptId: prompt.id } }),
    ).rejects.toMatchObject({ code: 'not_permitted' });
  });

  it('returns not_found for a prompt of another family', async () => {
    const [{ recorder, params }, other] = [await createFixture(), await createFixture()];
    const { promptId } = await other.createQuestionForAda();

    await expect(
      recorder.callRoute(routes.dismissPrompt, { params: { ...params, promptId } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('getLibraryProgress', () => {
  it('reports an answer for its teller', async () => {
    const { family, adaId, recorder, params } = await createFixture();
    await addStory(server, family, { tellerPersonId: adaId, promptId: libraryPrompt.id });

    expect((await recorder.callRoute(routes.getLibraryProgress, { params })).answers).toEqual([
      { promptId: libraryPrompt.id, tellerPersonId: adaId },
    ]);
  });
});

describe('getGaps', () => {
  it('returns nine gaps for a person born in 1940, one with a prompt', async () => {
    const { adaId, reader, params, getInbox } = await createFixture({ birthYear: 1940 });
    await getInbox(reader);

    const { decades } = await reader.callRoute(routes.getGaps, {
      params: { ...params, personId: adaId },
    });

    expect(decades.filter((entry) => entry.question).map((entry) => entry.decade)).toEqual([
      1940, 1950, 1960, 1970, 1980, 1990, 2000, 2010, 2020,
    ]);
    expect(decades.filter((entry) => entry.promptId)).toMatchObject([{ decade: 1950 }]);
  });

  it('lists mentioned people who have told no story', async () => {
    const { family, adaId, reader, params } = await createFixture();
    const { benId } = await addMentionOfBen(family, adaId);

    const { mentionGaps } = await reader.callRoute(routes.getGaps, {
      params: { ...params, personId: adaId },
    });

    expect(mentionGaps).toMatchObject([
      { personId: benId, mentionCount: 1, quote: 'Ben carried the trunk.' },
    ]);
  });

  it('returns not_found for a person of another family', async () => {
    const [{ recorder, params }, other] = [await createFixture(), await createFixture()];

    await expect(
      recorder.callRoute(routes.getGaps, { params: { ...params, personId: other.adaId } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('findAnsweredPrompt', () => {
  it('returns the text of a mention prompt with its quotation', async () => {
    const { family, adaId, recorder, getInbox } = await createFixture();
    await addMentionOfBen(family, adaId);
    const [prompt] = (await getInbox(recorder)).prompts;

    expect((await findAnsweredPrompt(server.database, family.familyId, prompt.id))?.text).toBe(
      'Ada mentions you in a story. How do you remember it? “Ben carried the trunk.”',
    );
  });

  it('finds a library prompt for any family', async () => {
    expect(await findAnsweredPrompt(server.database, randomUUID(), libraryPrompt.id)).toEqual({
      id: libraryPrompt.id,
      text: libraryPrompt.text,
    });
  });

  it('returns null for a prompt of another family', async () => {
    const { promptId } = await (await createFixture()).createQuestionForAda();

    expect(await findAnsweredPrompt(server.database, randomUUID(), promptId)).toBeNull();
  });
});
