import { formatAgeRange, formatStoryDate } from './story-labels';

describe('formatStoryDate', () => {
  it.each([
    [null, null, false, 'Undated'],
    [1962, 1962, false, '1962'],
    [1952, 1952, true, 'about 1952'],
    [1962, 1965, false, '1962–1965'],
    [1960, 1969, true, '1960s'],
  ])('formats %s to %s (approximate: %s) as %s', (yearStart, yearEnd, isApproximate, expected) => {
    expect(formatStoryDate({ yearStart, yearEnd, isDateApproximate: isApproximate })).toBe(
      expected,
    );
  });
});

describe('formatAgeRange', () => {
  it.each([
    [1960, 1940, null, 'age 20–29'],
    [1940, 1945, null, 'age 0–4'],
    [1980, 1940, 1980, 'age\u00a040'],
    [2020, 1940, null, 'age 80–86'],
    [1990, 1940, 1980, undefined],
    [1960, null, null, undefined],
  ])(
    'formats decade %s for life years %s to %s as %s',
    (decade, birthYear, deathYear, expected) => {
      expect(formatAgeRange(decade, { birthYear, deathYear }, 2026)).toBe(expected);
    },
  );
});
