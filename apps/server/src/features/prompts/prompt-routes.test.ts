import { randomUUID } from 'node:crypto';
import { LIBRARY_PROMPTS, routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { addMentionOfBen, createPromptFixture } from '../../../test/prompt-fixtures';
import { addStory } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { findAnsweredPrompt } from './prompt-repository';

const server = useTestServer();
const libraryPrompt = LIBRARY_PROMPTS[0];

describe('getPromptInbox', () => {
  it("addresses a linked person's prompt to that user only", async () => {
    const { recorder, reader, getInbox } = await createPromptFixture(server, { birthYear: 1940 });

    expect([(await getInbox(reader)).totalCount, (await getInbox(recorder)).totalCount]).toEqual([
      1, 0,
    ]);
  });

  it("addresses an unlinked person's prompt to recorders only", async () => {
    const { recorder, reader, getInbox } = await createPromptFixture(server, {
      birthYear: 1940,
      linkedUserId: null,
    });

    expect([(await getInbox(reader)).totalCount, (await getInbox(recorder)).totalCount]).toEqual([
      0, 1,
    ]);
  });

  it("addresses a deceased person's prompt to recorders although the person is linked", async () => {
    const { family, adaId, recorder, reader, getInbox } = await createPromptFixture(server, {
      birthYear: 1940,
      deathYear: 2020,
    });
    await addStory(server, family, { tellerPersonId: adaId });

    expect((await getInbox(reader)).prompts).toEqual([]);
    expect((await getInbox(recorder)).prompts).toMatchObject([{ isRemembrance: true }]);
  });

  it('quotes the sentence that names the target', async () => {
    const { family, adaId, recorder, getInbox } = await createPromptFixture(server);
    await addMentionOfBen(server, family, adaId);

    expect((await getInbox(recorder)).prompts).toMatchObject([
      { kind: 'gap_mention', targetName: 'Ben', quote: 'Ben carried the trunk.' },
    ]);
  });

  it('cuts a long quotation at a word boundary', async () => {
    const { family, adaId, recorder, getInbox } = await createPromptFixture(server);
    await addMentionOfBen(server, family, adaId, `Ben${' walked'.repeat(40)}.`);

    expect((await getInbox(recorder)).prompts[0].quote).toBe(`Ben${' walked'.repeat(25)}…`);
  });

  it('hides a prompt whose source story is deleted before detection runs again', async () => {
    const { family, adaId, recorder, params, getInbox } = await createPromptFixture(server);
    const { storyId } = await addMentionOfBen(server, family, adaId);
    await getInbox(recorder);
    await server.database
      .updateTable('stories')
      .set({ deletedAt: new Date() })
      .where('id', '=', storyId)
      .execute();

    expect((await recorder.callRoute(routes.getPromptInbox, { params })).prompts).toEqual([]);
  });

  it('hides a question while its answer is still uploading', async () => {
    const { family, adaId, reader, params, createQuestionForAda } =
      await createPromptFixture(server);
    const { promptId } = await createQuestionForAda();
    await addStory(server, family, { tellerPersonId: adaId, promptId, status: 'uploading' });

    expect((await reader.callRoute(routes.getPromptInbox, { params })).prompts).toEqual([]);
  });

  it("lists a member's question before gap prompts", async () => {
    const { reader, getInbox, createQuestionForAda } = await createPromptFixture(server, {
      birthYear: 1940,
    });
    await createQuestionForAda();

    expect((await getInbox(reader)).prompts).toMatchObject([
      { kind: 'member_question', askedByName: 'Clara' },
      { kind: 'gap_decade' },
    ]);
  });
});

describe('dismissPrompt', () => {
  it('hides a library prompt for the caller only', async () => {
    const { recorder, reader, params } = await createPromptFixture(server);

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
    const { recorder, reader, params, getInbox } = await createPromptFixture(server, {
      birthYear: 1940,
    });
    const [prompt] = (await getInbox(reader)).prompts;

    await expect(
      recorder.callRoute(routes.dismissPrompt, { params: { ...params, promptId: prompt.id } }),
    ).rejects.toMatchObject({ code: 'not_permitted' });
  });

  it('returns not_found for a prompt of another family', async () => {
    const [{ recorder, params }, other] = [
      await createPromptFixture(server),
      await createPromptFixture(server),
    ];
    const { promptId } = await other.createQuestionForAda();

    await expect(
      recorder.callRoute(routes.dismissPrompt, { params: { ...params, promptId } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('getLibraryProgress', () => {
  it('reports an answer for its teller', async () => {
    const { family, adaId, recorder, params } = await createPromptFixture(server);
    await addStory(server, family, { tellerPersonId: adaId, promptId: libraryPrompt.id });

    expect((await recorder.callRoute(routes.getLibraryProgress, { params })).answers).toEqual([
      { promptId: libraryPrompt.id, tellerPersonId: adaId },
    ]);
  });
});

describe('getGaps', () => {
  it('returns nine gaps for a person born in 1940, one with a prompt', async () => {
    const { adaId, reader, params, getInbox } = await createPromptFixture(server, {
      birthYear: 1940,
    });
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
    const { family, adaId, reader, params } = await createPromptFixture(server);
    const { benId } = await addMentionOfBen(server, family, adaId);

    const { mentionGaps } = await reader.callRoute(routes.getGaps, {
      params: { ...params, personId: adaId },
    });

    expect(mentionGaps).toMatchObject([
      { personId: benId, mentionCount: 1, quote: 'Ben carried the trunk.' },
    ]);
  });

  it('returns not_found for a person of another family', async () => {
    const [{ recorder, params }, other] = [
      await createPromptFixture(server),
      await createPromptFixture(server),
    ];

    await expect(
      recorder.callRoute(routes.getGaps, { params: { ...params, personId: other.adaId } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('findAnsweredPrompt', () => {
  it('returns the text of a mention prompt with its quotation', async () => {
    const { family, adaId, recorder, getInbox } = await createPromptFixture(server);
    await addMentionOfBen(server, family, adaId);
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
    const { promptId } = await (await createPromptFixture(server)).createQuestionForAda();

    expect(await findAnsweredPrompt(server.database, randomUUID(), promptId)).toBeNull();
  });
});
