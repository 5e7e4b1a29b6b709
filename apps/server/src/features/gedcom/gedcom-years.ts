const MAX_RANGE_YEARS = 10;
/** An open-ended date gives no year, and the other calendars count years differently. */
const UNUSABLE_DATE = /^(BEF|AFT)|\bB\.?C\.?E?\b|HEBREW|FRENCH/i;

/** Reads "12 MAY 1940", "ABT 1940", "1749/50" and "BET 1938 AND 1942", also as people type them. */
export function parseGedcomYear(date: string): number | null {
  if (UNUSABLE_DATE.test(date)) return null;
  const [firstYear, secondYear] = (date.match(/(?<!\d)\d{3,4}(?!\d)/g) ?? []).map(Number);
  if (!firstYear) return null;
  if (!secondYear || !/^(BET|FROM)/i.test(date)) return firstYear;
  return Math.abs(secondYear - firstYear) <= MAX_RANGE_YEARS
    ? Math.floor((firstYear + secondYear) / 2)
    : null;
}
