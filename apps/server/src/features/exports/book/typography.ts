const IN_WORD_APOSTROPHE = /(?<=\p{L})'(?=\p{L})/gu;
const QUOTATION = /(?<=^|\s)"([^"]+)"(?=$|[\s.,;:!?])/g;
/** Typst does not break a long word, so it would run off the page. */
const UNBREAKABLE_RUN = /[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\d]{32,}/gu;
const ZERO_WIDTH_SPACE = '\u200B';
const RIGHT_TO_LEFT_START = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** Curls apostrophes and quotation marks, and lets an overlong word wrap. No word changes. */
export function applyTypography(text: string): string {
  return text
    .replace(IN_WORD_APOSTROPHE, '’')
    .replace(QUOTATION, '“$1”')
    .replace(UNBREAKABLE_RUN, (run) => [...run].join(ZERO_WIDTH_SPACE));
}

/** True when the first letter of `text` is in a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START.test(text);
}
