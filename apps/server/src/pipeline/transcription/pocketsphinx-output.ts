import type { TimeRange } from '../../infrastructure/media/speech-audio';
import type { NameVariant } from './pocketsphinx-vocabulary';
import { groupIntoSentences, isPauseBoundary } from './sentences';
import type { TimedText } from './transcriber';

const FRAME_DURATION_MS = 10;
// "START_FRAME ACOUSTIC_SCORE LANGUAGE_SCORE WORD", followed by the frame at which the word ends.
const WORD_PATTERN = /(\d+) -?\d+ -?\d+ (\S+) (?=(\d+))/g;
const SCORE_HEADER_FIELD_COUNT = 9;
const NON_WORD_PATTERN = /^[<[(+]/;

/** Parses `-hypseg` output: one line per utterance, whose id is an index into `speechRanges`. */
export function parsePocketSphinxOutput(
  output: string,
  { speechRanges, variants }: { speechRanges: TimeRange[]; variants: NameVariant[] },
): TimedText[] {
  const spellings = new Map(variants.map((variant) => [variant.headword, variant.spelling]));
  const words = output
    .trim()
    .split('\n')
    .flatMap((line) => {
      const fields = line.split(' ');
      const offsetMs = speechRanges[Number(fields[0])]?.startMs ?? 0;
      const matches = fields.slice(SCORE_HEADER_FIELD_COUNT).join(' ').matchAll(WORD_PATTERN);
      return [...matches]
        .filter(([, , headword = '']) => !NON_WORD_PATTERN.test(headword))
        .map(([, startFrame, headword = '', endFrame]) => ({
          text: ` ${spellings.get(headword) ?? headword.replace(/\(\d+\)$/, '')}`,
          startMs: offsetMs + Number(startFrame) * FRAME_DURATION_MS,
          endMs: offsetMs + Number(endFrame) * FRAME_DURATION_MS,
        }));
    });
  return groupIntoSentences(words, isPauseBoundary);
}
