import { splitWords } from './patterns';

interface SpokenNumber {
  /** Digits, with a trailing `s` for a decade. */
  digits: string;
  wordCount: number;
}

interface ParsedNumber {
  value: number;
  wordCount: number;
}

export const SMALL_NUMBER_WORDS = splitWords(`
  zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`);
export const TENS_WORDS = splitWords(
  'zero ten twenty thirty forty fifty sixty seventy eighty ninety',
);
const ZERO_WORDS = new Set(['oh', 'o', 'ought', 'aught']);

/** Reads the number, year or decade at the start of `words`. */
export function parseSpokenNumber(words: string[], allowsYear: boolean): SpokenNumber | null {
  const decade = parseDecade(words[0]);
  if (decade) return { digits: `${decade}s`, wordCount: 1 };
  const first = parseBelowHundred(words);
  if (!first) return null;
  const year = allowsYear ? parseYear(first.value, words.slice(first.wordCount)) : null;
  if (year) return { digits: year.digits, wordCount: first.wordCount + year.wordCount };
  return { digits: String(first.value), wordCount: first.wordCount };
}

function parseYear(firstValue: number, words: string[]): SpokenNumber | null {
  const isCentury = firstValue >= 17 && firstValue <= 20;
  if (firstValue === 2 && words[0] === 'thousands') return { digits: '2000s', wordCount: 1 };
  if (firstValue === 2 && words[0] === 'thousand') return parseAfterMultiplier(2000, words);
  if (!isCentury) return null;

  const century = firstValue * 100;
  if (words[0] === 'hundreds') return { digits: `${century}s`, wordCount: 1 };
  if (words[0] === 'hundred') return parseAfterMultiplier(century, words);
  const decade = parseDecade(words[0]);
  if (decade) return { digits: `${century + decade}s`, wordCount: 1 };

  // "nineteen oh eight" and "nineteen and twenty-two" have a word between the two numbers.
  const hasZero = ZERO_WORDS.has(words[0] ?? '');
  const skipCount = hasZero || (words[0] === 'and' && firstValue === 19) ? 1 : 0;
  const remainder = parseBelowHundred(words.slice(skipCount));
  if (!remainder || (remainder.value < 10 && skipCount === 0 && firstValue !== 19)) return null;
  // In "May nineteen nineteen thirty two" the first number is the day.
  const startsOwnYear = remainder.value >= 18 && remainder.value <= 19 && skipCount === 0;
  if (startsOwnYear && parseYear(remainder.value, words.slice(remainder.wordCount))) return null;
  return { digits: String(century + remainder.value), wordCount: skipCount + remainder.wordCount };
}

function parseAfterMultiplier(base: number, words: string[]): SpokenNumber {
  const restIndex = words[1] === 'and' ? 2 : 1;
  const remainder = parseBelowHundred(words.slice(restIndex));
  if (!remainder) return { digits: String(base), wordCount: 1 };
  return { digits: String(base + remainder.value), wordCount: restIndex + remainder.wordCount };
}

function parseBelowHundred([first = '', second = '']: string[]): ParsedNumber | null {
  const smallValue = SMALL_NUMBER_WORDS.indexOf(first);
  if (smallValue >= 0) return { value: smallValue, wordCount: 1 };
  const tens = TENS_WORDS.indexOf(first);
  if (tens < 0) return null;
  const units = SMALL_NUMBER_WORDS.indexOf(second);
  if (units >= 1 && units <= 9) return { value: tens * 10 + units, wordCount: 2 };
  return { value: tens * 10, wordCount: 1 };
}

function parseDecade(word = ''): number | null {
  const tens = word.endsWith('ties') ? TENS_WORDS.indexOf(word.replace(/ies$/, 'y')) : -1;
  return tens > 0 ? tens * 10 : null;
}

const ORDINAL_WORDS = splitWords(`
  zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`);

/** Reads `twelfth`, `fortieth`, `21st`, or `20 first` as the tokenizer gives "twenty-first". */
export function parseOrdinal(phrase: string): number | null {
  const [, tens = '0', word = ''] = /^(?:(\d0) )?(\S+)$/.exec(phrase) ?? [];
  if (/^\d+(st|nd|rd|th)$/.test(word)) return parseInt(word, 10);
  if (ORDINAL_WORDS.includes(word)) return Number(tens) + ORDINAL_WORDS.indexOf(word);
  const tensIndex = word.endsWith('ieth') ? TENS_WORDS.indexOf(word.replace(/ieth$/, 'y')) : -1;
  return tensIndex > 0 ? tensIndex * 10 : null;
}
