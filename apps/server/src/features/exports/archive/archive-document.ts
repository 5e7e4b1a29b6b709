import { z } from 'zod';

// This file defines a published format. It repeats the API's enums, so that a change of the API
// cannot change the format unnoticed. See docs/export-format.md.
export const ARCHIVE_FORMAT = 'oftentold-archive';
export const ARCHIVE_VERSION = 1;

const idSchema = z.uuid();
const yearSchema = z.int().nullable();
/** Relative to the root of the archive, with forward slashes and without escapes. */
const pathSchema = z.string().min(1);

const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  aliases: z.array(z.string()),
  birthYear: yearSchema,
  deathYear: yearSchema,
  gender: z.enum(['female', 'male', 'other']).nullable(),
  isDeceased: z.boolean(),
  soundsLike: z.string().nullable(),
  language: z.string().nullable(),
  photoPath: pathSchema.nullable(),
});
export type ArchivePerson = z.infer<typeof personSchema>;

const relationSchema = z.object({
  fromPersonId: idSchema,
  toPersonId: idSchema,
  kind: z.enum(['parent', 'spouse']),
  isFormer: z.boolean(),
});

const placeSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: z.enum(['town', 'region', 'country']),
  regionName: z.string().nullable(),
  countryCode: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});

const residenceSchema = z.object({
  personId: idSchema,
  placeId: idSchema,
  yearFrom: yearSchema,
  yearTo: yearSchema,
});

const attachmentSchema = z.object({
  id: idSchema,
  kind: z.enum(['photo', 'letter', 'keepsake']),
  caption: z.string(),
  originalPath: pathSchema,
  displayPath: pathSchema.nullable(),
});
export type ArchiveAttachment = z.infer<typeof attachmentSchema>;

const storySchema = z.object({
  id: idSchema,
  tellerPersonId: idSchema,
  title: z.string(),
  promptText: z.string().nullable(),
  createdAt: z.iso.datetime(),
  yearStart: yearSchema,
  yearEnd: yearSchema,
  isDateApproximate: z.boolean(),
  placeIds: z.array(idSchema),
  persons: z.array(z.object({ personId: idSchema, role: z.enum(['mentioned', 'present']) })),
  sameMomentStoryIds: z.array(idSchema),
  mediaType: z.enum(['audio', 'video']),
  durationSec: z.int(),
  playbackPath: pathSchema.nullable(),
  posterPath: pathSchema.nullable(),
  originalPaths: z.array(pathSchema),
  originalStartMs: z.int(),
  isRoughDraft: z.boolean(),
  sentences: z.array(z.object({ text: z.string(), startMs: z.int(), endMs: z.int() })),
  textPath: pathSchema.nullable(),
  webVttPath: pathSchema.nullable(),
  attachments: z.array(attachmentSchema),
});
export type ArchiveStory = z.infer<typeof storySchema>;
export type ArchiveSentence = ArchiveStory['sentences'][number];

/** The content of family.json. Parsing drops every key that is not listed here. */
export const archiveDocumentSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.literal(ARCHIVE_VERSION),
  createdAt: z.iso.datetime(),
  family: z.object({ id: idSchema, name: z.string() }),
  persons: z.array(personSchema),
  relations: z.array(relationSchema),
  places: z.array(placeSchema),
  residences: z.array(residenceSchema),
  stories: z.array(storySchema),
});
export type ArchiveDocument = z.infer<typeof archiveDocumentSchema>;
