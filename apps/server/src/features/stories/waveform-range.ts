const MAX_LEVEL_COUNT = 240;

export interface WaveformRange {
  /** Evenly spaced over `recordingDurationMs`. */
  levels: Uint8Array;
  recordingDurationMs: number;
  startMs: number;
  endMs: number;
}

/** Cuts the range out of a recording's waveform and reduces it to its peaks. */
export function sliceWaveform({
  levels,
  recordingDurationMs,
  startMs,
  endMs,
}: WaveformRange): number[] {
  const levelsPerMs = levels.length / recordingDurationMs;
  const rangeLevels = levels.subarray(
    Math.floor(startMs * levelsPerMs),
    Math.ceil(endMs * levelsPerMs),
  );
  const bucketCount = Math.min(MAX_LEVEL_COUNT, rangeLevels.length);
  const getBucketStart = (bucketIndex: number): number =>
    Math.floor((bucketIndex * rangeLevels.length) / bucketCount);

  return Array.from({ length: bucketCount }, (_value, bucketIndex) =>
    Math.max(...rangeLevels.subarray(getBucketStart(bucketIndex), getBucketStart(bucketIndex + 1))),
  );
}
