const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
};

/** Most names need only lower-casing, which is much faster than the full fold. */
const PLAIN_TEXT_PATTERN = /^[A-Za-z]+(?: [A-Za-z]+)*$/;

/** Lower case, without accents or apostrophes, with one space between words. */
export function foldText(text: string): string {
  if (PLAIN_TEXT_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{Diacritic}'’‘ʻ]/gu, '')
    .replace(/[łøđðþßæœı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/**
 * The form in which gazetteer names are compared. "St. Louis" equals "Saint Louis", and the older
 * transliteration "Vinnitza" equals "Vinnitsa".
 */
export function createNameKey(name: string): string {
  return foldText(name)
    .replace(/\bst\b/g, 'saint')
    .replace(/\bmt\b/g, 'mount')
    .replace(/\bft\b/g, 'fort')
    .replaceAll('tz', 'ts')
    .replace(/^the (?=.)/, '');
}
