import {
  ApiError,
  MAX_NAME_RESULT_COUNT,
  MAX_STORY_RESULT_COUNT,
  type SearchResults,
  type StoryResult,
  type StorySummary,
} from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { listStorySummaries } from '../stories/book-repository';
import {
  findPlaceStoryIds,
  searchPersonIds,
  searchPlaces,
  searchStories,
} from './search-repository';
import { createSnippet, findBestSentenceIndex, listFoldedWords } from './snippet';

function createStoryResult(
  story: StorySummary,
  sentenceTexts: string[],
  terms: string[],
): StoryResult {
  const sentenceIndex = findBestSentenceIndex(sentenceTexts, terms);
  const sentenceText = sentenceIndex === null ? undefined : sentenceTexts[sentenceIndex];
  return { story, sentenceIndex, snippet: createSnippet(sentenceText ?? story.excerpt, terms) };
}

export async function searchFamily(
  database: Database,
  familyId: string,
  text: string,
): Promise<SearchResults> {
  const [personIds, places, matches] = await Promise.all([
    searchPersonIds(database, { familyId, text, limit: MAX_NAME_RESULT_COUNT }),
    searchPlaces(database, { familyId, text, limit: MAX_NAME_RESULT_COUNT }),
    searchStories(database, { familyId, text, limit: MAX_STORY_RESULT_COUNT }),
  ]);
  const storyIds = matches.map((match) => match.storyId);
  const summaries = await listStorySummaries(database, familyId, storyIds);
  const terms = listFoldedWords(text);

  const stories = matches.flatMap(({ storyId, sentenceTexts }) => {
    const story = summaries.find(({ id }) => id === storyId);
    return story ? [createStoryResult(story, sentenceTexts ?? [], terms)] : [];
  });
  return { personIds, places, stories, totalStoryCount: matches[0]?.totalCount ?? 0 };
}

export async function listPlaceStories(
  database: Database,
  placeKey: { familyId: string; placeId: string },
): Promise<{ placeName: string; stories: StorySummary[] }> {
  const place = await findPlaceStoryIds(database, placeKey);
  if (!place) throw new ApiError('not_found', `No place has id ${placeKey.placeId}`);
  const stories = await listStorySummaries(database, placeKey.familyId, place.storyIds);
  return { placeName: place.name, stories };
}
