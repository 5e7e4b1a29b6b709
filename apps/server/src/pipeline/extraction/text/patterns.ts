// Rules are regular expressions over a transcript's normalized words, joined by single spaces.
// A pattern may be wrapped over lines next to a `|`.

function removeLineBreaks(source: string): string {
  return source.trim().replace(/\s*\n\s*/g, '');
}

/** Matches whole words anywhere. For `findMatches`. */
export function createPhrasePattern(source: string): RegExp {
  return new RegExp(`(?<![^ ])(?:${removeLineBreaks(source)})(?![^ ])`, 'g');
}

/** Matches the last words of `getWordsBefore`. */
export function createEndPattern(source: string): RegExp {
  return new RegExp(`(?<![^ ])(?:${removeLineBreaks(source)})$`);
}

/** Matches the first words of `getWordsAfter`. */
export function createStartPattern(source: string): RegExp {
  return new RegExp(`^(?:${removeLineBreaks(source)})(?![^ ])`);
}

export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(splitWords(text));
}

/** A group that matches any one of the words in `text`. */
export function createAlternation(text: string): string {
  return `(?:${splitWords(text).join('|')})`;
}

/** Up to `count` words of the same sentence, each with its trailing space. */
export function createWordGap(count: number): string {
  return `(?:[^ .]+ ){0,${count}}?`;
}
