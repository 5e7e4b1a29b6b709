import type { DateContext } from './date-candidate';

const MAX_YEARS_BEFORE_BIRTH = 12;

/**
 * The full year that "'62" stands for: the one in the teller's life, or else the one nearest to
 * `referenceYear`, a year that the transcript states in full.
 */
export function expandTwoDigitYear(
  twoDigitYear: number,
  { birthYear, latestYear }: DateContext,
  referenceYear: number | null,
): number {
  const pastYears = [1700, 1800, 1900, 2000, 2100]
    .map((century) => century + twoDigitYear)
    .filter((year) => year <= latestYear);
  const mostRecentYear = pastYears.at(-1) ?? twoDigitYear;
  if (birthYear !== null) {
    return pastYears.find((year) => year >= birthYear - MAX_YEARS_BEFORE_BIRTH) ?? mostRecentYear;
  }
  if (referenceYear === null) return mostRecentYear;
  return pastYears.find((year) => Math.abs(year - referenceYear) <= 50) ?? mostRecentYear;
}
