export interface StoryRange {
  startMs: number;
  /** Null when the story runs to the end of its recording. */
  endMs: number | null;
}

/** Tells whether the stories of one recording leave no part of it out. */
export function isRecordingCovered(ranges: StoryRange[]): boolean {
  const sortedRanges = ranges.toSorted((left, right) => left.startMs - right.startMs);
  let coveredUntilMs: number | null = 0;
  for (const { startMs, endMs } of sortedRanges) {
    if (startMs !== coveredUntilMs) return false;
    coveredUntilMs = endMs;
  }
  return coveredUntilMs === null;
}
