import {
  ApiError,
  joinSentences,
  type NameCorrection,
  type Sentence,
  type TranscriptRevision,
} from '@oftentold/contracts';
import { randomUUID } from 'node:crypto';
import { type Handlers, requireEntity } from './handler';
import { defineStateSlice, type InFamily, type ServerState, type StoredStory } from './state';
import { listActiveStories, requireActiveStory } from './story-handlers';

type StoredRevision = InFamily<Omit<TranscriptRevision, 'isCurrent'>> & { sentences: Sentence[] };

const getRevisionsByStoryId = defineStateSlice(() => new Map<string, StoredRevision[]>());

/** Newest first. A seeded story's transcript is its automatic revision. */
function getRevisions(state: ServerState, story: StoredStory): StoredRevision[] {
  const { revisionId: id, familyId, sentences, excerpt, createdAt } = story;
  const revisions: StoredRevision[] =
    getRevisionsByStoryId(state).get(story.id) ??
    (id ? [{ id, familyId, sentences, excerpt, createdAt, source: 'ai', authorName: null }] : []);
  getRevisionsByStoryId(state).set(story.id, revisions);
  return revisions;
}

function setTranscript(story: StoredStory, revisionId: string, sentences: Sentence[]): void {
  const excerpt = sentences[0]?.text ?? '';
  Object.assign(story, { revisionId, sentences, excerpt, nameSpans: [], splitSentenceIndexes: [] });
}

function addRevision(
  state: ServerState,
  story: StoredStory,
  sentences: Sentence[],
  authorName: string,
): string {
  const revisions = getRevisions(state, story);
  const id = randomUUID();
  setTranscript(story, id, sentences);
  const { familyId, excerpt } = story;
  const createdAt = state.getNow().toISOString();
  revisions.unshift({ id, familyId, sentences, excerpt, createdAt, source: 'user', authorName });
  return id;
}

function requireBaseRevision(story: StoredStory, baseRevisionId: string | null): void {
  if (baseRevisionId === story.revisionId) return;
  throw new ApiError('version_conflict', `baseRevisionId ${baseRevisionId} is not current`);
}

function listWords(sentences: Sentence[]): string[] {
  return joinSentences(sentences).match(/\p{L}+/gu) ?? [];
}

/** Compares words by position, which is enough for an edit that keeps the word count. */
function listNameCorrections(
  state: ServerState,
  story: StoredStory,
  sentences: Sentence[],
): NameCorrection[] {
  const previousWords = listWords(story.sentences);
  const words = listWords(sentences);
  if (words.length !== previousWords.length) return [];
  return words.flatMap((correctName, index) => {
    const heardAs = previousWords[index]!;
    const person = state.persons.find(
      ({ familyId, displayName }) => familyId === story.familyId && displayName === correctName,
    );
    if (!person || heardAs === correctName) return [];
    const otherStories = listActiveStories(state, story.familyId).filter(
      (other) => other !== story && listWords(other.sentences).includes(heardAs),
    );
    return { personId: person.id, heardAs, correctName, otherStories };
  });
}

export const transcriptHandlers: Handlers = {
  updateTranscript({ state, params, body, actor }) {
    const story = requireActiveStory(state, params);
    requireBaseRevision(story, body.baseRevisionId);
    const nameCorrections = listNameCorrections(state, story, body.sentences);
    const revisionId = addRevision(state, story, body.sentences, actor.user.displayName);
    story.isRoughDraft = false;
    return { revisionId, nameCorrections };
  },

  listTranscriptRevisions({ state, params }) {
    const story = requireActiveStory(state, params);
    return {
      revisions: getRevisions(state, story).map((revision) => ({
        ...revision,
        isCurrent: revision.id === story.revisionId,
      })),
    };
  },

  getTranscriptRevision({ state, params }) {
    const revisions = getRevisions(state, requireActiveStory(state, params));
    return requireEntity(revisions, params.familyId, params.revisionId);
  },

  restoreTranscriptRevision({ state, params }) {
    const story = requireActiveStory(state, params);
    const revision = requireEntity(getRevisions(state, story), params.familyId, params.revisionId);
    setTranscript(story, revision.id, revision.sentences);
    return {};
  },

  applyNameCorrection({ state, params: { familyId }, body, actor }) {
    const person = requireEntity(state.persons, familyId, body.personId);
    if (body.shouldSaveAlias) person.aliases = [...person.aliases, body.heardAs];
    for (const storyId of body.storyIds) {
      const story = requireActiveStory(state, { familyId, storyId });
      const sentences = story.sentences.map((sentence) => ({
        ...sentence,
        text: sentence.text.replaceAll(body.heardAs, body.correctName),
      }));
      addRevision(state, story, sentences, actor.user.displayName);
    }
    return { correctedStoryCount: body.storyIds.length };
  },

  splitStory({ state, params, body }) {
    const story = requireActiveStory(state, params);
    requireBaseRevision(story, body.baseRevisionId);
    const { sentences, media } = story;
    const splitMs = sentences[body.sentenceIndex]?.startMs;
    if (splitMs === undefined) {
      throw new ApiError('invalid_request', `sentenceIndex ${body.sentenceIndex} is out of range`);
    }
    const firstDurationSec = Math.round((splitMs - media.startMs) / 1000);
    const newStory: StoredStory = {
      ...story,
      id: randomUUID(),
      title: '',
      durationSec: story.durationSec - firstDurationSec,
      media: { ...media, startMs: splitMs },
    };
    setTranscript(newStory, randomUUID(), sentences.slice(body.sentenceIndex));
    setTranscript(story, randomUUID(), sentences.slice(0, body.sentenceIndex));
    Object.assign(story, { durationSec: firstDurationSec, media: { ...media, endMs: splitMs } });
    getRevisionsByStoryId(state).delete(story.id);
    state.stories.push(newStory);
    return { newStoryId: newStory.id };
  },
};
