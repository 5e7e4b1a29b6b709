import { z } from 'zod';
import {
  createTextSchema,
  emptyResponseSchema,
  familyParamsSchema,
  idSchema,
  storyParamsSchema,
  timestampSchema,
  valueSourceSchema,
} from './common';
import { personNameSchema } from './persons';
import { defineRoute } from './route';

const MAX_SENTENCES_PER_STORY = 20_000;
export const MAX_SENTENCE_LENGTH = 5_000;
const MAX_TRANSCRIPT_BODY_BYTES = 4 * 1024 * 1024;

/** Times are relative to the whole recording, also in a story that was split from it. */
export const sentenceSchema = z.object({
  text: createTextSchema(1, MAX_SENTENCE_LENGTH),
  startMs: z.int().min(0),
  endMs: z.int().min(0),
  /** An excluded sentence stays in the transcript and is not evidence for filing. */
  isExcluded: z.boolean(),
});
export type Sentence = z.infer<typeof sentenceSchema>;

/** The words `text.slice(startIndex, endIndex)` of one sentence, which refer to a Person. */
export const nameSpanSchema = z.object({
  sentenceIndex: z.int(),
  startIndex: z.int(),
  endIndex: z.int(),
  personId: idSchema,
});
export type NameSpan = z.infer<typeof nameSpanSchema>;

const transcriptRevisionSchema = z.object({
  id: idSchema,
  source: valueSourceSchema,
  authorName: z.string().nullable(),
  excerpt: z.string(),
  isCurrent: z.boolean(),
  createdAt: timestampSchema,
});
export type TranscriptRevision = z.infer<typeof transcriptRevisionSchema>;

/** A transcript edit replaced `heardAs` with `correctName`, a name of the Person. */
const nameCorrectionSchema = z.object({
  personId: idSchema,
  heardAs: personNameSchema,
  correctName: personNameSchema,
  /** The family's other stories whose transcript contains `heardAs`. */
  otherStories: z.array(z.object({ id: idSchema, title: z.string(), excerpt: z.string() })),
});
export type NameCorrection = z.infer<typeof nameCorrectionSchema>;

export function joinSentences(sentences: Pick<Sentence, 'text'>[]): string {
  return sentences.map((sentence) => sentence.text).join(' ');
}

export const transcriptRoutes = {
  updateTranscript: defineRoute({
    method: 'PUT',
    path: '/families/:familyId/stories/:storyId/transcript',
    access: 'member',
    summary: 'Store a corrected transcript as a new revision and file the story again',
    params: storyParamsSchema,
    body: z.object({
      /** The revision that was edited. Any other current revision gives 409. */
      baseRevisionId: idSchema.nullable(),
      sentences: z.array(sentenceSchema).max(MAX_SENTENCES_PER_STORY),
    }),
    response: z.object({ revisionId: idSchema, nameCorrections: z.array(nameCorrectionSchema) }),
    maxBodyBytes: MAX_TRANSCRIPT_BODY_BYTES,
  }),
  listTranscriptRevisions: defineRoute({
    method: 'GET',
    path: '/families/:familyId/stories/:storyId/revisions',
    access: 'member',
    summary: "List a story's transcript revisions, newest first",
    params: storyParamsSchema,
    response: z.object({ revisions: z.array(transcriptRevisionSchema) }),
  }),
  getTranscriptRevision: defineRoute({
    method: 'GET',
    path: '/families/:familyId/stories/:storyId/revisions/:revisionId',
    access: 'member',
    summary: "Get a revision's sentences",
    params: storyParamsSchema.extend({ revisionId: idSchema }),
    response: z.object({ sentences: z.array(sentenceSchema) }),
  }),
  restoreTranscriptRevision: defineRoute({
    method: 'POST',
    path: '/families/:familyId/stories/:storyId/revisions/:revisionId/restore',
    access: 'member',
    summary: 'Make an earlier revision the current transcript',
    params: storyParamsSchema.extend({ revisionId: idSchema }),
    response: emptyResponseSchema,
  }),
  applyNameCorrection: defineRoute({
    method: 'POST',
    path: '/families/:familyId/name-corrections',
    access: 'member',
    summary: 'Save a misheard name as an alias, and correct it in the chosen stories',
    params: familyParamsSchema,
    body: nameCorrectionSchema.omit({ otherStories: true }).extend({
      shouldSaveAlias: z.boolean(),
      storyIds: z.array(idSchema).max(1_000),
    }),
    response: z.object({ correctedStoryCount: z.int() }),
  }),
};
