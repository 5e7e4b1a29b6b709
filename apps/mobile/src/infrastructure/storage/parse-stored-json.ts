import type { z } from 'zod';

/** Returns null when `text` is missing, is not JSON, or does not match `schema`. */
export function parseStoredJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string | null,
): z.output<Schema> | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    // The caller treats an unreadable value as absent.
    return null;
  }
}
