/** Resamples peak levels (0 to 100) to `barCount` heights from 0 to 1, scaled to the loudest. */
export function calculateBarHeights(levels: number[], barCount: number): number[] {
  const barLevels = Array.from({ length: barCount }, (_value, barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * levels.length) / barCount);
    const barPeaks = levels.slice(startIndex, Math.max(endIndex, startIndex + 1));
    return barPeaks.reduce((sum, level) => sum + level, 0) / Math.max(1, barPeaks.length);
  });
  const maxLevel = Math.max(1, ...barLevels);
  return barLevels.map((level) => level / maxLevel);
}
