import { expect, it } from 'vitest';
import { findSpeechRanges, VAD_FRAME_DURATION_MS } from './speech-ranges';

function findRanges(...runs: [probability: number, frameCount: number][]) {
  const probabilities = runs.flatMap(([probability, frameCount]) =>
    Array(frameCount).fill(probability),
  );
  return findSpeechRanges(probabilities, probabilities.length * VAD_FRAME_DURATION_MS);
}

it('pads speech by 200 ms', () => {
  expect(findRanges([0, 100], [0.9, 100], [0, 100])).toEqual([{ startMs: 3000, endMs: 6600 }]);
});

it('keeps a pause of under a second inside the range', () => {
  expect(findRanges([0.9, 50], [0, 30], [0.9, 20])).toEqual([{ startMs: 0, endMs: 3200 }]);
});

it('splits at a pause of over a second', () => {
  expect(findRanges([0.9, 50], [0, 40], [0.9, 50])).toHaveLength(2);
});

it('ignores an isolated click', () => {
  expect(findRanges([0, 50], [0.9, 2], [0, 50])).toEqual([]);
});

it('continues but does not start a range at an uncertain probability', () => {
  expect(findRanges([0.4, 100], [0.9, 10], [0.4, 90])).toEqual([{ startMs: 3000, endMs: 6400 }]);
});

it('splits a range of over 30 s at its least speech-like frame', () => {
  expect(findRanges([0.9, 500], [0.6, 1], [0.9, 749])).toEqual([
    { startMs: 0, endMs: 16_000 },
    { startMs: 16_000, endMs: 40_000 },
  ]);
});
