export function getDecade(year: number): number {
  return Math.floor(year / 10) * 10;
}

/** Lists the decades from `firstDecade` to `lastDecade`, both included. */
export function listDecades(firstDecade: number, lastDecade: number): number[] {
  const decadeCount = Math.max(0, (lastDecade - firstDecade) / 10 + 1);
  return Array.from({ length: decadeCount }, (_value, index) => firstDecade + index * 10);
}
