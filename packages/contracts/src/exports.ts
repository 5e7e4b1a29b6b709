import { z } from 'zod';
import {
  emptyResponseSchema,
  familyParamsSchema,
  idSchema,
  personParamsSchema,
  signedMediaSchema,
  timestampSchema,
} from './common';
import { defineRoute } from './route';
import { storySummarySchema } from './stories';

export const EXPORT_RETENTION_DAYS = 7;
/** The number of exports that one user can have in status `processing`, across families. */
export const MAX_CONCURRENT_EXPORTS = 2;

const exportKindSchema = z.enum(['book', 'archive']);
export type ExportKind = z.infer<typeof exportKindSchema>;

const exportStatusSchema = z.enum(['processing', 'ready', 'failed']);
export type ExportStatus = z.infer<typeof exportStatusSchema>;

export const pageSizeSchema = z.enum(['a5', '6x9']);
export type PageSize = z.infer<typeof pageSizeSchema>;

const bookOptionsSchema = z.object({
  pageSize: pageSizeSchema,
  /** When false, a story whose transcript is a rough draft is printed without its text. */
  hasRoughDraftText: z.boolean().default(true),
  hasQrCodes: z.boolean().default(false),
});
export type BookOptions = z.infer<typeof bookOptionsSchema>;

const familyExportSchema = z.object({
  id: idSchema,
  kind: exportKindSchema,
  /** Both are null for an archive. */
  personId: idSchema.nullable(),
  bookOptions: bookOptionsSchema.nullable(),
  status: exportStatusSchema,
  /** Stays 0 while the job waits for a worker. */
  progressPercent: z.int(),
  /** Null unless `status` is `ready`. */
  file: signedMediaSchema.nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type FamilyExport = z.infer<typeof familyExportSchema>;

const printSummarySchema = z.object({
  /** The stories that would be printed: those that the person told and those that mention them. */
  storyCount: z.int(),
  /** Stories that are left out because they are still uploading or processing. */
  unfinishedStoryCount: z.int(),
  roughDrafts: z.array(storySummarySchema),
  /** The QR links of this book that the caller can revoke. */
  revocableQrLinkCount: z.int(),
});
export type PrintSummary = z.infer<typeof printSummarySchema>;

export const exportErrors = {
  too_many_exports: 429,
  book_without_stories: 422,
} as const;

export const exportRoutes = {
  createBookExport: defineRoute({
    method: 'POST',
    path: '/families/:familyId/persons/:personId/book-exports',
    access: 'member',
    summary: "Start typesetting a person's book as a PDF, replacing the caller's previous one",
    params: personParamsSchema,
    body: bookOptionsSchema,
    response: familyExportSchema,
  }),
  createArchiveExport: defineRoute({
    method: 'POST',
    path: '/families/:familyId/archive-exports',
    access: 'member',
    summary: "Start writing the family's ZIP archive, replacing the caller's previous one",
    params: familyParamsSchema,
    response: familyExportSchema,
  }),
  listExports: defineRoute({
    method: 'GET',
    path: '/families/:familyId/exports',
    access: 'member',
    summary: "List the caller's exports with their progress and signed URLs",
    params: familyParamsSchema,
    response: z.object({ exports: z.array(familyExportSchema) }),
  }),
  deleteExport: defineRoute({
    method: 'DELETE',
    path: '/families/:familyId/exports/:exportId',
    access: 'member',
    summary: "Delete one of the caller's exports, and cancel it if it is processing",
    params: familyParamsSchema.extend({ exportId: idSchema }),
    response: emptyResponseSchema,
  }),
  getPrintSummary: defineRoute({
    method: 'GET',
    path: '/families/:familyId/persons/:personId/print-summary',
    access: 'member',
    summary: "Count the stories of a person's printed book, and list its rough drafts",
    params: personParamsSchema,
    response: printSummarySchema,
  }),
  revokeQrLinks: defineRoute({
    method: 'DELETE',
    path: '/families/:familyId/persons/:personId/qr-links',
    access: 'member',
    summary:
      "Revoke a book's QR links: all of them for the owner and the book's person, else the caller's",
    params: personParamsSchema,
    response: emptyResponseSchema,
  }),
};
