import { describe, expect, it } from 'vitest';
import { type ColorName, darkColors, inverseColors, lightColors } from './colors';
import { avatarColors, avatarTextColor, bookCoverColors } from './identity-colors';

// Thresholds and formulas: WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const textPairs = [
  ...listPairs(
    ['textPrimary', 'textSecondary', 'primary', 'error'],
    ['background', 'surface', 'surfaceMuted', 'primaryContainer', 'accentContainer'],
  ),
  ...listPairs(['textPrimary', 'error'], ['errorContainer']),
  ['placeholder', 'surface'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onAccentContainer', 'accentContainer'],
  ['onError', 'error'],
  ['onRecording', 'recording'],
];

it('calculates a contrast of 21 for black on white', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
  ['inverse', inverseColors],
])('%s palette', (_name, colors) => {
  it.each(textPairs)('meets the text contrast for %s on %s', (foreground, background) => {
    const contrast = calculateContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(listPairs(['controlOutline'], ['background', 'surface']))(
    'meets the control contrast for %s on %s',
    (foreground, background) => {
      const contrast = calculateContrast(colors[foreground], colors[background]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    },
  );
});

it.each(avatarColors)('meets the text contrast on avatar fill %s', (fill) => {
  expect(calculateContrast(avatarTextColor, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each(bookCoverColors)('meets the text contrast on cover fill $fill', ({ text, fill }) => {
  expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
