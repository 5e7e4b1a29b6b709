import { findLibraryPrompt, LIBRARY_PROMPTS, type Prompt } from '@oftentold/contracts';
import {
  createMentionQuestion,
  createVersionQuestion,
  DEFAULT_RECORDING_QUESTION,
} from '../../../server/src/features/prompts/gap-questions';
import { describeLifeDecades } from '../../../server/src/features/prompts/gap-rules';
import { isRemembrance } from '../../../server/src/features/prompts/life-record';
import { getUserName } from './family-handlers';
import { type HandlerInput, type Handlers, requireEntity } from './handler';
import {
  addPrompt,
  createLifeRecord,
  findQuote,
  getPromptStore,
  listOpenPrompts,
  type StoredPrompt,
} from './prompt-store';
import type { ServerState } from './state';
import { listActiveStories } from './story-handlers';

function isRecorder(state: ServerState, userId: string): boolean {
  return (state.entitlementsByUserId.get(userId)?.plan ?? 'none') !== 'none';
}

function isAddressedTo(state: ServerState, userId: string, prompt: StoredPrompt): boolean {
  const linkedUserId = state.persons.find(({ id }) => id === prompt.targetPersonId)?.linkedUserId;
  const needsRecorder = !linkedUserId || prompt.isRemembrance || prompt.recordingRequestedByUserId;
  return needsRecorder ? isRecorder(state, userId) : linkedUserId === userId;
}

function convertToPrompt(state: ServerState, prompt: StoredPrompt): Prompt {
  return {
    ...prompt,
    quote: findQuote(state, prompt.sourceStoryId, prompt.targetPersonId),
    targetName: state.persons.find(({ id }) => id === prompt.targetPersonId)?.displayName ?? null,
    askedByName: getUserName(state, prompt.askedByUserId),
    recordingRequestedByName: getUserName(state, prompt.recordingRequestedByUserId),
  };
}

function saveQuestion(
  state: ServerState,
  question: Pick<StoredPrompt, 'familyId' | 'askedByUserId' | 'text' | 'targetPersonId'> & {
    sourceStoryId?: string;
  },
): StoredPrompt {
  const { familyId, targetPersonId } = question;
  const target = targetPersonId ? requireEntity(state.persons, familyId, targetPersonId) : null;
  const duplicate = listOpenPrompts(state, familyId).find((prompt) =>
    Object.entries(question).every(([key, value]) => prompt[key as keyof StoredPrompt] === value),
  );
  return (
    duplicate ??
    addPrompt(state, {
      ...question,
      kind: 'member_question',
      isRemembrance: target?.isDeceased ?? false,
    })
  );
}

function setDismissal(
  { state, actor: { userId }, params }: HandlerInput<'dismissPrompt'>,
  isDismissed: boolean,
) {
  const store = getPromptStore(state);
  const { familyId, promptId } = params;
  if (findLibraryPrompt(promptId)) {
    store.libraryDismissals = store.libraryDismissals.filter(
      (row) => row.userId !== userId || row.promptId !== promptId,
    );
    if (isDismissed) store.libraryDismissals.push({ userId, promptId });
  } else {
    requireEntity(store.prompts, familyId, promptId).isDismissed = isDismissed;
  }
  return {};
}

export const promptHandlers: Handlers = {
  getPromptInbox({ state, actor: { userId }, params }) {
    const openPrompts = listOpenPrompts(state, params.familyId);
    const addressed = openPrompts.filter((prompt) => isAddressedTo(state, userId, prompt));
    const asked = openPrompts.filter(
      (prompt) =>
        !addressed.includes(prompt) &&
        [prompt.askedByUserId, prompt.recordingRequestedByUserId].includes(userId),
    );
    return {
      prompts: addressed.map((prompt) => convertToPrompt(state, prompt)),
      totalCount: addressed.length,
      askedPrompts: asked.map((prompt) => convertToPrompt(state, prompt)),
    };
  },

  listPersonPrompts({ state, params: { familyId, personId } }) {
    requireEntity(state.persons, familyId, personId);
    const prompts = listOpenPrompts(state, familyId).filter(
      (prompt) => prompt.targetPersonId === personId,
    );
    return { prompts: prompts.map((prompt) => convertToPrompt(state, prompt)) };
  },

  getLibraryProgress: ({ state, actor, params }) => ({
    dismissedPromptIds: getPromptStore(state)
      .libraryDismissals.filter((row) => row.userId === actor.userId)
      .map((row) => row.promptId),
    answers: listActiveStories(state, params.familyId).flatMap(({ promptText, tellerPersonId }) =>
      LIBRARY_PROMPTS.filter(({ text }) => text === promptText).map(({ id }) => ({
        promptId: id,
        tellerPersonId,
      })),
    ),
  }),

  getGaps({ state, params: { familyId, personId } }) {
    const record = createLifeRecord(
      state,
      familyId,
      requireEntity(state.persons, familyId, personId),
    );
    const currentYear = state.getNow().getUTCFullYear();
    const gapPrompts = listOpenPrompts(state, familyId).filter(
      ({ kind }) => kind !== 'member_question',
    );
    const findPromptId = (targetPersonId: string, decade: number | null) =>
      gapPrompts.find(
        (prompt) => prompt.targetPersonId === targetPersonId && prompt.decade === decade,
      )?.id ?? null;
    const toldStories = listActiveStories(state, familyId).filter(
      (story) => story.tellerPersonId === personId,
    );

    const mentionGaps = state.persons.flatMap((person) => {
      const mentioned = createLifeRecord(state, familyId, person);
      const stories = toldStories.filter((story) => story.personIds.includes(person.id));
      if (stories.length === 0 || mentioned.stories.length > 0) return [];
      return {
        personId: person.id,
        displayName: person.displayName,
        mentionCount: stories.length,
        isRemembrance: isRemembrance(person, currentYear),
        question: createMentionQuestion(mentioned, record.displayName, currentYear),
        quote: findQuote(state, stories.at(-1)!.id, person.id),
        promptId: findPromptId(person.id, null),
      };
    });

    return {
      birthYear: record.birthYear,
      isRemembrance: isRemembrance(record, currentYear),
      decades: describeLifeDecades(record, currentYear).map((entry) => ({
        ...entry,
        promptId: findPromptId(personId, entry.decade),
      })),
      mentionGaps,
    };
  },

  dismissPrompt: (input) => setDismissal(input, true),
  restorePrompt: (input) => setDismissal(input, false),

  askQuestion: ({ state, actor, params, body }) => ({
    promptId: saveQuestion(state, { ...body, ...params, askedByUserId: actor.userId }).id,
  }),

  requestStoryVersion({ state, actor, params: { familyId, storyId }, body }) {
    const story = requireEntity(listActiveStories(state, familyId), familyId, storyId);
    const text = createVersionQuestion(
      requireEntity(state.persons, familyId, story.tellerPersonId).displayName,
    );
    return {
      promptId: saveQuestion(state, {
        ...body,
        familyId,
        text,
        sourceStoryId: storyId,
        askedByUserId: actor.userId,
      }).id,
    };
  },

  requestRecording({ state, actor: { userId }, params: { familyId }, body }) {
    const ownPerson = state.persons.find(
      (person) => person.familyId === familyId && person.linkedUserId === userId,
    );
    const prompt =
      listOpenPrompts(state, familyId).find(({ id }) => id === body.promptId) ??
      saveQuestion(state, {
        familyId,
        askedByUserId: userId,
        targetPersonId: ownPerson?.id ?? null,
        text:
          findLibraryPrompt(body.promptId ?? '')?.text ??
          body.promptText ??
          DEFAULT_RECORDING_QUESTION,
      });
    prompt.recordingRequestedByUserId = userId;
    const hasRecorder = state.memberships.some(
      (member) =>
        member.familyId === familyId &&
        member.userId !== userId &&
        isRecorder(state, member.userId),
    );
    return { promptId: prompt.id, hasRecorder };
  },
};
