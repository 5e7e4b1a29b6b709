import { LIBRARY_PROMPTS, routes } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import { describeContract } from './describe-contract';

describeContract('prompts and atlas', (server) => {
  async function createFixture() {
    const family = await server.createFamily({ plan: 'keepsake' });
    const reader = await server.addMember(family);
    const personId = await server.addPerson(family, {
      displayName: 'Ada',
      birthYear: 1940,
      linkedUserId: reader.userId,
    });
    const params = { familyId: family.familyId };
    const body = { targetPersonId: personId, text: 'Who taught you to sew?' };
    return {
      family,
      recorder: family.owner,
      reader,
      personId,
      params,
      personParams: { ...params, personId },
      createQuestionForAda: () => family.owner.callRoute(routes.askQuestion, { params, body }),
      listQuestions: async (user: typeof reader) =>
        (await user.callRoute(routes.getPromptInbox, { params })).prompts.filter(
          ({ kind }) => kind === 'member_question',
        ),
    };
  }

  it('gives a question to each decade without a story', async () => {
    const { family, personId, reader, personParams } = await createFixture();
    await server.addStory(family, { tellerPersonId: personId, yearStart: 1962 });

    const { decades } = await reader.callRoute(routes.getGaps, { params: personParams });

    expect(decades.slice(1, 3)).toMatchObject([
      {
        decade: 1950,
        storyCount: 0,
        question: 'You were ten in 1950. Who was your best friend at school?',
      },
      { decade: 1960, storyCount: 1, question: null },
    ]);
  });

  it('lists a mentioned person who has told no story', async () => {
    const { family, personId, reader, personParams } = await createFixture();
    const benId = await server.addPerson(family, { displayName: 'Ben' });
    await server.addStory(family, { tellerPersonId: personId, mentionedPersonIds: [benId] });

    const { mentionGaps } = await reader.callRoute(routes.getGaps, { params: personParams });

    expect(mentionGaps).toMatchObject([
      { displayName: 'Ben', mentionCount: 1, quote: 'The summer trunk' },
    ]);
  });

  it("delivers a question to its target's user", async () => {
    const { recorder, reader, createQuestionForAda, listQuestions } = await createFixture();

    await createQuestionForAda();

    expect(await listQuestions(reader)).toMatchObject([
      { text: 'Who taught you to sew?', targetName: 'Ada' },
    ]);
    expect(await listQuestions(recorder)).toEqual([]);
  });

  it("lists a person's prompts for any member", async () => {
    const { recorder, personParams, createQuestionForAda } = await createFixture();
    const { promptId } = await createQuestionForAda();

    expect(
      (await recorder.callRoute(routes.listPersonPrompts, { params: personParams })).prompts[0].id,
    ).toBe(promptId);
  });

  it('hides a dismissed question until it is restored', async () => {
    const { reader, params, createQuestionForAda, listQuestions } = await createFixture();
    const promptParams = { ...params, ...(await createQuestionForAda()) };

    await reader.callRoute(routes.dismissPrompt, { params: promptParams });
    expect(await listQuestions(reader)).toHaveLength(0);

    await reader.callRoute(routes.restorePrompt, { params: promptParams });
    expect(await listQuestions(reader)).toHaveLength(1);
  });

  it('reports a dismissed library prompt', async () => {
    const { reader, params } = await createFixture();
    const promptId = LIBRARY_PROMPTS[0].id;

    await reader.callRoute(routes.dismissPrompt, { params: { ...params, promptId } });

    expect(await reader.callRoute(routes.getLibraryProgress, { params })).toEqual({
      dismissedPromptIds: [promptId],
      answers: [],
    });
  });

  it('asks for another version of a story', async () => {
    const { family, recorder, reader, personId, params, listQuestions } = await createFixture();
    const storyId = await server.addStory(family, {
      tellerPersonId: await server.addPerson(family, { displayName: 'Rosa' }),
    });

    await recorder.callRoute(routes.requestStoryVersion, {
      params: { ...params, storyId },
      body: { targetPersonId: personId },
    });

    expect(await listQuestions(reader)).toMatchObject([
      { sourceStoryId: storyId, quote: 'The summer trunk' },
    ]);
  });

  it("passes a reader's prompt to the recorders", async () => {
    const { recorder, reader, params, createQuestionForAda, listQuestions } = await createFixture();
    const body = await createQuestionForAda();

    expect(await reader.callRoute(routes.requestRecording, { params, body })).toEqual({
      ...body,
      hasRecorder: true,
    });
    expect(await listQuestions(recorder)).toHaveLength(1);
  });

  async function createAtlasFixture() {
    const { family, reader, personId, personParams } = await createFixture();
    await server.addStory(family, {
      tellerPersonId: personId,
      yearStart: 1962,
      placeName: 'Lisbon',
    });
    const listPlaces = async () =>
      (await reader.callRoute(routes.getAtlas, { params: personParams })).places;
    const [{ id: placeId }] = await listPlaces();
    return { reader, listPlaces, params: { ...personParams, placeId } };
  }

  it('lists a place with the year of its story', async () => {
    const { listPlaces } = await createAtlasFixture();

    expect(await listPlaces()).toMatchObject([
      { name: 'Lisbon', yearFrom: 1962, yearTo: 1962, isResidence: false },
    ]);
  });

  it('stores years of residence', async () => {
    const { reader, params, listPlaces } = await createAtlasFixture();

    await reader.callRoute(routes.updateResidence, {
      params,
      body: { yearFrom: 1958, yearTo: null },
    });

    expect(await listPlaces()).toMatchObject([{ yearFrom: 1958, yearTo: null, isResidence: true }]);
  });

  it('refuses to move a gazetteer place', async () => {
    const { reader, params } = await createAtlasFixture();

    await expect(
      reader.callRoute(routes.updatePlacePosition, { params, body: { lat: 0, lng: 0 } }),
    ).rejects.toMatchObject({ code: 'place_position_fixed' });
  });
});
