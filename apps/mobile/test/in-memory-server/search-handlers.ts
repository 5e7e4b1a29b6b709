import { ApiError, joinSentences } from '@oftentold/contracts';
import {
  createSnippet,
  findBestSentenceIndex,
  listFoldedWords,
} from '../../../server/src/features/search/snippet';
import type { Handlers } from './handler';
import type { ServerState, StoredStory } from './state';
import { listActiveStories } from './story-handlers';

function hasEveryTerm(texts: (string | number | null)[], terms: string[]): boolean {
  const words = listFoldedWords(texts.join(' '));
  return terms.length > 0 && terms.every((term) => words.some((word) => word.startsWith(term)));
}

function filterByPlace(stories: StoredStory[], placeId: string): StoredStory[] {
  return stories.filter(({ places }) => places.some(({ id }) => id === placeId));
}

function listSearchedTexts(state: ServerState, story: StoredStory) {
  const personIds = [story.tellerPersonId, ...story.personIds];
  return [
    story.title,
    story.yearStart,
    joinSentences(story.sentences),
    ...story.places.map((place) => place.name),
    ...state.persons
      .filter(({ id }) => personIds.includes(id))
      .flatMap((person) => [person.displayName, ...person.aliases]),
  ];
}

export const searchHandlers: Handlers = {
  searchFamily({ state, params: { familyId }, query }) {
    const terms = listFoldedWords(query.text);
    const familyStories = listActiveStories(state, familyId);
    const placesById = new Map(
      familyStories.flatMap((story) => story.places).map((place) => [place.id, place]),
    );

    const stories = familyStories
      .filter((story) => hasEveryTerm(listSearchedTexts(state, story), terms))
      .map((story) => {
        const sentenceTexts = story.sentences.map((sentence) => sentence.text);
        const sentenceIndex = findBestSentenceIndex(sentenceTexts, terms);
        const text = sentenceIndex === null ? story.excerpt : sentenceTexts[sentenceIndex];
        return { story, sentenceIndex, snippet: createSnippet(text, terms) };
      });
    return {
      personIds: state.persons
        .filter((person) => person.familyId === familyId)
        .filter((person) => hasEveryTerm([person.displayName, ...person.aliases], terms))
        .map((person) => person.id),
      places: [...placesById.values()]
        .filter((place) => hasEveryTerm([place.name], terms))
        .map((place) => ({ ...place, storyCount: filterByPlace(familyStories, place.id).length })),
      stories,
      totalStoryCount: stories.length,
    };
  },

  listPlaceStories({ state, params: { familyId, placeId } }) {
    const stories = filterByPlace(listActiveStories(state, familyId), placeId);
    const place = stories[0]?.places.find(({ id }) => id === placeId);
    if (!place) throw new ApiError('not_found', `No place has id ${placeId}`);
    return { placeName: place.name, stories };
  },
};
