const STALL_TIMEOUT_MS = 10_000;

/** Watches one segment's file, because expo-audio's duration is a clock that runs without it. */
export class WriteStallDetector {
  private sizeBytes = 0;
  private lastGrowthAtMs = 0;

  /** `positionMs` is the segment's duration. */
  addFileSize(positionMs: number, sizeBytes: number): { isWriteStalled: boolean } {
    if (sizeBytes > this.sizeBytes) {
      this.sizeBytes = sizeBytes;
      this.lastGrowthAtMs = positionMs;
    }
    return { isWriteStalled: positionMs - this.lastGrowthAtMs >= STALL_TIMEOUT_MS };
  }
}
