import { expect, it } from 'vitest';
import { isRecordingCovered } from './recording-coverage';

it.each([
  ['first', [{ startMs: 10, endMs: null }]],
  ['last', [{ startMs: 0, endMs: 10 }]],
  [
    'middle',
    [
      { startMs: 0, endMs: 10 },
      { startMs: 20, endMs: null },
    ],
  ],
])('does not count a recording without its %s part as covered', (_partName, ranges) => {
  expect(isRecordingCovered(ranges)).toBe(false);
});
