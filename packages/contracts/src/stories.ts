import { z } from 'zod';
import {
  createTextSchema,
  emptyResponseSchema,
  familyParamsSchema,
  idSchema,
  personParamsSchema,
  signedMediaSchema,
  storyParamsSchema,
  timestampSchema,
  valueSourceSchema,
  yearSchema,
} from './common';
import { placeReferenceSchema, placeSchema } from './places';
import { defineRoute } from './route';
import { nameSpanSchema, sentenceSchema } from './transcripts';

export const DELETED_STORY_RETENTION_DAYS = 30;
export const LINKED_STORY_PREVIEW_COUNT = 10;
export const MAX_LINKED_STORY_COUNT = 200;
const MAX_TAGS_PER_STORY = 200;

export const storyTitleSchema = createTextSchema(1, 160);

export const mediaTypeSchema = z.enum(['audio', 'video']);
export type MediaType = z.infer<typeof mediaTypeSchema>;

export const storyStatusSchema = z.enum(['uploading', 'processing', 'ready', 'failed']);
export type StoryStatus = z.infer<typeof storyStatusSchema>;

const storyFailureCodeSchema = z.enum([
  'media_unreadable',
  'audio_track_missing',
  'video_too_long',
  'transcription_failed',
  'filing_failed',
]);
export type StoryFailureCode = z.infer<typeof storyFailureCodeSchema>;

const storyPersonRoleSchema = z.enum(['mentioned', 'present']);
export type StoryPersonRole = z.infer<typeof storyPersonRoleSchema>;

const storyPersonSchema = z.object({ personId: idSchema, role: storyPersonRoleSchema });
export type StoryPerson = z.infer<typeof storyPersonSchema>;

/** A likely name that matches no Person (`candidatePersonIds` is empty) or several. */
const personSuggestionSchema = z.object({
  name: z.string(),
  candidatePersonIds: z.array(idSchema),
});
export type PersonSuggestion = z.infer<typeof personSuggestionSchema>;

export const storySummarySchema = z.object({
  id: idSchema,
  tellerPersonId: idSchema,
  mediaType: mediaTypeSchema,
  durationSec: z.int(),
  /** Empty until a user or the pipeline sets it, and for a story without words. */
  title: z.string(),
  excerpt: z.string(),
  status: storyStatusSchema,
  progressPercent: z.int(),
  /** The measured media exceeds the recorder's plan. Processing waits, and the media is kept. */
  isAwaitingQuota: z.boolean(),
  yearStart: z.int().nullable(),
  yearEnd: z.int().nullable(),
  isDateApproximate: z.boolean(),
  chapterDecade: z.int().nullable(),
  places: z.array(placeSchema.pick({ id: true, name: true })),
  personIds: z.array(idSchema),
  createdAt: timestampSchema,
});
export type StorySummary = z.infer<typeof storySummarySchema>;

const bookStorySchema = storySummarySchema.extend({
  /** Other tellers who have an account of the same moment. */
  sameMomentTellerIds: z.array(idSchema),
});
export type BookStory = z.infer<typeof bookStorySchema>;

/** Both lists are in order of `yearStart`, undated stories last. */
const bookSchema = z.object({
  stories: z.array(bookStorySchema),
  mentioningStories: z.array(storySummarySchema),
});
export type Book = z.infer<typeof bookSchema>;

const storyMediaSchema = z.object({
  /** The playback copy. Until it exists, the original segments in order. Empty while uploading. */
  files: z.array(signedMediaSchema),
  poster: signedMediaSchema.nullable(),
  /** The story's range in the recording. `endMs` is null when the story runs to the end. */
  startMs: z.int(),
  endMs: z.int().nullable(),
  /** Peak levels from 0 to 100, evenly spaced over the story's range. */
  waveform: z.array(z.int()),
  /** The upload was abandoned, so the media is only the part that arrived. */
  isPartial: z.boolean().optional(),
});
export type StoryMedia = z.infer<typeof storyMediaSchema>;

export const storySchema = storySummarySchema.extend({
  recordedByUserId: idSchema,
  failureCode: storyFailureCodeSchema.nullable(),
  /** True while extraction runs again after an edit. `status` stays `ready`. */
  isRefiling: z.boolean(),
  dateSource: valueSourceSchema,
  /** The words that the date was inferred from. */
  dateEvidence: z.string().nullable(),
  places: z.array(placeSchema),
  persons: z.array(storyPersonSchema),
  personSuggestions: z.array(personSuggestionSchema),
  revisionId: idSchema.nullable(),
  sentences: z.array(sentenceSchema),
  nameSpans: z.array(nameSpanSchema),
  /** The transcript is uncorrected output of a low-accuracy speech engine. */
  isRoughDraft: z.boolean(),
  /** Sentences at which the recording moves to a clearly different time. */
  splitSentenceIndexes: z.array(z.int()),
  promptText: z.string().nullable(),
  media: storyMediaSchema,
  canDelete: z.boolean(),
  /** Counts user edits of the fields in `storyUpdateSchema`. The pipeline does not change it. */
  version: z.int(),
});
export type Story = z.infer<typeof storySchema>;

export const storyDateSchema = z
  .object({
    yearStart: yearSchema,
    yearEnd: yearSchema,
    isApproximate: z.boolean().default(false),
  })
  .refine((date) => date.yearEnd >= date.yearStart, {
    path: ['yearEnd'],
    message: 'yearEnd must not precede yearStart',
  });

/** An omitted field stays as it is. `date: null` makes the story undated. */
export const storyUpdateSchema = z.object({
  version: z.int(),
  title: storyTitleSchema.optional(),
  tellerPersonId: idSchema.optional(),
  date: storyDateSchema.nullable().optional(),
  addedPlaces: z.array(placeReferenceSchema).max(MAX_TAGS_PER_STORY).default([]),
  removedPlaceIds: z.array(idSchema).max(MAX_TAGS_PER_STORY).default([]),
  /** Also changes the role of a person who is already on the story. */
  addedPersons: z.array(storyPersonSchema).max(MAX_TAGS_PER_STORY).default([]),
  removedPersonIds: z.array(idSchema).max(MAX_TAGS_PER_STORY).default([]),
  dismissedSuggestionNames: z.array(createTextSchema(1, 120)).max(MAX_TAGS_PER_STORY).default([]),
});
export type StoryUpdate = z.infer<typeof storyUpdateSchema>;

const storyLinkReasonSchema = z.enum(['place', 'year', 'person']);
export type StoryLinkReason = z.infer<typeof storyLinkReasonSchema>;

const linkedStorySchema = z.object({
  story: storySummarySchema,
  /** The strongest thing that the two stories share. */
  reason: storyLinkReasonSchema,
  score: z.number(),
  /** Both year ranges are narrow and overlap, and the stories share a place or a person. */
  isSameMoment: z.boolean(),
  sharedPlaceName: z.string().nullable(),
  sharedPersonId: idSchema.nullable(),
});
export type LinkedStory = z.infer<typeof linkedStorySchema>;

const deletedStorySchema = storySummarySchema.extend({
  purgeAt: timestampSchema,
  canRestore: z.boolean(),
});
export type DeletedStory = z.infer<typeof deletedStorySchema>;

export const storyErrors = {
  /** The action needs a story whose upload or processing has finished. */
  story_not_ready: 409,
} as const;

export const storyRoutes = {
  getBook: defineRoute({
    method: 'GET',
    path: '/families/:familyId/persons/:personId/book',
    access: 'member',
    summary: 'List the stories that a person told, and those that mention them',
    params: personParamsSchema,
    response: bookSchema,
  }),
  getStory: defineRoute({
    method: 'GET',
    path: '/families/:familyId/stories/:storyId',
    access: 'member',
    summary: 'Get a story with its transcript and signed media URLs',
    params: storyParamsSchema,
    response: storySchema,
  }),
  getStoryMedia: defineRoute({
    method: 'GET',
    path: '/families/:familyId/stories/:storyId/media',
    access: 'member',
    summary: 'Get newly signed media URLs for a story',
    params: storyParamsSchema,
    response: storyMediaSchema,
  }),
  createStoryClip: defineRoute({
    method: 'POST',
    path: '/families/:familyId/stories/:storyId/clip',
    access: 'member',
    summary: "Get one file that holds the story's range of its recording and nothing else",
    params: storyParamsSchema,
    response: signedMediaSchema,
  }),
  listLinkedStories: defineRoute({
    method: 'GET',
    path: '/families/:familyId/stories/:storyId/links',
    access: 'member',
    summary: "List other tellers' linked stories, highest score first",
    params: storyParamsSchema,
    query: z.object({
      limit: z.coerce
        .number()
        .int()
        .min(1)
        .max(MAX_LINKED_STORY_COUNT)
        .default(LINKED_STORY_PREVIEW_COUNT),
    }),
    response: z.object({ links: z.array(linkedStorySchema), totalCount: z.int() }),
  }),
  updateStory: defineRoute({
    method: 'PATCH',
    path: '/families/:familyId/stories/:storyId',
    access: 'member',
    summary: "Correct a story's title, teller, date, places or people",
    params: storyParamsSchema,
    body: storyUpdateSchema,
    response: storySchema,
  }),
  reprocessStory: defineRoute({
    method: 'POST',
    path: '/families/:familyId/stories/:storyId/reprocess',
    access: 'member',
    summary: 'Process a failed or ready story again, keeping every user edit',
    params: storyParamsSchema,
    response: storySchema,
  }),
  splitStory: defineRoute({
    method: 'POST',
    path: '/families/:familyId/stories/:storyId/split',
    access: 'member',
    summary: 'Move the sentences from sentenceIndex onwards into a new story',
    params: storyParamsSchema,
    body: z.object({ baseRevisionId: idSchema, sentenceIndex: z.int().min(1) }),
    response: z.object({ newStoryId: idSchema }),
  }),
  deleteStory: defineRoute({
    method: 'DELETE',
    path: '/families/:familyId/stories/:storyId',
    access: 'member',
    summary: 'Mark a story as deleted. It can be restored until it is purged',
    params: storyParamsSchema,
    response: emptyResponseSchema,
  }),
  listDeletedStories: defineRoute({
    method: 'GET',
    path: '/families/:familyId/deleted-stories',
    access: 'member',
    summary: 'List deleted stories that are not purged yet',
    params: familyParamsSchema,
    response: z.object({ stories: z.array(deletedStorySchema) }),
  }),
  restoreStory: defineRoute({
    method: 'POST',
    path: '/families/:familyId/stories/:storyId/restore',
    access: 'member',
    summary: 'Restore a deleted story',
    params: storyParamsSchema,
    response: emptyResponseSchema,
  }),
};
