import { describe, expect, it } from 'vitest';
import { sliceWaveform } from './waveform-range';

describe('sliceWaveform', () => {
  it('returns the levels inside the range', () => {
    const levels = Uint8Array.from([10, 20, 30, 40]);

    expect(
      sliceWaveform({ levels, recordingDurationMs: 4000, startMs: 1000, endMs: 3000 }),
    ).toEqual([20, 30]);
  });

  it('keeps a peak when it reduces a long range', () => {
    const levels = new Uint8Array(2400).fill(90, 1205, 1206);

    expect(sliceWaveform({ levels, recordingDurationMs: 1000, startMs: 0, endMs: 1000 })[120]).toBe(
      90,
    );
  });
});
