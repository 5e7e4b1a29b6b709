/** The same length as `stories.excerpt`. */
const EXCERPT_LENGTH = 160;

/** Shortens `text` to `EXCERPT_LENGTH` at a word boundary. */
export function createExcerpt(text: string): string {
  if (text.length <= EXCERPT_LENGTH) return text;
  const lastSpaceIndex = text.lastIndexOf(' ', EXCERPT_LENGTH);
  return `${text.slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : EXCERPT_LENGTH)}…`;
}
