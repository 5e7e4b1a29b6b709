import { z } from 'zod';

export const MAX_JSON_BODY_BYTES = 1024 * 1024;
const MIN_YEAR = 1;
const MAX_YEAR = 2200;

export const idSchema = z.uuid();
export const timestampSchema = z.iso.datetime();
export const yearSchema = z.int().min(MIN_YEAR).max(MAX_YEAR);
export const emptyResponseSchema = z.object({});

/** `user` marks a value that a person set. Reprocessing never overwrites it. */
export const valueSourceSchema = z.enum(['ai', 'user']);
export type ValueSource = z.infer<typeof valueSourceSchema>;

/** Cutting text at a maximum length can leave half of an emoji, which PostgreSQL refuses in JSON. */
const UNPAIRED_SURROGATE_PATTERN =
  /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

/** Trimmed, NFC-normalized user text. U+0000 is refused because PostgreSQL cannot store it. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNPAIRED_SURROGATE_PATTERN, ''))
    .trim()
    .normalize('NFC')
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\u0000'), 'Text must not contain U+0000');
}

export const familyParamsSchema = z.object({ familyId: idSchema });
export const personParamsSchema = familyParamsSchema.extend({ personId: idSchema });
export const storyParamsSchema = familyParamsSchema.extend({ storyId: idSchema });

export const signedMediaSchema = z.object({
  /** Stable across requests, so it is the cache key. */
  id: idSchema,
  /** Relative to the API's base URL. Valid until `expiresAt`. */
  url: z.string(),
  expiresAt: timestampSchema,
  contentType: z.string(),
  sizeBytes: z.number(),
});
export type SignedMedia = z.infer<typeof signedMediaSchema>;

export const commonErrors = {
  invalid_request: 400,
  unauthenticated: 401,
  /** The caller is a member of the family, but the action needs another role. */
  not_permitted: 403,
  /** The resource is missing, or it belongs to a family that the caller is not in. */
  not_found: 404,
  version_conflict: 409,
  payload_too_large: 413,
  limit_exceeded: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
