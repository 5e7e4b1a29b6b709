import { LIBRARY_PROMPTS, MAX_OPEN_QUESTIONS_PER_MEMBER, routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { addPerson, createFamily } from '../../../test/account-fixtures';
import { createPromptFixture } from '../../../test/prompt-fixtures';
import { addStory } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();
const libraryPrompt = LIBRARY_PROMPTS[0];

describe('askQuestion', () => {
  it('lists the question for its asker while it waits', async () => {
    const { recorder, getInbox, createQuestionForAda } = await createPromptFixture(server);
    await createQuestionForAda();

    expect(await getInbox(recorder)).toMatchObject({
      totalCount: 0,
      askedPrompts: [{ text: 'Who taught you to sew?' }],
    });
  });

  it('returns the same prompt when the request is repeated', async () => {
    const { createQuestionForAda } = await createPromptFixture(server);

    const [first, second] = await Promise.all([createQuestionForAda(), createQuestionForAda()]);

    expect(second).toEqual(first);
  });

  it('refuses a question past MAX_OPEN_QUESTIONS_PER_MEMBER', async () => {
    const { createQuestionForAda } = await createPromptFixture(server);
    for (let index = 0; index < MAX_OPEN_QUESTIONS_PER_MEMBER; index++)
      await createQuestionForAda(`Question ${index}`);

    await expect(createQuestionForAda()).rejects.toMatchObject({ code: 'limit_exceeded' });
  });

  it('returns not_found for a person of another family', async () => {
    const [{ recorder, params }, other] = [
      await createPromptFixture(server),
      await createPromptFixture(server),
    ];
    const body = { targetPersonId: other.adaId, text: 'Why?' };

    await expect(recorder.callRoute(routes.askQuestion, { params, body })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('requestStoryVersion', () => {
  it('asks the target about the story by its title', async () => {
    const { family, adaId, recorder, reader, params, getInbox } = await createPromptFixture(server);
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
    const { recorder, reader, params, getInbox } = await createPromptFixture(server, {
      birthYear: 1940,
    });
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
    const { adaId, recorder, reader, params, getInbox } = await createPromptFixture(server);

    await reader.callRoute(routes.requestRecording, {
      params,
      body: { promptId: libraryPrompt.id },
    });

    expect((await getInbox(recorder)).prompts).toMatchObject([
      { text: libraryPrompt.text, targetPersonId: adaId },
    ]);
  });

  it('reaches the recorders when the reader has no linked person', async () => {
    const { recorder, reader, params, getInbox } = await createPromptFixture(server, {
      linkedUserId: null,
    });

    await reader.callRoute(routes.requestRecording, { params, body: {} });

    expect((await getInbox(recorder)).prompts).toMatchObject([
      { targetPersonId: null, recordingRequestedByName: 'Ada' },
    ]);
  });

  it('stores promptText without its quotation of a story', async () => {
    const { recorder, reader, params, getInbox } = await createPromptFixture(server);
    const text = 'Rosa mentions you in a story. How do you remember it?';

    await reader.callRoute(routes.requestRecording, {
      params,
      body: { promptText: `${text} “Ada sold the farm.”` },
    });

    expect((await getInbox(recorder)).prompts).toMatchObject([{ text }]);
  });

  it('reports a family without a recorder', async () => {
    const { familyId, owner } = await createFamily(server);

    expect(
      await owner.callRoute(routes.requestRecording, { params: { familyId }, body: {} }),
    ).toMatchObject({ hasRecorder: false });
  });
});
