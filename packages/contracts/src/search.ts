import { z } from 'zod';
import { createTextSchema, familyParamsSchema, idSchema } from './common';
import { placeSchema } from './places';
import { defineRoute } from './route';
import { storySummarySchema } from './stories';

export const MAX_SEARCH_TEXT_LENGTH = 200;
export const MAX_STORY_RESULT_COUNT = 50;
export const MAX_NAME_RESULT_COUNT = 10;

const textPartSchema = z.object({ text: z.string(), isMatch: z.boolean() });
export type TextPart = z.infer<typeof textPartSchema>;

const storyResultSchema = z.object({
  story: storySummarySchema,
  /** The sentence that matches best. Null when only the title, a person or a place matches. */
  sentenceIndex: z.int().nullable(),
  /** The words around the match, or the story's excerpt. */
  snippet: z.array(textPartSchema),
});
export type StoryResult = z.infer<typeof storyResultSchema>;

const searchResultsSchema = z.object({
  personIds: z.array(idSchema),
  places: z.array(placeSchema.extend({ storyCount: z.int() })),
  /** Best match first. */
  stories: z.array(storyResultSchema),
  totalStoryCount: z.int(),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

export const searchRoutes = {
  searchFamily: defineRoute({
    method: 'GET',
    path: '/families/:familyId/search',
    access: 'member',
    summary: 'Search transcripts, titles, people and places, ignoring case and accents',
    params: familyParamsSchema,
    query: z.object({ text: createTextSchema(1, MAX_SEARCH_TEXT_LENGTH) }),
    response: searchResultsSchema,
  }),
  listPlaceStories: defineRoute({
    method: 'GET',
    path: '/families/:familyId/places/:placeId/stories',
    access: 'member',
    summary: "List every teller's stories about a place, in order of year",
    params: familyParamsSchema.extend({ placeId: idSchema }),
    response: z.object({ placeName: z.string(), stories: z.array(storySummarySchema) }),
  }),
};
