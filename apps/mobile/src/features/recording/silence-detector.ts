const QUIET_LEVEL_DB = -55;
const QUIET_WARNING_MS = 15_000;
// iOS reports -120 dBFS for zero samples, and Android -160.
const ZERO_SAMPLE_LEVEL_DB = -120;
const DIGITAL_SILENCE_WARNING_MS = 5000;
const RESTART_INTERVAL_MS = 30_000;

interface SilenceResult {
  isSilent: boolean;
  /** Android delivers zero samples from a call onwards until the microphone is opened again. */
  shouldRestartCapture: boolean;
}

/** Silence never pauses a recording, because a noise-gated headset is silent between sentences. */
export class SilenceDetector {
  private lastSoundAtMs = 0;
  private lastSignalAtMs = 0;
  private nextRestartAtMs = 0;

  /** `positionMs` is the recorded duration over all segments. */
  addLevel(positionMs: number, levelDb: number): SilenceResult {
    if (levelDb > QUIET_LEVEL_DB) this.lastSoundAtMs = positionMs;
    if (levelDb > ZERO_SAMPLE_LEVEL_DB) this.lastSignalAtMs = positionMs;

    const isDigitalSilence = positionMs - this.lastSignalAtMs >= DIGITAL_SILENCE_WARNING_MS;
    const shouldRestartCapture = isDigitalSilence && positionMs >= this.nextRestartAtMs;
    if (shouldRestartCapture) this.nextRestartAtMs = positionMs + RESTART_INTERVAL_MS;

    const isQuiet = positionMs - this.lastSoundAtMs >= QUIET_WARNING_MS;
    return { isSilent: isDigitalSilence || isQuiet, shouldRestartCapture };
  }
}
