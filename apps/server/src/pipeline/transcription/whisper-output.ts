import { z } from 'zod';
import type { TimeRange } from '../../infrastructure/media/speech-audio';
import { groupIntoSentences, isPunctuationBoundary } from './sentences';
import type { TimedText } from './transcriber';
import { isPromptEcho } from './whisper-prompt';

const whisperWordSchema = z.object({ word: z.string(), start: z.number(), end: z.number() });
const whisperOutputSchema = z.object({
  segments: z.array(z.object({ text: z.string(), words: z.array(whisperWordSchema) })),
});

/** `json` is Whisper's output for the audio of `speechRanges`, joined without the pauses between. */
export function parseWhisperOutput(
  json: string,
  { speechRanges, prompt }: { speechRanges: TimeRange[]; prompt: string },
): TimedText[] {
  const words = whisperOutputSchema
    .parse(JSON.parse(json))
    .segments.filter((segment) => !isPromptEcho(segment.text, prompt))
    .flatMap((segment) => segment.words)
    .map((word) => ({
      text: word.word,
      ...restoreTimes({ startMs: word.start * 1000, endMs: word.end * 1000 }, speechRanges),
    }));
  return groupIntoSentences(words, isPunctuationBoundary);
}

/** Maps a word from the joined audio into the speech range that holds its midpoint. */
function restoreTimes(word: TimeRange, speechRanges: TimeRange[]): TimeRange {
  const midpointMs = (word.startMs + word.endMs) / 2;
  let joinedStartMs = 0;
  for (const range of speechRanges) {
    const joinedEndMs = joinedStartMs + range.endMs - range.startMs;
    if (midpointMs < joinedEndMs) {
      const offsetMs = range.startMs - joinedStartMs;
      return {
        startMs: Math.round(Math.max(range.startMs, word.startMs + offsetMs)),
        endMs: Math.round(Math.min(range.endMs, word.endMs + offsetMs)),
      };
    }
    joinedStartMs = joinedEndMs;
  }
  // Whisper pads its input to 30 s and can time a word in the padding.
  const endMs = speechRanges.at(-1)?.endMs ?? 0;
  return { startMs: endMs, endMs };
}
