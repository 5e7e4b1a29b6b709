import type { Residence } from '@oftentold/contracts';

export interface ResidenceRow extends Residence {
  /** Null for a row that a user edited. */
  sourceStoryId: string | null;
}

function pickYear(pick: (...years: number[]) => number, years: (number | null)[]): number | null {
  const knownYears = years.filter((year) => year !== null);
  return knownYears.length > 0 ? pick(...knownYears) : null;
}

/** Returns the narrowest range that holds every range, or null when no year is known. */
export function mergeYearRanges(ranges: Residence[]): Residence | null {
  const yearFrom = pickYear(
    Math.min,
    ranges.map((range) => range.yearFrom),
  );
  const yearTo = pickYear(
    Math.max,
    ranges.map((range) => range.yearTo),
  );
  if (yearFrom === null && yearTo === null) return null;
  // One story can say "until 1950" and another "from 1970". The later stay has no known end.
  if (yearFrom !== null && yearTo !== null && yearTo < yearFrom) return { yearFrom, yearTo: null };
  return { yearFrom, yearTo };
}

/** Filters the rows of one person and one place. A user's row wins over what stories said. */
export function listEffectiveRows<Row extends ResidenceRow>(rows: Row[]): Row[] {
  const userRow = rows.find((row) => row.sourceStoryId === null);
  return userRow ? [userRow] : rows;
}
