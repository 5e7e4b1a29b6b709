import { SMALL_NUMBER_WORDS, TENS_WORDS } from '../src/pipeline/extraction/text/number-words';

/** The text as a basic speech engine gives it: lower case, unpunctuated, years and ages in words. */
export function toSpokenForm(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/(?<=\d),(?=\d{3})/g, '')
    .replace(/\$(\d+(?:\.\d+)?)/g, '$1 dollars')
    .replace(/£(\d+(?:\.\d+)?)/g, '$1 pounds')
    .replace(
      /\b(\d0|\d{3}0)'?s\b/g,
      (_match, digits: string) => spellNumber(Number(digits)).replace(/y$/, 'ie') + 's',
    )
    .replace(/(?<=')0(\d)\b/g, 'oh $1')
    .replace(/\b\d{1,4}\b/g, (digits) => spellNumber(Number(digits)))
    .replace(/[^\p{L}\p{N}']+|(?<!\p{L})'|'(?!\p{L})/gu, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

function spellNumber(value: number): string {
  if (value < 20) return SMALL_NUMBER_WORDS[value] ?? '';
  if (value < 100) return `${TENS_WORDS[Math.floor(value / 10)]}${spellRemainder(value % 10)}`;
  if (value >= 1000 && value % 1000 < 10) {
    return `${spellNumber(Math.floor(value / 1000))} thousand${spellRemainder(value % 1000)}`;
  }
  const hundreds = spellNumber(Math.floor(value / 100));
  const remainder = value % 100;
  if (value < 1000 || remainder === 0) return `${hundreds} hundred${spellRemainder(remainder)}`;
  return `${hundreds}${remainder < 10 ? ' oh' : ''}${spellRemainder(remainder)}`;
}

function spellRemainder(value: number): string {
  return value === 0 ? '' : ` ${spellNumber(value)}`;
}
