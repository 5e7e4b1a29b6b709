const FLOOR_LEVEL_DB = -55;
const CEILING_LEVEL_DB = -8;
const WINDOW_DURATION_MS = 100;
const MAX_PEAK_COUNT = 256;

/** Maps a level in dBFS to a bar height from 0 to 100. */
export function convertLevelToPercent(levelDb: number): number {
  const ratio = (levelDb - FLOOR_LEVEL_DB) / (CEILING_LEVEL_DB - FLOOR_LEVEL_DB);
  return Math.round(100 * Math.min(1, Math.max(0, ratio)) ** 2);
}

/** Collects evenly spaced peaks for Review. The window doubles whenever the peaks are too many. */
export class WaveformBuilder {
  peaks: number[] = [];
  private windowDurationMs = WINDOW_DURATION_MS;

  addLevel(positionMs: number, levelDb: number): void {
    while (positionMs / this.windowDurationMs >= MAX_PEAK_COUNT) this.mergePeakPairs();
    const index = Math.floor(positionMs / this.windowDurationMs);
    const percent = convertLevelToPercent(levelDb);
    // Windows that passed without a poll, as in the background on Android, take this level.
    while (this.peaks.length <= index) this.peaks.push(percent);
    this.peaks[index] = Math.max(this.peaks[index] ?? 0, percent);
  }

  private mergePeakPairs(): void {
    const { peaks } = this;
    this.peaks = Array.from({ length: Math.ceil(peaks.length / 2) }, (_, index) =>
      Math.max(...peaks.slice(2 * index, 2 * index + 2)),
    );
    this.windowDurationMs *= 2;
  }
}
