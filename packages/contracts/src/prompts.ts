import { z } from 'zod';
import {
  createTextSchema,
  emptyResponseSchema,
  familyParamsSchema,
  idSchema,
  personParamsSchema,
  storyParamsSchema,
  timestampSchema,
} from './common';
import { defineRoute } from './route';

export const MAX_QUESTION_LENGTH = 280;
const MAX_PROMPT_TEXT_LENGTH = 1_000;
export const MAX_LISTED_PROMPT_COUNT = 100;
export const MAX_MENTION_GAP_COUNT = 50;
export const MAX_OPEN_QUESTIONS_PER_MEMBER = 100;

/** A question that a member types. */
const questionTextSchema = createTextSchema(1, MAX_QUESTION_LENGTH);
/** Any question as it is read aloud, which can include names and a quotation. */
export const promptTextSchema = createTextSchema(1, MAX_PROMPT_TEXT_LENGTH);

const familyPromptKindSchema = z.enum(['gap_decade', 'gap_mention', 'member_question']);
type FamilyPromptKind = z.infer<typeof familyPromptKindSchema>;
export type PromptKind = FamilyPromptKind | 'library';
export type PromptState = 'open' | 'answered' | 'dismissed';

/** An open prompt that belongs to a family. Library prompts are in `LIBRARY_PROMPTS`. */
const promptSchema = z.object({
  id: idSchema,
  kind: familyPromptKindSchema,
  text: z.string(),
  /** The sentence of the source story that names the target, or else that story's title. */
  quote: z.string().nullable(),
  decade: z.int().nullable(),
  /** Null only when a member without a linked Person asks to be recorded. */
  targetPersonId: idSchema.nullable(),
  targetName: z.string().nullable(),
  /** The target has died, so someone else tells the story. */
  isRemembrance: z.boolean(),
  sourceStoryId: idSchema.nullable(),
  askedByUserId: idSchema.nullable(),
  askedByName: z.string().nullable(),
  /** The member who wants to answer and needs a recorder to record them. */
  recordingRequestedByName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Prompt = z.infer<typeof promptSchema>;

const promptInboxSchema = z.object({
  /** Addressed to the caller, most personal first. At most `MAX_LISTED_PROMPT_COUNT`. */
  prompts: z.array(promptSchema),
  totalCount: z.int(),
  /** The caller's own open questions that wait for someone else. */
  askedPrompts: z.array(promptSchema),
});
export type PromptInbox = z.infer<typeof promptInboxSchema>;

const libraryProgressSchema = z.object({
  dismissedPromptIds: z.array(idSchema),
  answers: z.array(z.object({ promptId: idSchema, tellerPersonId: idSchema })),
});
export type LibraryProgress = z.infer<typeof libraryProgressSchema>;

const lifeDecadeSchema = z.object({
  decade: z.int(),
  storyCount: z.int(),
  /** Null when the decade has a story. */
  question: z.string().nullable(),
  /** Set for the one gap that has an open prompt. */
  promptId: idSchema.nullable(),
});
export type LifeDecade = z.infer<typeof lifeDecadeSchema>;

/** Someone whom the person's stories mention, and who has told no story. */
const mentionGapSchema = z.object({
  personId: idSchema,
  displayName: z.string(),
  mentionCount: z.int(),
  isRemembrance: z.boolean(),
  question: z.string(),
  quote: z.string().nullable(),
  promptId: idSchema.nullable(),
});
export type MentionGap = z.infer<typeof mentionGapSchema>;

const gapsSchema = z.object({
  birthYear: z.int().nullable(),
  isRemembrance: z.boolean(),
  /** Every decade of the person's life, in order. Empty without `birthYear`. */
  decades: z.array(lifeDecadeSchema),
  /** Most mentioned first. At most `MAX_MENTION_GAP_COUNT`. */
  mentionGaps: z.array(mentionGapSchema),
});
export type Gaps = z.infer<typeof gapsSchema>;

/** Returns the question as it is shown while recording and stored on the story. */
export function formatPromptText({ text, quote }: Pick<Prompt, 'text' | 'quote'>): string {
  return quote === null ? text : `${text} “${quote}”`;
}

const promptParamsSchema = familyParamsSchema.extend({ promptId: idSchema });
const createdPromptSchema = z.object({ promptId: idSchema });

export const promptRoutes = {
  getPromptInbox: defineRoute({
    method: 'GET',
    path: '/families/:familyId/prompts',
    access: 'member',
    summary: 'List the open prompts addressed to the caller, and those that the caller asked',
    params: familyParamsSchema,
    response: promptInboxSchema,
  }),
  listPersonPrompts: defineRoute({
    method: 'GET',
    path: '/families/:familyId/persons/:personId/prompts',
    access: 'member',
    summary: 'List the open prompts whose target is a person',
    params: personParamsSchema,
    response: z.object({ prompts: z.array(promptSchema) }),
  }),
  getLibraryProgress: defineRoute({
    method: 'GET',
    path: '/families/:familyId/library-progress',
    access: 'member',
    summary: 'List the library prompts that the caller dismissed, and who answered which',
    params: familyParamsSchema,
    response: libraryProgressSchema,
  }),
  getGaps: defineRoute({
    method: 'GET',
    path: '/families/:familyId/persons/:personId/gaps',
    access: 'member',
    summary: "Get a person's told and untold decades, and the people who have not told a story",
    params: personParamsSchema,
    response: gapsSchema,
  }),
  dismissPrompt: defineRoute({
    method: 'PUT',
    path: '/families/:familyId/prompts/:promptId/dismissal',
    access: 'member',
    summary: 'Hide a library prompt for the caller, or close a prompt for the family',
    params: promptParamsSchema,
    response: emptyResponseSchema,
  }),
  restorePrompt: defineRoute({
    method: 'DELETE',
    path: '/families/:familyId/prompts/:promptId/dismissal',
    access: 'member',
    summary: 'Undo the dismissal of a prompt',
    params: promptParamsSchema,
    response: emptyResponseSchema,
  }),
  askQuestion: defineRoute({
    method: 'POST',
    path: '/families/:familyId/prompts',
    access: 'member',
    summary: 'Ask a relative a question. Repeating an open question adds nothing',
    params: familyParamsSchema,
    body: z.object({ targetPersonId: idSchema, text: questionTextSchema }),
    response: createdPromptSchema,
  }),
  requestStoryVersion: defineRoute({
    method: 'POST',
    path: '/families/:familyId/stories/:storyId/version-requests',
    access: 'member',
    summary: 'Ask a relative for their own account of a story',
    params: storyParamsSchema,
    body: z.object({ targetPersonId: idSchema }),
    response: createdPromptSchema,
  }),
  requestRecording: defineRoute({
    method: 'POST',
    path: '/families/:familyId/recording-requests',
    access: 'member',
    summary: "Ask the family's recorders to record the caller answering a prompt",
    params: familyParamsSchema,
    body: z.object({
      promptId: idSchema.nullable().default(null),
      /** Used when `promptId` is null or unknown. */
      promptText: promptTextSchema.nullable().default(null),
    }),
    response: createdPromptSchema.extend({
      /** False when no other member has a plan or a seat. The request waits for one. */
      hasRecorder: z.boolean(),
    }),
  }),
};
