import { z } from 'zod';
import { familyParamsSchema } from './common';
import { defineRoute } from './route';

export const MAX_GEDCOM_PERSON_COUNT = 10_000;
export const MAX_GEDCOM_BYTES = 25 * 1024 * 1024;

const MAX_GEDCOM_BODY_BYTES = Math.ceil(MAX_GEDCOM_BYTES / 3) * 4 + 1024;
const gedcomFileSchema = z.object({ fileBase64: z.string() });

const gedcomSummarySchema = z.object({
  personCount: z.int(),
  /** The rest are in the tree already and stay as they are. */
  newPersonCount: z.int(),
  newRelationCount: z.int(),
  /** Relations that would make a person their own spouse or ancestor. */
  skippedRelationCount: z.int(),
  displayNames: z.array(z.string()),
});
export type GedcomSummary = z.infer<typeof gedcomSummarySchema>;

export const gedcomErrors = {
  gedcom_wrong_file_type: 422,
  gedcom_encoding_invalid: 422,
  gedcom_truncated: 422,
  gedcom_malformed: 422,
  gedcom_without_persons: 422,
  gedcom_too_many_persons: 422,
} as const;

export const gedcomRoutes = {
  previewGedcomImport: defineRoute({
    method: 'POST',
    path: '/families/:familyId/gedcom-imports/preview',
    access: 'member',
    summary: 'Report what importing a GEDCOM file would add, and change nothing',
    params: familyParamsSchema,
    body: gedcomFileSchema,
    response: gedcomSummarySchema,
    maxBodyBytes: MAX_GEDCOM_BODY_BYTES,
  }),
  importGedcom: defineRoute({
    method: 'POST',
    path: '/families/:familyId/gedcom-imports',
    access: 'member',
    summary: "Add a GEDCOM file's persons and relations in one transaction",
    params: familyParamsSchema,
    body: gedcomFileSchema,
    response: gedcomSummarySchema,
    maxBodyBytes: MAX_GEDCOM_BODY_BYTES,
  }),
};
