export function getDecade(year: number): number {
  return Math.floor(year / 10) * 10;
}

/** Lists the decades from `firstDecade` to `lastDecade`, both included. */
export function listDecades(firstDecade: number, lastDecade: number): number[] {
  const decadeCount = Math.max(0, (lastDecade - firstDecade) / 10 + 1);
  return Array.from({ length: decadeCount }, (_value, index) => firstDecade + index * 10);
}

export function isWholeDecade(yearStart: number, yearEnd: number): boolean {
  return yearStart === getDecade(yearStart) && yearEnd === yearStart + 9;
}

/** Returns null when `birthYear` is unknown, or when the person was not alive in `decade`. */
export function getAgeRange(
  decade: number,
  { birthYear, deathYear }: { birthYear: number | null; deathYear: number | null },
  currentYear: number,
): { firstAge: number; lastAge: number } | null {
  if (birthYear === null) return null;
  const firstAge = Math.max(decade, birthYear) - birthYear;
  const lastAge = Math.min(decade + 9, deathYear ?? currentYear) - birthYear;
  return lastAge < firstAge ? null : { firstAge, lastAge };
}
