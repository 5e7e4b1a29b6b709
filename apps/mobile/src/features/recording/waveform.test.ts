import { WaveformBuilder } from './waveform';

it('keeps the peak of each window', () => {
  const builder = new WaveformBuilder();

  builder.addLevel(0, -8);
  builder.addLevel(50, -60);
  builder.addLevel(100, -60);

  expect(builder.peaks).toEqual([100, 0]);
});

it('bounds the peak count of a long recording', () => {
  const builder = new WaveformBuilder();

  for (let positionMs = 0; positionMs < 3_600_000; positionMs += 100) {
    builder.addLevel(positionMs, -30);
  }

  expect(builder.peaks).toHaveLength(141);
});
