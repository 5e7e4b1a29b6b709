import { isWholeDecade, type Person, type StorySummary } from '@oftentold/contracts';

export type LifeYears = Pick<Person, 'birthYear' | 'deathYear'>;
type StoryDate = Pick<StorySummary, 'yearStart' | 'yearEnd' | 'isDateApproximate'>;

export function getStoryTitle({ title }: Pick<StorySummary, 'title'>): string {
  return title || 'Untitled story';
}

export function formatRange(first: number, last: number): string {
  return first === last ? String(first) : `${first}–${last}`;
}

/** Returns null for an undated story. */
export function formatStoryDate({
  yearStart,
  yearEnd,
  isDateApproximate,
}: StoryDate): string | null {
  if (yearStart === null || yearEnd === null) return null;
  if (isWholeDecade(yearStart, yearEnd)) return `${yearStart}s`;
  const range = formatRange(yearStart, yearEnd);
  return isDateApproximate ? `about ${range}` : range;
}

export function formatLifeYears({ birthYear, deathYear }: LifeYears): string | null {
  if (birthYear === null) return deathYear === null ? null : `died ${deathYear}`;
  return deathYear === null ? `born ${birthYear}` : `${birthYear}–${deathYear}`;
}
