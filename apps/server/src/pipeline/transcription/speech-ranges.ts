import type { TimeRange } from '../../infrastructure/media/speech-audio';

export const VAD_FRAME_DURATION_MS = 32;

const SPEECH_START_PROBABILITY = 0.5;
const SPEECH_END_PROBABILITY = 0.35;
const MAX_PAUSE_MS = 1000;
const MIN_SPEECH_DURATION_MS = 160;
const PADDING_MS = 200;
// PocketSphinx's search slows down and grows with the length of an utterance.
const MAX_RANGE_DURATION_MS = 30_000;

/** Converts one speech probability per frame into padded ranges that do not overlap. */
export function findSpeechRanges(probabilities: number[], durationMs: number): TimeRange[] {
  return mergeShortPauses(listSpeechRuns(probabilities))
    .filter((range) => range.endMs - range.startMs >= MIN_SPEECH_DURATION_MS)
    .map((range) => ({
      startMs: Math.max(0, range.startMs - PADDING_MS),
      endMs: Math.min(durationMs, range.endMs + PADDING_MS),
    }))
    .flatMap((range) => splitLongRange(range, probabilities));
}

function listSpeechRuns(probabilities: number[]): TimeRange[] {
  const runs: TimeRange[] = [];
  let currentRun: TimeRange | null = null;
  for (const [frameIndex, probability] of probabilities.entries()) {
    const startMs = frameIndex * VAD_FRAME_DURATION_MS;
    if (probability < SPEECH_END_PROBABILITY) {
      currentRun = null;
    } else if (currentRun) {
      currentRun.endMs = startMs + VAD_FRAME_DURATION_MS;
    } else if (probability >= SPEECH_START_PROBABILITY) {
      currentRun = { startMs, endMs: startMs + VAD_FRAME_DURATION_MS };
      runs.push(currentRun);
    }
  }
  return runs;
}

function mergeShortPauses(runs: TimeRange[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const run of runs) {
    const previous = ranges.at(-1);
    if (previous && run.startMs - previous.endMs <= MAX_PAUSE_MS) previous.endMs = run.endMs;
    else ranges.push({ ...run });
  }
  return ranges;
}

/** Splits at the frame that is least likely to be speech, away from both ends. */
function splitLongRange(range: TimeRange, probabilities: number[]): TimeRange[] {
  if (range.endMs - range.startMs <= MAX_RANGE_DURATION_MS) return [range];
  const marginMs = MAX_RANGE_DURATION_MS / 4;
  const firstIndex = Math.floor((range.startMs + marginMs) / VAD_FRAME_DURATION_MS);
  const lastIndex = Math.floor((range.endMs - marginMs) / VAD_FRAME_DURATION_MS);
  const candidates = probabilities.slice(firstIndex, lastIndex);
  const splitMs =
    (firstIndex + candidates.indexOf(Math.min(...candidates))) * VAD_FRAME_DURATION_MS;
  return [
    ...splitLongRange({ startMs: range.startMs, endMs: splitMs }, probabilities),
    ...splitLongRange({ startMs: splitMs, endMs: range.endMs }, probabilities),
  ];
}
