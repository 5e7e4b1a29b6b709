import type { Person, Prompt } from '@oftentold/contracts';
import { randomUUID } from 'node:crypto';
import {
  type Gap,
  getGapKey,
  planGapPrompts,
} from '../../../server/src/features/prompts/gap-rules';
import type { LifeRecord } from '../../../server/src/features/prompts/life-record';
import { defineStateSlice, type ServerState } from './state';
import { listActiveStories } from './story-handlers';

export interface StoredPrompt extends Omit<
  Prompt,
  'quote' | 'targetName' | 'askedByName' | 'recordingRequestedByName'
> {
  familyId: string;
  isDismissed: boolean;
  recordingRequestedByUserId: string | null;
}

export const getPromptStore = defineStateSlice(() => ({
  prompts: [] as StoredPrompt[],
  libraryDismissals: [] as { userId: string; promptId: string }[],
}));

export function addPrompt(
  state: ServerState,
  fields: Pick<StoredPrompt, 'familyId' | 'kind' | 'text' | 'targetPersonId'> &
    Partial<StoredPrompt>,
): StoredPrompt {
  const prompt = {
    id: randomUUID(),
    decade: null,
    isRemembrance: false,
    isDismissed: false,
    sourceStoryId: null,
    askedByUserId: null,
    recordingRequestedByUserId: null,
    createdAt: state.getNow().toISOString(),
    ...fields,
  };
  getPromptStore(state).prompts.push(prompt);
  return prompt;
}

export function createLifeRecord(state: ServerState, familyId: string, person: Person): LifeRecord {
  const stories = listActiveStories(state, familyId);
  const getName = (personId: string) =>
    state.persons.find(({ id }) => id === personId)!.displayName;
  return {
    ...person,
    stories: stories
      .filter((story) => story.tellerPersonId === person.id)
      .map((story) => ({ yearStart: story.yearStart, placeName: story.places[0]?.name ?? null })),
    mentions: stories
      .filter((story) => story.tellerPersonId !== person.id && story.personIds.includes(person.id))
      .map((story) => ({ storyId: story.id, tellerName: getName(story.tellerPersonId) }))
      .reverse(),
    residences: [],
  };
}

export function findQuote(
  state: ServerState,
  storyId: string | null,
  personId: string | null,
): string | null {
  const story = state.stories.find(({ id }) => id === storyId);
  const span = story?.nameSpans.find((entry) => entry.personId === personId);
  return (span && story?.sentences[span.sentenceIndex]?.text) ?? (story?.title || null);
}

/** A stored story has no `promptId`, so its answer is recognized by `promptText`. */
function hasAnswer(state: ServerState, prompt: StoredPrompt): boolean {
  return listActiveStories(state, prompt.familyId).some(
    (story) =>
      story.promptText?.startsWith(prompt.text) &&
      (prompt.isRemembrance || [null, story.tellerPersonId].includes(prompt.targetPersonId)),
  );
}

/** Runs gap detection, which the real server does in a job, and returns the open prompts. */
export function listOpenPrompts(state: ServerState, familyId: string): StoredPrompt[] {
  const prompts = getPromptStore(state).prompts.filter((prompt) => prompt.familyId === familyId);
  const isClosed = (prompt: StoredPrompt) => prompt.isDismissed || hasAnswer(state, prompt);
  const context = {
    currentYear: state.getNow().getUTCFullYear(),
    closedGapKeys: new Set(prompts.filter(isClosed).map((prompt) => getGapKey(prompt as Gap))),
  };
  const gapPrompts = state.persons
    .filter((person) => person.familyId === familyId)
    .flatMap((person) => planGapPrompts(createLifeRecord(state, familyId, person), context))
    .map((planned) => {
      const stored = prompts.find((prompt) => getGapKey(prompt as Gap) === getGapKey(planned));
      return stored ? Object.assign(stored, planned) : addPrompt(state, { ...planned, familyId });
    });

  return [
    ...prompts.filter((prompt) => prompt.kind === 'member_question' && !isClosed(prompt)),
    ...gapPrompts.filter((prompt) => prompt.kind === 'gap_mention'),
    ...gapPrompts.filter((prompt) => prompt.kind === 'gap_decade'),
  ];
}
